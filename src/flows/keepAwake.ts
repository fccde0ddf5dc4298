import type { Basics } from '@/speech';
import { createAlarm } from '@/time/alarm';

/** Long enough to plug the cable back in, and be told that Walk is off, with the screen locked. */
const LINGER_MS = 60_000;

/** Holds the foreground service while the glasses are connected or a call is on. */
export function keepAwake({ ports: { background, clock }, stores, speech, t }: Basics): void {
  const linger = createAlarm(clock);
  /** The notice that the service shows; null while it is not held. */
  let shown: string | null = null;

  function release(): void {
    shown = null;
    void background.release();
  }

  function sync(renew = false): void {
    const connected = stores.link.getState().state === 'connected';
    const inCall = stores.call.getState().phase === 'active';
    if (connected || inCall) linger.clear();
    else if (shown === null) return;
    else if (!linger.isSet()) linger.set(LINGER_MS, release);

    const { active } = stores.mode.getState();
    const notice = {
      title: t(active ? `screens.${active}` : 'appName'),
      text: t(inCall ? 'calls.active' : connected ? 'notice.connected' : 'link.state.none'),
      stopLabel: t('actions.stop'),
      hangUpLabel: inCall ? t('actions.hangUp') : null,
    };
    if (JSON.stringify(notice) === shown && !renew) return;
    shown = JSON.stringify(notice);
    background
      .hold(notice)
      .catch(() => connected && speech.say(t('notice.refused'), { topic: 'service' }));
  }

  stores.link.subscribe((now, before) => now.state !== before.state && sync());
  stores.call.subscribe((now, before) => now.phase !== before.phase && sync());
  stores.mode.subscribe((now, before) => now.active !== before.active && sync());
  // Android starts a service, or lets it use the microphone, only while the app is on screen.
  stores.system.subscribe((now, before) => now.focused && !before.focused && sync(true));
}
