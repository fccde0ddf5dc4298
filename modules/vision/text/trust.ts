import type { TextLine } from '@/ports/vision';

import { sumOf } from './lists';
import { spanOf, type Strip } from './strip';
import { confidenceOf, GAP, isNumber, lettersIn, textOf, UNREAD, type Word } from './words';

/** A reading this confident is not worth a try with another recogniser. */
export const SURE = 0.93;
/** Line heights in pixels, under which reading is poor, and hopeless. */
export const SMALL_PRINT = 11;
const TINY_PRINT = 8.5;
const PLAIN_CHANCE = 0.82;
const TRUSTED = 0.88;
const LEGIBLE = 0.65;
const CLEAR_LINE = 0.7;
const CLEAR_NUMBER = 0.8;
const BARS_AND_RINGS = /^[1Iil0Oo०\s\p{P}]*$/u;

export interface Cell {
  strip: Strip;
  words: Word[];
}

/** The detector alone is sure of it. */
export function isPlainWriting(strip: Strip): boolean {
  return strip.chance > PLAIN_CHANCE && spanOf(strip) > 2.5;
}

/** Roughly the share of the letters that are in rightly read words. */
function certaintyOf(words: Word[]): number {
  const symbols = sumOf(words, ({ chances }) => chances.length);
  return 1 - sumOf(words, (word) => word.chances.length * (1 - word.certainty)) / (symbols || 1);
}

/** Enough to believe that there is writing in view, and not a fence or a row of windows. */
export function provesWriting({ height, chance }: Strip, words: Word[]): boolean {
  if (height < TINY_PRINT) return false;
  if (lettersIn(words) === 2) {
    return chance > 0.87 && certaintyOf(words) > 0.9 && !BARS_AND_RINGS.test(textOf(words));
  }
  const needed = height < SMALL_PRINT ? CLEAR_LINE : 0.4;
  return lettersIn(words) >= 3 && confidenceOf(words) >= TRUSTED && certaintyOf(words) >= needed;
}

function isLegible({ words }: Cell): boolean {
  const read = words.filter(({ text }) => text !== GAP);
  return lettersIn(read) > 0 && confidenceOf(read) >= LEGIBLE;
}

/** Clutter often reads as a letter or two, so a short reading must be sure. */
function standsAlone(cell: Cell): boolean {
  const { strip, words } = cell;
  if (isPlainWriting(strip) || provesWriting(strip, words)) return true;
  if (strip.chance <= PLAIN_CHANCE || !isLegible(cell)) return false;
  return lettersIn(words) >= 3 || certaintyOf(words) >= CLEAR_LINE;
}

/** What to say of a row. Clutter is passed over, but writing never silently: it leaves a gap. */
export function judgeRow(cells: Cell[]): Omit<TextLine, 'box'> | null {
  if (!cells.some(standsAlone)) return null;
  const said = cells.flatMap((cell) => {
    if (cell.strip.chance > PLAIN_CHANCE) return [isLegible(cell) ? cell.words : [UNREAD]];
    return isLegible(cell) && confidenceOf(cell.words) >= TRUSTED ? [cell.words] : [];
  });
  const words = said.flat();
  const texts = said.flatMap((cell) => textOf(cell).split(' '));
  return {
    text: texts.filter((text, at) => text !== GAP || texts[at - 1] !== GAP).join(' '),
    // Numbers get a warning of their own.
    doubtful:
      texts.includes(GAP) || certaintyOf(words.filter((word) => !isNumber(word))) < CLEAR_LINE,
    unclearNumbers: words
      .filter((word) => isNumber(word) && word.certainty < CLEAR_NUMBER)
      .map((word) => textOf([word])),
  };
}
