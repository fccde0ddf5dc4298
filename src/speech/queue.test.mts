import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createManualClock } from '../../dev/standIns/manualClock';
import { createSpeaker } from '../../dev/standIns/speaker';
import { createSpeechQueue } from './queue';

function setUp() {
  const clock = createManualClock();
  const speaker = createSpeaker(clock);
  const queue = createSpeechQueue({
    clock,
    speaker: speaker.port,
    rate: () => 1,
    onStart() {},
    onEnd() {},
  });
  return {
    queue,
    speaker,
    say: (text, options = {}) => queue.add([{ text, language: 'en' }], options),
    async heardAfter(ms) {
      await clock.advance(ms);
      return speaker
        .getState()
        .transcript.map(({ text, kind }) => (kind === 'cut-off' ? `${text}…` : text));
    },
  };
}

test('an obstacle comes first, then a call, then currency, then the rest', async () => {
  const { say, heardAfter } = setUp();
  for (const priority of ['near', 'scene', 'currency', 'call', 'far']) say(priority, { priority });
  assert.deepEqual(await heardAfter(5000), ['near', 'far', 'call', 'currency', 'scene']);
});

test('what is cut off is said again, unless it has gone stale', async () => {
  const { say, heardAfter } = setUp();
  const label = say('cup', { priority: 'scene', freshMs: 500 });
  const line = say('line', { priority: 'reply' });
  say('pole, near', { priority: 'near' });
  assert.deepEqual(await heardAfter(5000), ['cup…', 'line…', 'pole, near', 'line']);
  assert.deepEqual([await label, await line], [false, true]);
});

test('a nearer warning replaces a farther one on its topic, but never the reverse', async () => {
  const { say, heardAfter } = setUp();
  for (const priority of ['far', 'near', 'mid']) say(priority, { priority, topic: 'pole' });
  assert.deepEqual(await heardAfter(5000), ['far…', 'near', 'mid']);
});

test('a warning that keeps coming is not cut off by its own repeats', async () => {
  const { say, heardAfter } = setUp();
  for (let i = 0; i < 5; i++) {
    say('pole, near', { priority: 'near', topic: 'pole' });
    await heardAfter(100);
  }
  assert.deepEqual(await heardAfter(5000), ['pole, near', 'pole, near']);
});

test('an engine that never reports an end cannot block the next utterance', async () => {
  const { say, heardAfter, speaker } = setUp();
  speaker.setState({ mute: true });
  say('one');
  say('two');
  assert.deepEqual(await heardAfter(2000), ['one', 'two']);
});

test('a hold keeps only the mode waiting, and hushing spares warnings', async () => {
  const { say, heardAfter, queue } = setUp();
  const release = queue.holdMode();
  for (const priority of ['near', 'reply', 'scene']) say(priority, { priority });
  queue.hush();
  assert.deepEqual(await heardAfter(5000), ['near']);
  release();
  assert.deepEqual(await heardAfter(5000), ['near', 'scene']);
});

test('ending its owner drops all of its speech at once', async () => {
  const { say, heardAfter } = setUp();
  const owner = new AbortController();
  for (const text of ['one', 'two']) say(text, { signal: owner.signal });
  owner.abort();
  assert.deepEqual(await heardAfter(5000), ['one…']);
});
