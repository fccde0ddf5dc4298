import { commands as bnCommands } from '@/i18n/bn/commands';
import { dictation as bnDictation } from '@/i18n/bn/dictation';
import bnThings from '@/i18n/bn/things.json';
import { commands as enCommands } from '@/i18n/en/commands';
import { dictation as enDictation } from '@/i18n/en/dictation';
import enThings from '@/i18n/en/things.json';
import { commands as guCommands } from '@/i18n/gu/commands';
import { dictation as guDictation } from '@/i18n/gu/dictation';
import guThings from '@/i18n/gu/things.json';
import { commands as hiCommands } from '@/i18n/hi/commands';
import { dictation as hiDictation } from '@/i18n/hi/dictation';
import hiThings from '@/i18n/hi/things.json';
import { commands as knCommands } from '@/i18n/kn/commands';
import { dictation as knDictation } from '@/i18n/kn/dictation';
import knThings from '@/i18n/kn/things.json';
import { type Language, LANGUAGE_CODES, LANGUAGES } from '@/i18n/languages';
import { commands as mlCommands } from '@/i18n/ml/commands';
import { dictation as mlDictation } from '@/i18n/ml/dictation';
import mlThings from '@/i18n/ml/things.json';
import { commands as mrCommands } from '@/i18n/mr/commands';
import { dictation as mrDictation } from '@/i18n/mr/dictation';
import mrThings from '@/i18n/mr/things.json';
import { commands as orCommands } from '@/i18n/or/commands';
import { dictation as orDictation } from '@/i18n/or/dictation';
import orThings from '@/i18n/or/things.json';
import { commands as paCommands } from '@/i18n/pa/commands';
import { dictation as paDictation } from '@/i18n/pa/dictation';
import paThings from '@/i18n/pa/things.json';
import { commands as taCommands } from '@/i18n/ta/commands';
import { dictation as taDictation } from '@/i18n/ta/dictation';
import taThings from '@/i18n/ta/things.json';
import { commands as teCommands } from '@/i18n/te/commands';
import { dictation as teDictation } from '@/i18n/te/dictation';
import teThings from '@/i18n/te/things.json';
import { commands as urCommands } from '@/i18n/ur/commands';
import { dictation as urDictation } from '@/i18n/ur/dictation';
import urThings from '@/i18n/ur/things.json';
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
  bn: { commands: bnCommands, dictation: bnDictation, things: bnThings },
  mr: { commands: mrCommands, dictation: mrDictation, things: mrThings },
  te: { commands: teCommands, dictation: teDictation, things: teThings },
  ta: { commands: taCommands, dictation: taDictation, things: taThings },
  gu: { commands: guCommands, dictation: guDictation, things: guThings },
  ur: { commands: urCommands, dictation: urDictation, things: urThings },
  kn: { commands: knCommands, dictation: knDictation, things: knThings },
  or: { commands: orCommands, dictation: orDictation, things: orThings },
  ml: { commands: mlCommands, dictation: mlDictation, things: mlThings },
  pa: { commands: paCommands, dictation: paDictation, things: paThings },
};

/** The languages that a wearer of `language` may mix. */
export function mixedWith(language: Language): Language[] {
  return [...new Set<Language>([language, 'en', 'hi'])];
}

/** A name comes with no language, so its script says whose endings and honorifics apply. */
export function dictationIn(script: Script): DictationWords[] {
  return LANGUAGE_CODES.filter((code) => LANGUAGES[code].script === script).map(
    (code) => VOCABULARIES[code].dictation,
  );
}
