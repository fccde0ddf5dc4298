import type { ObstacleReport } from '@/glasses/messages';
import type { Band } from '@/stores/mode';

const FORGET_MS = 5000;
const NEW_OBSTACLE_JUMP_CM = 40;

const OBSTACLE_TYPES = [
  'pole',
  'wall',
  'door',
  'person',
  'vehicle',
  'animal',
  'tree',
  'overhead',
  'step_up',
  'step_down',
  'stairs',
  'stairs_up',
  'stairs_down',
  'curb',
  'pothole',
  'hole',
] as const;
type ObstacleName = (typeof OBSTACLE_TYPES)[number] | 'unknown';

export function obstacleName(type: string): ObstacleName {
  const tidy = type
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
  return OBSTACLE_TYPES.find((known) => known === tidy) ?? 'unknown';
}

export function bandOf(cm: number): Band {
  return cm < 100 ? 'near' : cm <= 250 ? 'mid' : 'far';
}

/** Says whether a report is news: another obstacle, or the same one in another band. */
export function createObstacleTracker() {
  const last = new Map<string, { cm: number; at: number }>();

  return function isNews({ type, cm }: ObstacleReport, now: number): boolean {
    for (const [known, { at }] of last) if (now - at >= FORGET_MS) last.delete(known);
    const before = last.get(type);
    last.set(type, { cm, at: now });
    return !before || cm - before.cm >= NEW_OBSTACLE_JUMP_CM || bandOf(cm) !== bandOf(before.cm);
  };
}
