import { type Column, findGutters, splitAt } from './columns';
import { flatten, type Placed } from './flatten';
import type { Pace } from './pace';
import type { Strip } from './strip';

/** Strips that are spoken as one line. */
export type Row = Strip[];

interface Writing {
  rightToLeft: boolean;
  /** Shape alone cannot tell a column of prices from a column of prose. */
  isFigures(strip: Strip): Promise<boolean>;
}

/** How unlikely it is that `b` comes next after `a` in a row; Infinity if it cannot. */
function strain(a: Placed, b: Placed): number {
  const [small, large] = [Math.min(a.height, b.height), Math.max(a.height, b.height)];
  const gap = (b.left - a.right) / small;
  const step = Math.abs(a.middle - b.middle) / small;
  return b.left > a.left && gap > -1 && step < 0.6 && large < 2 * small ? gap + 4 * step : Infinity;
}

function intoRows(lines: Placed[]): Row[] {
  const links: { from: Placed; to: Placed; cost: number }[] = [];
  lines.forEach((line, index) => {
    for (let at = index + 1; lines[at]?.middle < line.middle + line.height; at++) {
      const [from, to] = line.left < lines[at].left ? [line, lines[at]] : [lines[at], line];
      const cost = strain(from, to);
      if (cost < Infinity) links.push({ from, to, cost });
    }
  });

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

async function arrange(lines: Placed[], writing: Writing, pace: Pace): Promise<Row[]> {
  const isFigures = (column: Column) => writing.isFigures(column[column.length >> 1].strip);
  for (const gutter of await findGutters(lines, pace)) {
    const { above, left, right, below } = splitAt(gutter, lines);
    if (left.length === 0 || right.length === 0) continue;
    if (await isFigures(gutter.sides[writing.rightToLeft ? 0 : 1])) continue;
    const rows: Row[] = [];
    for (const part of [above, ...(writing.rightToLeft ? [right, left] : [left, right]), below]) {
      rows.push(...(await arrange(part, writing, pace)));
    }
    return rows;
  }
  return intoRows(lines).map((row) => (writing.rightToLeft ? row.reverse() : row));
}

/** A page in reading order: prose column by column, anything else row by row. */
export function readingOrder(page: Strip[], writing: Writing, pace: Pace): Promise<Row[]> {
  return arrange(
    flatten(page).sort((a, b) => a.middle - b.middle),
    writing,
    pace,
  );
}
