import type { Permission, PermissionsAndroid } from 'react-native';

import type { PermissionKind, Permissions } from '@/ports/system';

import { ANDROID_13 } from './apiLevels';

export interface ScreeningRole {
  held(): Promise<boolean>;
  request(): Promise<boolean>;
}

interface PermissionSources {
  android: Pick<typeof PermissionsAndroid, 'check' | 'requestMultiple'>;
  apiLevel: number;
  screeningRole: ScreeningRole;
  openSettings(): Promise<void>;
}

export function createPermissions({
  android,
  apiLevel,
  screeningRole,
  openSettings,
}: PermissionSources): Permissions {
  const needs: Record<PermissionKind, Permission[]> = {
    microphone: ['android.permission.RECORD_AUDIO'],
    calls: [
      'android.permission.CALL_PHONE',
      'android.permission.ANSWER_PHONE_CALLS',
      'android.permission.READ_PHONE_STATE',
    ],
    callerId: ['android.permission.READ_CONTACTS'],
    // Older phones need none, and would report this one as denied.
    notifications: apiLevel >= ANDROID_13 ? ['android.permission.POST_NOTIFICATIONS'] : [],
  };

  async function granted(kind: PermissionKind): Promise<boolean> {
    const checks = needs[kind].map((permission) => android.check(permission));
    if (kind === 'callerId') checks.push(screeningRole.held());
    return (await Promise.all(checks)).every(Boolean);
  }

  async function ask(kind: PermissionKind): Promise<void> {
    // The phone book is of no use without the role, so it is not asked for after a refusal.
    if (kind === 'callerId' && !(await screeningRole.request())) return;
    if (needs[kind].length > 0) await android.requestMultiple(needs[kind]);
  }

  return {
    granted,
    async request(kind) {
      // Asking fails when there is no activity to show the prompt, which leaves things as they were.
      await ask(kind).catch(() => undefined);
      return granted(kind);
    },
    openSettings,
  };
}
