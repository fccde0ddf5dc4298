import type { Translate } from '@/i18n';
import type { FoundObject } from '@/ports/vision';

import { type Position, positionOf } from '../position';

const SPOKEN_CONFIDENCE = 0.6;
const MOST_LISTED = 6;

export interface Sighting {
  label: string;
  count: number;
  /** Of the largest one. */
  position: Position;
  /** Whether they are all there. */
  together: boolean;
}

export function isSure({ confidence }: { confidence: number }): boolean {
  return confidence >= SPOKEN_CONFIDENCE;
}

/** What is surely in view, grouped by name, the most prominent first. */
export function toSightings(objects: FoundObject[], pictureWidth: number): Sighting[] {
  const prominence = ({ box, confidence }: FoundObject) => box[2] * box[3] * confidence;
  const sightings = new Map<string, Sighting>();
  for (const { label, box } of objects
    .filter(isSure)
    .sort((a, b) => prominence(b) - prominence(a))) {
    const position = positionOf(box, pictureWidth);
    const sighting = sightings.get(label) ?? { label, count: 0, position, together: true };
    sightings.set(label, {
      ...sighting,
      count: sighting.count + 1,
      together: sighting.together && position === sighting.position,
    });
  }
  return [...sightings.values()];
}

export function describeSighting(
  { label, count, position, together }: Sighting,
  full: boolean,
  t: Translate,
): string {
  const thing =
    full && count > 1 ? t(`things:${label}.many`, { count }) : t(`things:${label}.name`);
  return full && together ? t(`position.${position}`, { thing }) : thing;
}

/** The most prominent things, each with its count and place. */
export function listThings(objects: FoundObject[], pictureWidth: number, t: Translate): string[] {
  return toSightings(objects, pictureWidth)
    .slice(0, MOST_LISTED)
    .map((sighting) => describeSighting(sighting, true, t));
}
