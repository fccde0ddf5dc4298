import anyAscii from 'any-ascii';

import type { Script } from '@/ports/vision';

import { scriptOf, toDevanagari } from './text';

/** Where everyday Indian spelling differs from the library's. */
const EVERYDAY: Record<string, string> = { च: 'ch', श: 'sh', ष: 'sh', ऋ: 'ri', 'ृ': 'ri' };

/** A tidy word in Latin letters, with `A` for the unwritten vowel that a consonant carries. */
export function romanise(word: string): string {
  if (scriptOf(word) === 'Latn') return anyAscii(word);
  return anyAscii(
    toDevanagari(word)
      .replace(/\u0902(?=[क-नय-ह])/g, 'n')
      .replace(/[क-ह](?![\u093e-\u094d\u0957])/g, '$&A')
      .replace(/[चशषऋ]|\u0943/g, (letter) => EVERYDAY[letter]),
  );
}

/** The same for a Hindi word in Devanagari and for its usual spellings in Latin letters. */
export function hindiKey(word: string): string {
  return romanise(word.replace(/\u0902$/, ''))
    .replace(/A$/, '')
    .toLowerCase()
    .replace(/ee|oo|ph|[zwq]/g, (letters) => SAME_SOUND[letters])
    .replace(/(.)\1+/g, '$1')
    .replace(/([aeiou])y(?=[ei])/g, '$1')
    .replace(/[ae]i/g, 'e')
    .replace(/au/g, 'o')
    .replace(/([ei]|ha|..o)n$/, '$1')
    .replace(/\Ba\B(?![eo])/g, '');
}

export const SAME_SOUND: Record<string, string> = {
  ee: 'i',
  oo: 'u',
  ph: 'f',
  z: 'j',
  w: 'v',
  q: 'k',
};

const UNVOICED: Record<string, string> = { g: 'k', d: 't', b: 'p', f: 'p' };

/** Tamil has one letter for k and g, one for t and d, and one for p, b and f. */
export function unvoiced(roman: string): string {
  return roman.replace(/[gdbf]/g, (letter) => UNVOICED[letter]);
}

/** Shorter keys fit too many native words. */
const SHORTEST_LOAN = 3;

/** The same for an English word written in Devanagari and in `script`; empty if it is too vague. */
export function loanKey(word: string, script: Script): string {
  let key = romanise(word.replace('ஃ', '').replace(/റ്റ/g, 'ട'))
    .toLowerCase()
    .replace(/([^aeiou])h/g, '$1')
    .replace(/ai|ay|ya/g, 'e');
  if (script === 'Taml') key = unvoiced(key).replace(/[cj]/g, 's');
  if (script === 'Beng' || script === 'Orya') key = key.replace(/v/g, 'b');
  if (script === 'Arab') key = key.replace(/[eiuvwy'`]/g, '').replace(/z/g, 'j');
  key = key.replace(/(.)\1+/g, '$1').replace(/\B[ao]\B/g, '');
  return key.length < SHORTEST_LOAN + (script === 'Arab' ? 1 : 0) ? '' : key;
}
