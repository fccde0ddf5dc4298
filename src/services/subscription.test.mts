import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';

import { watching } from './subscription';

function setUp() {
  const seen = [];
  const listeners = new Set();
  const watch = watching(
    async () => 'first',
    (listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  );
  const cancel = watch((value) => seen.push(value));
  return { seen, cancel, change: (value) => listeners.forEach((listener) => listener(value)) };
}

test('reports the current value, then each change', async () => {
  const { seen, change } = setUp();
  await settle();
  change('second');
  assert.deepEqual(seen, ['first', 'second']);
});

test('a slow first reading does not undo a change', async () => {
  const { seen, change } = setUp();
  change('second');
  await settle();
  assert.deepEqual(seen, ['second']);
});

test('reports nothing once cancelled', async () => {
  const { seen, change, cancel } = setUp();
  cancel();
  change('second');
  await settle();
  assert.deepEqual(seen, []);
});
