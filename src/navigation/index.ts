import { createNanoEvents } from 'nanoevents';
import { createStore } from 'zustand/vanilla';

import type { Basics } from '@/speech';
import { isReadAloud } from '@/stores';

import type { Screen } from './screens';

export type Navigation = ReturnType<typeof createNavigation>;

/** Where the wearer is. The router only follows this, so commands work with no screen mounted. */
export function createNavigation({ stores, speech, t }: Basics) {
  const store = createStore<{ screen: Screen | null }>(() => ({ screen: null }));
  const events = createNanoEvents<{ arrived(screen: Screen): void }>();
  const current = () => store.getState().screen;

  return {
    store,
    events,
    current,
    isOn: (screens: readonly Screen[]) => screens.some((screen) => screen === current()),

    go(screen: Screen): void {
      if (screen === current()) return;
      store.setState({ screen });

      // A screen reader speaks the heading itself when focus moves there.
      if (!isReadAloud(stores)) void speech.say(t(`screens.${screen}`), { topic: 'title' });
      events.emit('arrived', screen);
    },

    /** Calls back once, when the wearer goes anywhere but these screens. */
    onLeaving(screens: readonly Screen[], leave: () => void): () => void {
      const stop = store.subscribe(({ screen }) => {
        if (screen && screens.includes(screen)) return;
        stop();
        leave();
      });
      return stop;
    },
  };
}
