import anyAscii from 'any-ascii';
import type { i18n } from 'i18next';

import type { Translate } from '@/i18n';
import type { Language } from '@/i18n/languages';
import type { Ports } from '@/ports';
import type { Stores } from '@/stores';

import { createSpeechQueue, type SayOptions } from './queue';
import { toUtterances, type Utterance } from './utterances';

const MISSING_VOICE_MS = 60_000;
const REMEMBERED_UTTERANCES = 12;
/** A reply that has waited this long no longer answers anything. */
const REPLY_FRESH_MS = 45_000;

export type Speech = ReturnType<typeof createSpeech>;

/** What nearly every part of the core is built on. `t` gives words in the spoken language. */
export interface Basics {
  ports: Ports;
  stores: Stores;
  speech: Speech;
  t: Translate;
}

export function createSpeech({ clock, speaker, pulse }: Ports, stores: Stores, i18next: i18n) {
  const missingSaidAt = new Map<Language, number>();
  let recent: { text: string; endedAt: number }[] = [];

  const queue = createSpeechQueue({
    clock,
    speaker,
    rate: () => stores.settings.getState().speechRate,
    onStart(text, continues) {
      recent = [{ text, endedAt: Infinity }, ...recent.slice(0, REMEMBERED_UTTERANCES)];
      stores.caption.setState(({ sentences }) => ({
        sentences: continues ? [...sentences, text] : [text],
      }));
    },
    onEnd(outcome) {
      recent[0].endedAt = clock.now();
      if (outcome === 'stopped') return;
      // With no voice, a vibration and a banner are all that is left.
      if (outcome === 'failed' && !stores.caption.getState().voiceBroken) pulse();
      stores.caption.setState({ voiceBroken: outcome === 'failed' });
    },
  });

  function hasVoice(language: Language): boolean {
    return stores.language.getState().voices?.includes(language) ?? true;
  }

  /** Prompts fall back to English while the wearer's language has no voice. */
  function language(): Language {
    const { chosen } = stores.language.getState();
    return hasVoice(chosen) ? chosen : 'en';
  }

  const t: Translate = (key, values) => i18next.t(key, { ...values, lng: language() });

  /** The engine would use another voice without a word, and might say nothing at all. */
  function missingVoiceNotice(wanted: Language): Utterance[] {
    const saidAt = missingSaidAt.get(wanted) ?? -Infinity;
    if (hasVoice(wanted) || clock.now() - saidAt < MISSING_VOICE_MS) return [];
    missingSaidAt.set(wanted, clock.now());
    return toUtterances(
      t('speech.missingVoice', { language: t(`languages.${wanted}`) }),
      language(),
    );
  }

  /** A name in a script with no voice is still recognisable in Latin letters. A page is not. */
  function speakable(utterance: Utterance): Utterance {
    return hasVoice(utterance.language)
      ? utterance
      : { text: anyAscii(utterance.text), language: 'en' };
  }

  /** Says sentences in order, as one item. Resolves true once all have been said. */
  function say(
    sentences: string | (string | false | null)[],
    options: SayOptions & { language?: Language } = {},
  ) {
    const utterances = [sentences]
      .flat()
      .flatMap((sentence) =>
        sentence ? toUtterances(sentence, options.language ?? language()) : [],
      )
      .map((utterance) => (options.language ? utterance : speakable(utterance)))
      .flatMap((utterance) => [...missingVoiceNotice(utterance.language), utterance]);
    return queue.add(utterances, {
      freshMs: options.priority ? Infinity : REPLY_FRESH_MS,
      ...options,
    });
  }

  return {
    t,
    say,
    language,
    hasVoice,
    mentionMissingVoicesAgain: () => missingSaidAt.clear(),
    holdMode: queue.holdMode,
    hush: queue.hush,
    dropTopic: queue.dropTopic,
    backlog: queue.backlog,

    /** What the app was still saying at the given time, or has said since. */
    saidSince: (time: number) =>
      recent.filter(({ endedAt }) => endedAt > time).map(({ text }) => text),

    /** Also warms the engine up. */
    async checkVoices(): Promise<void> {
      const voices = await speaker.languages().catch(() => []);
      stores.language.setState({ voices: voices.length ? voices : null });
      void queue.add(missingVoiceNotice(stores.language.getState().chosen), {});
    },
  };
}
