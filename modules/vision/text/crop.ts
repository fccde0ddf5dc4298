import type { Tensor } from 'onnxruntime-common';

import type { Engine } from '../engine';
import type { Pixels } from '../host';
import { patchFeeds } from './patch';
import { boxAround, outlineOf, type Reach, type Strip, wholeOf } from './strip';

export const CROPPER = 'text-crop';

/** How a strip is cut out. Lengths are in the strip's heights. */
export interface Framing extends Reach {
  tall: number;
  margin: number;
  stretch: number;
  /** Goes against the detector on which colour is the ink. */
  negative: boolean;
}

/** A strip made straight, `rows` high and dark on light, and the part of it that this shows. */
export type Crop = (
  strip: Strip,
  rows: number,
  framing?: Partial<Framing>,
) => Promise<{ line: Tensor; reach: Reach }>;

const USUAL: Framing = {
  from: -Infinity,
  to: Infinity,
  tall: 1.4,
  margin: 0.4,
  stretch: 1,
  negative: false,
};
const WIDEST_LINE = 8000;
/** Large letters are first shrunk to this many times the size wanted, against aliasing. */
const OVERSAMPLING = 1.3;

export function createCrop(engine: Engine, pixels: Pixels): Crop {
  return async (strip, rows, framing) => {
    const { from, to, tall, margin, stretch, negative } = { ...USUAL, ...framing };
    const whole = wholeOf(strip, margin);
    const reach = { from: Math.max(whole.from, from), to: Math.min(whole.to, to) };
    const points = outlineOf(strip, tall, reach);
    const box = boxAround(points, pixels);
    const [left, top, width, height] = box;
    const outline = [
      ...points.map(({ x }) => (2 * (x - left)) / width - 1),
      ...points.map(({ y }) => (2 * (y - top)) / height - 1),
    ];
    const columns = Math.min(WIDEST_LINE, (rows * stretch * (reach.to - reach.from)) / tall);
    const lightInk = strip.lightInk > 0;
    const { line } = await engine.run(CROPPER, {
      ...patchFeeds(
        engine,
        pixels,
        box,
        Math.min(1, (OVERSAMPLING * rows) / (tall * strip.height)),
      ),
      outline: new engine.Tensor('float32', outline, [1, 2, 2, points.length / 2]),
      size: new engine.Tensor('int32', [rows, Math.round(columns)]),
      polarity: new engine.Tensor('float32', [lightInk === negative ? 1 : -1]),
    });
    return { line, reach };
  };
}
