export type Cancel = () => void;

/** JavaScript timers stop when the screen locks, so every deadline comes from here. */
export interface Clock {
  /** Milliseconds that never run backwards. */
  now(): number;
  /** The wall-clock time, for records only. */
  date(): Date;
  after(ms: number, run: () => void): Cancel;
}
