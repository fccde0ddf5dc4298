import { SCRIPTS } from '@/ports/vision';

import type { ScriptGuess } from './strip';

/** The detector marks the core of each line on a grid of cells, this many pixels wide. */
export const CELL = 2;
const FIELDS = 11;

/** A few core cells side by side, and what the detector makes of the writing there. */
export interface Run {
  x: number;
  y: number;
  length: number;
  chance: number;
  /** In cells. */
  height: number;
  /** Cosine and sine of twice the line's angle: exact, but blind to a half turn. */
  axisX: number;
  axisY: number;
  /** Roughly from the line's left end to its right. */
  headingX: number;
  headingY: number;
  lightInk: number;
  script: ScriptGuess;
}

/** Reads the detector's output for a band of the picture that starts at row `top` of cells. */
export function parseRuns(data: Float32Array, top: number): Run[] {
  const runs: Run[] = [];
  for (let at = 0; at < data.length; at += FIELDS) {
    runs.push({
      x: data[at],
      y: data[at + 1] + top,
      length: data[at + 2],
      chance: data[at + 3],
      height: (24 / CELL) * Math.exp(data[at + 4]),
      axisX: data[at + 5],
      axisY: data[at + 6],
      headingX: data[at + 7],
      headingY: data[at + 8],
      lightInk: data[at + 9],
      script: SCRIPTS[data[at + 10]] ?? 'unknown',
    });
  }
  return runs;
}

/** Gathers runs that touch. They must come in raster order. */
export function groupRuns(runs: Run[]): Run[][] {
  const parents = runs.map((_, index) => index);
  function rootOf(index: number): number {
    while (parents[index] !== index) index = parents[index] = parents[parents[index]];
    return index;
  }

  let above = 0;
  runs.forEach(({ x, y, length }, index) => {
    const left = runs[index - 1];
    if (left?.y === y && left.x + left.length === x) parents[index] = rootOf(index - 1);
    while (runs[above].y < y - 1) above++;
    while (runs[above].y < y && runs[above].x + runs[above].length <= x) above++;
    for (let other = above; runs[other].y < y && runs[other].x < x + length; other++) {
      parents[rootOf(index)] = rootOf(other);
    }
  });

  const groups: Record<number, Run[]> = {};
  runs.forEach((run, index) => (groups[rootOf(index)] ??= []).push(run));
  return Object.values(groups);
}
