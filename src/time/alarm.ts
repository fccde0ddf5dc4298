import type { Cancel, Clock } from '@/ports/clock';

/** One deadline at a time: setting it again replaces the last. */
export function createAlarm(clock: Clock) {
  let cancel: Cancel | undefined;

  function clear(): void {
    cancel?.();
    cancel = undefined;
  }

  function set(ms: number, run: () => void): void {
    clear();
    cancel = clock.after(ms, () => {
      cancel = undefined;
      run();
    });
  }

  function repeat(ms: number, run: () => void): void {
    set(ms, () => {
      repeat(ms, run);
      run();
    });
  }

  return { set, repeat, clear, isSet: () => cancel !== undefined };
}
