import type { Language } from '@/i18n/languages';

import { wordsOf } from './grammar/text';
import type { HearingState, Intent } from './intents';
import { understand } from './understand';

/** The microphone still hears the app for this long after it stops. */
export const ECHO_MS = 400;

const MAY_INTERRUPT: Intent[] = ['stop', 'pause', 'cancel', 'answer', 'reject', 'hang_up'];

/** Of what was heard while the app talked, only an interruption that the app did not say itself. */
export function withoutEcho(
  alternatives: string[],
  said: string[],
  language: Language,
  state: HearingState,
): string[] {
  if (!said.length) return alternatives;
  const own = wordsOf(said.join(' '));
  // By prefix, because the recogniser may catch only the start of "stopped".
  const isOwn = (heard: string) =>
    wordsOf(heard).every((word) => own.some((spoken) => spoken.startsWith(word)));
  const [likeliest] = alternatives;
  return MAY_INTERRUPT.includes(understand(likeliest, language, state).intent) &&
    !alternatives.some(isOwn)
    ? [likeliest]
    : [];
}
