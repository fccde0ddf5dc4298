import { createStore } from 'zustand/vanilla';

import type { PermissionKind, Permissions } from '@/ports/system';

export type Grant = 'granted' | 'when-asked' | 'denied';

type PermissionsState = Record<PermissionKind, Grant> & {
  asked: PermissionKind[];
  settingsOpened: number;
};

export function allPermissions(grant: Grant): Record<PermissionKind, Grant> {
  return { microphone: grant, calls: grant, callerId: grant, notifications: grant };
}

export function createPermissions() {
  const store = createStore<PermissionsState>(() => ({
    ...allPermissions('granted'),
    asked: [],
    settingsOpened: 0,
  }));
  const { getState: get, setState: set } = store;

  function has(kind: PermissionKind) {
    return get()[kind] === 'granted';
  }

  const port: Permissions = {
    granted: async (kind) => has(kind),
    async request(kind) {
      set({ asked: [...get().asked, kind] });
      if (get()[kind] === 'when-asked') set({ [kind]: 'granted' });
      return has(kind);
    },
    openSettings: async () => set({ settingsOpened: get().settingsOpened + 1 }),
  };

  return { ...store, port, has };
}

export type StandInPermissions = ReturnType<typeof createPermissions>;
