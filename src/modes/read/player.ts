import type { Language } from '@/i18n/languages';
import type { Basics } from '@/speech';
import { NO_READING, type Reading, type ReadingLine } from '@/stores/mode';
import { unlessEnded, wait } from '@/time/waiting';

/** Long enough for "stop" or "pause" to be heard between lines. */
const GAP_MS = 200;

export type Player = ReturnType<typeof createPlayer>;

/** Speaks a text line by line, for Read and for saved readings alike. */
export function createPlayer({ ports: { clock }, stores, speech, t }: Basics) {
  const reading = () => stores.reading.getState();
  let speaking = new AbortController();
  let language: Language = 'en';
  /** False while more lines are being recognised. */
  let complete = true;
  let onMoreLines: (() => void) | undefined;

  function sentencesOf(
    { text, doubtful, unclearNumbers = [] }: ReadingLine,
    previous?: ReadingLine,
  ) {
    return [
      Boolean(doubtful && !previous?.doubtful) && t('read.doubtful'),
      text,
      ...unclearNumbers.map((number) => t('read.unclearNumber', { number })),
    ];
  }

  async function speakFrom(start: number, status: Reading['status']): Promise<void> {
    speaking.abort();
    const { signal } = (speaking = new AbortController());
    for (let index = start; index < reading().lines.length; index++) {
      const { lines } = reading();
      const spoken = speech.say(
        sentencesOf(lines[index], index > start ? lines[index - 1] : undefined),
        { priority: 'scene', language, signal },
      );
      stores.reading.setState({ index, status });
      await unlessEnded(signal, spoken);
      if (status !== 'playing') return;
      await unlessEnded(signal, wait(clock, GAP_MS));
      if (!complete && index + 1 === reading().lines.length) {
        await unlessEnded(signal, new Promise<void>((resolve) => (onMoreLines = resolve)));
      }
    }
    stores.reading.setState({ status: 'finished' });
    void speech.say(t('read.end'), { priority: 'scene', signal });
  }

  /** Goes on from that line if it was playing, else says just that line. */
  function step(by: number): void {
    const { lines, index, status } = reading();
    const target = index + by;
    if (lines[target]) return void speakFrom(target, status === 'playing' ? 'playing' : 'paused');
    void speech.say(t(by < 0 ? 'read.firstLine' : 'read.lastLine'), { topic: 'line' });
  }

  return {
    open(textLanguage: Language): void {
      speaking.abort();
      speech.mentionMissingVoicesAgain();
      language = textLanguage;
      complete = false;
      stores.reading.setState({ ...NO_READING, status: 'playing' });
    },

    add(...lines: ReadingLine[]): void {
      const first = !reading().lines.length;
      stores.reading.setState({ lines: [...reading().lines, ...lines] });
      if (first) void speakFrom(0, 'playing');
      onMoreLines?.();
    },

    finish(): void {
      complete = true;
      onMoreLines?.();
    },

    close(): void {
      speaking.abort();
      stores.reading.setState(NO_READING);
    },

    pause(): void {
      speaking.abort();
      stores.reading.setState({ status: 'paused' });
    },

    resume: () => speakFrom(reading().status === 'finished' ? 0 : reading().index, 'playing'),
    /** The line just heard, or the whole text once it has ended. */
    repeat: () => (reading().status === 'finished' ? speakFrom(0, 'playing') : step(0)),
    next: () => step(1),
    previous: () => step(reading().status === 'finished' ? 0 : -1),
  };
}
