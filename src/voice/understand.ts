import { type Language, LANGUAGES } from '@/i18n/languages';

import {
  ANSWERS,
  BACK,
  CANCEL,
  HANG_UP,
  HELP,
  IDIOM,
  KEYBOARD,
  LINES,
  PACE,
  PAUSE,
  REPEAT,
  RESUME,
  RINGING,
  SAVE,
  SKIP,
  STATUS,
  STOP,
  TRY_AGAIN,
  UNDO,
} from './grammar/controlRules';
import { namedCommand, UNNAMED } from './grammar/namedCommands';
import { applyRules, type Rule } from './grammar/rule';
import { MODES, MODES_BY_NAME, RECORDS, SCREENS, SEEING, SETTINGS } from './grammar/screenRules';
import { readSentence } from './grammar/sentence';
import type { Command, HearingState } from './intents';
import { spokenDigits } from './spokenDigits';

const ANY_TIME = [HELP, PAUSE, STOP, STATUS];

/** Where words fit two commands, the earlier one wins. */
const RULES: Record<HearingState, Rule[]> = {
  idle: [
    [IDIOM, ...ANY_TIME, REPEAT, RESUME, BACK, TRY_AGAIN, UNDO, KEYBOARD, SAVE, SKIP, CANCEL],
    [...LINES, ...PACE, ...SEEING, ...MODES, ...SCREENS, ...RECORDS, ...SETTINGS, ...UNNAMED],
  ].flat(),
  ringing: [IDIOM, ...RINGING, ...ANY_TIME, ...MODES_BY_NAME],
  in_call: [IDIOM, HANG_UP, ...ANY_TIME, ...MODES_BY_NAME],
  confirm: [IDIOM, CANCEL, REPEAT, ...ANSWERS, HELP, KEYBOARD, BACK, SKIP],
  number: [IDIOM, CANCEL, REPEAT, HELP, KEYBOARD, BACK, UNDO],
};

/**
 * The command that was spoken, in the wearer's language, English, Hindi or a mix. Every word must
 * play a part in it, which is what tells a command from overheard talk.
 */
export function understand(heard: string, language: Language, state: HearingState): Command {
  const digits = state === 'number' && spokenDigits(heard, language);
  if (digits) return { intent: 'phone_number', arg: digits };
  const sentence = readSentence(heard, language);
  const command =
    applyRules(RULES[state], sentence) ?? (state === 'idle' ? namedCommand(sentence) : null);
  return command ?? { intent: 'none' };
}

/** Builds a language's tables now, so that its first command does not wait for them. */
export function warmUp(language: Language): void {
  const unknownWord = LANGUAGES[language].ownName.repeat(2);
  understand(`call ${unknownWord} को`, language, 'idle');
}
