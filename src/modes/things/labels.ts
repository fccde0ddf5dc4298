import type { Basics } from '@/speech';

import type { Run } from '../run';
import { describeSighting, type Sighting } from './sightings';

const FRESH_MS = 2500;
/** A breath between labels, in which a command can be heard. */
const GAP_MS = 150;

/** Speaks one label at a time, always from the newest picture, so that no backlog can form. */
export function createLabeller({ ports: { clock }, stores, t }: Basics, run: Run) {
  const spokenAt = new Map<string, number>();
  let latest: { sightings: Sighting[]; at: number } = { sightings: [], at: 0 };
  let speaking = false;

  function wanted(): string | null {
    const { errand } = stores.mode.getState();
    return errand?.kind === 'find' ? errand.label : null;
  }

  // While finding, a thing that moves across the view is news again.
  const keyOf = ({ label, position }: Sighting) => (wanted() ? `${label} ${position}` : label);
  const lastSpoken = (sighting: Sighting) => spokenAt.get(keyOf(sighting)) ?? -Infinity;

  function nextDue(): Sighting | undefined {
    if (clock.now() - latest.at > FRESH_MS * 2 || stores.mode.getState().paused) return undefined;
    const suppressMs = stores.settings.getState().repeatSuppressSec * 1000;
    const due = latest.sightings.filter(
      (sighting) =>
        (wanted() ?? sighting.label) === sighting.label &&
        clock.now() - lastSpoken(sighting) >= suppressMs,
    );
    // In a crowded room the large things would otherwise come round before the small had a turn.
    return due.find((sighting) => clock.now() - lastSpoken(sighting) >= suppressMs * 3) ?? due[0];
  }

  async function speakAll(): Promise<void> {
    speaking = true;
    for (let sighting = nextDue(); sighting; sighting = nextDue()) {
      const key = keyOf(sighting);
      const text = wanted()
        ? describeSighting({ ...sighting, count: 1, together: true }, true, t)
        : describeSighting(sighting, stores.settings.getState().verbosity === 'full', t);
      if (!(await run.say(text, { topic: 'seen', freshMs: FRESH_MS }))) break;
      // History notes when a thing turns up, not every reminder that it is still there.
      if (clock.now() - lastSpoken(sighting) > 60_000) run.record('object', text);
      spokenAt.set(key, clock.now());
      await run.pause(GAP_MS);
    }
    speaking = false;
  }

  return function announce(sightings: Sighting[]): void {
    latest = { sightings, at: clock.now() };
    if (!speaking) void speakAll();
  };
}
