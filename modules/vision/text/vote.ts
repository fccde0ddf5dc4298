import { bestOf, sumOf } from './lists';
import { textOf, type Word } from './words';

/** In line heights. Readings place the same letter a little differently. */
const SLACK = 0.25;
/** The say of a reading that saw nothing where another saw a word. */
const SILENCE = 0.5;

/** Cuts the readings wherever all of them have a space. Each place holds every reading's words. */
function align(readings: Word[][]): Word[][][] {
  const words = readings
    .flatMap((reading, source) => reading.map((word) => ({ word, source })))
    .sort((a, b) => a.word.from - b.word.from);
  const places: Word[][][] = [];
  let end = -Infinity;
  for (const { word, source } of words) {
    if (word.from > end + SLACK) places.push(readings.map(() => []));
    places[places.length - 1][source].push(word);
    end = Math.max(end, word.to);
  }
  return places;
}

function sayOf(phrase: Word[]): number {
  return phrase.length ? Math.min(...phrase.map(({ certainty }) => certainty)) : SILENCE;
}

/** Makes one reading of several. A word is only as certain as the readings agree on it. */
export function vote(readings: Word[][]): Word[] {
  return align(readings).flatMap((phrases) => {
    const support = (phrase: Word[]) =>
      sumOf(phrases, (other) => (textOf(other) === textOf(phrase) ? sayOf(other) : 0));
    const agreement = ({ text }: Word) =>
      sumOf(phrases, (other) => other.find((word) => word.text === text)?.certainty ?? 0);
    return bestOf(phrases, support).map((word) => ({
      ...word,
      certainty: agreement(word) / readings.length,
    }));
  });
}
