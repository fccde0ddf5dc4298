import type { Box } from '@/ports/vision';

import type { Engine } from '../engine';
import type { Pixels } from '../host';
import { traceMended } from './mend';
import type { Pace } from './pace';
import { patchFeeds } from './patch';
import { addRuns, CELL, groupRuns, type Run } from './runs';
import { boxAround, outlineOf, type Strip, wholeOf } from './strip';
import { tilesOver } from './tiles';
import { mergeViews } from './views';

export const DETECTOR = 'text-detector';

/** A picture of more pixels is seen at half size, and at full size only around small print. */
const MOST_PIXELS = 1_000_000;
const CLEAR_WHEN_HALVED = 32;
const SHRINK_STEP = 3;
const SMALLEST_VIEW = 48;
/** In a view's own pixels. Lower writing is left to a closer view. */
const LEAST_HEIGHT = 14;
const LEAST_CHANCE = 0.7;

/** The cheapest call into native code: the detector, run on one pixel. */
export function idleRun(engine: Engine, pixels: Pixels): Promise<unknown> {
  return engine.run(DETECTOR, patchFeeds(engine, pixels, [0, 0, 1, 1], 1));
}

/** Everything in the picture that looks like writing, of any size and at any angle. */
export async function findStrips(engine: Engine, pixels: Pixels, pace: Pace): Promise<Strip[]> {
  async function look(shrink: number, wanted?: Box[]): Promise<Strip[]> {
    const [width, height] = [pixels.width, pixels.height].map((side) => Math.floor(side / shrink));
    const rows: Run[][] = [];
    for (const tile of tilesOver({ width, height }, wanted ?? [[0, 0, width, height]])) {
      const box = tile.shown.map((value) => value * shrink) as Box;
      const { runs } = await engine.run(DETECTOR, patchFeeds(engine, pixels, box, 1 / shrink));
      await addRuns(rows, runs.data as Float32Array, tile, pace);
    }
    return traceMended(await groupRuns(rows.flat(), pace), CELL * shrink, pace);
  }

  async function aroundSmallPrint(strips: Strip[]): Promise<Box[]> {
    const boxes: Box[] = [];
    for (const strip of strips.filter(({ height }) => height < CLEAR_WHEN_HALVED)) {
      await pace();
      boxes.push(boxAround(outlineOf(strip, 6, wholeOf(strip, 3)), pixels));
    }
    return boxes;
  }

  const isLikely = ({ chance }: Strip) => chance >= LEAST_CHANCE;
  const halved = pixels.width * pixels.height > MOST_PIXELS ? await look(2) : undefined;
  let strips = (await look(1, halved && (await aroundSmallPrint(halved)))).filter(isLikely);
  const side = Math.min(pixels.width, pixels.height);
  for (
    let shrink = halved ? 2 : SHRINK_STEP;
    side / shrink >= SMALLEST_VIEW;
    shrink *= SHRINK_STEP
  ) {
    const found = halved && shrink === 2 ? halved : await look(shrink);
    const large = found.filter((strip) => isLikely(strip) && strip.height > LEAST_HEIGHT * shrink);
    strips = await mergeViews(strips, large, pace);
  }
  return strips;
}
