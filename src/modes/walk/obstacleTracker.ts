import type { ObstacleReport } from '@/glasses/messages';
import type { Band } from '@/stores/mode';

const FORGET_MS = 5000;
const NEW_OBSTACLE_JUMP_CM = 40;
/** A distance that wavers between bands, or two things of one type, must not drown all else. */
const CHATTER = { times: 3, withinMs: 2500, restMs: 6000 };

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

interface Track {
  cm: number;
  at: number;
  changes: { band: Band; at: number }[];
  toldAt: Partial<Record<Band, number>>;
}

export function createObstacleTracker() {
  const tracks = new Map<string, Track>();

  return {
    /** Whether it is another obstacle, or the same one in another band. */
    isNews({ type, cm }: ObstacleReport, now: number): boolean {
      for (const [known, { at }] of tracks) if (now - at >= FORGET_MS) tracks.delete(known);
      const band = bandOf(cm);
      const before = tracks.get(type);
      const changes = before?.changes.filter(({ at }) => now - at < CHATTER.withinMs) ?? [];
      const toldAt = before?.toldAt ?? {};
      tracks.set(type, { cm, at: now, changes, toldAt });
      if (before && cm - before.cm < NEW_OBSTACLE_JUMP_CM && band === bandOf(before.cm))
        return false;

      changes.push({ band, at: now });
      const chatters = changes.filter((change) => change.band === band).length >= CHATTER.times;
      if (chatters && now - (toldAt[band] ?? -Infinity) < CHATTER.restMs) return false;
      toldAt[band] = now;
      return true;
    },

    /** The warning of that time was never spoken, so the next report is news, unless one was since. */
    untell({ type, cm }: ObstacleReport, at: number): void {
      const track = tracks.get(type);
      if (track && bandOf(track.cm) === bandOf(cm) && track.toldAt[bandOf(cm)] === at)
        tracks.delete(type);
    },

    clear: () => tracks.clear(),
  };
}
