/** Awaited inside long loops. It hands the thread back now and then, for obstacle warnings. */
export type Pace = () => Promise<void>;

const LONGEST_TURN_MS = 8;

/** `pause` must wait on native code: timers stop when the screen locks. */
export function createPace(pause: () => Promise<unknown>): Pace {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < LONGEST_TURN_MS) return;
    await pause();
    since = performance.now();
  };
}
