import { SCRIPTS } from '@/ports/vision';

import type { Engine } from '../engine';
import type { Crop } from './crop';
import { sumOf } from './lists';
import { spanOf, type Strip } from './strip';

export const IDENTIFIER = 'text-identifier';

const KINDS = [...SCRIPTS, 'unknown', 'illegible', 'upsideDown'] as const;
const ROWS = 32;
/** In line heights. A few words tell as much as a whole line. */
const SAMPLE = 10;

/** How much of some writing looks like each kind. */
export type Shares = Record<(typeof KINDS)[number], number>;

/** A quick look at strips without reading them, as they lie and turned over. */
export type Glance = (strips: Strip[]) => Promise<{ asFound: Shares; turned: Shares }>;

export function createGlance(engine: Engine, crop: Crop): Glance {
  return async (strips) => {
    const samples: { shares: Float32Array; weight: number }[] = [];
    for (const strip of strips) {
      const { line } = await crop(strip, ROWS, { to: SAMPLE, margin: 0.2 });
      const { shares } = await engine.run(IDENTIFIER, { line });
      samples.push({
        shares: shares.data as Float32Array,
        weight: Math.min(SAMPLE, spanOf(strip)),
      });
    }
    const total = sumOf(samples, ({ weight }) => weight);
    const mean = (at: number) =>
      sumOf(samples, ({ shares, weight }) => shares[at] * weight) / total;
    const sharesFrom = (first: number) =>
      Object.fromEntries(KINDS.map((kind, at) => [kind, mean(first + at)])) as Shares;
    return { asFound: sharesFrom(0), turned: sharesFrom(KINDS.length) };
  };
}
