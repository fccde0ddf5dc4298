import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import sharp from 'sharp';

import NAMES from '@/i18n/en/things.json';
import { isSure } from '@/modes/things/sightings';

import { createWasmHost } from '../../../scripts/bench/wasmHost';
import { createEngine, type Engine } from '../engine';
import type { Pixels, VisionHost } from '../host';
import { createNodeHost } from '../nodeHost';
import { findNote, findObjects, loadThings } from '.';
import { boxAt } from './boxes';
import LABELS from './labels.json';
import { locateNote, readNote } from './notes';

const SCENES = 'dev/scenes';
const host: VisionHost = createNodeHost();
const engine = createEngine(host);

function scene(file: string): Promise<Pixels> {
  return host.decode(readFileSync(`${SCENES}/${file}`));
}

function blank(width: number, height: number): Pixels {
  return { rgba: new Uint8Array(4 * width * height).fill(255), width, height };
}

/** Runs the reader even where the finder sees nothing. */
async function readsValue(on: Engine, pixels: Pixels): Promise<boolean> {
  const { note } = await readNote(on, pixels, await locateNote(on, pixels));
  return note !== null && isSure(note);
}

test('corners become a box in the picture’s pixels', () => {
  const corners = Float32Array.of(0, 0, 1, 1, 0.25, 0.5, 0.75, 1);
  assert.deepEqual(boxAt(corners, 1, blank(64, 48)), [16, 24, 32, 24]);
});

test('every label has a spoken name', () => {
  assert.deepEqual(
    LABELS.filter((label) => !(label in NAMES)),
    [],
  );
});

test('a missing model is named', async () => {
  const bare = createEngine({ ...host, open: async () => null });
  await assert.rejects(loadThings(bare), /things-note-finder is not installed/);
});

for (const name of ['cat', 'cup']) {
  test(`the ${name} is found, once`, async () => {
    const found = await findObjects(engine, await scene(`${name}.jpg`));
    assert.equal(found.filter((thing) => thing.label === name && isSure(thing)).length, 1);
  });
}

test('a cup at the right of a wide picture is boxed there', async () => {
  const jpeg = await sharp(`${SCENES}/cup.jpg`)
    .extend({ left: 640, background: 'grey' })
    .toBuffer();
  const found = await findObjects(engine, await host.decode(jpeg));
  const cup = found.find(({ label }) => label === 'cup');
  assert.ok(cup && cup.box[0] > 640 && cup.box[0] + cup.box[2] <= 1280, JSON.stringify(found));
});

test('no page, sign, face or card marked 500 is taken for a note', async () => {
  for (const file of readdirSync(SCENES).filter((name) => name.endsWith('.jpg'))) {
    assert.equal((await findNote(engine, await scene(file))).note, null, file);
  }
});

test('blank pictures of odd shapes show nothing', async () => {
  for (const pixels of [blank(1, 1), blank(2000, 3), blank(3, 2000)]) {
    assert.deepEqual((await findObjects(engine, pixels)).filter(isSure), []);
    assert.equal(await readsValue(engine, pixels), false);
  }
});

test('WebAssembly runs all three graphs', async () => {
  const wasm = createEngine(createWasmHost());
  const pixels = await scene('cat.jpg');
  assert.equal((await findObjects(wasm, pixels))[0].label, 'cat');
  assert.equal(await readsValue(wasm, pixels), false);
});
