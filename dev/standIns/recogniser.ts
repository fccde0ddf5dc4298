import { createNanoEvents } from 'nanoevents';
import { createStore } from 'zustand/vanilla';

import { LANGUAGE_CODES, localeOf } from '@/i18n/languages';
import type { Cancel, Clock } from '@/ports/clock';
import type {
  ListenEnd,
  ListenRequest,
  Recogniser,
  RecogniserAbilities,
  RecogniserEvent,
} from '@/ports/recogniser';

import { appended } from './log';
import type { StandInPermissions } from './permissions';
import type { StandInPhone } from './phone';

interface RecogniserState extends RecogniserAbilities {
  /** As on Android, the microphone is lost while a call is connected. */
  deafInCalls: boolean;
  /** `abilities()` never answers. */
  hangs: boolean;
  /** How long a request for one phrase waits for a voice. */
  patienceMs: number;
  /** The request being served; null while the microphone is closed. */
  listening: ListenRequest | null;
  requests: ListenRequest[];
  downloads: string[];
}

export function createRecogniser(
  clock: Clock,
  permissions: StandInPermissions,
  phone: StandInPhone,
) {
  const events = createNanoEvents<{ event(event: RecogniserEvent): void }>();
  const store = createStore<RecogniserState>(() => ({
    continuous: true,
    onDevice: LANGUAGE_CODES.map(localeOf),
    online: true,
    deafInCalls: false,
    hangs: false,
    patienceMs: 8000,
    listening: null,
    requests: [],
    downloads: [],
  }));
  const { getState: get, setState: set } = store;
  let endOwed = false;
  let inPhrase = false;
  let stopWaiting: Cancel | undefined;

  function end(reason: ListenEnd) {
    if (!get().listening) return;
    stopWaiting?.();
    inPhrase = false;
    set({ listening: null });
    clock.after(0, () => {
      endOwed = false;
      events.emit('event', { type: 'ended', reason });
    });
  }

  function beginPhrase() {
    if (inPhrase || !get().listening) return;
    inPhrase = true;
    events.emit('event', { type: 'voice-began' });
  }

  function endIfUnable() {
    const { listening, onDevice, online, deafInCalls } = get();
    if (!listening) return;
    const supported = onDevice.includes(listening.locale) || (listening.online && online);
    if (!permissions.has('microphone')) end('denied');
    else if (deafInCalls && phone.getState().line === 'offhook') end('microphone-lost');
    else if (!supported) end('unsupported');
  }

  for (const source of [store, permissions, phone]) source.subscribe(endIfUnable);

  const port: Recogniser = {
    abilities: () =>
      new Promise((resolve) => {
        const { continuous, onDevice, online, hangs } = get();
        if (!hangs) resolve({ continuous, onDevice, online });
      }),
    start(request) {
      if (endOwed) throw new Error('The recogniser was started again before it had ended');
      endOwed = true;
      if (!request.continuous) stopWaiting = clock.after(get().patienceMs, () => end('quiet'));
      set({ listening: request, requests: appended(get().requests, request) });
    },
    stop: () => end('quiet'),
    download: async (locale) => set({ downloads: [...get().downloads, locale] }),
    onEvent: (listener) => events.on('event', listener),
  };

  return {
    ...store,
    port,
    /** The wearer starts to speak; `say` then ends the phrase. */
    beginPhrase,
    /** The wearer says a phrase, likeliest wording first. False if nothing was listening. */
    say(...alternatives: string[]): boolean {
      const { listening } = get();
      if (!listening) return false;
      beginPhrase();
      inPhrase = false;
      events.emit('event', { type: 'heard', alternatives });
      if (!listening.continuous) end('quiet');
      return true;
    },
    /** The recogniser gives up by itself. */
    end,
  };
}
