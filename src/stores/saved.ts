import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Vault } from './vault';

/** A store of one record. Each save resolves to whether it was stored. */
export function createSavedRecord<T, Empty extends T | null>(
  vault: Vault,
  kind: string,
  schema: z.ZodType<T>,
  empty: Empty,
) {
  const store = createStore<T | Empty>(() => empty);
  const replace = (value: T | Empty) => store.setState(value, true);
  vault.events.on('erased', () => replace(empty));

  return {
    ...store,
    load: () => vault.readOne(kind, schema, replace),
    save: (next: (current: T | Empty) => T) =>
      vault.write(kind, () => {
        const value = next(store.getState());
        return { put: [[kind, value]], apply: () => replace(value) };
      }),
  };
}

export type SavedList<T extends { id: string }> = ReturnType<typeof createSavedList<T>>;

/** A sorted list with a key for each record, so that one damaged record costs no other. */
export function createSavedList<T extends { id: string }>(
  vault: Vault,
  kind: string,
  schema: z.ZodType<T>,
  order: (a: T, b: T) => number,
) {
  const store = createStore<{ items: T[] }>(() => ({ items: [] }));
  const show = (items: T[]) => store.setState({ items: items.sort(order) });
  const keyOf = (id: string) => `${kind}:${id}`;
  vault.events.on('erased', () => show([]));

  function without(ids: string[]): T[] {
    const leaving = new Set(ids);
    return store.getState().items.filter(({ id }) => !leaving.has(id));
  }

  return {
    ...store,
    all: () => store.getState().items,
    load: () => vault.readAll(kind, schema, show),
    put: (...items: T[]) =>
      vault.write(kind, () => ({
        put: items.map((item) => [keyOf(item.id), item]),
        apply: () => show([...items, ...without(items.map(({ id }) => id))]),
      })),
    remove: (...ids: string[]) =>
      vault.write(kind, () => ({ remove: ids.map(keyOf), apply: () => show(without(ids)) })),
  };
}
