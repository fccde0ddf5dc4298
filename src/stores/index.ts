import { createStore } from 'zustand/vanilla';

import type { Language } from '@/i18n/languages';
import type { Ports } from '@/ports';

import { NO_CALL, type Party } from './call';
import { type Hearing, NO_DRAFT, type Question } from './conversation';
import { createHistory } from './history';
import { NO_LINK } from './link';
import { NO_MODE, NO_READING } from './mode';
import {
  contactSchema,
  personSchema,
  profileSchema,
  type Settings,
  settingsSchema,
} from './records';
import { createSavedList, createSavedRecord } from './saved';
import { createVault } from './vault';

// Hermes hands localeCompare to Java, which is too slow for 2,000 names.
function byName(a: { name: string }, b: { name: string }): number {
  return a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1;
}

export type Stores = ReturnType<typeof createStores>;

export function createStores(ports: Pick<Ports, 'storage' | 'clock' | 'newId'>) {
  const vault = createVault(ports);
  const profile = createSavedRecord(vault, 'profile', profileSchema, null);
  const settings = createSavedRecord(vault, 'settings', settingsSchema, settingsSchema.parse({}));

  return {
    vault,
    profile,
    settings: {
      ...settings,
      change: (change: Partial<Settings>) =>
        settings.save((current) => ({ ...current, ...change })),
    },
    contacts: createSavedList(vault, 'contact', contactSchema, byName),
    people: createSavedList(vault, 'person', personSchema, byName),
    history: createHistory(vault, ports, () => profile.getState() !== null),

    link: createStore(() => NO_LINK),
    mode: createStore(() => NO_MODE),
    reading: createStore(() => NO_READING),
    call: createStore(() => NO_CALL),
    /** The call that is about to be placed. */
    dialling: createStore<{ party: Party | null }>(() => ({ party: null })),
    draft: createStore(() => NO_DRAFT),
    question: createStore<{ open: Question | null }>(() => ({ open: null })),
    hearing: createStore<Hearing>(() => ({ status: 'ready', attentive: false })),
    /** The History item that "repeat" and "delete" mean. */
    historyCursor: createStore<{ id: string | null }>(() => ({ id: null })),
    /** `voices` is null until the engine has listed them. */
    language: createStore<{ chosen: Language; voices: string[] | null }>(() => ({
      chosen: 'en',
      voices: null,
    })),
    /** What was last said. */
    caption: createStore(() => ({ sentences: [] as string[], voiceBroken: false })),
    layout: createStore(() => ({ largeText: false })),
    system: createStore(() => ({
      online: false,
      focused: true,
      screenReader: false,
      callsAllowed: true,
      callerIdAllowed: true,
    })),
  };
}

/** Whether a screen reader is speaking the app's labels, which the microphone hears too. */
export function isReadAloud({ system }: Stores): boolean {
  const { screenReader, focused } = system.getState();
  return screenReader && focused;
}
