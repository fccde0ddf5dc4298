import type { Box } from '@/ports/vision';

import type { Engine } from '../engine';
import type { Pixels } from '../host';

/** The feeds that give a graph one part of the picture, at `scale` times its size. */
export function patchFeeds(engine: Engine, pixels: Pixels, box: Box, scale: number) {
  const [x, y, width, height] = box;
  const sides = Int32Array.from([height, width], (side) => Math.max(1, Math.round(side * scale)));
  // Two rows for each one wanted are enough, and spare copying the whole of a large frame.
  const rows = Math.min(height, 2 * sides[0]);
  const rgba = new Uint8Array(width * rows * 4);
  for (let row = 0; row < rows; row++) {
    const start = ((y + Math.floor(((row + 0.5) * height) / rows)) * pixels.width + x) * 4;
    rgba.set(pixels.rgba.subarray(start, start + width * 4), row * width * 4);
  }
  return {
    image: engine.image({ rgba, width, height: rows }),
    shrunk: new engine.Tensor('int32', sides),
  };
}
