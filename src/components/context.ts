import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { type ExtractState, type StoreApi, useStore } from 'zustand';

import type { Doors } from '@/actions';
import type { Core } from '@/flows/core';
import { type Phrase, render, type Translate } from '@/i18n';
import type { Stores } from '@/stores';

export type Myna = Core & Doors;

export const MynaContext = createContext<Myna | null>(null);

export function useMyna(): Myna {
  return useContext(MynaContext) as Myna;
}

/** One store's state, kept current. */
export function useLive<K extends Exclude<keyof Stores, 'vault'>>(
  name: K,
): ExtractState<Stores[K]> {
  return useStore(useMyna().stores[name] as StoreApi<never>);
}

/** `t` for the written language, and `show` for a phrase in it. */
export function useWords(): { t: Translate; show(phrase: Phrase): string } {
  const t = useTranslation().t as Translate;
  return { t, show: (phrase) => render(phrase, t) };
}

/** With a large system font, ornaments give their room to the words. */
export function useLargeText(): boolean {
  return useLive('layout').largeText;
}

export function useRightToLeft(): boolean {
  return useLive('language').chosen === 'ur';
}
