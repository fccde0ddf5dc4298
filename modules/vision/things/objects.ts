import type { FoundObject } from '@/ports/vision';

import type { Engine } from '../engine';
import type { Pixels } from '../host';
import { boxAt } from './boxes';
import LABELS from './labels.json';

export const OBJECT_DETECTOR = 'things-objects';

const LEAST_CONFIDENCE = 0.3;

/** The things in view, surest first, one box for each. */
export async function findObjects(engine: Engine, pixels: Pixels): Promise<FoundObject[]> {
  const found = await engine.run(OBJECT_DETECTOR, { image: engine.image(pixels) });
  const labels = found.labels.data as Int32Array;
  return Array.from(found.confidences.data as Float32Array, (confidence, index) => ({
    label: LABELS[labels[index]],
    confidence,
    box: boxAt(found.boxes.data as Float32Array, index, pixels),
  }))
    .filter(({ confidence }) => confidence >= LEAST_CONFIDENCE)
    .sort((a, b) => b.confidence - a.confidence);
}
