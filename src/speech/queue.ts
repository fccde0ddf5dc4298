import type { Clock } from '@/ports/clock';
import type { Speaker } from '@/ports/speaker';
import { createAlarm } from '@/time/alarm';

import { longestDuration, type Utterance } from './utterances';

/** Most urgent first. `reply` is the app answering; `scene` is a mode's labels and lines. */
const PRIORITIES = ['near', 'alarm', 'mid', 'far', 'call', 'currency', 'reply', 'scene'] as const;
export type Priority = (typeof PRIORITIES)[number];

const rankOf = (priority: Priority) => PRIORITIES.indexOf(priority);
const isWarning = (priority: Priority) => rankOf(priority) <= rankOf('far');
const isFromMode = (priority: Priority) => priority === 'currency' || priority === 'scene';

export interface SayOptions {
  priority?: Priority;
  /** Dropped if its turn has not come within this time. */
  freshMs?: number;
  /** Replaces anything on the same topic that is no more urgent. */
  topic?: string;
  /** Dropped, even in mid-word, when this fires. */
  signal?: AbortSignal;
}

interface Item {
  utterances: Utterance[];
  priority: Priority;
  topic?: string;
  signal?: AbortSignal;
  staleAt: number;
  settle(spoken: boolean): void;
}

interface QueueOptions {
  clock: Clock;
  speaker: Speaker;
  rate(): number;
  onStart(text: string, continues: boolean): void;
  onEnd(outcome: 'done' | 'stopped' | 'failed'): void;
}

/** The one owner of the voice. More urgent speech cuts in, and what it cut is said again. */
export function createSpeechQueue({ clock, speaker, rate, onStart, onEnd }: QueueOptions) {
  const watchdog = createAlarm(clock);
  const holds = new Set<object>();
  /** In speaking order, with the item being spoken still in it. */
  let items: Item[] = [];
  let turn: { item: Item } | null = null;
  let lastFinished: Item | null = null;
  /** The engine never reported an end, so it may still be talking. */
  let overdue = false;

  function endTurn(outcome: 'done' | 'stopped' | 'failed'): void {
    turn = null;
    watchdog.clear();
    onEnd(outcome);
  }

  function discard(matches: (item: Item) => boolean): void {
    const leaving = items.filter(matches);
    items = items.filter((item) => !leaving.includes(item));
    for (const item of leaving) item.settle(false);
  }

  function advance(): void {
    discard((item) => item.signal?.aborted || (item !== turn?.item && clock.now() > item.staleAt));
    const next = items.find(({ priority }) => !(holds.size && isFromMode(priority)));
    if (turn && turn.item === next) return;
    if (turn || (overdue && next && isWarning(next.priority))) {
      if (turn) endTurn('stopped');
      overdue = false;
      speaker.stop();
    }
    if (next) speak(next);
  }

  function speak(item: Item): void {
    const mine = { item };
    const { text, language } = item.utterances[0];

    function finish(outcome: 'done' | 'stopped' | 'failed' | 'overdue'): void {
      if (turn !== mine) return;
      overdue = outcome === 'overdue';
      lastFinished = item;
      item.utterances.shift();
      if (item.priority === 'reply') item.staleAt = Infinity;
      if (!item.utterances.length) {
        items = items.filter((other) => other !== item);
        item.settle(true);
      }
      endTurn(outcome === 'overdue' ? 'stopped' : outcome);
      advance();
    }

    turn = mine;
    watchdog.set(longestDuration(text, rate()), () => finish('overdue'));
    speaker.speak(text, { language, rate: rate() }).then(finish, () => finish('failed'));
    onStart(text, lastFinished === item);
  }

  function isReplacedBy(old: Item, { topic, priority }: Item): boolean {
    if (!topic || old.topic !== topic) return false;
    // A warning cut off by its own repeats would never be heard whole.
    const mustFinish = old === turn?.item && isWarning(priority);
    return rankOf(priority) < rankOf(old.priority) || (priority === old.priority && !mustFinish);
  }

  function drop(matches: (item: Item) => boolean): boolean {
    const found = items.some(matches);
    discard(matches);
    advance();
    return found;
  }

  return {
    /** Resolves true once it has had its whole turn, false if it was dropped. */
    add(
      utterances: Utterance[],
      { priority = 'reply', freshMs = Infinity, topic, signal }: SayOptions,
    ): Promise<boolean> {
      if (signal?.aborted || !utterances.length) return Promise.resolve(!signal?.aborted);
      return new Promise((resolve) => {
        const abort = () => advance();
        const item: Item = {
          utterances,
          priority,
          topic,
          signal,
          staleAt: clock.now() + freshMs,
          settle(spoken) {
            signal?.removeEventListener('abort', abort);
            resolve(spoken);
          },
        };
        signal?.addEventListener('abort', abort);
        discard((other) => isReplacedBy(other, item));
        const behind = items.findIndex((other) => rankOf(other.priority) > rankOf(priority));
        items.splice(behind < 0 ? items.length : behind, 0, item);
        advance();
      });
    },

    /** Keeps the mode's speech waiting until the returned function is called. */
    holdMode(): () => void {
      const hold = {};
      holds.add(hold);
      advance();
      return () => {
        holds.delete(hold);
        advance();
      };
    },

    /** Drops the app's replies. Warnings are never hushed. */
    hush: () => drop(({ priority }) => priority === 'reply' || priority === 'call'),
    dropTopic: (topic: string) => drop((item) => item.topic === topic),
    backlog: () => items.length,
  };
}
