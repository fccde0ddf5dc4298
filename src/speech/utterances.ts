import type { Language } from '@/i18n/languages';
import { languageFor, scriptRuns } from '@/i18n/scripts';

export interface Utterance {
  text: string;
  language: Language;
}

// Android drops long text without a word, so it is cut at a sentence, else at a space.
const PIECE = /[^]{1,300}$|[^]{1,299}[.!?।॥۔](?=\s)|[^]{1,300}(?=\s)|[^]{1,300}/gu;

/** Text as pieces that an engine will take, each in the voice of its own script. */
export function toUtterances(text: string, preferred: Language): Utterance[] {
  return scriptRuns(text)
    .flatMap((run) =>
      (run.text.match(PIECE) ?? []).map((piece) => ({
        text: piece.trim(),
        language: languageFor(run.script, preferred),
      })),
    )
    .filter((utterance) => utterance.text);
}

/** A generous bound on how long the engine can take. A digit is a whole word when spoken. */
export function longestDuration(text: string, rate: number): number {
  const digits = text.match(/\p{Nd}/gu)?.length ?? 0;
  return 1500 + ((text.length + digits * 4) * 110) / rate;
}

/** Spaced out, so that no engine reads a phone number as crores and lakhs. */
export function digitByDigit(number: string): string {
  return [...number.replace(/[^\d+]/g, '')].join(' ');
}
