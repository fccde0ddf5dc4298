import type { Box } from '@/ports/vision';

import type { Size } from './strip';

/** Bounds the network's memory, and the length of one run. */
const LONGEST_SIDE = 672;
/** The network's stride. Tiles that start on it see the picture as one run over all would. */
const GRID = 32;

export interface Tile {
  /** What this tile answers for. */
  own: Box;
  /** What the network is shown: the same, with its surroundings. */
  shown: Box;
}

export function holds(box: Box, x: number, y: number): boolean {
  return x >= box[0] && y >= box[1] && x < box[0] + box[2] && y < box[1] + box[3];
}

function divide(side: number): [start: number, end: number][] {
  const count = Math.ceil(side / LONGEST_SIDE);
  const step = Math.ceil(side / count / GRID) * GRID;
  return Array.from({ length: count }, (_, at) => [at * step, Math.min(side, (at + 1) * step)]);
}

/** Narrows a tile's extent on one axis to the boxes, and gives it without and with surroundings. */
function narrow([start, end]: number[], boxes: Box[], axis: 0 | 1, side: number) {
  const first = Math.min(...boxes.map((box) => box[axis]));
  const last = Math.max(...boxes.map((box) => box[axis] + box[axis + 2]));
  const from = Math.max(start, Math.floor(first / GRID) * GRID);
  const to = Math.min(end, Math.ceil(last / GRID) * GRID);
  const before = Math.max(0, from - GRID);
  return { own: [from, to - from], shown: [before, Math.min(side, to + GRID) - before] };
}

/** Tiles that cover the wanted boxes of a view, in raster order. */
export function tilesOver(view: Size, wanted: Box[]): Tile[] {
  return divide(view.height).flatMap((rows) =>
    divide(view.width).flatMap((columns): Tile[] => {
      const inside = wanted.filter(
        (box) =>
          box[0] < columns[1] &&
          box[1] < rows[1] &&
          box[0] + box[2] > columns[0] &&
          box[1] + box[3] > rows[0],
      );
      if (inside.length === 0) return [];
      const x = narrow(columns, inside, 0, view.width);
      const y = narrow(rows, inside, 1, view.height);
      const box = (key: keyof Tile): Box => [x[key][0], y[key][0], x[key][1], y[key][1]];
      return [{ own: box('own'), shown: box('shown') }];
    }),
  );
}
