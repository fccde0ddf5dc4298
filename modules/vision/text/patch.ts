import type { Box } from '@/ports/vision';

import type { Engine } from '../engine';
import type { Pixels } from '../host';

/** The feeds that give a graph one part of the picture, at `scale` times its size. */
export function patchFeeds(engine: Engine, pixels: Pixels, box: Box, scale: number) {
  const [x, y, width, height] = box;
  const rgba = new Uint8Array(width * height * 4);
  for (let row = 0; row < height; row++) {
    const start = ((y + row) * pixels.width + x) * 4;
    rgba.set(pixels.rgba.subarray(start, start + width * 4), row * width * 4);
  }
  const sides = Int32Array.from([height, width], (side) => Math.max(1, Math.round(side * scale)));
  return {
    image: engine.image({ rgba, width, height }),
    shrunk: new engine.Tensor('int32', sides),
  };
}
