import type * as Speech from 'expo-speech';

import type { Speaker } from '@/ports/speaker';

type Engine = Pick<typeof Speech, 'getAvailableVoicesAsync' | 'speak' | 'stop'>;

/** On Android, expo-speech takes a whole tag such as "hi-IN" for the name of a language. */
function bare(tag: string): string {
  return tag.toLowerCase().split(/[-_]/)[0];
}

export function createSpeaker(engine: Engine): Speaker {
  let stops = 0;

  async function languages(): Promise<string[]> {
    const voices = await engine.getAvailableVoicesAsync().catch(() => []);
    return [...new Set(voices.map((voice) => bare(voice.language)))];
  }

  // Listing voices starts the engine. Until it has started, it cannot stop what it is given.
  const started = languages();

  return {
    languages,
    async speak(text, { language, rate }) {
      const stopsBefore = stops;

      async function sayAfter(ready: Promise<unknown>): ReturnType<Speaker['speak']> {
        await ready;
        if (stops !== stopsBefore) return 'stopped';
        return new Promise((resolve) => {
          engine.speak(text, {
            language: bare(language),
            rate,
            onDone: () => resolve('done'),
            onStopped: () => resolve('stopped'),
            onError: () => resolve('failed'),
          });
        });
      }

      const outcome = await sayAfter(started);
      // Android may have killed or updated the engine. Listing voices replaces a dead one.
      return outcome === 'failed' ? sayAfter(languages()) : outcome;
    },
    stop() {
      stops++;
      void engine.stop();
    },
  };
}
