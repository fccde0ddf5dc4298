import type { Framing } from './crop';
import { bestOf } from './lists';
import type { Recognise, Recogniser } from './recognise';
import { type Reach, spanOf, type Strip } from './strip';
import { SURE } from './trust';
import { vote } from './vote';
import { confidenceOf, isNumber, lettersIn, type Word } from './words';

const SECOND_LOOKS = [
  { tall: 1.2, margin: 0.25, stretch: 1.15 },
  { tall: 1.6, stretch: 1.1 },
];
/** For condensed, wide and outlined letters. */
const ODD_TYPE: Partial<Framing>[] = [{ stretch: 1.5 }, { stretch: 0.7 }, { negative: true }];
const POOR = 0.88;
/** In line heights. */
const LONG_LINE = 20;
const STRAY = /^[^\p{L}\p{N}₹…]+$/u;
const SETTLED_WORD = 0.6;
/** Vowel signs are small and easily lost. */
const SETTLED_WITH_SIGNS = 0.75;
const SETTLED_NUMBER = 0.97;
/** Line heights shown on each side of a word that is read again. */
const CONTEXT = 1.5;

/** Tries each recogniser until one is sure, and other framings if the best reads poorly. */
async function firstLook(strip: Strip, recognisers: Recogniser[], recognise: Recognise) {
  const tries: { recogniser: Recogniser; framing: Partial<Framing>; words: Word[] }[] = [];
  // A reading that drops the hard letters is confident, but no better.
  const best = () =>
    bestOf(tries, ({ words }) => confidenceOf(words) + 0.1 * Math.log(1 + lettersIn(words)));

  for (const recogniser of recognisers) {
    // Long lines take most of a page's time, and lose next to nothing by being squeezed.
    const framing = { stretch: spanOf(strip) > LONG_LINE ? 0.88 : 1 };
    tries.push({ recogniser, framing, words: await recognise(strip, recogniser, framing) });
    if (confidenceOf(best().words) >= SURE) return best();
  }
  const { recogniser } = best();
  for (const framing of ODD_TYPE) {
    if (confidenceOf(best().words) >= POOR) break;
    tries.push({ recogniser, framing, words: await recognise(strip, recogniser, framing) });
  }
  return best();
}

function isSettled(word: Word): boolean {
  if (isNumber(word)) return word.certainty >= SETTLED_NUMBER;
  return word.certainty >= (/\p{M}/u.test(word.text) ? SETTLED_WITH_SIGNS : SETTLED_WORD);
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
  const { recogniser, framing, words } = await firstLook(strip, recognisers, recognise);

  async function settle(start: number, end: number): Promise<Word[]> {
    const spaceBefore = (at: number) => (words[at - 1].to + words[at].from) / 2;
    const from = start > 0 ? spaceBefore(start) : -Infinity;
    const to = end < words.length ? spaceBefore(end) : Infinity;
    const readings = [words.slice(start, end)];
    for (const look of SECOND_LOOKS) {
      const stretch = look.stretch * (framing.stretch ?? 1);
      const other = { ...framing, ...look, stretch, from: from - CONTEXT, to: to + CONTEXT };
      const reading = within({ from, to }, await recognise(strip, recogniser, other));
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
  // An emblem or a border is read as an unsure sign.
  return settled.filter((word) => word.certainty >= 0.4 || !STRAY.test(word.text));
}
