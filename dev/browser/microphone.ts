import { ExpoSpeechRecognitionModule as browser } from 'expo-speech-recognition';
import { createStore } from 'zustand/vanilla';

import type { StandIns } from '../standIns';

/** While switched on, feeds what the browser recognises to the stand-in recogniser. */
export function createMicrophone({ recogniser }: StandIns) {
  const store = createStore(() => ({ on: false, problem: null as string | null }));
  let openFor: string | undefined;

  function follow() {
    const wanted = store.getState().on ? recogniser.getState().listening?.locale : undefined;
    if (wanted === openFor) return;
    if (openFor) return browser.abort();
    openFor = wanted;
    browser.start({ lang: wanted, interimResults: true, maxAlternatives: 3 });
  }

  browser.addListener('start', () => store.setState({ problem: null }));
  browser.addListener('result', ({ isFinal, results }) => {
    if (isFinal) recogniser.say(...results.map(({ transcript }) => transcript));
    else recogniser.beginPhrase();
  });
  browser.addListener('error', ({ error }) => {
    if (error === 'no-speech' || error === 'aborted') return;
    store.setState({ on: false, problem: `The browser cannot listen (${error}). Type instead.` });
  });
  browser.addListener('end', () => {
    openFor = undefined;
    follow();
  });
  store.subscribe(follow);
  recogniser.subscribe(follow);

  return { ...store, available: browser.isRecognitionAvailable() };
}
