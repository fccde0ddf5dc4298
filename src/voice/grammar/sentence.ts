import type { Language } from '@/i18n/languages';

import { bareForms } from './endings';
import { type Kind, lexiconOf, type Meaning, type Table } from './lexicon';
import { memo } from './memo';
import { scriptOf, wordsOf } from './text';

/** A meaning of the words from some place up to, but without, `end`. */
export interface Span extends Meaning {
  end: number;
}

export interface Sentence {
  words: string[];
  /** For each word, every known phrase that starts there, longest first. */
  spans: Span[][];
  kinds: Set<Kind>;
}

const LONGEST_PHRASE = 6;
/** No command or phone number is longer. */
const MOST_WORDS = 24;
const MOST_LETTERS = 300;

/** Only these take case endings. On a verb, the same letters would change its tense. */
// prettier-ignore
const NOUNS = new Set<Kind>([
  'thing', 'tongue', 'mode', 'screen', 'home', 'calls', 'history', 'settings', 'list', 'line',
  'speed', 'things', 'scene', 'text', 'face', 'person', 'obstacle', 'money', 'contact', 'number',
  'name', 'data', 'keyboard', 'emergency', 'language', 'script', 'theme', 'glasses', 'status',
  'commands', 'phone',
]);

/** Recognisers often join these to the word before: "करदो", "କରିଦିଅ". */
const JOINING = new Set<Kind>(['do', 'say', 'is', 'mode', 'more']);
const SHORTEST_HALF = 2;

function isNumeral(word: string): boolean {
  return /^\d+$/.test(word);
}

/** Looks phrases up for one sentence, working out each word's keys once. */
function createReader(language: Language) {
  const { spelled, borrowed } = lexiconOf(language);
  const keyers = memo((keyOf: Table['keyOf']) => memo(keyOf));

  function lookUp(table: Table | undefined, phrase: string[]): Meaning[] {
    if (!table) return [];
    const keys = phrase.map(keyers(table.keyOf));
    return keys.includes('') ? [] : (table.meanings.get(keys.join('')) ?? []);
  }

  function spelledAs(phrase: string[]): Meaning[] {
    return spelled.flatMap((table) => lookUp(table, phrase));
  }

  const isSpelled = memo((word: string) => spelledAs([word]).length > 0);

  function meaningsOf(phrase: string[]): Meaning[] {
    // English "he" is not Hindi "hai": only an unknown word can be a borrowed one.
    if (phrase.every(isSpelled)) return spelledAs(phrase);
    return spelledAs(phrase).concat(lookUp(borrowed[scriptOf(phrase[0])], phrase));
  }

  function unjoin(word: string): string[] {
    if (scriptOf(word) === 'Latn' || isSpelled(word)) return [word];
    for (let at = SHORTEST_HALF; at <= word.length - SHORTEST_HALF; at++) {
      const [head, tail] = [word.slice(0, at), word.slice(at)];
      if (isSpelled(head) && spelledAs([tail]).some(({ kind }) => JOINING.has(kind)))
        return [head, tail];
    }
    return [word];
  }

  return { meaningsOf, unjoin };
}

/** Looks up every run of words. Text too long to be meant for the app has no words. */
export function readSentence(heard: string, language: Language): Sentence {
  const { meaningsOf, unjoin } = createReader(language);
  const all = heard.length > MOST_LETTERS ? [] : wordsOf(heard);
  const words = all.length > MOST_WORDS ? [] : all.flatMap(unjoin);
  const bare = words.map(bareForms);

  const spans = words.map((word, start) => {
    const found: Span[] = isNumeral(word) ? [{ kind: 'digits', value: word, end: start + 1 }] : [];
    for (let end = Math.min(words.length, start + LONGEST_PHRASE); end > start; end--) {
      const inflected = bare[end - 1]
        .flatMap((form) => meaningsOf([...words.slice(start, end - 1), form]))
        .filter(({ kind }) => NOUNS.has(kind));
      for (const { kind, value } of meaningsOf(words.slice(start, end)).concat(inflected)) {
        found.push({ kind: kind === 'tag' && end === words.length ? 'polite' : kind, value, end });
      }
    }
    return found;
  });

  return { words, spans, kinds: new Set(spans.flat().map(({ kind }) => kind)) };
}
