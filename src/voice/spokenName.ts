import type { Language } from '@/i18n/languages';

import { memo } from './grammar/memo';
import { expand, spellingKey, tidy } from './grammar/text';
import { mixedWith, VOCABULARIES } from './grammar/vocabularies';

const LONGEST_PHRASE = 5;

function keyOf(phrase: string): string {
  return spellingKey(tidy(phrase).split(/\s+/).join(' '));
}

function phrasesOf(side: 'beforeName' | 'afterName') {
  return memo(
    (language: Language) =>
      new Set(
        mixedWith(language).flatMap((each) =>
          expand(VOCABULARIES[each].dictation[side]).map(keyOf),
        ),
      ),
  );
}

const leadIns = phrasesOf('beforeName');
const tails = phrasesOf('afterName');

/** Takes known phrases off one end, longest first, for as long as there are any. */
function trim(words: string[], phrases: Set<string>, end: 'start' | 'end'): string[] {
  for (let count = Math.min(LONGEST_PHRASE, words.length); count > 0; count--) {
    const rest = [...words];
    const edge = rest.splice(end === 'start' ? 0 : -count, count);
    if (phrases.has(keyOf(edge.join(' ')))) return trim(rest, phrases, end);
  }
  return words;
}

/** Keeps capitals that look meant, as in "D'Souza" or the initials "KP". */
function capitalised(word: string): string {
  const even = word.length > 3 && word === word.toUpperCase() ? word.toLowerCase() : word;
  return even.replace(/(^|-)./g, (start) => start.toUpperCase());
}

/** The name in an answer such as "my name is asha"; empty if the answer holds none. */
export function spokenName(heard: string, language: Language): string {
  const words = heard
    .normalize('NFC')
    .split(/[\s.,!?:;"“”।॥،؟۔]+/)
    .filter(Boolean);
  return trim(trim(words, leadIns(language), 'start'), tails(language), 'end')
    .map(capitalised)
    .join(' ');
}
