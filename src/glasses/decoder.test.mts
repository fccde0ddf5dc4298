import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { createDecoder } from './decoder';
import { checksum, encodeFrame, encodeJsonFrame, FRAME } from './frames';

const SEEDED = { seed: 20270105, numRuns: 300 };
const POLE = encodeJsonFrame(FRAME.obstacle, { type: 'pole', cm: 80 });

function decode(chunks) {
  const events = [];
  const decoder = createDecoder({
    onFrame: ({ type, payload }) => events.push(encodeFrame(type, payload)),
    onFailure: () => events.push('failure'),
  });
  chunks.forEach(decoder.push);
  decoder.flush();
  return events;
}

const good = (events) => events.filter((event) => event !== 'failure');
const image = (body) => encodeFrame(FRAME.image, Buffer.concat([Buffer.of(0xff, 0xd8), body]));

const anyFrame = fc.oneof(
  fc.uint8Array({ maxLength: 9000, size: 'max' }).map(image),
  fc
    .record({ type: fc.string(), cm: fc.nat() })
    .map((report) => encodeJsonFrame(FRAME.obstacle, report)),
);
const anyDamage = fc.oneof(
  fc.uint8Array({ maxLength: 200, size: 'max' }),
  fc.tuple(anyFrame, fc.nat()).map(([frame, at]) => frame.subarray(0, at % (frame.length - 2))),
  fc
    .tuple(anyFrame, fc.nat(12), fc.nat(7))
    .map(([frame, at, bit]) =>
      frame.map((byte, i) => (i === at % frame.length ? byte ^ (1 << bit) : byte)),
    ),
);
const anyStream = fc.array(fc.tuple(fc.option(anyDamage, { nil: new Uint8Array() }), anyFrame));

test('the checksum is CCITT-FALSE, little-endian on the wire', () => {
  assert.equal(checksum(Buffer.from('123456789')), 0x29b1);
  assert.equal(Buffer.from(encodeFrame(FRAME.ping)).toString('hex'), '1200000000d551');
});

test('any chunking of a stream gives the same frames and failures', () => {
  const sameInChunks = (parts, sizes) => {
    const stream = Buffer.concat(parts.flat());
    const chunks = [];
    for (let at = 0; at < stream.length;)
      chunks.push(stream.subarray(at, (at += sizes[chunks.length % sizes.length])));
    assert.deepEqual(decode(chunks), decode([stream]));
  };
  fc.assert(
    fc.property(
      anyStream,
      fc.array(fc.integer({ min: 1, max: 700 }), { minLength: 1 }),
      sameInChunks,
    ),
    SEEDED,
  );
});

test('no good frame is lost after garbage, a cut-off frame or a flipped bit', () => {
  const allArrive = (parts) =>
    assert.deepEqual(
      good(decode(parts.flat())),
      parts.map(([, frame]) => frame),
    );
  fc.assert(fc.property(anyStream, allArrive), SEEDED);
});

test('a bad CRC is one failure; oversized frames are only skipped bytes', () => {
  const damaged = POLE.map((byte, i) => (i === 9 ? byte ^ 1 : byte));
  assert.deepEqual(decode([damaged, POLE]), ['failure', POLE]);
  assert.deepEqual(decode([encodeJsonFrame(FRAME.hello, { fw: 'x'.repeat(512) }), POLE]), [POLE]);
  assert.deepEqual(decode([image(Buffer.alloc(512 * 1024 - 1)), POLE]), [POLE]);
  assert.equal(decode([image(Buffer.alloc(512 * 1024 - 2))]).length, 1);
});

test('a run of false image headers hides no whole picture behind it', () => {
  const falseHeaders = Buffer.alloc(700_000, Buffer.from('0200000600ffd8', 'hex'));
  const picture = image(Buffer.of(1, 2, 0xff, 0xd9));
  assert.deepEqual(good(decode([falseHeaders, picture, POLE])), [picture, POLE]);
});

test('while images are unwanted, an unfinished one holds nothing up', () => {
  const frames = [];
  const decoder = createDecoder({
    onFrame: ({ type }) => frames.push(type),
    wantsImages: () => false,
  });
  decoder.push(Buffer.concat([image(Buffer.alloc(5000)).subarray(0, 50), POLE]));
  assert.deepEqual(frames, [FRAME.obstacle]);
});
