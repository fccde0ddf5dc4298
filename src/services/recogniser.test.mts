import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';

import { createRecogniser } from './recogniser';

const PRIVATE = { locale: 'hi-IN', online: false, continuous: true, hints: ['पढ़ो'] };
const ended = (reason) => ({ type: 'ended', reason });

/** The engine's events come in the order of expo-speech-recognition's Kotlin. */
function setUp({ apiLevel = 34, ...overrides } = {}) {
  const starts = [];
  const events = [];
  const engine = Object.assign(new EventEmitter(), {
    aborts: 0,
    start: (options) => starts.push(options),
    abort() {
      engine.aborts++;
      engine.emit('error', { error: 'aborted', code: -1 });
    },
    supportsOnDeviceRecognition: () => true,
    isRecognitionAvailable: () => true,
    getSupportedLocales: async () => ({ locales: ['en-IN', 'hi-IN'], installedLocales: ['en-IN'] }),
    androidTriggerOfflineModelDownload: async () => ({}),
    ...overrides,
  });
  let onPhone;
  const phone = { onEvent: (listener) => (onPhone = listener) };
  const recogniser = createRecogniser(engine, phone, apiLevel);
  recogniser.onEvent((event) => events.push(event));
  return {
    recogniser,
    engine,
    starts,
    events,
    line: (state) => onPhone({ type: 'line', state }),
    listen(request = PRIVATE) {
      recogniser.start(request);
      engine.emit('audiostart');
    },
    say: (...wordings) =>
      engine.emit('result', {
        isFinal: true,
        results: wordings.map((transcript) => ({ transcript })),
      }),
  };
}

test('passes on a phrase, likeliest wording first', () => {
  const { engine, events, listen, say } = setUp();
  listen();
  engine.emit('speechstart');
  say(' read', '', 'reed');
  say(' ');
  engine.emit('end');
  assert.deepEqual(events, [
    { type: 'voice-began' },
    { type: 'heard', alternatives: ['read', 'reed'] },
    ended('quiet'),
  ]);
});

test('requires on-device recognition unless online is asked for', () => {
  const { engine, starts, listen } = setUp();
  listen();
  engine.emit('end');
  listen({ ...PRIVATE, online: true });
  assert.deepEqual(
    starts.map((options) => options.requiresOnDeviceRecognition),
    [true, false],
  );
});

test('keeps the microphone shut where sound could not be kept on the phone', async () => {
  for (const phone of [{ apiLevel: 32 }, { supportsOnDeviceRecognition: () => false }]) {
    const { recogniser, starts, events } = setUp(phone);
    recogniser.start(PRIVATE);
    recogniser.stop();
    await settle();
    assert.deepEqual(starts, []);
    assert.deepEqual(events, [ended('unsupported')]);
    assert.deepEqual((await recogniser.abilities()).onDevice, []);
    await assert.rejects(recogniser.download('hi-IN'), /no on-device/);
  }
});

test('counts only installed packs, and none if the phone will not say', async () => {
  const expected = { continuous: true, onDevice: ['en-IN'], online: true };
  assert.deepEqual(await setUp().recogniser.abilities(), expected);
  const mute = setUp({ getSupportedLocales: () => Promise.reject(new Error('error_14')) });
  assert.deepEqual(await mute.recogniser.abilities(), { ...expected, onDevice: [] });
});

test('gives the first error as the reason, and ends once', () => {
  for (const [error, reason] of [
    ['no-speech', 'quiet'],
    ['network', 'busy'],
    ['too-many-requests', 'busy'],
    ['service-not-allowed', 'denied'],
    ['language-not-supported', 'unsupported'],
  ]) {
    const { engine, events, listen } = setUp();
    listen();
    engine.emit('error', { error, code: 1 });
    engine.emit('error', { error: 'client', code: 5 });
    engine.emit('end');
    engine.emit('end');
    assert.deepEqual(events, [ended(reason)], error);
  }
});

test('ends when the microphone never opens', () => {
  const { recogniser, engine, events } = setUp();
  recogniser.start(PRIVATE);
  engine.emit('error', { error: 'not-allowed', code: -1 });
  engine.emit('end');
  assert.deepEqual(events, [ended('denied')]);
});

test('hears nothing after a stop, and its stragglers do not end the next attempt', () => {
  const { recogniser, engine, events, listen, say } = setUp();
  listen();
  recogniser.stop();
  say('delete all data');
  engine.emit('end');

  recogniser.start(PRIVATE);
  engine.emit('error', { error: 'client', code: 5 });
  engine.emit('end');
  engine.emit('audiostart');
  say('walk');
  assert.deepEqual(events, [ended('quiet'), { type: 'heard', alternatives: ['walk'] }]);
});

test('gives up the microphone for a call, and has it back afterwards', async () => {
  const { recogniser, engine, starts, events, listen, line } = setUp();
  listen();
  line('ringing');
  assert.equal(engine.aborts, 0);
  line('offhook');
  assert.equal(engine.aborts, 1);
  engine.emit('end');
  recogniser.start(PRIVATE);
  await settle();
  assert.deepEqual(events, [ended('microphone-lost'), ended('microphone-lost')]);
  assert.equal(starts.length, 1);

  line('idle');
  listen();
  assert.equal(starts.length, 2);
});

test('one press of Listen still tries during a call, and silence means a lost microphone', () => {
  const { engine, events, listen, line, say } = setUp();
  line('offhook');
  listen({ ...PRIVATE, continuous: false });
  engine.emit('error', { error: 'no-speech', code: 7 });
  engine.emit('end');
  listen({ ...PRIVATE, continuous: false });
  line('offhook');
  say('hang up');
  engine.emit('end');
  assert.deepEqual(events, [
    ended('microphone-lost'),
    { type: 'heard', alternatives: ['hang up'] },
    ended('quiet'),
  ]);
});
