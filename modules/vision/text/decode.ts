/** What a recogniser made of one strip. */
export interface Reading {
  text: string;
  /** The mean chance of its symbols. */
  confidence: number;
  unclearNumbers: string[];
}

interface Word {
  text: string;
  chances: number[];
}

/** A recogniser's sign for a word that is upside down or in a script not its own. */
const FOREIGN = '\ufffd';
/** Such a word counts as this many misread symbols. */
const FOREIGN_CHANCES = [0, 0, 0, 0];
const CLEAR_DIGIT = 0.75;
const LEFT_TO_RIGHT =
  /[A-Za-z\p{Nd}₹](?:[A-Za-z\p{Nd}%]|[.,:/-](?=[A-Za-z\p{Nd}])|(?<=[A-Za-z]) (?=[A-Za-z]))*|[^]/gu;

/** Greedy CTC: a symbol held over several steps counts once, at its best chance. */
function collapse(best: ArrayLike<number>, chance: ArrayLike<number>, symbols: string[]): Word[] {
  const words: Word[] = [{ text: '', chances: [] }];
  for (let step = 0; step < best.length; step++) {
    const symbol = symbols[best[step]];
    let peak = chance[step];
    while (best[step + 1] === best[step]) peak = Math.max(peak, chance[++step]);
    const word = words[words.length - 1];
    if (symbol === ' ') words.push({ text: '', chances: [] });
    else if (symbol) {
      word.text += symbol;
      word.chances.push(...(symbol === FOREIGN ? FOREIGN_CHANCES : [peak]));
    }
  }
  return words.filter(({ text }) => text);
}

/** Urdu is recognised from left to right, but only its numbers and Latin words run that way. */
function inReadingOrder(seen: string): string {
  if (!/(?=\p{L})\p{Script=Arabic}/u.test(seen)) return seen;
  return [...seen.matchAll(LEFT_TO_RIGHT)]
    .map(([run]) => run)
    .reverse()
    .join('');
}

export function decodeLine(
  best: ArrayLike<number>,
  chance: ArrayLike<number>,
  symbols: string[],
): Reading {
  const words = collapse(best, chance, symbols);
  const chances = words.flatMap((word) => word.chances);
  const legible = words.filter(({ text }) => !text.includes(FOREIGN));
  const spelt = (text: string) => inReadingOrder(text).normalize('NFC');
  return {
    text: spelt(legible.map(({ text }) => text).join(' ')),
    confidence: chances.reduce((sum, each) => sum + each, 0) / Math.max(1, chances.length),
    unclearNumbers: legible
      .filter((word) => /\p{Nd}/u.test(word.text) && Math.min(...word.chances) < CLEAR_DIGIT)
      .map(({ text }) => spelt(text)),
  };
}

export function countOf(pattern: RegExp, text: string): number {
  return text.match(pattern)?.length ?? 0;
}

/** Letters, vowel signs and digits. */
export function lettersIn(text: string): number {
  return countOf(/[\p{L}\p{M}\p{N}]/gu, text);
}
