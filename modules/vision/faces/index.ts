import type { Tensor } from 'onnxruntime-common';

import type { Box, FoundFace } from '@/ports/vision';

import type { Engine } from '../engine';
import type { Pixels } from '../host';

/** Ends in a hash of the alignment and the calibration, since a change in either moves embeddings. */
export const FACE_MODEL = 'dlib-resnet-v1-00000000';

const DETECTOR = 'faces-detector';
const ALIGNER = 'faces-aligner';
const EMBEDDING = 'faces-embedding';

const MIN_SCORE = 0.3;
/** A logit. */
const MIN_PRESENCE = 5;
/** In pixels. A narrower face is seldom matched, so "unknown person" would mislead. */
const MIN_WIDTH = 50;

export async function loadFaces(engine: Engine): Promise<void> {
  for (const model of [DETECTOR, ALIGNER, EMBEDDING]) await engine.load(model);
}

/** The faces in a picture, left to right. */
export async function findFaces(engine: Engine, pixels: Pixels): Promise<FoundFace[]> {
  const image = engine.image(pixels);
  const canEmbed = await engine.load(EMBEDDING);
  const { scores, boxes, squares } = await engine.run(DETECTOR, { image });
  const faces: FoundFace[] = [];
  for (const [index, score] of numbers(scores).entries()) {
    if (score < MIN_SCORE) continue;
    // The aligner looks closer than the detector, and refuses what only resembled a face.
    const square = new engine.Tensor('float32', row(squares, index), [4]);
    const { chip, presence } = await engine.run(ALIGNER, { image, square });
    if (numbers(presence)[0] < MIN_PRESENCE) continue;
    const embedding = canEmbed
      ? numbers((await engine.run(EMBEDDING, { image, chip })).embedding)
      : null;
    const box = [...row(boxes, index)] as Box;
    faces.push({ box, embedding, tooFar: box[2] < MIN_WIDTH });
  }
  return faces.sort((a, b) => middle(a.box) - middle(b.box));
}

function numbers(tensor: Tensor): Float32Array {
  return tensor.data as Float32Array;
}

function row(table: Tensor, index: number): Float32Array {
  const width = table.dims[1];
  return numbers(table).slice(index * width, (index + 1) * width);
}

function middle([x, , width]: Box): number {
  return x + width / 2;
}
