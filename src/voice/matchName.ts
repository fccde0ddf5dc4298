import type { Honorific } from '@/i18n/vocabulary';

import { memo } from './grammar/memo';
import { outlinesOf } from './grammar/nameOutline';
import {
  heardWords,
  joined,
  type NameParts,
  type NameWord,
  partsOf,
  savedWord,
  wordsFor,
} from './grammar/nameParts';
import { likeness } from './grammar/nameSounds';
import { wordsOf } from './grammar/text';

const MOST_CLOSE = 3;
const LONGEST_HEARD = 120;

/** The same name with the same title, or none on either side. */
const SAME = 1;
/** The same name, with a title on one side that does not change who is meant. */
const SAME_BUT_TITLE = 0.98;
/** The best score that still needs a question. */
const DOUBTFUL = 0.95;
/** Another candidate this good makes "Mehta" too little to go by for Dr Mehta. */
const RIVAL = 0.85;
const UNSAID_WORD = 0.02;
const WORTH_ASKING = 0.45;
/** Words less alike than this count as unrelated. */
const ALIKE = 0.65;

interface Keys {
  name: string;
  outlines: string[];
  parts?: NameParts;
}

const cache = new WeakMap<object, Keys>();

function keysOf(candidate: { name: string }): Keys {
  const { name } = candidate;
  let keys = cache.get(candidate);
  if (keys?.name !== name) cache.set(candidate, (keys = { name, outlines: outlinesOf(name) }));
  return keys;
}

function wordLikeness(heard: NameWord, saved: NameWord): number {
  const shared = heard.honorific === saved.honorific ? heard.honorific : undefined;
  if (shared === 'doctor' || shared === 'mr' || shared === 'mrs') return 1;
  let best = shared === 'mother' || shared === 'father' ? DOUBTFUL : 0;
  heard.sounds.forEach((sound, i) => {
    const isListedAlike = heard.irregular[i] && heard.irregular[i] === saved.irregular[0];
    const alike = isListedAlike ? 1 : likeness(sound, saved.sounds[0]);
    best = Math.max(best, alike * (i < heard.trusted ? 1 : DOUBTFUL));
  });
  return best < ALIKE ? 0 : best;
}

type Compare = (heard: NameWord) => (saved: NameWord) => number;

/** With one of these, "Ravi" is the name of someone's husband or son. */
const RELATIVES: (Honorific | undefined)[] = ['mrs', 'mother', 'father'];

function titleScore(heard: NameWord[], saved: NameWord[], compare: Compare): number {
  const agree = heard.every((title) => saved.some((other) => compare(title)(other) === 1));
  if (agree && heard.length === saved.length) return SAME;
  const harmless = agree
    ? !saved.some(({ honorific }) => RELATIVES.includes(honorific))
    : saved.length === 0 &&
      heard.every(({ honorific }) => honorific === 'kin' || honorific === 'mr');
  return harmless ? SAME_BUT_TITLE : DOUBTFUL;
}

/** Word for word, or with two words run together, as in Ravikumar. */
function isSameName(heard: NameWord[], saved: NameWord[], compare: Compare): boolean {
  if (heard.length === saved.length) return heard.every((word, i) => compare(word)(saved[i]) === 1);
  return heard.length + saved.length === 3 && wordLikeness(joined(heard), joined(saved)) === 1;
}

function score(heard: NameParts, saved: NameParts, compare: Compare): number {
  if (isSameName(heard.core, saved.core, compare))
    return titleScore(heard.titles, saved.titles, compare);
  const words = [...saved.core, ...saved.titles];
  const matched = heard.core.reduce(
    (sum, word) => sum + Math.max(0, ...words.map(compare(word))),
    0,
  );
  const unsaid = Math.max(0, saved.core.length - heard.core.length);
  return (DOUBTFUL * matched) / heard.core.length - UNSAID_WORD * unsaid;
}

function outlinesSaid({ core }: NameParts): Set<string> {
  const words = core.length === 2 ? [...core, joined(core)] : core;
  const forms = words.flatMap(({ forms, honorific, irregular }) =>
    forms.concat(
      irregular.flatMap((spellings) => spellings ?? []),
      honorific && honorific !== 'kin' ? wordsFor(honorific) : [],
    ),
  );
  return new Set(forms.flatMap(outlinesOf));
}

/**
 * Finds who was named, across scripts, spellings, honorifics and case endings. `sure` is the one
 * candidate whose whole name was said. Otherwise `close` holds those worth a question, best first.
 */
export function matchName<T extends { name: string }>(
  heard: string,
  candidates: readonly T[],
): { sure: T | null; close: T[] } {
  const said = partsOf(heard.length > LONGEST_HEARD ? [] : heardWords(heard));
  const outlines = outlinesSaid(said);
  const isSaid = (outline: string) => outlines.has(outline);
  const wordOnce = memo(savedWord);
  const compare: Compare = memo((word) => memo((saved) => wordLikeness(word, saved)));

  const ranked: { candidate: T; fit: number }[] = [];
  for (const candidate of candidates) {
    const keys = keysOf(candidate);
    if (!keys.outlines.some(isSaid)) continue;
    keys.parts ??= partsOf(wordsOf(keys.name).map(wordOnce));
    const fit = score(said, keys.parts, compare);
    if (fit >= WORTH_ASKING) ranked.push({ candidate, fit });
  }
  ranked.sort((a, b) => b.fit - a.fit);

  const [best, second = 0] = ranked.slice(0, 2).map(({ fit }) => fit);
  const isSure = best === SAME ? second < SAME : best === SAME_BUT_TITLE && second < RIVAL;
  if (isSure) return { sure: ranked[0].candidate, close: [] };
  return { sure: null, close: ranked.slice(0, MOST_CLOSE).map(({ candidate }) => candidate) };
}
