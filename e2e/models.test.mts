import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PAGES } from '../dev/scenes/pages';
import { openConnected } from './harness.mts';

test('the real models name a cat in a photo, and see no money there', async (t) => {
  const app = await openConnected(t, { vision: 'real' });
  await app.scene('cat');
  await app.say('things around you');
  await app.heard('cat');
  assert.ok(!(await app.said()).some((text) => text.includes('rupees')));
});

test('the real models read a page held upside down, and invent nothing on a wall', async (t) => {
  const app = await openConnected(t, { vision: 'real' });
  await app.scene('upside-down');
  await app.say('read');
  for (const line of PAGES['upside-down'].lines) await app.heard(line);
  await app.scene('wall');
  await app.press('New page');
  await app.heard('no text found');
  assert.equal((await app.stored('history')).length, 1);
});
