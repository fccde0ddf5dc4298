import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createNoteTracker } from './noteTracker';

test('after a doubtful gap, the same value is spoken but not as a new note', () => {
  const see = createNoteTracker();
  const hundred = Array(3).fill({ note: { value: 100, confidence: 0.9 }, presence: 1 });
  const clutter = (frames) => Array(frames).fill({ note: null, presence: 0.3 });
  const news = [...hundred, ...clutter(2), ...hundred, ...clutter(8), ...hundred].map(see);
  assert.deepEqual(
    news.filter((item) => item?.kind === 'note').map(({ afterGap }) => afterGap),
    [true, false],
  );
});
