import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { ensureFaceModel } from '../faceModel';
import { ROOT, runExpo } from '../lib/expo';

const OUTPUT = join(ROOT, '.cache/android');

const UNWANTED = /^\/?(dev|e2e|scripts|server)\/|\/onnxruntime-(web|node)\/|\.test\.mts$/;

interface Exported {
  bundle: string;
  assets: { path: string; ext: string }[];
}

function readJson(path: string) {
  return JSON.parse(readFileSync(join(OUTPUT, path), 'utf8'));
}

/** Exports the phone's bundle, checks what went into it, and returns its number of models. */
export async function checkBundle(): Promise<number> {
  await ensureFaceModel();
  runExpo(['export', '--platform', 'android', '--source-maps', '--output-dir', OUTPUT]);

  const { bundle, assets }: Exported = readJson('metadata.json').fileMetadata.android;
  assert.match(bundle, /\.hbc$/);

  const sources: string[] = readJson(`${bundle}.map`).sources;
  // Also shows that the paths have the form that UNWANTED expects.
  assert.ok(
    sources.some((source) => /^\/?modules\/vision\/phoneHost\.ts$/.test(source)),
    'The source map does not list the vision host',
  );
  assert.deepEqual(
    sources.filter((source) => UNWANTED.test(source)),
    [],
  );
  // The package has an ES and a CommonJS build, and each refuses the other's tensors.
  const tensors = sources.filter((source) => /onnxruntime-common\/.*tensor-impl\./.test(source));
  assert.equal(tensors.length, 1, `The bundle has ${tensors.length} copies of Tensor`);

  // An exported asset is named by the MD5 of its contents.
  const exported = assets.filter(({ ext }) => ext === 'onnx').map(({ path }) => basename(path));
  const models = readdirSync(join(ROOT, 'assets/models'))
    .filter((file) => file.endsWith('.onnx'))
    .map((file) => `assets/models/${file}`)
    .concat('assets/generated/faces-embedding.onnx');
  for (const model of models) {
    const hash = createHash('md5').update(readFileSync(join(ROOT, model)));
    assert.ok(exported.includes(hash.digest('hex')), `${model} is not in the bundle`);
  }
  return models.length;
}
