const MOST_ENTRIES = 500;

/** Logs keep their newest entries only, since a live mode can run for hours. */
export function appended<T>(log: readonly T[], entry: T): T[] {
  return [...log.slice(1 - MOST_ENTRIES), entry];
}
