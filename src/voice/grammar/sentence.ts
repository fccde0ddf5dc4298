import type { Language } from '@/i18n/languages';

import { cutInTwo } from './cuts';
import { bareForms, endsAsReport, imperatives, withoutClitic } from './endings';
import { hasPrefix, type Kind, lexiconOf, type Meaning, type Table } from './lexicon';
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

// prettier-ignore
const VERBS = new Set<Kind>([
  'do', 'auxiliary', 'start', 'open', 'go', 'say', 'change', 'on', 'off', 'help', 'connect', 'stop',
  'end', 'pause', 'resume', 'repeat', 'try', 'more', 'less', 'detect', 'describe', 'find', 'read',
  'count', 'undo', 'add', 'remember', 'save', 'delete', 'remove', 'clear', 'edit', 'skip',
  'cancel', 'call', 'dial', 'summon', 'answer', 'lift', 'take', 'reject', 'hangUp', 'putDown',
]);

/** Recognisers often join these to the word before: "करदो", "କରିଦିଅ". */
// prettier-ignore
const JOINING = new Set<Kind>([
  'do', 'auxiliary', 'say', 'is', 'what', 'who', 'where', 'front', 'mode', 'more', 'lift', 'digits',
  'hundred',
]);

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

  /** What a phrase means where its last word is an inflected noun or verb. */
  function inflections(last: string): (head: string[]) => Meaning[] {
    const nouns = bareForms(last);
    const verbs = imperatives(last, language);
    const among = (kinds: Set<Kind>, head: string[], forms: string[]) =>
      forms.flatMap((form) => meaningsOf([...head, form])).filter(({ kind }) => kinds.has(kind));
    return (head) => {
      // "चलना" is listed as walking, so alone it is no form of "चलो".
      const isListed = head.length === 0 && isSpelled(last);
      return among(NOUNS, head, nouns).concat(isListed ? [] : among(VERBS, head, verbs));
    };
  }

  function isKnown(word: string): boolean {
    return isSpelled(word) || inflections(word)([]).length > 0;
  }

  const joins = memo((word: string) => spelledAs([word]).some(({ kind }) => JOINING.has(kind)));

  function unjoin(word: string): string[] {
    if (scriptOf(word) === 'Latn') return [word];
    const plain = withoutClitic(word, language).find(isKnown);
    return plain ? [plain] : (cutInTwo(word, isKnown, joins) ?? [word]);
  }

  function beginsPhrase(head: string[]): boolean {
    return spelled
      .concat(borrowed[scriptOf(head[0])] ?? [])
      .some((table) => hasPrefix(table, head.map(keyers(table.keyOf)).join('')));
  }

  function spansOf(words: string[]): Span[][] {
    const endingIn = words.map(inflections);
    return words.map((word, start) => {
      const found: Span[] = isNumeral(word)
        ? [{ kind: 'digits', value: word, end: start + 1 }]
        : [];
      let end = start + 1;
      while (end < words.length && beginsPhrase(words.slice(start, end))) end++;
      for (; end > start; end--) {
        const inflected = endingIn[end - 1](words.slice(start, end - 1));
        for (const { kind, value } of meaningsOf(words.slice(start, end)).concat(inflected)) {
          found.push({ kind, value, end });
        }
      }
      return found;
    });
  }

  return { spansOf, unjoin };
}

/** Some words add nothing to a command, but only where they stand. */
function addMeaningsOfPlace(words: string[], spans: Span[][]): void {
  const verbEnds = new Set<number>();
  spans.forEach((here, start) => {
    for (const { kind, end } of [...here]) {
      if (kind === 'auxiliary' && !verbEnds.has(start)) continue;
      if (kind === 'auxiliary') here.push({ kind: 'do', end });
      if (VERBS.has(kind) || (kind === 'polite' && verbEnds.has(start))) verbEnds.add(end);
      const isDoubled = (kind === 'what' || kind === 'who') && words[start] === words[end];
      const isAtEdge = kind === 'tag' ? end === words.length : kind === 'opener' && start === 0;
      if (isDoubled || isAtEdge) here.push({ kind: 'polite', end });
    }
  });
}

/** Looks up every run of words. Text that cannot be meant for the app has no words. */
export function readSentence(heard: string, language: Language): Sentence {
  const { spansOf, unjoin } = createReader(language);
  const all = heard.length > MOST_LETTERS ? [] : wordsOf(heard);
  const written = all.length > MOST_WORDS || endsAsReport(all) ? [] : all;
  const asWritten = spansOf(written);

  let knownUpTo = 0;
  const words = written.flatMap((word, at) => {
    knownUpTo = Math.max(knownUpTo, ...asWritten[at].map(({ end }) => end));
    return at < knownUpTo ? word : unjoin(word);
  });
  const spans = words.join() === written.join() ? asWritten : spansOf(words);
  addMeaningsOfPlace(words, spans);

  return { words, spans, kinds: new Set(spans.flat().map(({ kind }) => kind)) };
}
