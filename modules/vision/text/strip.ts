import type { Box, Script } from '@/ports/vision';

export interface Point {
  x: number;
  y: number;
}

export interface Knot extends Point {
  height: number;
}

export type ScriptGuess = Script | 'unknown';

/** An unbroken stretch of writing: a line of prose, or one cell in a bill's row. */
export interface Strip {
  /** Evenly spaced along the middle of the letters, from their left end to their right. */
  spine: Knot[];
  /** The spine's direction, in radians clockwise from the picture's x axis. */
  angle: number;
  length: number;
  /** From the tops of tall letters to the ends of tails: about one em. */
  height: number;
  /** That this is writing at all. */
  chance: number;
  /** From -1, surely upside down, to 1. */
  upright: number;
  /** The log odds that the ink is lighter than its ground. */
  lightInk: number;
  /** The share of the strip that looks like each script. */
  scripts: Partial<Record<ScriptGuess, number>>;
}

export function sumOf<T>(items: readonly T[], value: (item: T) => number): number {
  let sum = 0;
  for (const item of items) sum += value(item);
  return sum;
}

/** The item with the highest value; the first of equals. */
export function bestOf<T>(items: readonly T[], value: (item: T) => number): T {
  const values = items.map(value);
  return items[values.indexOf(Math.max(...values))];
}

export function rotated({ x, y }: Point, angle: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export function centreOf({ spine }: Strip): Point {
  return {
    x: sumOf(spine, ({ x }) => x) / spine.length,
    y: sumOf(spine, ({ y }) => y) / spine.length,
  };
}

/** Length in heights, which grows with the number of letters. */
export function spanOf(strip: Strip): number {
  return strip.length / strip.height;
}

export function turnedOver(strip: Strip): Strip {
  const { spine, angle, upright } = strip;
  return { ...strip, spine: [...spine].reverse(), angle: angle + Math.PI, upright: -upright };
}

/** The top and bottom edges, `tall` heights apart and running `margin` heights past each end. */
export function edgesOf(strip: Strip, tall = 1, margin = 0): [top: Point[], bottom: Point[]] {
  const { spine } = strip;
  const last = spine.length - 1;
  const overhang = (margin / spanOf(strip)) * last;
  const down = rotated({ x: 0, y: tall / 2 }, strip.angle);

  function edge(side: number): Point[] {
    return spine.map((_, index) => {
      const at = index + overhang * ((2 * index) / last - 1);
      const before = Math.max(0, Math.min(last - 1, Math.floor(at)));
      const mix = (key: keyof Knot) =>
        spine[before][key] + (spine[before + 1][key] - spine[before][key]) * (at - before);
      const reach = side * mix('height');
      return { x: mix('x') + reach * down.x, y: mix('y') + reach * down.y };
    });
  }
  return [edge(-1), edge(1)];
}

/** The whole pixels that hold the points, as far as they lie in the picture. */
export function boxAround(points: Point[], picture: { width: number; height: number }): Box {
  function extent(key: keyof Point, limit: number) {
    const values = points.map((point) => point[key]);
    const start = Math.max(0, Math.min(limit - 1, Math.floor(Math.min(...values))));
    return [start, Math.max(1, Math.min(limit, Math.ceil(Math.max(...values))) - start)];
  }
  const [[x, width], [y, height]] = [extent('x', picture.width), extent('y', picture.height)];
  return [x, y, width, height];
}
