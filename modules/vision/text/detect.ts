import type { Tensor } from 'onnxruntime-common';

import type { Box } from '@/ports/vision';

import type { Engine } from '../engine';
import type { Pixels } from '../host';
import { traceMended } from './mend';
import type { Pace } from './pace';
import { patchFeeds } from './patch';
import { addRuns, CELL, groupRuns, type Run } from './runs';
import type { Strip } from './strip';
import { holds, type Tile, tilesOver } from './tiles';
import { mergeViews } from './views';

export const DETECTOR = 'text-detector';

/** A picture of more pixels is seen at half size, and at full size only around small print. */
const MOST_PIXELS = 1_000_000;
const HINT = 32;
const SHRINK_STEP = 3;
const SMALLEST_VIEW = 48;
/** In a view's own pixels. Lower writing is left to a closer view. */
const LEAST_HEIGHT = 14;
const LEAST_CHANCE = 0.7;

/** The cheapest call into native code: the detector, run on one pixel. */
export function idleRun(engine: Engine, pixels: Pixels): Promise<unknown> {
  return engine.run(DETECTOR, patchFeeds(engine, pixels, [0, 0, 1, 1], 1));
}

function scaled(box: Box, factor: number): Box {
  return box.map((value) => value * factor) as Box;
}

/** The squares of a tile in which the detector suspects small print, with a margin. */
function aroundHints({ data, dims }: Tensor, { own, shown }: Tile): Box[] {
  return [...(data as Float32Array)].flatMap((hinted, at): Box[] => {
    const x = shown[0] + (at % dims[3]) * HINT;
    const y = shown[1] + Math.floor(at / dims[3]) * HINT;
    return hinted && holds(own, x, y) ? [[x - HINT / 2, y - HINT / 2, 2 * HINT, 2 * HINT]] : [];
  });
}

/** Everything in the picture that looks like writing, of any size and at any angle. */
export async function findStrips(engine: Engine, pixels: Pixels, pace: Pace): Promise<Strip[]> {
  async function look(shrink: number, wanted?: Box[]) {
    const [width, height] = [pixels.width, pixels.height].map((side) => Math.floor(side / shrink));
    const rows: Run[][] = [];
    const smallPrint: Box[] = [];
    for (const tile of tilesOver({ width, height }, wanted ?? [[0, 0, width, height]])) {
      const box = scaled(tile.shown, shrink);
      const { runs, hints } = await engine.run(
        DETECTOR,
        patchFeeds(engine, pixels, box, 1 / shrink),
      );
      smallPrint.push(...aroundHints(hints, tile).map((hint) => scaled(hint, shrink)));
      await addRuns(rows, runs.data as Float32Array, tile, pace);
    }
    const strips = await traceMended(await groupRuns(rows.flat(), pace), CELL * shrink, pace);
    return { strips: strips.filter(({ chance }) => chance >= LEAST_CHANCE), smallPrint };
  }

  const halved = pixels.width * pixels.height > MOST_PIXELS ? await look(2) : undefined;
  let { strips } = await look(1, halved?.smallPrint);
  const side = Math.min(pixels.width, pixels.height);
  for (
    let shrink = halved ? 2 : SHRINK_STEP;
    side / shrink >= SMALLEST_VIEW;
    shrink *= SHRINK_STEP
  ) {
    const found = halved && shrink === 2 ? halved : await look(shrink);
    const large = found.strips.filter(({ height }) => height > LEAST_HEIGHT * shrink);
    strips = await mergeViews(strips, large, pace);
  }
  return strips;
}
