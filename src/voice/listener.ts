import { createNanoEvents } from 'nanoevents';

import type { Basics } from '@/speech';
import { createAlarm } from '@/time/alarm';

import { ECHO_MS, withoutEcho } from './echo';
import type { Command, HearingState } from './intents';
import type { Microphone } from './microphone';
import { understand } from './understand';

const PATIENCE_MS = 10_000;
const CALL_STATES = { idle: 'idle', ringing: 'ringing', active: 'in_call' } as const;

type Heard = string[] | 'silence' | 'unavailable' | 'cancelled';
export type Listener = ReturnType<typeof createListener>;

/** Hands each phrase to whoever asked for one, else offers it as a command. */
export function createListener({ ports, stores, speech }: Basics, microphone: Microphone) {
  const events = createNanoEvents<{ phrase(alternatives: string[]): void }>();
  const patience = createAlarm(ports.clock);
  let settle: ((heard: Heard) => void) | null = null;

  const state = (): HearingState => CALL_STATES[stores.call.getState().phase];
  const canHear = () => !['denied', 'unavailable'].includes(stores.hearing.getState().status);
  const bePatient = () => settle && patience.set(PATIENCE_MS, () => settle?.('silence'));

  /** What a phrase commands just now. "No" commands only while a call is about to be placed. */
  function meaningOf(heard: string): Command {
    const { chosen } = stores.language.getState();
    const answer = stores.dialling.getState().party && understand(heard, chosen, 'confirm');
    return answer?.intent === 'no' ? answer : understand(heard, chosen, state());
  }

  microphone.events.on('began', bePatient);
  microphone.events.on('heard', (alternatives, beganAt) => {
    const said = speech.saidSince(beganAt - ECHO_MS);
    const fromWearer = withoutEcho(alternatives, said, meaningOf);
    if (!fromWearer.length) return;
    if (settle) settle(fromWearer);
    else events.emit('phrase', fromWearer);
  });
  stores.hearing.subscribe(() => canHear() || settle?.('unavailable'));

  return {
    events,
    canHear,
    state,
    meaningOf,

    /** Waits for one phrase, with the mode's speech held meanwhile. */
    next(signal?: AbortSignal): Promise<Heard> {
      if (signal?.aborted) return Promise.resolve('cancelled');
      settle?.('cancelled');
      if (!canHear()) return Promise.resolve('unavailable');
      return new Promise((resolve) => {
        const release = speech.holdMode();
        const cancel = () => settle?.('cancelled');
        signal?.addEventListener('abort', cancel);
        settle = (heard) => {
          settle = null;
          patience.clear();
          signal?.removeEventListener('abort', cancel);
          microphone.setAttentive(false);
          resolve(heard);
          // Only after the phrase is acted on, so that "pause" is not answered by more reading.
          void Promise.resolve().then(release);
        };
        bePatient();
        microphone.setAttentive(true);
      });
    },

    cancel: () => settle?.('cancelled'),
  };
}
