import type { Camera } from '@/glasses/camera';
import type { Link } from '@/glasses/link';
import { localeOf } from '@/i18n/languages';
import type { Picture, VisionJob } from '@/ports/vision';
import type { Basics, Speech } from '@/speech';
import type { Outline } from '@/stores/mode';
import type { HistoryItem } from '@/stores/records';
import { unlessEnded, wait } from '@/time/waiting';

/** Live modes look no more often than this, to spare the battery. */
const FRAME_MS = 200;
const TROUBLE_REPEAT_MS = 15_000;

export interface RunParts extends Basics {
  link: Link;
  camera: Camera;
}

export type Run = ReturnType<typeof createRun>;

/** One start of one mode. Once it ends, its speech is dropped and what it awaits never returns. */
export function createRun(
  { ports: { clock, vision }, stores, speech, t, camera }: RunParts,
  signal: AbortSignal,
) {
  const guard = <T>(work: Promise<T>) => unlessEnded(signal, work);
  const pause = (ms: number) => guard(wait(clock, ms));
  const say: Speech['say'] = (sentences, options) =>
    guard(speech.say(sentences, { priority: 'scene', ...options, signal }));
  let troubleSaidAt = -Infinity;
  let wasDark = false;

  function trouble(key: 'camera.failed' | 'camera.unusable'): void {
    if (clock.now() - troubleSaidAt < TROUBLE_REPEAT_MS) return;
    troubleSaidAt = clock.now();
    void say(t(key), { topic: 'trouble' });
  }

  function show(picture: Picture, outlines: Outline[] = []): void {
    stores.mode.setState({ view: { picture, outlines } });
  }

  /** Keeps asking: the link gives up aloud, and ends the mode, if pictures never come. */
  async function picture(): Promise<Picture> {
    for (;;) {
      const taken = await guard(camera.next());
      if (taken) return taken;
      trouble('camera.failed');
    }
  }

  function isResting(): boolean {
    return stores.mode.getState().paused || stores.call.getState().phase !== 'idle';
  }

  return {
    signal,
    guard,
    pause,
    say,
    show,
    picture,
    /** "Too dark" is said once; a request made in the dark deserves it again. */
    mentionDarkAgain: () => (wasDark = false),

    /** Loads the models while the first picture is on its way. */
    prepare(job: VisionJob): Promise<void> {
      camera.request();
      return guard(vision.prepare(job));
    },

    record(kind: HistoryItem['kind'], content: string): void {
      stores.history.record(kind, content, localeOf(speech.language()));
    },

    /** Studies picture after picture, until `study` returns true or the mode ends. `onBlind` is called
     * whenever it cannot look: in the dark, in a pause or during a call. */
    async watch(
      study: (picture: Picture) => Promise<boolean | void>,
      onBlind?: () => void,
    ): Promise<void> {
      for (let done: boolean | void = false; !done;) {
        const paced = pause(FRAME_MS);
        const taken = await picture();
        if (isResting()) {
          speech.dropTopic('seen');
          for (; isResting(); await pause(FRAME_MS)) onBlind?.();
          camera.discard();
          continue;
        }
        camera.request();
        try {
          const dark = await guard(vision.isDark(taken));
          if (dark) show(taken);
          if (dark && !wasDark) void say(t('camera.dark'), { topic: 'trouble' });
          wasDark = dark;
          if (dark) onBlind?.();
          else done = await study(taken);
        } catch {
          trouble('camera.unusable');
        }
        await paced;
      }
    },
  };
}
