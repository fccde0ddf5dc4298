import type { Language } from '@/i18n/languages';
import type { Phrases } from '@/i18n/vocabulary';
import type { Script } from '@/ports/vision';

import { memo } from './memo';
import { expand, scriptOf } from './text';
import { dictationIn, mixedWith, VOCABULARIES } from './vocabularies';

const SHORTEST_STEM = 2;

function parse(endings?: Phrases): string[][] {
  return expand(endings).map((ending) => ending.split('>'));
}

function endingsOf(kind: 'dativeEndings' | 'otherEndings') {
  return memo((script: Script) => dictationIn(script).flatMap((words) => parse(words[kind])));
}

/** By language, not script: a Marathi request can end like a Hindi report. */
function spokenEndingsOf(kind: 'requestEndings' | 'clitics') {
  return memo((language: Language) =>
    mixedWith(language).flatMap((each) => parse(VOCABULARIES[each].dictation[kind])),
  );
}

const dativeEndings = endingsOf('dativeEndings');
const otherEndings = endingsOf('otherEndings');
const requestEndings = spokenEndingsOf('requestEndings');
const clitics = spokenEndingsOf('clitics');

function strip(word: string, endings: string[][]): string[] {
  return endings
    .filter((pair) => word.endsWith(pair[0]) && word.length >= pair[0].length + SHORTEST_STEM)
    .map(([ending, bare = '']) => word.slice(0, -ending.length) + bare);
}

/** Who is to be called, if the word has an ending that says so. */
export function withoutDative(word: string): string[] {
  return strip(word, dativeEndings(scriptOf(word)));
}

/** Who is meant, where the word's ending is there for the next word's sake: "রবির সাথে". */
export function governedBy(next: string, word: string): string[] {
  return withoutDative(`${word} ${next}`).filter((stem) => !stem.includes(' '));
}

/** What a word may have been before it took a case ending. */
export function bareForms(word: string): string[] {
  return [...withoutDative(word), ...strip(word, otherEndings(scriptOf(word)))];
}

/** The plain imperatives of which the word may be a politer form. */
export function imperatives(word: string, language: Language): string[] {
  return strip(word, requestEndings(language));
}

export function withoutClitic(word: string, language: Language): string[] {
  return strip(word, clitics(language));
}

function shapesOf(kind: 'verbForms' | 'reportForms') {
  return memo((script: Script) => {
    const shapes = dictationIn(script).flatMap((words) => expand(words[kind]));
    return new RegExp(`^(${shapes.join('|').replace(/\*/g, '.*')})$`);
  });
}

const verbShapes = shapesOf('verbForms');
const reportShapes = shapesOf('reportForms');

export function endsAsReport(words: string[]): boolean {
  return words.slice(-1).some((last) => reportShapes(scriptOf(last)).test(last));
}

export function looksLikeVerb(word: string): boolean {
  return verbShapes(scriptOf(word)).test(word);
}
