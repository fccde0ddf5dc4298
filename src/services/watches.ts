import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AccessibilityInfo, AppState, type HostInstance } from 'react-native';

import type { ScreenReader } from '@/ports/system';

import { watching } from './subscription';

export const watchOnline = watching(
  async () => (await getNetworkStateAsync()).isInternetReachable === true,
  (listener) => addNetworkStateListener((state) => listener(state.isInternetReachable === true)),
);

export const watchFocus = watching(
  async () => AppState.currentState === 'active',
  (listener) => AppState.addEventListener('change', (state) => listener(state === 'active')),
);

export const screenReader: ScreenReader = {
  watch: watching(
    () => AccessibilityInfo.isScreenReaderEnabled(),
    (listener) => AccessibilityInfo.addEventListener('screenReaderChanged', listener),
  ),
  focus: (view) => AccessibilityInfo.sendAccessibilityEvent(view as HostInstance, 'focus'),
};
