import type { Clock } from '@/ports/clock';

const START = Date.UTC(2026, 0, 5, 9, 30);
const MOST_TIMERS_AT_ONE_INSTANT = 10_000;

interface ManualClock extends Clock {
  /** Moves time on. Timers fire in order, and promises settle before, between and after them. */
  advance(ms: number): Promise<void>;
}

interface Timer {
  due: number;
  run(): void;
}

// setImmediate still runs where a test has frozen setTimeout, as a locked screen does.
function settle(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export function createManualClock(): ManualClock {
  const timers = new Set<Timer>();
  let now = 0;

  function firstDueBy(end: number): Timer | undefined {
    let first: Timer | undefined;
    for (const timer of timers) {
      if (timer.due <= end && (!first || timer.due < first.due)) first = timer;
    }
    return first;
  }

  return {
    now: () => now,
    date: () => new Date(START + now),

    after(ms, run) {
      const timer = { due: now + Math.max(0, ms), run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    async advance(ms) {
      const end = now + ms;
      let atThisInstant = 0;
      await settle();
      for (let timer = firstDueBy(end); timer; timer = firstDueBy(end)) {
        atThisInstant = timer.due === now ? atThisInstant + 1 : 0;
        if (atThisInstant > MOST_TIMERS_AT_ONE_INSTANT) {
          throw new Error('Timers keep starting one another while no time passes');
        }
        timers.delete(timer);
        now = timer.due;
        timer.run();
        await settle();
      }
      now = end;
    },
  };
}
