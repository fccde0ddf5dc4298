import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createPermissions } from './permissions';

/** A wearer who agrees to everything but `refuses`. */
function setUp({ apiLevel = 34, refuses = '', hasActivity = true } = {}) {
  const asked = [];
  const held = new Set();
  const short = (permission) => permission.replace('android.permission.', '');
  function prompt(name) {
    if (!hasActivity) throw new Error('no activity');
    asked.push(name);
    if (name !== refuses) held.add(name);
    return held.has(name);
  }
  const permissions = createPermissions({
    apiLevel,
    android: {
      check: async (permission) => held.has(short(permission)),
      requestMultiple: async (list) => list.map(short).forEach(prompt),
    },
    screeningRole: { held: async () => held.has('role'), request: async () => prompt('role') },
  });
  return { permissions, asked, held };
}

test('calls need dialling, answering and the phone state together', async () => {
  assert.equal(await setUp().permissions.request('calls'), true);
  for (const refuses of ['CALL_PHONE', 'ANSWER_PHONE_CALLS', 'READ_PHONE_STATE']) {
    assert.equal(await setUp({ refuses }).permissions.request('calls'), false, refuses);
  }
});

test('caller names are lost when another app takes the role', async () => {
  const { permissions, asked, held } = setUp();
  assert.equal(await permissions.request('callerId'), true);
  assert.deepEqual(asked, ['role', 'READ_CONTACTS']);
  held.delete('role');
  assert.equal(await permissions.granted('callerId'), false);
});

test('the phone book is not asked for once the role is refused', async () => {
  const { permissions, asked } = setUp({ refuses: 'role' });
  assert.equal(await permissions.request('callerId'), false);
  assert.deepEqual(asked, ['role']);
});

test('notifications are asked for only from Android 13', async () => {
  const old = setUp({ apiLevel: 32 });
  assert.equal(await old.permissions.request('notifications'), true);
  assert.deepEqual(old.asked, []);
  assert.equal(await setUp({ apiLevel: 33 }).permissions.granted('notifications'), false);
});

test('a prompt that cannot be shown counts as a refusal', async () => {
  assert.equal(await setUp({ hasActivity: false }).permissions.request('microphone'), false);
});
