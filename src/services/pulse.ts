import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Long enough to feel through a pocket, with a clear gap at one pulse a second. */
const PULSE_MS = 300;

export function createPulse(vibrateAsAlarm: (ms: number) => Promise<void>): () => void {
  // Android may mute either kind. The stronger goes last, since each replaces the one before.
  return () =>
    void Promise.allSettled([impactAsync(ImpactFeedbackStyle.Heavy), vibrateAsAlarm(PULSE_MS)]);
}
