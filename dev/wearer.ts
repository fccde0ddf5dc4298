import { createStore } from 'zustand/vanilla';

import { ECHO_MS, withoutEcho } from '@/voice/echo';
import type { Listener } from '@/voice/listener';

import type { StandIns } from './standIns';
import { appended } from './standIns/log';

const LOOK_EVERY_MS = 50;
const QUIET_MS = ECHO_MS + 100;
/** After this much quiet, the app is not about to listen. */
const GIVE_UP_MS = 2000;

type Outcome = 'heard' | 'not-listening' | 'replaced';

interface WearerState {
  /** The phrase that is being held for a quiet moment. */
  waiting: string | null;
  /** Everything that the recogniser passed on, typed or spoken. */
  heard: { at: number; phrase: string }[];
}

/** A practised wearer, who holds a phrase while the app would take it for its own echo. */
export function createWearer(
  { ports: { clock }, speaker, recogniser }: StandIns,
  { meaningOf }: Listener,
) {
  const store = createStore<WearerState>(() => ({ waiting: null, heard: [] }));
  let lastSound = -Infinity;
  let beganAt = 0;
  let turns = 0;

  speaker.subscribe((_, before) => {
    if (before.transcript.some(({ kind }) => kind === 'speaking')) lastSound = clock.now();
  });
  recogniser.port.onEvent((event) => {
    if (event.type === 'voice-began') beganAt = clock.now();
    if (event.type !== 'heard') return;
    const entry = { at: beganAt, phrase: event.alternatives[0] };
    store.setState(({ heard }) => ({ heard: appended(heard, entry) }));
  });

  function cutsIn(phrase: string): boolean {
    // The utterance before the last may still be echoing.
    const said = speaker.said().slice(-2);

    return withoutEcho([phrase], said, meaningOf).length > 0;
  }

  function attempt(phrase: string, since: number): Outcome | null {
    const quietMs = speaker.isSpeaking() ? 0 : clock.now() - lastSound;
    if ((cutsIn(phrase) || quietMs >= QUIET_MS) && recogniser.say(phrase)) return 'heard';
    return Math.min(quietMs, clock.now() - since) >= GIVE_UP_MS ? 'not-listening' : null;
  }

  async function say(phrase: string): Promise<Outcome> {
    const turn = ++turns;
    const since = clock.now();
    store.setState({ waiting: phrase });
    while (turn === turns) {
      const outcome = attempt(phrase, since);
      if (outcome) {
        store.setState({ waiting: null });
        return outcome;
      }
      await new Promise<void>((wake) => clock.after(LOOK_EVERY_MS, wake));
    }
    return 'replaced';
  }

  return { ...store, say };
}
