import type { Placed } from './flatten';
import { bestOf, sumOf } from './lists';
import type { Pace } from './pace';

/** Lines set one under another, from the top. */
export type Column = Placed[];

/** The clear lane between two columns, along `x + lean * y`. */
export interface Gutter {
  x: number;
  lean: number;
  width: number;
  sides: [left: Column, right: Column];
}

// In line heights.
const WIDEST_PITCH = 2.6;
const NARROWEST_COLUMN = 5;
const LEANS = Array.from({ length: 21 }, (_, step) => (step - 10) * 0.025);

const widthOf = ({ left, right }: Placed) => right - left;
const widestOf = (column: Column) => Math.max(...column.map(widthOf));

/** The strips in the nearest row below (`step` 1) or above (-1) that overlap `lines[index]`. */
function neighbours(lines: Placed[], index: number, step: number): number[] {
  const line = lines[index];
  const found: number[] = [];
  let reach = WIDEST_PITCH * line.height;
  for (let at = index + step; lines[at]; at += step) {
    const distance = Math.abs(lines[at].middle - line.middle);
    if (distance > reach) break;
    if (lines[at].left > line.right || lines[at].right < line.left) continue;
    if (distance < line.height / 2) continue;
    reach = Math.min(reach, distance + line.height / 2);
    found.push(at);
  }
  return found;
}

/** Running text fills its measure, which a list of items does not. */
function isFilled(column: Column): boolean {
  const widest = widestOf(column);
  const full = column.slice(0, -1).filter((line) => widthOf(line) > 0.7 * widest);
  return (
    column.length > 1 &&
    widest > NARROWEST_COLUMN * column[0].height &&
    full.length >= 0.55 * (column.length - 1)
  );
}

async function findColumns(lines: Placed[], pace: Pace): Promise<Column[]> {
  const stacks: Column[] = [];
  for (const [index, line] of lines.entries()) {
    await pace();
    const [above, ...others] = neighbours(lines, index, -1);
    const follows =
      above !== undefined &&
      others.length === 0 &&
      neighbours(lines, above, 1).every((below) => below === index) &&
      Math.abs(Math.log(line.height / lines[above].height)) < 0.3;
    stacks[index] = follows ? stacks[above] : [];
    stacks[index].push(line);
  }
  return [...new Set(stacks)].filter(isFilled);
}

function gutterBetween(left: Column, right: Column): Gutter[] {
  const level = (a: Column, b: Column) => a[0].middle < b[b.length - 1].middle;
  if (left[0].right > right[0].left || !level(left, right) || !level(right, left)) return [];
  const lanes = LEANS.map((lean): Gutter => {
    const from = Math.max(...left.map((line) => line.right - lean * line.middle));
    const to = Math.min(...right.map((line) => line.left - lean * line.middle));
    return { x: (from + to) / 2, lean, width: to - from, sides: [left, right] };
  });
  const widest = bestOf(lanes, ({ width, lean }) => width - Math.abs(lean) * 2 * left[0].height);
  const plausible =
    widest.width > 0 &&
    widest.width < Math.min(widestOf(left), widestOf(right)) &&
    sumOf(widest.sides, (column) => column.length) > 4;
  return plausible ? [widest] : [];
}

/** Lanes that may divide columns of running text, narrowest first. `lines` go from the top. */
export async function findGutters(lines: Placed[], pace: Pace): Promise<Gutter[]> {
  const columns = await findColumns(lines, pace);
  const gutters: Gutter[] = [];
  for (const left of columns) {
    await pace();
    gutters.push(...columns.flatMap((right) => gutterBetween(left, right)));
  }
  return gutters.sort((a, b) => a.width - b.width);
}

/** A gutter runs up and down until a line, such as a heading, lies across it. */
export function splitAt({ x, lean, sides }: Gutter, lines: Placed[]) {
  const isLeft = (line: Placed) => line.right <= x + lean * line.middle;
  const isRight = (line: Placed) => line.left >= x + lean * line.middle;
  const level = Math.max(sides[0][0].middle, sides[1][0].middle);
  const across = lines.filter((line) => !isLeft(line) && !isRight(line));
  const over = across.filter(({ middle }) => middle < level).at(-1);
  const under = across.find(({ middle }) => middle >= level);
  const top = over ? Math.min(level, over.middle + over.height / 2) : -Infinity;
  const bottom = under ? Math.max(level, under.middle - under.height / 2) : Infinity;
  const beside = lines.filter(({ middle }) => middle >= top && middle <= bottom);
  return {
    above: lines.filter(({ middle }) => middle < top),
    left: beside.filter(isLeft),
    right: beside.filter((line) => !isLeft(line)),
    below: lines.filter(({ middle }) => middle > bottom),
  };
}
