import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AccessibilityInfo, AppState, Dimensions, type HostInstance } from 'react-native';

import type { ScreenReader } from '@/ports/system';

import { watching } from './subscription';

const LARGE_FONT_SCALE = 1.45;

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

export const screenReader: ScreenReader = {
  watch: watching(
    () => AccessibilityInfo.isScreenReaderEnabled(),
    (listener) => AccessibilityInfo.addEventListener('screenReaderChanged', listener),
  ),
  focus: (view) => AccessibilityInfo.sendAccessibilityEvent(view as HostInstance, 'focus'),
};
