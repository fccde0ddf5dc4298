import { createNanoEvents } from 'nanoevents';
import { createStore } from 'zustand/vanilla';

import type { LineState, Phone, PhoneEvent } from '@/ports/phone';

import type { StandInPermissions } from './permissions';

interface PhoneState {
  line: LineState;
  /** Who is on the line; null when it is idle or the number is hidden. */
  party: string | null;
  /** Calls that the app placed. */
  dialled: string[];
  /** Numbers that the app left in the dial pad. */
  diallerOpened: string[];
  refusesDialling: boolean;
  /** Answering and ending report success and do nothing. */
  ignoresControl: boolean;
}

export function createPhone(permissions: StandInPermissions) {
  const events = createNanoEvents<{ event(event: PhoneEvent): void }>();
  const store = createStore<PhoneState>(() => ({
    line: 'idle',
    party: null,
    dialled: [],
    diallerOpened: [],
    refusesDialling: false,
    ignoresControl: false,
  }));
  const { getState: get, setState: set } = store;

  function setLine(line: LineState, party: string | null) {
    set({ line, party });
    if (permissions.has('calls')) events.emit('event', { type: 'line', state: line });
  }

  function requirePermission() {
    if (!permissions.has('calls')) throw new Error('The call permissions are not granted');
  }

  function hangUp() {
    if (get().line !== 'idle') setLine('idle', null);
  }

  const port: Phone = {
    async dial(number) {
      requirePermission();
      if (get().refusesDialling) throw new Error('This phone does not dial directly');
      set({ dialled: [...get().dialled, number] });
      setLine('offhook', number);
    },
    openDialler: async (number) => set({ diallerOpened: [...get().diallerOpened, number] }),
    async answer() {
      requirePermission();
      if (get().line === 'ringing' && !get().ignoresControl) setLine('offhook', get().party);
    },
    async end() {
      requirePermission();
      if (!get().ignoresControl) hangUp();
    },
    onEvent: (listener) => events.on('event', listener),
  };

  return {
    ...store,
    port,
    /** A call arrives; null is a hidden number. */
    ring(number: string | null) {
      setLine('ringing', number);
      if (permissions.has('callerId')) events.emit('event', { type: 'caller', number });
    },
    /** The other side hangs up. */
    hangUp,
    /** One raw event, for the repeats and disorder that Android can produce. */
    emit: (event: PhoneEvent) => events.emit('event', event),
  };
}

export type StandInPhone = ReturnType<typeof createPhone>;
