import { type Phrase, render } from '@/i18n';
import type { Basics } from '@/speech';
import { isReadAloud } from '@/stores';

import { wordsOf } from './grammar/text';
import type { Intent } from './intents';
import type { Listener } from './listener';
import { sameWordsAs } from './sameWords';
import { understand } from './understand';

const ATTEMPTS = 3;
/** A question left open could be answered by a "yes" meant for someone else. */
const QUESTION_MS = 60_000;

/** How a dialogue ends without an answer. `keyboard` after three attempts, or when asked for. */
type Exit = 'keyboard' | 'back' | 'unavailable' | 'cancelled';

export type Verdict =
  | { value: string; readBack: string }
  | { error: string }
  /** Part of the answer is in, and this asks for the rest. */
  | { more: string };

export interface Inquiry {
  /** Speaks the question; called again for each attempt. */
  pose(): Promise<unknown>;
  /** Null is silence. */
  judge(alternatives: string[] | null): Verdict;
  signal: AbortSignal;
}

const EXITS: Partial<Record<Intent, Exit>> = { keyboard: 'keyboard', cancel: 'back', back: 'back' };

export type Dialogue = ReturnType<typeof createDialogue>;

/** Every spoken question: ask, listen, read back, confirm. */
export function createDialogue({ ports, stores, speech, t }: Basics, listener: Listener) {
  let open = 0;

  function intentOf([likeliest]: string[]): Intent {
    const yesButton = stores.question.getState().open?.yes;
    const wasSaid = sameWordsAs(likeliest);
    if (yesButton && wasSaid(render(yesButton, t)) && !wasSaid(t('actions.yes')))
      return isReadAloud(stores) ? 'none' : 'yes';
    return understand(likeliest, stores.language.getState().chosen, 'confirm').intent;
  }

  /** People say "okay" without thinking, which must not be enough to delete anything. */
  function isFirmEnough([likeliest]: string[]): boolean {
    const { open: question } = stores.question.getState();
    if (!question?.destructive) return true;
    const plainWords = ['yes', t('actions.yes'), render(question.yes, t)];
    return [likeliest, ...wordsOf(likeliest)].some((part) => plainWords.some(sameWordsAs(part)));
  }

  /** Listens for one answer, dealing with "help" and "repeat" on the way. */
  async function hear(
    pose: () => Promise<unknown>,
    signal: AbortSignal,
  ): Promise<string[] | null | Exit> {
    for (;;) {
      open++;
      const heard = await pose().then(() => listener.next(signal));
      open--;
      if (typeof heard === 'string') return heard === 'silence' ? null : heard;
      const intent = intentOf(heard);
      if (intent === 'help') void speech.say(t('dialogue.help'), { signal });
      else if (intent !== 'repeat') return EXITS[intent] ?? heard;
    }
  }

  async function hearYesOrNo(
    question: string[],
    signal: AbortSignal,
  ): Promise<boolean | null | Exit> {
    let agreedOnce = false;
    for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
      const sentences = attempt ? [...question, t('dialogue.yesOrNo')] : question;
      const heard = await hear(() => speech.say(sentences, { signal }), signal);
      if (typeof heard === 'string') return heard;
      if (!heard) continue;
      const intent = intentOf(heard);
      if (intent === 'no') return false;
      if (intent === 'yes' && (agreedOnce || isFirmEnough(heard))) return true;
      agreedOnce = intent === 'yes';
    }
    return null;
  }

  async function attemptOnce({
    pose,
    judge,
    signal,
  }: Inquiry): Promise<{ value: string } | null | Exit> {
    for (let prompt = pose; ;) {
      const heard = await hear(prompt, signal);
      if (typeof heard === 'string') return heard;
      const verdict = judge(heard);
      if ('more' in verdict) {
        prompt = () => speech.say(verdict.more, { signal });
      } else if ('error' in verdict) {
        void speech.say(verdict.error, { signal });
        return null;
      } else {
        const agreed = await hearYesOrNo([verdict.readBack, t('dialogue.isThatRight')], signal);
        return agreed === true ? verdict : agreed || null;
      }
    }
  }

  const dismiss = () => stores.question.getState().open?.answer(null);

  // Whatever is said while the phone rings is about the call.
  stores.call.subscribe(({ phase }) => phase === 'ringing' && dismiss());

  return {
    dismiss,
    /** Whether a question is being put or its answer awaited. */
    isActive: () => open > 0,

    async ask(inquiry: Inquiry): Promise<{ value: string } | Exit> {
      for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
        const outcome = await attemptOnce(inquiry);
        if (outcome) return outcome;
      }
      return 'keyboard';
    },

    /** Shows and speaks a yes-or-no question. Null when it is cancelled or left unanswered. */
    confirm(
      text: Phrase,
      options: { yes?: Phrase; destructive?: boolean; signal?: AbortSignal } = {},
    ): Promise<boolean | null> {
      const { yes = 'actions.yes', destructive = false, signal } = options;
      dismiss();
      return new Promise((resolve) => {
        const asking = new AbortController();
        const release = speech.holdMode();
        const withdraw = () => answer(null);
        const cancelLapse = ports.clock.after(QUESTION_MS, lapse);

        function lapse(): void {
          answer(null);
          void speech.say(t('dialogue.lapsed'));
        }

        function answer(agreed: boolean | null): void {
          asking.abort();
          cancelLapse();
          signal?.removeEventListener('abort', withdraw);
          stores.question.setState({ open: null });
          release();
          resolve(agreed);
        }

        signal?.addEventListener('abort', withdraw);
        stores.question.setState({ open: { text, yes, destructive, answer } });
        void hearYesOrNo([render(text, t)], asking.signal).then((heard) => {
          if (asking.signal.aborted || heard === 'keyboard') return;
          if (heard === 'unavailable')
            void speech.say(t('voice.useButtons'), { signal: asking.signal });
          else if (typeof heard === 'boolean') answer(heard);
          else lapse();
        });
      });
    },
  };
}
