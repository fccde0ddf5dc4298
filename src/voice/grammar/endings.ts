import type { Script } from '@/ports/vision';

import { memo } from './memo';
import { expand, scriptOf } from './text';
import { dictationIn } from './vocabularies';

const SHORTEST_STEM = 2;

function endingsOf(kind: 'dativeEndings' | 'otherEndings') {
  return memo((script: Script) =>
    dictationIn(script)
      .flatMap((words) => expand(words[kind]))
      .map((ending) => ending.split('>')),
  );
}

const dativeEndings = endingsOf('dativeEndings');
const otherEndings = endingsOf('otherEndings');

function strip(word: string, endings: string[][]): string[] {
  return endings
    .filter(([ending]) => word.endsWith(ending) && word.length >= ending.length + SHORTEST_STEM)
    .map(([ending, bare = '']) => word.slice(0, -ending.length) + bare);
}

/** Who is to be called, if the word has an ending that says so. */
export function withoutDative(word: string): string[] {
  return strip(word, dativeEndings(scriptOf(word)));
}

/** What a word may have been before it took a case ending. */
export function bareForms(word: string): string[] {
  return [...withoutDative(word), ...strip(word, otherEndings(scriptOf(word)))];
}

const verbShapes = memo((script: Script) => {
  const shapes = dictationIn(script).flatMap((words) => expand(words.verbForms));
  return new RegExp(`^(${shapes.join('|').replace(/\*/g, '.*')})$`);
});

export function looksLikeVerb(word: string): boolean {
  return verbShapes(scriptOf(word)).test(word);
}
