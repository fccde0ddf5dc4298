import anyAscii from 'any-ascii';

import type { Script } from '@/ports/vision';

import { scriptOf, toDevanagari } from './text';

/** Where everyday Indian spelling differs from the library's. */
const EVERYDAY: Record<string, string> = { च: 'ch', श: 'sh', ष: 'sh', ऋ: 'ri', 'ृ': 'ri' };

/** A tidy word in Latin letters, with `A` for the unwritten vowel that a consonant carries. */
export function romanise(word: string): string {
  if (scriptOf(word) === 'Latn') return anyAscii(word);
  return anyAscii(
    toDevanagari(word.replace(/ज्ञ/g, 'ग्य'))
      .replace(/\u0902(?=[क-नय-ह])/g, 'n')
      .replace(/[क-ह](?![\u093e-\u094d\u0957])/g, '$&A')
      .replace(/[चशषऋ]|\u0943/g, (letter) => EVERYDAY[letter]),
  );
}

export const SOUTHERN: Script[] = ['Taml', 'Telu', 'Knda', 'Mlym'];

const SAME_SOUND: Record<string, string> = { ee: 'i', oo: 'u', ph: 'f', z: 'j', w: 'v', q: 'k' };

export function oneLetterPerSound(roman: string): string {
  return roman.replace(/ee|oo|ph|[zwq]/g, (letters) => SAME_SOUND[letters]);
}

/** Kamala is Kamla. The first and last vowels stay: Karan is not Kiran, nor Amit Amita. */
export function withoutSchwas(roman: string): string {
  const afterFirst = roman.search(/[aeiou]/) + 1;
  const rest = roman.slice(afterFirst).replace(/([^aeiou])a(?=[^aeiou])/g, '$1');
  return roman.slice(0, afterFirst) + rest;
}

const UNVOICED: Record<string, string> = { g: 'k', d: 't', b: 'p', f: 'p' };

/** Tamil has one letter for k and g, one for t and d, and one for p, b and f. */
export function unvoiced(roman: string): string {
  return roman.replace(/[gdbf]/g, (letter) => UNVOICED[letter]);
}

/** The same for a Hindi word in Devanagari and for its usual spellings in Latin letters. */
export function hindiKey(word: string): string {
  const roman = romanise(word.replace(/\u0902$/, '')).replace(/([^y]|[aeiouA]y)A$/, '$1');
  return withoutSchwas(
    oneLetterPerSound(roman.toLowerCase())
      .replace(/(.)\1+/g, '$1')
      .replace(/([aeiou])y(?=[ei])/g, '$1')
      .replace(/[ae]i/g, 'e')
      .replace(/au/g, 'o')
      .replace(/eh/g, 'ah')
      .replace(/(.[ei]|h[au]|..o)n$/, '$1'),
  );
}

/** How each script writes the vowel of "stop". */
const OPEN_O: Partial<Record<Script, string>> = { Beng: '', Orya: '', Gujr: 'ो', Mlym: 'ो' };
/** Shorter keys fit too many native words. */
const SHORTEST_LOAN = 4;

/** The same for an English word written in Devanagari and in `script`; empty if it is too vague. */
export function loanKey(word: string, script: Script): string {
  const spelled = toDevanagari(word.replace('ஃ', '').replace(/റ്റ/g, 'ട'));
  let key = romanise(spelled.replace(/\u0949/g, OPEN_O[script] ?? 'ा'));
  // The south says every vowel that it does not strike out, and so do all in a first syllable.
  if (SOUTHERN.includes(scriptOf(word))) key = key.replace(/A$/, 'a');
  key = oneLetterPerSound(key.replace(/^([^aeiouA]*)A/, '$1a').replace(/A/g, ''))
    .replace(/([stc])h/g, '$1')
    .replace(/ing?$/, 'im')
    .replace(/ai|ay|ya/g, 'e');
  if (script === 'Taml') key = unvoiced(key).replace(/[cj]/g, 's');
  if (script === 'Beng' || script === 'Orya') key = key.replace(/v|bh/g, 'b');
  key = key.replace(/(.)\1+/g, '$1');
  return key.length < SHORTEST_LOAN ? '' : key;
}
