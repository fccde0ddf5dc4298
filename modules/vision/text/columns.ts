import type { Placed } from './flatten';
import { bestOf, sumOf } from './lists';
import type { Pace } from './pace';
import { partOf, spanOf } from './strip';
import type { Read, Word } from './words';

/** Lines set one under another, from the top. */
export type Column = Placed[];

/** The clear lane between two columns, along `x + lean * y`. */
interface Gutter {
  x: number;
  lean: number;
  width: number;
  sides: [left: Column, right: Column];
}

// In line heights.
const WIDEST_PITCH = 2.6;
const NARROWEST_COLUMN = 5;
/** A strip may end this far beyond its letters. */
const OVERSHOOT = 0.25;
/** From the middle of a word's last letter to the middle of the next word's first. */
const WIDEST_SPACE = 0.9;
const LEANS = Array.from({ length: 21 }, (_, step) => (step - 10) * 0.025);

const widthOf = ({ left, right }: Placed) => right - left;
const isSameSize = (a: Placed, b: Placed) => Math.abs(Math.log(a.height / b.height)) < 0.3;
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
  const full = column.slice(0, -1).filter((line) => widthOf(line) > 0.62 * widest);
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
      isSameSize(line, lines[above]);
    stacks[index] = follows ? stacks[above] : [];
    stacks[index].push(line);
  }
  return [...new Set(stacks)].filter(isFilled);
}

function gutterBetween(left: Column, right: Column): Gutter[] {
  const level = (a: Column, b: Column) => a[0].middle < b[b.length - 1].middle;
  if (left[0].right > right[0].left || !level(left, right) || !level(right, left)) return [];
  const lanes = LEANS.map((lean): Gutter => {
    const from = Math.max(
      ...left.map((line) => line.right - OVERSHOOT * line.height - lean * line.middle),
    );
    const to = Math.min(
      ...right.map((line) => line.left + OVERSHOOT * line.height - lean * line.middle),
    );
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

/** The two lines that the detector ran together across a gutter at `x`; null if it is one line. */
function parted(line: Placed, x: number, words: Word[]): Placed[] | null {
  const { strip } = line;
  const along = (x - line.left) / strip.height;
  const next = words.findIndex(({ from }) => from > along);
  if (next < 1 || words[next - 1].to > Math.min(along, words[next].from - WIDEST_SPACE))
    return null;
  return [
    { ...line, right: x, strip: partOf(strip, { from: 0, to: along - OVERSHOOT }) },
    { ...line, left: x, strip: partOf(strip, { from: along + OVERSHOOT, to: spanOf(strip) }) },
  ];
}

/** A gutter runs up and down until a line, such as a heading, lies across it. */
export async function splitAt({ x, lean, sides }: Gutter, page: Placed[], read: Read) {
  const gutterAt = ({ middle }: Placed) => x + lean * middle;
  const isLeft = (line: Placed) => line.right - OVERSHOOT * line.height <= gutterAt(line);
  const isRight = (line: Placed) => line.left + OVERSHOOT * line.height >= gutterAt(line);
  const lines = [...page];

  async function firstUnbroken(crossing: Placed[]): Promise<Placed | undefined> {
    for (const line of crossing) {
      const isBody = isSameSize(line, sides[0][0]);
      const parts = isBody && parted(line, gutterAt(line), await read(line.strip));
      if (!parts) return line;
      lines.splice(lines.indexOf(line), 1, ...parts);
    }
  }

  const level = Math.max(sides[0][0].middle, sides[1][0].middle);
  const across = lines.filter((line) => !isLeft(line) && !isRight(line));
  const over = await firstUnbroken(across.filter(({ middle }) => middle < level).reverse());
  const under = await firstUnbroken(across.filter(({ middle }) => middle >= level));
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
