import { spellingKey, wordsOf } from './grammar/text';

const keyOf = (text: string) => spellingKey(wordsOf(text).join(''));

/** A test for the label that was heard, however the recogniser spelt and spaced it. */
export function sameWordsAs(heard: string): (label: string) => boolean {
  const key = keyOf(heard);
  return (label) => keyOf(label) === key;
}
