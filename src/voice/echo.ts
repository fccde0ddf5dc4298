import { scriptRuns } from '@/i18n/scripts';

import { wordsOf } from './grammar/text';
import type { Command, Intent } from './intents';

/** The microphone still hears the app for this long after it stops. */
export const ECHO_MS = 400;

const INTERRUPTIONS: Intent[] = ['stop', 'pause', 'cancel', 'no', 'answer', 'reject', 'hang_up'];
/** A mode may never fall silent, so these must get through too. None deletes or sends anything. */
const ERRANDS: Intent[] = [
  'next_line',
  'previous_line',
  'repeat',
  'faster',
  'slower',
  'mode',
  'open',
  'find',
  'count_money',
  'call',
  'dial',
];
/** A shorter errand could be a label misheard, as "walk" for "fork". */
const SHORTEST_ERRAND = 6;
const STEM = 3;

const scriptOf = (text: string) => scriptRuns(text)[0].script;

/** Words can be compared only within one script. */
function isUnlike(heard: string, said: string): boolean {
  const stems = wordsOf(said).map((word) => word.slice(0, STEM));
  return (
    scriptOf(heard) === scriptOf(said) &&
    !wordsOf(heard).some((word) => stems.includes(word.slice(0, STEM)))
  );
}

/** Of what was heard while the app talked, only a command that the app did not say itself. */
export function withoutEcho(
  alternatives: string[],
  said: string[],
  meaningOf: (heard: string) => Command,
): string[] {
  if (!said.length) return alternatives;
  const own = wordsOf(said.join(' '));
  // By prefix, because the recogniser may catch only the start of "stopped".
  const isOwn = (heard: string) =>
    wordsOf(heard).every((word) => own.some((spoken) => spoken.startsWith(word)));
  if (alternatives.some(isOwn)) return [];

  const [heard] = alternatives;
  const { intent } = meaningOf(heard);
  const interrupts = INTERRUPTIONS.includes(intent);
  const isErrand = ERRANDS.includes(intent) && heard.length >= SHORTEST_ERRAND;
  return interrupts || (isErrand && said.every((text) => isUnlike(heard, text))) ? [heard] : [];
}
