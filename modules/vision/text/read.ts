import type { Framing } from './crop';
import { bestOf } from './lists';
import type { Recognise, Recogniser } from './recognise';
import type { Reach, Strip } from './strip';
import { SURE } from './trust';
import { vote } from './vote';
import { confidenceOf, isNumber, lettersIn, type Word } from './words';

const SECOND_LOOKS: Partial<Framing>[] = [
  { tall: 1.2, margin: 0.25, stretch: 1.15 },
  { tall: 1.6, stretch: 1.1 },
];
/** Beyond these log odds, the detector is believed on which colour is the ink. */
const PLAIN_INK = 3;
const SETTLED_WORD = 0.75;
const SETTLED_NUMBER = 0.97;
/** Line heights shown on each side of a word that is read again. */
const CONTEXT = 1.5;

/** Tries recognisers, and the other colour as ink, until one is sure. */
async function firstLook(strip: Strip, recognisers: Recogniser[], recognise: Recognise) {
  const tries = [];
  for (const negative of Math.abs(strip.lightInk) < PLAIN_INK ? [false, true] : [false]) {
    for (const recogniser of recognisers) {
      const look = {
        recogniser,
        negative,
        words: await recognise(strip, recogniser, { negative }),
      };
      if (confidenceOf(look.words) >= SURE) return look;
      tries.push(look);
    }
  }
  // A reading that drops the hard letters is confident, but no better.
  return bestOf(tries, ({ words }) => confidenceOf(words) + 0.1 * Math.log(1 + lettersIn(words)));
}

function isSettled(word: Word): boolean {
  return word.certainty >= (isNumber(word) ? SETTLED_NUMBER : SETTLED_WORD);
}

/** The words within `reach`, or null if one lies across either end of it. */
function within({ from, to }: Reach, words: Word[]): Word[] | null {
  const touching = words.filter((word) => word.to > from && word.from < to);
  return touching.every((word) => word.from > from && word.to < to) ? touching : null;
}

/** Reads a strip. Unsure words are cut out again in other ways, and put to the vote. */
export async function readStrip(
  strip: Strip,
  recognisers: Recogniser[],
  recognise: Recognise,
): Promise<Word[]> {
  const { recogniser, negative, words } = await firstLook(strip, recognisers, recognise);

  async function settle(start: number, end: number): Promise<Word[]> {
    const spaceBefore = (at: number) => (words[at - 1].to + words[at].from) / 2;
    const from = start > 0 ? spaceBefore(start) : -Infinity;
    const to = end < words.length ? spaceBefore(end) : Infinity;
    const readings = [words.slice(start, end)];
    for (const look of SECOND_LOOKS) {
      const framing = { ...look, negative, from: from - CONTEXT, to: to + CONTEXT };
      const reading = within({ from, to }, await recognise(strip, recogniser, framing));
      if (reading) readings.push(reading);
    }
    return vote(readings);
  }

  const settled: Word[] = [];
  for (let start = 0, end = 0; start < words.length; start = end) {
    while (end < words.length && !isSettled(words[end])) end++;
    if (end > start) settled.push(...(await settle(start, end)));
    else settled.push(words[end++]);
  }
  return settled;
}
