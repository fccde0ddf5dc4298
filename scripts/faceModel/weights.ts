import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { ROOT } from '../lib/expo';
import { messageOf } from '../lib/tool';
import { downloadBzip2 } from './download';

export const WEIGHTS_FILE = 'dlib_face_recognition_resnet_model_v1.dat';

const AUTHOR_URL = `https://github.com/davisking/dlib-models/raw/2a61575dd45d818271c085ff8cd747613a48f20d/${WEIGHTS_FILE}.bz2`;
const SIZE = 22_466_066;
const SHA256 = '55533b28a95800a551ba546ba62fe69625c7e95a7061c338adffead08719da30';

export interface WeightsSource {
  /** A folder that holds the file, from the project's root. With none, it is downloaded. */
  models?: string;
  url?: string;
  /** How long the server may stay silent. */
  timeoutMs?: number;
}

export function sha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** dlib's weights, checked. Rejects with the cause, and how to get the file. */
export async function getWeights({
  models = process.env.MYNA_MODELS,
  url = AUTHOR_URL,
  timeoutMs = 8000,
}: WeightsSource): Promise<Buffer> {
  const file = models && resolve(ROOT, models, WEIGHTS_FILE);
  try {
    const weights = await (file
      ? readFile(file)
      : downloadBzip2(url, { timeoutMs, mostBytes: SIZE }));
    if (weights.length !== SIZE) throw new Error(`it has ${weights.length} bytes, not ${SIZE}`);
    if (sha256(weights) !== SHA256) throw new Error('it was altered: its SHA-256 is wrong');
    return weights;
  } catch (cause) {
    throw new Error(
      `Naming faces needs dlib's weights, but ${file || url} could not be used (${messageOf(cause)}).\n` +
        `Download ${AUTHOR_URL}, unpack it with bunzip2, and set MYNA_MODELS to its folder.`,
      { cause },
    );
  }
}
