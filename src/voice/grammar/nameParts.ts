import type { Honorific } from '@/i18n/vocabulary';
import type { Script } from '@/ports/vision';

import { bareForms, governedBy, withoutDative } from './endings';
import { irregularSpellings } from './irregularNames';
import { memo } from './memo';
import { type Sound, soundOf } from './nameSounds';
import { romanise } from './romanise';
import { expand, scriptOf, spellingKey, wordsOf } from './text';
import { dictationIn, VOCABULARIES } from './vocabularies';

export interface NameWord {
  /** As written and, for a word that was heard, without each case ending that it may have. */
  forms: string[];
  sounds: Sound[];
  /** How many of the forms are safe to act on. The rest would make Bengali Samir "Sami's". */
  trusted: number;
  honorific?: Honorific;
  irregular: (string[] | undefined)[];
}

export interface NameParts {
  core: NameWord[];
  titles: NameWord[];
}

const honorificsIn = memo((script: Script) => {
  const lists = dictationIn(script).flatMap(({ honorifics }) => Object.entries(honorifics));
  return new Map(
    lists.flatMap(([kind, list]) =>
      expand(list).map((word) => [spellingKey(word), kind as Honorific]),
    ),
  );
});

/** Words for one relative or title in every language: Amma, Mummy, माँ. */
export const wordsFor = memo((kind: Honorific) =>
  Object.values(VOCABULARIES).flatMap(({ dictation }) => expand(dictation.honorifics[kind])),
);

export function honorificOf(word: string): Honorific | undefined {
  return honorificsIn(scriptOf(word)).get(spellingKey(word));
}

function nameWord(trusted: string[], doubtful: string[] = []): NameWord {
  const forms = [...trusted, ...doubtful.filter((form) => !trusted.includes(form))];
  const honorific = trusted.map(honorificOf).find(Boolean);
  const irregular = forms.map(irregularSpellings);
  return { forms, sounds: forms.map(soundOf), trusted: trusted.length, honorific, irregular };
}

export function savedWord(word: string): NameWord {
  return nameWord([word]);
}

/** One word, or two run together. */
export function joined([first, second]: NameWord[]): NameWord {
  if (!second) return first;
  // A word is read in one script, so two scripts do not join.
  if (first.sounds[0].script !== second.sounds[0].script) return savedWord('');
  return nameWord(second.forms.slice(0, second.trusted).map((form) => first.forms[0] + form));
}

/** A name that is only a title, such as "Amma" or "Doctor", keeps it as its core. */
export function partsOf(words: NameWord[]): NameParts {
  const core = words.filter(({ honorific }) => !honorific);
  const titles = words.filter(({ honorific }) => honorific && honorific !== 'respect');
  if (core.length > 0) return { core, titles };
  return { core: titles.length > 0 ? titles : words, titles: [] };
}

const postpositions = memo((script: Script) =>
  Object.values(VOCABULARIES)
    .flatMap(({ commands }) => expand(commands.dative))
    .filter((word) => scriptOf(word) === script),
);

/** "రాముకి" is Ramu, and "ராமுக்கு" as much Ram as Ramu. Longer names have no such twin. */
function sureStems(word: string): string[] {
  const stems = withoutDative(word);
  const isShort = (stem: string) => /^[^aeiouA]*[aeiouA]+[^aeiouA]+$/.test(romanise(stem));
  const hasTwin = (stem: string) => stems.some((other) => romanise(other) === `${romanise(stem)}u`);
  const others = stems.filter((stem) => !(isShort(stem) && hasTwin(stem)));
  return others.length < stems.length && scriptOf(word) === 'Taml' ? [] : others;
}

/** Only the last word of a name takes an ending, and not where a postposition does that job. */
export function heardWords(heard: string): NameWord[] {
  const words = wordsOf(heard);
  const last = words.pop();
  if (!last) return [];
  const stems = governedBy(last, words[words.length - 1] ?? '');
  const name = (stems.length > 0 || postpositions(scriptOf(last)).includes(last)) && words.pop();
  const final = name
    ? nameWord([name, ...stems])
    : nameWord([last, ...sureStems(last)], bareForms(last));
  return [...words.map(savedWord), final];
}
