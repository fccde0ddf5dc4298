import { createStore } from 'zustand/vanilla';

import type { Watch } from '@/ports/system';

interface Watched {
  online: boolean;
  /** The app is on screen. */
  focus: boolean;
  screenReader: boolean;
  largeText: boolean;
}

export function createWatches() {
  const store = createStore<Watched & { readerMoves: number }>(() => ({
    online: true,
    focus: true,
    screenReader: false,
    largeText: false,
    readerMoves: 0,
  }));

  function watch(key: keyof Watched): Watch<boolean> {
    return (listener) => {
      listener(store.getState()[key]);
      return store.subscribe((state, before) => {
        if (state[key] !== before[key]) listener(state[key]);
      });
    };
  }

  return {
    ...store,
    watch,
    /** Counts each move of the screen reader's focus. */
    moveReader: () => store.setState(({ readerMoves }) => ({ readerMoves: readerMoves + 1 })),
  };
}
