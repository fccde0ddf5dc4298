import { openURL } from 'expo-linking';
import { AppState } from 'react-native';

export async function openDialler(number: string): Promise<void> {
  // Android would ignore the request without a word, and the wearer would wait for a dial pad.
  if (AppState.currentState !== 'active') {
    throw new Error('The dial pad opens only while the app is on screen');
  }
  await openURL(`tel:${encodeURIComponent(number)}`);
}
