import type { Tensor } from 'onnxruntime-common';

import type { Box, FoundFace } from '@/ports/vision';

import type { Engine } from '../engine';
import type { Pixels } from '../host';

/** Ends in a hash of the three face models, since a change in any of them moves embeddings. */
export const FACE_MODEL = 'dlib-resnet-v1-ba3b5b0f';

const DETECTOR = 'faces-detector';
const ALIGNER = 'faces-aligner';
const EMBEDDING = 'faces-embedding';

const MIN_SCORE = 0.3;
/** From here a face counts even if it is too blurred or hidden for the aligner. */
const SURE_SCORE = 0.75;
/** A logit. */
const MIN_PRESENCE = 5;

// Past these limits friends go unmatched and, once such a picture is enrolled, strangers match.
const MIN_WIDTH_PX = 50;
const MIN_SHARPNESS = 0.12;
const MAX_GRAIN = 0.62;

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
    const { chip, presence, sharpness, grain } = await engine.run(ALIGNER, { image, square });
    const aligned = numbers(presence)[0] >= MIN_PRESENCE;
    if (!aligned && score < SURE_SCORE) continue;
    const embedding = canEmbed
      ? numbers((await engine.run(EMBEDDING, { image, chip })).embedding)
      : null;
    const box = [...row(boxes, index)] as Box;
    const clear = numbers(sharpness)[0] >= MIN_SHARPNESS && numbers(grain)[0] <= MAX_GRAIN;
    faces.push({ box, embedding, tooFar: box[2] < MIN_WIDTH_PX || !aligned || !clear });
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
