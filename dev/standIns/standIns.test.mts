import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { test } from 'node:test';

import { CRC_BYTES, encodeFrame, encodeJsonFrame, FRAME, HEADER_BYTES } from '@/glasses/frames';
import { toPicture } from '@/glasses/picture';

import { createStandIns } from './index';
import { createManualClock } from './manualClock';

async function openGlasses(state = {}) {
  const clock = createManualClock();
  const { glasses } = createStandIns(clock);
  const chunks = [];
  glasses.setState({ usb: 'granted', ...state });
  glasses.port.onData((bytes) => chunks.push(bytes));
  glasses.plugIn();
  await glasses.port.open(115200);
  await glasses.port.write(encodeJsonFrame(FRAME.capture, {}));
  return { clock, glasses, arrived: () => Buffer.concat(chunks) };
}

test('the manual clock fires timers in order, also those set by a promise', async () => {
  const clock = createManualClock();
  const fired = [];
  const note = () => fired.push(clock.now());
  clock.after(30, note);
  clock.after(31, note);
  clock.after(5, note)();
  void new Promise((wake) => clock.after(10, wake)).then(() => clock.after(10, note));
  await clock.advance(30);
  assert.deepEqual(fired, [20, 30]);
});

test('the default scene passes for a 640×480 picture', async () => {
  const { clock, arrived } = await openGlasses();
  await clock.advance(100);
  const { width, height } = toPicture(arrived().subarray(HEADER_BYTES, -CRC_BYTES));
  assert.deepEqual([width, height], [640, 480]);
});

test('at 115200 baud an obstacle waits two seconds behind a 23 kB picture', async () => {
  const jpeg = new Uint8Array(23_040);
  const { clock, glasses, arrived } = await openGlasses({ speed: 115200, scene: async () => jpeg });
  await clock.advance(100);
  glasses.obstacle('pole', 80);
  await clock.advance(1950);
  assert.ok(arrived().length < jpeg.length);
  await clock.advance(100);
  const obstacle = encodeJsonFrame(FRAME.obstacle, { type: 'pole', cm: 80 });
  assert.deepEqual(arrived(), Buffer.concat([encodeFrame(FRAME.image, jpeg), obstacle]));
});

test('the transcript tells what was finished from what was cut off', async () => {
  const clock = createManualClock();
  const { speaker } = createStandIns(clock);
  const outcomes = ['first', 'second'].map((text) =>
    speaker.port.speak(text, { language: 'en', rate: 2 }),
  );
  await clock.advance(200);
  speaker.port.stop();
  assert.deepEqual(await Promise.all(outcomes), ['done', 'stopped']);
  const kinds = speaker.getState().transcript.map(({ kind }) => kind);
  assert.deepEqual(kinds, ['spoken', 'cut-off']);
});

test('a call can take the microphone, and the recogniser then ends exactly once', async () => {
  const clock = createManualClock();
  const { recogniser, phone } = createStandIns(clock);
  const events = [];
  recogniser.port.onEvent((event) => events.push(event));
  recogniser.setState({ deafInCalls: true });
  recogniser.port.start({ locale: 'hi-IN', online: false, continuous: true, hints: [] });
  await phone.port.dial('+919876543210');
  recogniser.port.stop();
  await clock.advance(0);
  assert.equal(recogniser.say('hang up'), false);
  assert.deepEqual(events, [{ type: 'ended', reason: 'microphone-lost' }]);
});
