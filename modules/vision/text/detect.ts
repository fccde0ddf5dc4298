import type { Engine } from '../engine';
import type { Pixels } from '../host';
import { patchFeeds } from './patch';
import { CELL, groupRuns, parseRuns, type Run } from './runs';
import { centreOf, rotated, type Strip, sumOf } from './strip';
import { traceStrip } from './trace';

export const DETECTOR = 'text-detector';

// A large picture is looked at in bands, which bounds the network's memory.
const BAND_PIXELS = 700_000;
const BAND_OVERLAP = 32;
const SHRINK_STEP = 3;
const SMALLEST_VIEW = 48;
/** Writing taller than this many pixels is also sought in a shrunken view. */
const LARGE = 48;
const LEAST_CELLS = 6;
const LEAST_CHANCE = 0.7;

async function findRuns(engine: Engine, pixels: Pixels, shrink: number): Promise<Run[]> {
  const [width, height] = [pixels.width, pixels.height].map((side) => Math.floor(side / shrink));
  const rows = Math.ceil(BAND_PIXELS / width / BAND_OVERLAP) * BAND_OVERLAP;
  let runs: Run[] = [];
  for (let top = 0; top < height; top += rows) {
    const from = Math.max(0, top - BAND_OVERLAP);
    const to = Math.min(height, top + rows + BAND_OVERLAP);
    const feeds = patchFeeds(
      engine,
      pixels,
      [0, from * shrink, width * shrink, (to - from) * shrink],
      1 / shrink,
    );
    const output = await engine.run(DETECTOR, feeds);
    const band = parseRuns(output.runs.data as Float32Array, from / CELL);
    runs = runs.concat(band.filter(({ y }) => y * CELL >= top && y * CELL < top + rows));
  }
  return runs;
}

async function findAtScale(engine: Engine, pixels: Pixels, shrink: number): Promise<Strip[]> {
  return groupRuns(await findRuns(engine, pixels, shrink))
    .filter((runs) => sumOf(runs, (run) => run.length) >= LEAST_CELLS)
    .map((runs) => traceStrip(runs, CELL * shrink))
    .filter((strip) => strip.chance >= LEAST_CHANCE);
}

function isPartOf(part: Strip, whole: Strip): boolean {
  const [a, b] = [centreOf(part), centreOf(whole)];
  const { x, y } = rotated({ x: a.x - b.x, y: a.y - b.y }, -whole.angle);
  return (
    part.height > 0.4 * whole.height &&
    Math.abs(x) < whole.length / 2 &&
    Math.abs(y) < 0.4 * whole.height
  );
}

/** Where both views show the same writing, keeps the one that shows more of it. */
function mergeViews(close: Strip[], distant: Strip[]): Strip[] {
  const evidence = (strip: Strip) => strip.length * strip.chance;
  return distant.reduce((strips, large) => {
    const parts = strips.filter((strip) => isPartOf(strip, large) || isPartOf(large, strip));
    if (sumOf(parts, evidence) > evidence(large)) return strips;
    return [...strips.filter((strip) => !parts.includes(strip)), large];
  }, close);
}

/** Everything in the picture that looks like writing, of any size and at any angle. */
export async function findStrips(engine: Engine, pixels: Pixels): Promise<Strip[]> {
  let strips = await findAtScale(engine, pixels, 1);
  const side = Math.min(pixels.width, pixels.height);
  for (let shrink = SHRINK_STEP; side / shrink >= SMALLEST_VIEW; shrink *= SHRINK_STEP) {
    const found = await findAtScale(engine, pixels, shrink);
    strips = mergeViews(
      strips,
      found.filter(({ height }) => height > (LARGE * shrink) / SHRINK_STEP),
    );
  }
  return strips;
}
