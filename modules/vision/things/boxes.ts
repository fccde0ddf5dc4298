import type { Box } from '@/ports/vision';

import type { Pixels } from '../host';

/** The graphs give each box as left, top, right and bottom, in shares of the picture. */
export function boxAt(corners: Float32Array, index: number, { width, height }: Pixels): Box {
  const [left, top, right, bottom] = corners.subarray(4 * index, 4 * index + 4);
  const x = Math.round(left * width);
  const y = Math.round(top * height);
  return [x, y, Math.round(right * width) - x, Math.round(bottom * height) - y];
}
