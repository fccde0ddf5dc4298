import type { Basics } from '@/speech';

export type CallPermissions = ReturnType<typeof createCallPermissions>;

/** Each permission is explained aloud before Android asks for it. */
export function createCallPermissions({ ports: { permissions }, stores, speech, t }: Basics) {
  async function refresh(): Promise<boolean> {
    const [callsAllowed, callerIdAllowed] = await Promise.all([
      permissions.granted('calls'),
      permissions.granted('callerId'),
    ]);
    stores.system.setState({ callsAllowed, callerIdAllowed });
    return callsAllowed;
  }

  async function request(kind: 'calls' | 'callerId' | 'notifications'): Promise<boolean> {
    if (await permissions.granted(kind)) return true;
    // Behind a locked screen, Android would ask only much later.
    if (!stores.system.getState().focused) return false;
    await speech.say(t(`permissions.${kind}`));
    const granted = await permissions.request(kind).catch(() => false);
    await refresh();
    return granted;
  }

  return {
    refresh,
    request,
    async requestAll(): Promise<void> {
      if (await request('calls')) await request('callerId');
      await request('notifications');
    },
  };
}
