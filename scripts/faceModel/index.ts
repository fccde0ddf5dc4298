import { existsSync } from 'node:fs';
import { mkdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { fromBinary, toBinary } from '@bufbuild/protobuf';
import { ModelProtoSchema, type TensorProto, TensorProto_DataType } from 'onnx-buf';
import writeFileAtomic from 'write-file-atomic';

import { ROOT } from '../lib/expo';
import { getWeights, sha256, type WeightsSource } from './weights';

/** The warp, network and calibration, as ONNX whose weights are offsets into dlib's file. */
export const SKELETON = join(ROOT, 'scripts/faceModel/skeleton.onnx');

interface FaceModelOptions extends WeightsSource {
  /** Where the model goes. */
  folder?: string;
}

/** Builds the face embedding model unless it is up to date, and gives its path. */
export async function ensureFaceModel({
  folder = join(ROOT, 'assets/generated'),
  ...source
}: FaceModelOptions = {}): Promise<string> {
  const file = join(folder, 'faces-embedding.onnx');
  const stampFile = join(folder, 'faces-embedding.sha256');
  const skeleton = await readFile(SKELETON);
  const stampOf = (model: Uint8Array) => sha256(Buffer.concat([skeleton, model]));

  const built = [file, stampFile].every(existsSync);
  if (built && stampOf(await readFile(file)) === (await readFile(stampFile, 'utf8'))) return file;

  // Should the build fail, an outdated model must not pass for the current one.
  await rm(file, { force: true });
  const model = fillIn(skeleton, await getWeights(source));
  await mkdir(folder, { recursive: true });
  await writeFileAtomic(file, Buffer.from(model));
  await writeFileAtomic(stampFile, stampOf(model));
  return file;
}

function fillIn(skeleton: Uint8Array, weights: Buffer): Uint8Array {
  const model = fromBinary(ModelProtoSchema, skeleton);
  for (const tensor of model.graph?.initializer ?? []) {
    if (tensor.externalData.length === 0) continue;
    tensor.rawData = new Uint8Array(valuesOf(tensor, weights).buffer);
    tensor.floatData = [];
    tensor.externalData = [];
  }
  return toBinary(ModelProtoSchema, model);
}

/** A hollow tensor holds offsets into dlib's file and, if quantised, a step for each row. */
function valuesOf(
  { dims, dataType, externalData, floatData: steps }: TensorProto,
  weights: Buffer,
) {
  const at = Object.fromEntries(externalData.map(({ key, value }) => [key, Number(value)]));
  const read = (offset: number, index: number) => weights.readFloatLE(offset + 4 * index);
  const length = Number(dims.reduce((product, size) => product * size));
  const values = new Float32Array(length).map((_, index) => read(at.values, index));
  if (dataType === TensorProto_DataType.FLOAT) return values;

  const rowLength = length / steps.length;
  const levels = values.map((value, index) => {
    const row = Math.floor(index / rowLength);
    const shift = at.shift ? read(at.shift, row) : 0;
    return Math.round((value * read(at.scale, row) + shift) / steps[row]);
  });
  return dataType === TensorProto_DataType.INT8 ? new Int8Array(levels) : new Int32Array(levels);
}
