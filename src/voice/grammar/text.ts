import anyAscii from 'any-ascii';

import type { Phrases } from '@/i18n/vocabulary';
import type { Script } from '@/ports/vision';

/** Unicode lays these out alike, 128 code points apart. */
const BRAHMIC: Script[] = ['Deva', 'Beng', 'Guru', 'Gujr', 'Orya', 'Taml', 'Telu', 'Knda', 'Mlym'];
const FIRST = 0x900;
const BLOCK = 0x80;

/** Matches the given Devanagari signs and their twins in the other Indian scripts. */
function inEveryScript(signs: string): RegExp {
  const codes = [...signs].flatMap((sign) => BRAHMIC.map((_, i) => sign.charCodeAt(0) + i * BLOCK));
  return new RegExp(`[${String.fromCharCode(...codes)}]`, 'g');
}

const DIGITS = new RegExp(`${inEveryScript('०१२३४५६७८९').source}|[٠-٩۰-۹０-９]`, 'g');
const NUKTA = inEveryScript('\u093c');
const CHANDRABINDU = inEveryScript('\u0901');
/** बन्द is बंद. */
const HALF_NASAL = /[ङञणनम]\u094d(?=[क-घच-झट-ढत-धप-भ])/g;
const VIRAMA = inEveryScript('\u094d');
const LONG_VOWELS = inEveryScript('ईऊएओ\u0940\u0942\u0947\u094b');
const UNSPOKEN =
  /['’`\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff\u0640]|[\u064b-\u0652]|\u0670|\u0a71|\ufe0f/g;
const BETWEEN_WORDS = /[\s!-/:-@[-`{-~।॥،؛؟۔\u2010-\u2bff\ud800-\udfff]+/;

/** Two letters for one sound: Malayalam's chillus, Gurmukhi's tippi, Arabic forms in Urdu. */
// prettier-ignore
const TWINS: Record<string, string> = {
  'ൺ': 'ണ്', 'ൻ': 'ന്', 'ർ': 'ര്', 'ൽ': 'ല്', 'ൾ': 'ള്', 'ൿ': 'ക്', 'ൌ': 'ൗ', 'ৎ': 'ত্', 'ੰ': 'ਂ',
  'ୱ': 'ଵ', 'ୟ': 'ଯ', 'ي': 'ی', 'ى': 'ی', 'ك': 'ک', 'ه': 'ہ', 'ۃ': 'ہ',
};
const HAS_TWIN = new RegExp(Object.keys(TWINS).join('|'), 'g');

function shifted(by: number): (letter: string) => string {
  return (letter) => String.fromCharCode(letter.charCodeAt(0) + by);
}

export function scriptOf(word: string): Script {
  const code = word.charCodeAt(0);
  if (code >= 0x600 && code < 0x700) return 'Arab';
  return BRAHMIC[Math.floor((code - FIRST) / BLOCK)] ?? 'Latn';
}

export function toDevanagari(word: string): string {
  return word.replace(/[\u0980-\u0d7f]/g, (letter) =>
    String.fromCharCode(FIRST + (letter.charCodeAt(0) % BLOCK)),
  );
}

export function fromDevanagari(word: string, script: Script): string {
  return word.replace(/[\u0900-\u097f]/g, shifted(BRAHMIC.indexOf(script) * BLOCK));
}

/** Turns the digits of any Indian script into 0–9, and leaves the rest as it is. */
export function asciiDigits(text: string): string {
  return text.replace(DIGITS, (digit) => anyAscii(digit));
}

/** Removes the differences between recognisers that make none to the ear. */
export function tidy(text: string): string {
  return asciiDigits(text.normalize('NFC').toLowerCase())
    .replace(UNSPOKEN, '')
    .replace(NUKTA, '')
    .replace(CHANDRABINDU, shifted(1))
    .replace(HAS_TWIN, (letter) => TWINS[letter]);
}

/** The s of "Ravi's" comes out as a word of its own. */
export function wordsOf(text: string): string[] {
  return tidy(text.replace(/['’]s\b/gi, ' s'))
    .split(BETWEEN_WORDS)
    .filter(Boolean);
}

/** One key for the spellings of tidy text that differ only in vowel length or joined letters. */
export function spellingKey(text: string): string {
  return text.replace(HALF_NASAL, '\u0902').replace(VIRAMA, '').replace(LONG_VOWELS, shifted(-1));
}

function choose(pattern: string): string[] {
  const open = pattern.indexOf('(');
  if (open < 0) return [pattern];
  const close = pattern.indexOf(')', open);
  const head = pattern.slice(0, open);
  const tails = choose(pattern.slice(close + 1));
  const choices = pattern.slice(open + 1, close).split('|');
  return choices.flatMap((choice) => tails.map((tail) => head + choice + tail));
}

/** Every phrase of a list, tidied. */
export function expand(phrases: Phrases = ''): string[] {
  return tidy(phrases)
    .split(',')
    .flatMap(choose)
    .map((phrase) => phrase.trim())
    .filter(Boolean);
}
