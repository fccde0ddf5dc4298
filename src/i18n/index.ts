import { createInstance, type i18n } from 'i18next';

import { CATALOGUES } from './catalogues';
import type english from './en/messages.json';

type Leaves<T> = {
  [K in keyof T & string]: T[K] extends string ? K : `${K}.${Leaves<T[K]>}`;
}[keyof T & string];

export type MessageKey = Leaves<typeof english> | `things:${string}.${'name' | 'many'}`;
export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

/** Words not yet put in a language: the screen and the voice may need different ones. */
export type Phrase = MessageKey | ((t: Translate) => string);

export function render(phrase: Phrase, t: Translate): string {
  return typeof phrase === 'string' ? t(phrase) : phrase(t);
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    resources: CATALOGUES,
    lng: 'en',
    fallbackLng: 'en',
    ns: ['messages', 'things'],
    defaultNS: 'messages',
    // Unless these are given, a key with a space in it ("dining table") is taken for a sentence.
    nsSeparator: ':',
    keySeparator: '.',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
