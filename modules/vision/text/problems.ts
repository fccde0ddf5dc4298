import type { Edge } from '@/ports/vision';

import type { Shares } from './glance';
import { sumOf } from './lists';
import { outlineOf, type Point, type Size, spanOf, type Strip, wholeOf } from './strip';
import { isPlainWriting, SMALL_PRINT } from './trust';
import type { Word } from './words';

/** In line heights. Less than this may be clutter, and is not worth a complaint. */
const LEAST_WRITING = 15;
/** As a share of the picture's height. */
const WIDEST_SPACE = 0.03;
const CUT_CERTAINTY = 0.4;

/** For a page of which nothing could be read. Null if it may not be writing at all. */
export function whyUnreadable(page: Strip[], shares: Shares) {
  const strips = page.filter(isPlainWriting);
  const amount = sumOf(strips, spanOf);
  if (amount < LEAST_WRITING) return null;
  if (shares.unknown > 0.5) return 'unknown-script';
  return sumOf(strips, ({ length }) => length) / amount < SMALL_PRINT ? 'small' : 'blurred';
}

function edgesPassed(points: Point[], picture: Size): Edge[] {
  const beyond: [Edge, (point: Point) => boolean][] = [
    ['left', ({ x }) => x < 0],
    ['right', ({ x }) => x > picture.width],
    ['top', ({ y }) => y < 0],
    ['bottom', ({ y }) => y > picture.height],
  ];
  return beyond.filter(([, isBeyond]) => points.some(isBeyond)).map(([edge]) => edge);
}

/** Writing this many heights from an edge may go on beyond it, after a space. */
function spaceOf(strip: Strip, picture: Size): number {
  return Math.min(0.6, (WIDEST_SPACE * picture.height) / strip.height);
}

export function edgesCut(strip: Strip, picture: Size): Edge[] {
  if (!isPlainWriting(strip)) return [];
  const space = spaceOf(strip, picture);
  return edgesPassed(outlineOf(strip, 1 + 2 * space, wholeOf(strip, space)), picture);
}

/** "₹24" at the picture's edge reads perfectly, and may be ₹240. */
export function doubtCutWords(words: Word[], strip: Strip, picture: Size): Word[] {
  const whole = wholeOf(strip, spaceOf(strip, picture));
  return words.map((word, at) => {
    const reach = { from: at ? word.from : whole.from, to: words[at + 1] ? word.to : whole.to };
    if (edgesPassed(outlineOf(strip, 0.6, reach), picture).length === 0) return word;
    return { ...word, certainty: Math.min(word.certainty, CUT_CERTAINTY) };
  });
}
