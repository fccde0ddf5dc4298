import { createStore } from 'zustand/vanilla';

import type { Storage } from '@/ports/system';

export function createMemoryStorage(): Storage {
  const rows = new Map<string, string>();
  return {
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => rows.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
  };
}

/** Any storage, with a switch that makes its writes fail. */
export function createStorage(disk: Storage) {
  const store = createStore(() => ({ failing: false }));

  async function write(change: () => Promise<void>) {
    if (store.getState().failing) throw new Error('The database or disk is full');
    await change();
  }

  const port: Storage = {
    getAllKeys: () => disk.getAllKeys(),
    multiGet: (keys) => disk.multiGet(keys),
    multiSet: (pairs) => write(() => disk.multiSet(pairs)),
    multiRemove: (keys) => write(() => disk.multiRemove(keys)),
  };

  return {
    ...store,
    port,
    /** Everything that is stored, by key. */
    rows: async () => Object.fromEntries(await disk.multiGet(await disk.getAllKeys())),
  };
}
