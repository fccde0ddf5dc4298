import type { Engine } from '../engine';
import { NOTE_FINDER, NOTE_READER } from './notes';
import { OBJECT_DETECTOR } from './objects';

export { findNote } from './notes';
export { findObjects } from './objects';

export async function loadThings(engine: Engine): Promise<void> {
  for (const model of [NOTE_FINDER, NOTE_READER, OBJECT_DETECTOR]) {
    if (!(await engine.load(model))) throw new Error(`The model ${model} is not installed`);
  }
}
