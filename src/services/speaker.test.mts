import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';

import { createSpeaker } from './speaker';

const HINDI = { language: 'hi-IN', rate: 1.5 };

function setUp(voices = Promise.resolve([])) {
  const said = [];
  const speaker = createSpeaker({
    getAvailableVoicesAsync: () => voices,
    speak: (text, options) => said.push({ text, ...options }),
    stop: async () => said.at(-1)?.onStopped(),
  });
  return { speaker, said };
}

test('lists each language once, whatever its region', async () => {
  const tags = ['en-IN', 'en-US', 'ur-PK', 'hi_IN', 'TA'];
  const { speaker } = setUp(Promise.resolve(tags.map((language) => ({ language }))));
  assert.deepEqual(await speaker.languages(), ['en', 'ur', 'hi', 'ta']);
});

test('an engine that will not list its voices is still asked to speak', async () => {
  const { speaker, said } = setUp(Promise.reject(new Error('no list')));
  assert.deepEqual(await speaker.languages(), []);
  speaker.speak('नमस्ते', HINDI);
  await settle();
  assert.deepEqual([said[0].text, said[0].language, said[0].rate], ['नमस्ते', 'hi', 1.5]);
});

test('tells a finished utterance from a failed one and a stopped one', async () => {
  const { speaker, said } = setUp();
  const outcomes = ['a', 'b', 'c'].map((text) => speaker.speak(text, HINDI));
  await settle();
  said[0].onDone();
  said[1].onError(new Error());
  await settle();
  said.pop().onError(new Error());
  speaker.stop();
  assert.deepEqual(await Promise.all(outcomes), ['done', 'failed', 'stopped']);
});

test('a warning that a dead engine refuses is said by its replacement', async () => {
  let alive;
  const heard = [];
  const speaker = createSpeaker({
    async getAvailableVoicesAsync() {
      alive = true;
      return [];
    },
    speak: (text, { onDone, onError }) => (alive ? onDone(heard.push(text)) : onError()),
  });
  alive = false;
  assert.equal(await speaker.speak('pole, near', HINDI), 'done');
  assert.deepEqual(heard, ['pole, near']);
});

test('speech that is stopped while the engine is replaced is not said late', async () => {
  const { speaker, said } = setUp();
  const outcome = speaker.speak('welcome', HINDI);
  await settle();
  said[0].onError(new Error());
  speaker.stop();
  assert.equal(await outcome, 'stopped');
  assert.equal(said.length, 1);
});

test('a warning does not wait behind speech that was stopped while the engine started', async () => {
  let start;
  const { speaker, said } = setUp(new Promise((resolve) => (start = resolve)));
  const welcome = speaker.speak('welcome', HINDI);
  speaker.stop();
  speaker.speak('pole, near', HINDI);
  start([]);
  await settle();
  assert.equal(await welcome, 'stopped');
  assert.deepEqual(
    said.map(({ text }) => text),
    ['pole, near'],
  );
});
