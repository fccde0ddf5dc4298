import { commands as enCommands } from '@/i18n/en/commands';
import { dictation as enDictation } from '@/i18n/en/dictation';
import enThings from '@/i18n/en/things.json';
import { commands as hiCommands } from '@/i18n/hi/commands';
import { dictation as hiDictation } from '@/i18n/hi/dictation';
import hiThings from '@/i18n/hi/things.json';
import { type Language, LANGUAGE_CODES, LANGUAGES } from '@/i18n/languages';
import type { CommandWords, DictationWords } from '@/i18n/vocabulary';
import type { Script } from '@/ports/vision';

interface Vocabulary {
  commands: CommandWords;
  dictation: DictationWords;
  things: typeof enThings;
}

export const VOCABULARIES: Record<Language, Vocabulary> = {
  en: { commands: enCommands, dictation: enDictation, things: enThings },
  hi: { commands: hiCommands, dictation: hiDictation, things: hiThings },
  bn: { commands: enCommands, dictation: enDictation, things: enThings },
  mr: { commands: enCommands, dictation: enDictation, things: enThings },
  te: { commands: enCommands, dictation: enDictation, things: enThings },
  ta: { commands: enCommands, dictation: enDictation, things: enThings },
  gu: { commands: enCommands, dictation: enDictation, things: enThings },
  ur: { commands: enCommands, dictation: enDictation, things: enThings },
  kn: { commands: enCommands, dictation: enDictation, things: enThings },
  or: { commands: enCommands, dictation: enDictation, things: enThings },
  ml: { commands: enCommands, dictation: enDictation, things: enThings },
  pa: { commands: enCommands, dictation: enDictation, things: enThings },
};

/** A name comes with no language, so its script says whose endings and honorifics apply. */
export function dictationIn(script: Script): DictationWords[] {
  return LANGUAGE_CODES.filter((code) => LANGUAGES[code].script === script).map(
    (code) => VOCABULARIES[code].dictation,
  );
}
