import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AccessibilityInfo, AppState, Dimensions, type HostInstance } from 'react-native';

import type { Clock } from '@/ports/clock';
import type { ScreenReader } from '@/ports/system';
import { createAlarm } from '@/time/alarm';

import { watching } from './subscription';

const LARGE_FONT_SCALE = 1.45;
/** A screen joins the window only after it has mounted. TalkBack ignores a focus sent sooner. */
const SCREEN_SHOWN_MS = 500;

export const watchOnline = watching(
  async () => (await getNetworkStateAsync()).isInternetReachable === true,
  (listener) => addNetworkStateListener((state) => listener(state.isInternetReachable === true)),
);

export const watchFocus = watching(
  async () => AppState.currentState === 'active',
  (listener) => AppState.addEventListener('change', (state) => listener(state === 'active')),
);

export const watchLargeText = watching(
  async () => Dimensions.get('window').fontScale >= LARGE_FONT_SCALE,
  (listener) =>
    Dimensions.addEventListener('change', ({ window }) =>
      listener(window.fontScale >= LARGE_FONT_SCALE),
    ),
);

export function createScreenReader(clock: Clock): ScreenReader {
  const shown = createAlarm(clock);
  return {
    watch: watching(
      () => AccessibilityInfo.isScreenReaderEnabled(),
      (listener) => AccessibilityInfo.addEventListener('screenReaderChanged', listener),
    ),
    focus: (view) =>
      shown.set(SCREEN_SHOWN_MS, () =>
        AccessibilityInfo.sendAccessibilityEvent(view as HostInstance, 'focus'),
      ),
  };
}
