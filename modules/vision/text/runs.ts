import type { Pace } from './pace';
import { holds, type Tile } from './tiles';

/** The detector marks the core of each line on a grid of cells, this many pixels wide. */
export const CELL = 2;
const FIELDS = 8;
const USUAL_HEIGHT = 24;
const RUNS_AT_A_TIME = 1024;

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
  lightInk: number;
}

/** Adds the detector's output for one tile to `rows`, which holds the runs of each row of cells. */
export async function addRuns(
  rows: Run[][],
  data: Float32Array,
  { own, shown }: Tile,
  pace: Pace,
): Promise<void> {
  for (let at = 0; at < data.length; at += FIELDS) {
    if (at % (FIELDS * RUNS_AT_A_TIME) === 0) await pace();
    const x = data[at] + shown[0] / CELL;
    const y = data[at + 1] + shown[1] / CELL;
    if (!holds(own, x * CELL, y * CELL)) continue;
    (rows[y] ??= []).push({
      x,
      y,
      length: data[at + 2],
      chance: data[at + 3],
      height: (USUAL_HEIGHT / CELL) * Math.exp(data[at + 4]),
      axisX: data[at + 5],
      axisY: data[at + 6],
      lightInk: data[at + 7],
    });
  }
}

/** Gathers runs that touch. They must come in raster order. */
export async function groupRuns(runs: Run[], pace: Pace): Promise<Run[][]> {
  const parents = new Int32Array(runs.length);
  function rootOf(index: number): number {
    while (parents[index] !== index) index = parents[index] = parents[parents[index]];
    return index;
  }

  for (let index = 0, above = 0; index < runs.length; index++) {
    if (index % RUNS_AT_A_TIME === 0) await pace();
    const { x, y, length } = runs[index];
    const left = runs[index - 1];
    parents[index] = left?.y === y && left.x + left.length === x ? rootOf(index - 1) : index;
    while (runs[above].y < y - 1) above++;
    while (runs[above].y < y && runs[above].x + runs[above].length <= x) above++;
    for (let other = above; runs[other].y < y && runs[other].x < x + length; other++) {
      parents[rootOf(index)] = rootOf(other);
    }
  }

  const groups = new Map<number, Run[]>();
  for (let index = 0; index < runs.length; index++) {
    if (index % RUNS_AT_A_TIME === 0) await pace();
    const root = rootOf(index);
    const group = groups.get(root);
    if (group) group.push(runs[index]);
    else groups.set(root, [runs[index]]);
  }
  return [...groups.values()];
}
