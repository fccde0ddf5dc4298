import type { Script } from '@/ports/vision';

import type { Engine } from '../engine';
import type { Pixels } from '../host';
import alphabets from './alphabets.json';
import { decodeLine, type Reading } from './decode';
import { patchFeeds } from './patch';
import { boxAround, edgesOf, spanOf, type Strip } from './strip';

export const CROPPER = 'text-crop';

/** Each also reads Latin, and Devanagari's does so best. */
export type Recogniser = Exclude<Script, 'Latn'>;

/** How a strip is cut out. Lengths are in the strip's heights. */
export interface Framing {
  tall: number;
  margin: number;
  stretch: number;
  /** Goes against the detector on which colour is the ink. */
  negative: boolean;
}

export type Recognise = (
  strip: Strip,
  recogniser: Recogniser,
  framing?: Partial<Framing>,
) => Promise<Reading>;

const USUAL: Framing = { tall: 1.4, margin: 0.4, stretch: 1, negative: false };
const WIDEST_LINE = 8000;

export function modelOf(recogniser: Recogniser): string {
  return `text-line-${recogniser}`;
}

function cropFeeds(engine: Engine, pixels: Pixels, strip: Strip, rows: number, framing: Framing) {
  const { tall, margin, stretch, negative } = framing;
  const points = edgesOf(strip, tall, margin).flat();
  const box = boxAround(points, pixels);
  const [left, top, width, height] = box;
  const outline = [
    ...points.map(({ x }) => (2 * (x - left)) / width - 1),
    ...points.map(({ y }) => (2 * (y - top)) / height - 1),
  ];
  const columns = Math.min(WIDEST_LINE, (rows * stretch * (spanOf(strip) + 2 * margin)) / tall);
  const lightInk = strip.lightInk > 0;
  return {
    ...patchFeeds(engine, pixels, box, Math.min(1, (1.3 * rows) / (tall * strip.height))),
    outline: new engine.Tensor('float32', outline, [1, 2, 2, strip.spine.length]),
    size: new engine.Tensor('int32', [rows, Math.round(columns)]),
    polarity: new engine.Tensor('float32', [lightInk === negative ? 1 : -1]),
  };
}

/** Reads strips of one picture. A strip's reading in the usual framing is made only once. */
export function createRecognise(engine: Engine, pixels: Pixels): Recognise {
  const known = new Map<Strip, Partial<Record<Recogniser, Reading>>>();

  async function run(strip: Strip, recogniser: Recogniser, framing: Framing): Promise<Reading> {
    const { height, symbols } = alphabets[recogniser];
    const { line } = await engine.run(CROPPER, cropFeeds(engine, pixels, strip, height, framing));
    const { best, chance } = await engine.run(modelOf(recogniser), { line });
    return decodeLine(best.data as Int32Array, chance.data as Float32Array, symbols);
  }

  return async (strip, recogniser, framing) => {
    if (framing) return run(strip, recogniser, { ...USUAL, ...framing });
    const reading = known.get(strip)?.[recogniser] ?? (await run(strip, recogniser, USUAL));
    known.set(strip, { ...known.get(strip), [recogniser]: reading });
    return reading;
  };
}
