import { imageDimensionsFromData } from 'image-dimensions';

import type { Picture } from '@/ports/vision';

const LONG_SIDE = 2592;
const SHORT_SIDE = 1944;

/** Checks a JPEG's header, so that nothing oversized is ever decoded. Throws with the cause. */
export function toPicture(jpeg: Uint8Array): Picture {
  const size = imageDimensionsFromData(jpeg);
  if (size?.type !== 'jpeg' || !size.width || !size.height) throw new Error('Not a JPEG picture');
  const { width, height } = size;
  if (Math.max(width, height) > LONG_SIDE || Math.min(width, height) > SHORT_SIDE) {
    throw new Error(`The picture is ${width}×${height}; the limit is ${LONG_SIDE}×${SHORT_SIDE}`);
  }
  return { jpeg, width, height };
}
