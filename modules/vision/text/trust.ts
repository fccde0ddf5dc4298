import type { TextLine } from '@/ports/vision';

import { sumOf } from './lists';
import { spanOf, type Strip } from './strip';
import { confidenceOf, GAP, isNumber, lettersIn, textOf, type Word } from './words';

/** A reading this confident is not worth a try with another recogniser. */
export const SURE = 0.93;
/** Line heights in pixels, under which reading is poor, and hopeless. */
export const SMALL_PRINT = 11;
const TINY_PRINT = 8.5;
const TRUSTED = 0.88;
const LEGIBLE = 0.65;
const CLEAR_LINE = 0.7;
const CLEAR_NUMBER = 0.8;

type Verdict = Omit<TextLine, 'box'>;

/** The detector alone is sure of it. */
export function isPlainWriting(strip: Strip): boolean {
  return strip.chance > 0.8 && spanOf(strip) > 2.5;
}

/** Roughly the share of the letters that are in rightly read words. */
function certaintyOf(words: Word[]): number {
  const symbols = sumOf(words, ({ chances }) => chances.length);
  return sumOf(words, ({ chances, certainty }) => chances.length * certainty) / symbols;
}

/** Enough to believe that there is writing in view, and not a fence or a row of windows. */
export function provesWriting({ height }: Strip, words: Word[]): boolean {
  if (height < TINY_PRINT) return false;
  const needed = height < SMALL_PRINT ? CLEAR_LINE : 0.4;
  return lettersIn(words) >= 3 && confidenceOf(words) >= TRUSTED && certaintyOf(words) >= needed;
}

/** What to say of one strip. Clutter is passed over, but plain writing never silently. */
export function judge(strip: Strip, words: Word[]): Verdict | null {
  const legible = words.filter(({ text }) => text !== GAP);
  const letters = lettersIn(legible);
  if (letters === 0 || confidenceOf(legible) < (letters < 3 ? 0.8 : LEGIBLE)) {
    return isPlainWriting(strip) ? { text: GAP, doubtful: true, unclearNumbers: [] } : null;
  }
  return {
    text: textOf(words),
    doubtful: legible.length < words.length || certaintyOf(words) < CLEAR_LINE,
    unclearNumbers: legible
      .filter((word) => isNumber(word) && word.certainty < CLEAR_NUMBER)
      .map((word) => textOf([word])),
  };
}

/** The verdict on a row, from those on its strips. */
export function joinVerdicts(verdicts: Verdict[]): Verdict {
  const words = verdicts.flatMap(({ text }) => text.split(' '));
  return {
    text: words.filter((word, at) => word !== GAP || words[at - 1] !== GAP).join(' '),
    doubtful: verdicts.some(({ doubtful }) => doubtful),
    unclearNumbers: verdicts.flatMap(({ unclearNumbers }) => unclearNumbers),
  };
}
