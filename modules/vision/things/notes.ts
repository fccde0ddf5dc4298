import type { InferenceSession } from 'onnxruntime-common';

import type { NoteView } from '@/ports/vision';

import type { Engine } from '../engine';
import type { Pixels } from '../host';
import { boxAt } from './boxes';

export const NOTE_FINDER = 'things-note-finder';
export const NOTE_READER = 'things-note-reader';

/** Most frames hold nothing like a note, and are spared the closer look. */
const WORTH_READING = 0.1;
const LIKELY = 0.5;

/** The finder's `glimpse` (the chance of a note), `crop` and `box`. */
type Place = InferenceSession.ReturnType;

export function locateNote(engine: Engine, pixels: Pixels): Promise<Place> {
  return engine.run(NOTE_FINDER, { image: engine.image(pixels) });
}

export async function readNote(
  engine: Engine,
  pixels: Pixels,
  { glimpse, crop, box }: Place,
): Promise<NoteView> {
  const read = await engine.run(NOTE_READER, { image: engine.image(pixels), crop, glimpse });
  const presence = Number(read.presence.data[0]);
  if (presence < LIKELY) return { note: null, presence, box: null };
  return {
    note: { value: Number(read.value.data[0]), confidence: Number(read.confidence.data[0]) },
    presence,
    box: boxAt(box.data as Float32Array, 0, pixels),
  };
}

/** Finds the likeliest banknote in the whole frame, then judges a squared-up close crop of it. */
export async function findNote(engine: Engine, pixels: Pixels): Promise<NoteView> {
  const place = await locateNote(engine, pixels);
  const presence = Number(place.glimpse.data[0]);
  return presence < WORTH_READING
    ? { note: null, presence, box: null }
    : readNote(engine, pixels, place);
}
