import { type Column, findGutters, splitAt } from './columns';
import { flatten, type Placed } from './flatten';
import type { Pace } from './pace';
import type { Strip } from './strip';
import { countOf, lettersIn, type Read } from './words';

/** Strips that are spoken as one line. */
export type Row = Strip[];

interface Writing {
  rightToLeft: boolean;
  read: Read;
}

/** For each strip. In a wide table, the rest are only to cells further off. */
const LINKS_KEPT = 6;

/** How unlikely it is that `b` comes next after `a` in a row; Infinity if it cannot. */
function strain(a: Placed, b: Placed): number {
  const [small, large] = [Math.min(a.height, b.height), Math.max(a.height, b.height)];
  const gap = (b.left - a.right) / small;
  const step = Math.abs(a.middle - b.middle) / small;
  return b.left > a.left && gap > -1 && step < 0.6 && large < 2 * small ? gap + 4 * step : Infinity;
}

async function intoRows(lines: Placed[], pace: Pace): Promise<Row[]> {
  const links: { from: Placed; to: Placed; cost: number }[] = [];
  for (const [index, line] of lines.entries()) {
    await pace();
    const found = [];
    for (let at = index + 1; lines[at]?.middle < line.middle + line.height; at++) {
      const [from, to] = line.left < lines[at].left ? [line, lines[at]] : [lines[at], line];
      const cost = strain(from, to);
      if (cost < Infinity) found.push({ from, to, cost });
    }
    links.push(...found.sort((a, b) => a.cost - b.cost).slice(0, LINKS_KEPT));
  }

  const next = new Map<Placed, Placed>();
  const followers = new Set<Placed>();
  for (const { from, to } of links.sort((a, b) => a.cost - b.cost)) {
    if (next.has(from) || followers.has(to)) continue;
    next.set(from, to);
    followers.add(to);
  }
  const rowFrom = (line?: Placed): Row => (line ? [line.strip, ...rowFrom(next.get(line))] : []);
  return lines.filter((line) => !followers.has(line)).map(rowFrom);
}

/** Shape alone cannot tell a column of prices from a column of prose. */
async function isFigures(column: Column, read: Read): Promise<boolean> {
  const words = await read(column[column.length >> 1].strip);
  return countOf(/\p{Nd}/gu, words) > 0.3 * lettersIn(words);
}

async function arrange(lines: Placed[], writing: Writing, pace: Pace): Promise<Row[]> {
  for (const gutter of await findGutters(lines, pace)) {
    if (await isFigures(gutter.sides[writing.rightToLeft ? 0 : 1], writing.read)) continue;
    const { above, left, right, below } = await splitAt(gutter, lines, writing.read);
    if (left.length === 0 || right.length === 0) continue;
    const rows: Row[] = [];
    for (const part of [above, ...(writing.rightToLeft ? [right, left] : [left, right]), below]) {
      rows.push(...(await arrange(part, writing, pace)));
    }
    return rows;
  }
  const rows = await intoRows(lines, pace);
  return rows.map((row) => (writing.rightToLeft ? row.reverse() : row));
}

/** A page in reading order: prose column by column, anything else row by row. */
export function readingOrder(page: Strip[], writing: Writing, pace: Pace): Promise<Row[]> {
  return arrange(
    flatten(page).sort((a, b) => a.middle - b.middle),
    writing,
    pace,
  );
}
