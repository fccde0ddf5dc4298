import type { Reach } from './strip';
import { UNREAD, type Word } from './words';

/** A recogniser's sign for a word that is upside down or in a script not its own. */
const FOREIGN = '\ufffd';
/** Sans-serif type draws "I" as "l", but no word starts like "ltem" or "lndia". */
const CAPITAL_I = /^([("']?)l(?=[cdfmnrs]|t(?![dr]))/;

/** Greedy CTC over the steps of a crop that showed `reach` of its strip. */
export function decodeLine(
  best: ArrayLike<number>,
  chance: ArrayLike<number>,
  symbols: string[],
  reach: Reach,
): Word[] {
  const placeOf = (step: number) => reach.from + ((reach.to - reach.from) * step) / best.length;
  const words: Word[] = [{ text: '', chances: [], certainty: 1, from: 0, to: 0 }];
  for (let start = 0, end = 0; start < best.length; start = end) {
    let peak = 0;
    while (best[end] === best[start]) peak = Math.max(peak, chance[end++]);
    const symbol = symbols[best[start]];
    const word = words[words.length - 1];
    if (symbol === ' ') {
      word.certainty *= peak;
      words.push({ text: '', chances: [], certainty: peak, from: 0, to: 0 });
    } else if (symbol) {
      if (!word.text) word.from = placeOf(start);
      word.to = placeOf(end);
      word.text += symbol;
      word.chances.push(peak);
      word.certainty *= peak;
    } else {
      // An unsure blank, unless it is a symbol's fringe, may hide a mark such as a decimal point.
      for (let step = start + 1; step < end - 1; step++) word.certainty *= chance[step];
    }
  }
  return words
    .filter(({ text }) => text)
    .map((word) =>
      word.text.includes(FOREIGN)
        ? { ...UNREAD, from: word.from, to: word.to }
        : { ...word, text: word.text.replace(CAPITAL_I, '$1I') },
    );
}
