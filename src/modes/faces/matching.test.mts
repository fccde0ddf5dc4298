import assert from 'node:assert/strict';
import { test } from 'node:test';

import { identify } from './matching';

const at = (cosine, scale = 1) => [
  cosine * scale,
  Math.sqrt(1 - cosine ** 2) * scale,
  ...Array(126).fill(0),
];
const asha = { name: 'Asha', embeddings: [at(-1), at(1), at(-1)] };

test('a face matches from cosine 0.75 with any enrolled embedding, whatever its length', () => {
  assert.deepEqual(
    [at(0.75), at(0.749), at(0.8, 0.1), at(0.5, 9)].map((face) => identify([face], [asha])[0]),
    [asha, null, asha, null],
  );
});

test('of two faces like one person, only the closer is named', () => {
  assert.deepEqual(identify([at(0.8), null, at(0.9)], [asha]), [null, null, asha]);
});
