import type { Edge } from '@/ports/vision';

import { shareOf } from './identify';
import { edgesOf, type Point, spanOf, type Strip, sumOf } from './strip';

const LEGIBLE_HEIGHT = 10;

/** Strips that the detector alone is sure of. */
export function plainWriting(strips: Strip[]): Strip[] {
  return strips.filter((strip) => strip.chance > 0.8 && spanOf(strip) > 2.5);
}

export function whyUnreadable(strips: Strip[]) {
  const amount = sumOf(strips, spanOf);
  if (amount < 15) return null;
  if (sumOf(strips, ({ length }) => length) / amount < LEGIBLE_HEIGHT) return 'small';
  return shareOf('unknown', strips) > 0.3 ? 'unknown-script' : 'blurred';
}

export function edgesCut(strips: Strip[], picture: { width: number; height: number }): Edge[] {
  const points = strips.flatMap((strip) => edgesOf(strip, 0.9, 0.1).flat());
  const beyond: [Edge, (point: Point) => boolean][] = [
    ['left', ({ x }) => x < 0],
    ['right', ({ x }) => x > picture.width],
    ['top', ({ y }) => y < 0],
    ['bottom', ({ y }) => y > picture.height],
  ];
  return beyond.filter(([, isBeyond]) => points.some(isBeyond)).map(([edge]) => edge);
}
