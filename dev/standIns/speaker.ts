import { createStore } from 'zustand/vanilla';

import { LANGUAGE_CODES } from '@/i18n/languages';
import type { Cancel, Clock } from '@/ports/clock';
import type { Speaker } from '@/ports/speaker';

import { appended } from './log';

type Voice = Parameters<Speaker['speak']>[1];

export interface TranscriptEntry extends Voice {
  id: number;
  at: number;
  /** `lost` went to a mute engine. A vibration has no text or language. */
  kind: 'speaking' | 'spoken' | 'cut-off' | 'lost' | 'vibrated';
  text: string;
}

/** Plays an utterance and reports its end. Null where it has no voice for the language. */
export type PlayAloud = (text: string, voice: Voice, ended: () => void) => Cancel | null;

interface SpeakerState {
  /** How long speech takes at rate 1. */
  msPerCharacter: number;
  /** Bare codes of the languages that have a voice. */
  voices: string[];
  /** The engine makes no sound and never reports an end, not even when stopped. */
  mute: boolean;
  playAloud: PlayAloud | null;
  transcript: TranscriptEntry[];
}

interface Utterance {
  text: string;
  voice: Voice;
  report(outcome: 'done' | 'stopped'): void;
}

export function createSpeaker(clock: Clock) {
  const store = createStore<SpeakerState>(() => ({
    msPerCharacter: 60,
    voices: [...LANGUAGE_CODES],
    mute: false,
    playAloud: null,
    transcript: [],
  }));
  const { getState: get, setState: set } = store;
  // Like Android's engine, it never interrupts by itself: a second utterance waits.
  const queue: Utterance[] = [];
  let silence: Cancel | null = null;
  let nextId = 0;

  function note(kind: TranscriptEntry['kind'], text: string, voice: Voice) {
    const entry = { id: nextId++, at: clock.now(), kind, text, ...voice };
    set({ transcript: appended(get().transcript, entry) });
  }

  function endCurrent(kind: 'spoken' | 'cut-off') {
    silence = null;
    set({
      transcript: get().transcript.map((entry) =>
        entry.kind === 'speaking' ? { ...entry, kind } : entry,
      ),
    });
  }

  function finish() {
    endCurrent('spoken');
    queue.shift()?.report('done');
    startNext();
  }

  function startNext() {
    if (silence || queue.length === 0) return;
    const { text, voice } = queue[0];
    const { playAloud, msPerCharacter } = get();
    silence =
      playAloud?.(text, voice, finish) ??
      clock.after(Math.ceil((text.length * msPerCharacter) / voice.rate), finish);
    note('speaking', text, voice);
  }

  const port: Speaker = {
    languages: async () => get().voices,
    speak: (text, voice) =>
      new Promise((report) => {
        if (get().mute) return note('lost', text, voice);
        queue.push({ text, voice, report });
        startNext();
      }),
    stop() {
      if (!silence) return;
      silence();
      endCurrent('cut-off');
      for (const utterance of queue.splice(0)) utterance.report('stopped');
    },
  };

  return {
    ...store,
    port,
    pulse: () => note('vibrated', '', { language: '', rate: 1 }),
    /** The text of everything that began to sound, oldest first. */
    said: () =>
      get()
        .transcript.filter(({ kind }) => kind !== 'vibrated' && kind !== 'lost')
        .map(({ text }) => text),
    pulses: () => get().transcript.filter(({ kind }) => kind === 'vibrated').length,
    isSpeaking: () => silence !== null,
    clear: () => set({ transcript: [] }),
  };
}
