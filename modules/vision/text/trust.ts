import { lettersIn, type Reading } from './decode';

/** A reading this confident is not worth a second try. */
export const SURE = 0.95;
const TRUSTED = 0.88;
const LEGIBLE = 0.65;

/** Enough to believe that there is writing in view, and not a fence or a row of windows. */
export function provesWriting({ text, confidence }: Reading): boolean {
  return lettersIn(text) >= 3 && confidence >= TRUSTED;
}

export function isWorthSaying({ text, confidence }: Reading): boolean {
  const letters = lettersIn(text);
  return letters > 0 && confidence >= (letters < 3 ? 0.8 : LEGIBLE);
}

export function isDoubtful({ confidence }: Reading): boolean {
  return confidence < TRUSTED;
}
