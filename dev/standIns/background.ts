import { createNanoEvents } from 'nanoevents';
import { createStore } from 'zustand/vanilla';

import type { Background, Notice } from '@/ports/system';

type Action = 'stop' | 'hang_up';

interface BackgroundState {
  /** The service's notification; null while it is not running. */
  notice: Notice | null;
  /** Android will not start the service. */
  refuses: boolean;
}

export function createBackground() {
  const events = createNanoEvents<{ action(action: Action): void }>();
  const store = createStore<BackgroundState>(() => ({ notice: null, refuses: false }));

  const port: Background = {
    async hold(notice) {
      if (store.getState().refuses) throw new Error('Android refused to start the service');
      store.setState({ notice });
    },
    release: async () => store.setState({ notice: null }),
    onAction: (listener) => events.on('action', listener),
  };

  return {
    ...store,
    port,
    /** Presses one of the notification's buttons. */
    press: (action: Action) => events.emit('action', action),
  };
}
