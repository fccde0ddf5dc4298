import type { Script } from '@/ports/vision';

import type { Engine } from '../engine';
import alphabets from './alphabets.json';
import type { Crop, Framing } from './crop';
import { decodeLine } from './decode';
import type { Strip } from './strip';
import type { Word } from './words';

export type Recogniser = Exclude<Script, 'Latn'>;

export type Recognise = (
  strip: Strip,
  recogniser: Recogniser,
  framing?: Partial<Framing>,
) => Promise<Word[]>;

/** Every recogniser also reads Latin, and Devanagari's does so best. */
export function recogniserFor(script: Script): Recogniser {
  return script === 'Latn' ? 'Deva' : script;
}

export function modelOf(recogniser: Recogniser): string {
  return `text-line-${recogniser}`;
}

export function createRecognise(engine: Engine, crop: Crop): Recognise {
  return async (strip, recogniser, framing) => {
    const { height, symbols } = alphabets[recogniser];
    const { line, reach } = await crop(strip, height, framing);
    const { best, chance } = await engine.run(modelOf(recogniser), { line });
    return decodeLine(best.data as Int32Array, chance.data as Float32Array, symbols, reach);
  };
}
