import { sumOf } from './lists';
import type { Reach, Strip } from './strip';

/** Stands for writing that is there but could not be read. */
export const GAP = '…';

/** A word as a recogniser saw it: from left to right, whatever the script. */
export interface Word extends Reach {
  text: string;
  /** One for each symbol. */
  chances: number[];
  /** Roughly the chance that the whole word is right. */
  certainty: number;
}

export type Read = (strip: Strip) => Promise<Word[]>;

/** It counts as a few misread symbols. */
export const UNREAD: Word = { text: GAP, chances: [0, 0, 0, 0], certainty: 0, from: 0, to: 0 };

const LEFT_TO_RIGHT =
  /[A-Za-z\p{Nd}₹](?:[A-Za-z\p{Nd}%]|[.,:/-](?=[A-Za-z\p{Nd}])|(?<=[A-Za-z]) (?=[A-Za-z]))*|[^]/gu;

/** In Urdu only numbers and Latin words run the way that they were seen. */
function inReadingOrder(seen: string): string {
  if (!/(?=\p{L})\p{Script=Arabic}/u.test(seen)) return seen;
  return [...seen.matchAll(LEFT_TO_RIGHT)]
    .map(([run]) => run)
    .reverse()
    .join('');
}

export function textOf(words: Word[]): string {
  const line = inReadingOrder(words.map(({ text }) => text).join(' '));
  // Many fonts set a danda so far from its word that a space is seen there.
  return line.replace(/ ।/g, '।').normalize('NFC');
}

/** The mean chance of the symbols. */
export function confidenceOf(words: Word[]): number {
  const chances = words.flatMap((word) => word.chances);
  return sumOf(chances, (chance) => chance) / Math.max(1, chances.length);
}

export function countOf(pattern: RegExp, words: Word[]): number {
  return sumOf(words, ({ text }) => text.match(pattern)?.length ?? 0);
}

/** Letters, vowel signs and digits. */
export function lettersIn(words: Word[]): number {
  return countOf(/[\p{L}\p{M}\p{N}]/gu, words);
}

export function isNumber({ text }: Word): boolean {
  return /\p{Nd}/u.test(text);
}
