import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { InferenceSession, Tensor } from 'onnxruntime-node';
import sharp from 'sharp';

import type { VisionHost } from './host';

// On Node 20, tsx gives a wrong __dirname to a file that an ES module imports.
const ASSETS = join(dirname(__filename), '../../assets');

interface NodeHostOptions {
  threads?: number;
  /** Where the face embedding model was built. */
  generated?: string;
}

export function findModelFile(
  model: string,
  generated = join(ASSETS, 'generated'),
): string | undefined {
  return [join(ASSETS, 'models'), generated]
    .map((folder) => join(folder, `${model}.onnx`))
    .find(existsSync);
}

export function createNodeHost({ threads = 1, generated }: NodeHostOptions = {}): VisionHost {
  sharp.concurrency(threads);
  sharp.cache(false);
  return {
    Tensor,
    async open(model) {
      const file = findModelFile(model, generated);
      return file
        ? InferenceSession.create(file, {
            intraOpNumThreads: threads,
            interOpNumThreads: 1,
            // Each would keep, for every model, the memory of the largest picture so far.
            enableCpuMemArena: false,
            enableMemPattern: false,
            logSeverityLevel: 3,
          })
        : null;
    },
    async decode(jpeg) {
      const { data, info } = await sharp(jpeg)
        .toColourspace('srgb')
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
      return { rgba: data, width: info.width, height: info.height };
    },
  };
}
