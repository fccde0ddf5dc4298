import { type Language, LANGUAGE_CODES, LANGUAGES } from '@/i18n/languages';
import type { Concept } from '@/i18n/vocabulary';
import type { Script } from '@/ports/vision';

import { memo } from './memo';
import { hindiKey, loanKey } from './romanise';
import { expand, scriptOf, spellingKey } from './text';
import { mixedWith, VOCABULARIES } from './vocabularies';

/** A concept, or a kind of word that carries a value. */
export type Kind = Concept | 'thing' | 'tongue' | 'digits' | 'misheardDigit';

export interface Meaning {
  kind: Kind;
  value?: string;
}

/** Phrases by their words' keys run together, so that "hang up" and "hangup" are one. */
export interface Table {
  keyOf: (word: string) => string;
  meanings: Map<string, Meaning[]>;
  sortedKeys: string[];
}

interface Lexicon {
  spelled: Table[];
  /** Words borrowed from another script, by the script that they are heard in. */
  borrowed: Partial<Record<Script, Table>>;
}

type Entry = [phrases: string[], meaning: Meaning];

function numberEntries(language: Language): Entry[] {
  const { numbers, tens, misheardDigits = {} } = VOCABULARIES[language].dictation;
  const spellings = (list?: string) => expand(list).map((number) => number.split('|'));
  const entry = (phrases: string[], value: number): Entry => [
    phrases,
    { kind: 'digits', value: String(value) },
  ];
  const counted = spellings(numbers);
  const units = [[''], ...counted.slice(1, 10)];
  return [
    ...counted.map(entry),
    ...spellings(tens).flatMap((ten, i) =>
      units.map((unit, j) =>
        entry(
          ten.flatMap((a) => unit.map((b) => `${a} ${b}`)),
          20 + 10 * i + j,
        ),
      ),
    ),
    ...valued('misheardDigit', misheardDigits),
  ];
}

function valued(kind: Kind, lists: Record<string, string>): Entry[] {
  return Object.entries(lists).map(([value, list]) => [expand(list), { kind, value }]);
}

const entriesOf = memo((language: Language): Entry[] => {
  const { commands, dictation, things } = VOCABULARIES[language];
  return [
    ...Object.entries(commands).map(([kind, list]): Entry => [
      expand(list),
      { kind: kind as Concept },
    ]),
    ...Object.entries(things).map(([value, { name, many }]): Entry => [
      expand(`${name},${many.replace(/\{\{count\}\}\S*/, '')}`),
      { kind: 'thing', value },
    ]),
    ...valued('thing', dictation.things),
    ...valued('tongue', dictation.languages),
    ...LANGUAGE_CODES.map((value): Entry => [
      expand(LANGUAGES[value].ownName),
      { kind: 'tongue', value },
    ]),
    ...numberEntries(language),
  ];
});

function tabulate(language: Language, keyOf: Table['keyOf'], only?: Script): Table {
  const meanings = new Map<string, Meaning[]>();
  const keyOnce = memo(keyOf);
  for (const [phrases, meaning] of entriesOf(language)) {
    for (const phrase of phrases) {
      if (only && scriptOf(phrase) !== only) continue;
      const keys = phrase
        .split(/[\s-]+/)
        .filter(Boolean)
        .map(keyOnce);
      if (keys.includes('')) continue;
      const key = keys.join('');
      const known = meanings.get(key);
      if (!known) meanings.set(key, [meaning]);
      else if (!known.includes(meaning)) known.push(meaning);
    }
  }
  return { keyOf, meanings, sortedKeys: [...meanings.keys()].sort() };
}

/** Whether any phrase's key begins this way. */
export function hasPrefix({ sortedKeys }: Table, prefix: string): boolean {
  let low = 0;
  for (let high = sortedKeys.length - 1; low < high;) {
    const middle = (low + high) >> 1;
    if (sortedKeys[middle] < prefix) low = middle + 1;
    else high = middle;
  }
  return sortedKeys[low].startsWith(prefix);
}

const spelledIn = memo((language: Language) => tabulate(language, spellingKey));

/** Hindi in Latin letters, or English, from its Devanagari spellings, in another script. */
const borrowedInto = memo((script: Script) =>
  script === 'Latn'
    ? tabulate('hi', hindiKey, 'Deva')
    : tabulate('en', (word) => loanKey(word, script), 'Deva'),
);

export const lexiconOf = memo((language: Language): Lexicon => {
  const { script } = LANGUAGES[language];
  const borrowed: Lexicon['borrowed'] = { Latn: borrowedInto('Latn') };
  // Without its vowels, Urdu's "cricket" would pass for "correct", so it lists its loans itself.
  if (script !== 'Deva' && script !== 'Arab') borrowed[script] = borrowedInto(script);
  return { spelled: mixedWith(language).map(spelledIn), borrowed };
});
