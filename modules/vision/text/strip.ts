import type { Box } from '@/ports/vision';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Knot extends Point {
  height: number;
}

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
  /** The log odds that the ink is lighter than its ground. */
  lightInk: number;
}

/** A part of a strip, in heights from its left end. */
export interface Reach {
  from: number;
  to: number;
}

export function rotated({ x, y }: Point, angle: number): Point {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** Length in heights, which grows with the number of letters. */
export function spanOf(strip: Strip): number {
  return strip.length / strip.height;
}

/** How much writing the strip stands for. */
export function evidenceOf({ length, chance }: Strip): number {
  return length * chance ** 4;
}

/** The point `along` heights from the left end, and `below` heights under the spine. */
export function pointAt(strip: Strip, along: number, below = 0): Point {
  const { spine, angle } = strip;
  const at = (along / spanOf(strip)) * (spine.length - 1);
  const index = Math.max(0, Math.min(spine.length - 2, Math.floor(at)));
  const before = spine[index];
  const after = spine[index + 1];
  const drop = below * (before.height + (after.height - before.height) * (at - index));
  return {
    x: before.x + (after.x - before.x) * (at - index) - drop * Math.sin(angle),
    y: before.y + (after.y - before.y) * (at - index) + drop * Math.cos(angle),
  };
}

export function centreOf(strip: Strip): Point {
  return pointAt(strip, spanOf(strip) / 2);
}

export function turnedOver(strip: Strip): Strip {
  const { spine, angle } = strip;
  return { ...strip, spine: [...spine].reverse(), angle: angle + Math.PI };
}

export function partOf(strip: Strip, { from, to }: Reach): Strip {
  const { height, spine } = strip;
  const step = (to - from) / (spine.length - 1);
  const knots = spine.map((_, at) => ({ ...pointAt(strip, from + at * step), height }));
  return { ...strip, spine: knots, length: (to - from) * height };
}

/** The whole strip, and `margin` heights past each end. */
export function wholeOf(strip: Strip, margin = 0): Reach {
  return { from: -margin, to: spanOf(strip) + margin };
}

/** Evenly spaced points of the top edge, then of the bottom one, `tall` heights apart. */
export function outlineOf(strip: Strip, tall = 1, { from, to } = wholeOf(strip)): Point[] {
  const steps = Math.max(1, Math.round(((to - from) / spanOf(strip)) * (strip.spine.length - 1)));
  const points: Point[] = [];
  for (const below of [-tall / 2, tall / 2]) {
    for (let step = 0; step <= steps; step++) {
      points.push(pointAt(strip, from + ((to - from) * step) / steps, below));
    }
  }
  return points;
}

/** The whole pixels that hold the points, as far as they lie in the picture. */
export function boxAround(points: Point[], picture: Size): Box {
  function extent(key: keyof Point, limit: number) {
    const values = points.map((point) => point[key]);
    const start = Math.max(0, Math.min(limit - 1, Math.floor(Math.min(...values))));
    return [start, Math.max(1, Math.min(limit, Math.ceil(Math.max(...values))) - start)];
  }
  const [[x, width], [y, height]] = [extent('x', picture.width), extent('y', picture.height)];
  return [x, y, width, height];
}
