import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { cannedFace, cannedObject } from '../dev/standIns/cannedVision';
import { createMemoryStorage } from '../dev/standIns/storage';
import { wear } from './wearer.mts';

/** Format 1 as a phone holds it. Every later release must open this file unchanged. */
const FORMAT_1 = JSON.parse(readFileSync(new URL('stored-format-1.json', import.meta.url), 'utf8'));

async function diskWith(rows) {
  const disk = createMemoryStorage();
  await disk.multiSet(Object.entries(rows));
  return disk;
}

function everything({ stores: { profile, settings, contacts, people, history } }) {
  return [
    profile.getState(),
    settings.getState(),
    ...contacts.all(),
    ...people.all(),
    ...history.all(),
  ];
}

test('format 1 opens whole', async () => {
  const w = await wear({ disk: await diskWith(FORMAT_1), plugged: false });
  assert.deepEqual(
    everything(w),
    Object.values(FORMAT_1).map((text) => JSON.parse(text).data),
  );
  assert.deepEqual(await w.storage.rows(), FORMAT_1);
});

for (const key of Object.keys(FORMAT_1)) {
  test(`a damaged ${key.split(':')[1]} costs no other record, is kept, and is reported once`, async () => {
    const damaged = FORMAT_1[key].slice(0, -9);
    const disk = await diskWith({ ...FORMAT_1, [key]: damaged });
    const w = await wear({ disk, plugged: false });
    await w.heard(/damaged/);
    await w.stores.settings.change({});
    const stored = Object.values(await w.storage.rows());
    for (const text of Object.values({ ...FORMAT_1, [key]: damaged }))
      assert.ok(stored.includes(text));

    const again = await wear({ disk, plugged: false });
    await again.clock.advance(9000);
    assert.doesNotMatch(again.speaker.said().join(), /damaged/);
  });
}

test('data that cannot be read is reported, and not written over', async () => {
  const disk = {
    ...(await diskWith(FORMAT_1)),
    multiGet: () => Promise.reject(new Error('locked')),
  };
  const w = await wear({ disk, plugged: false });
  await w.heard(/could not be opened/);
  assert.equal(await w.stores.settings.change({}), false);
});

const WRITES = {
  setting: ['faster'],
  language: ['settings', 'Tamil'],
  contact: ['calls', 'add contact', 'Meena', 'yes', '9812345678', 'yes'],
  'contact’s deletion': ['calls', 'delete Ravi', 'yes'],
  'new name': ['manage faces', 'rename Asha', 'Meena', 'yes'],
  'cleared History': ['history', 'clear all', 'yes'],
  'deletion of everything': ['settings', 'delete all data', 'yes'],
};

for (const [name, phrases] of Object.entries(WRITES)) {
  test(`a ${name} that cannot be written is spoken, not shown, and harms nothing`, async () => {
    const w = await wear({
      disk: await diskWith(FORMAT_1),
      standIns: { storage: { failing: true } },
    });
    const before = everything(w);
    await w.say(...phrases);
    await w.heard(/could not be saved|Nothing was deleted/);
    assert.deepEqual(everything(w), before);
    assert.deepEqual(everything(await wear({ disk: w.disk })), before);
  });
}

test('History keeps 20 readings and 100 detections, newest first, also after a restart', async () => {
  const w = await wear();
  for (let i = 1; i <= 25; i++) w.stores.history.record('text', `page ${i}`, 'en-IN');
  for (let i = 1; i <= 150; i++) w.stores.history.record('object', `thing ${i}`, 'en-IN');
  await w.clock.advance(5000);
  const contents = (await wear({ disk: w.disk })).stores.history
    .all()
    .map(({ content }) => content);
  assert.deepEqual(
    [contents.length, contents[0], contents[99], contents[119]],
    [120, 'thing 150', 'thing 51', 'page 6'],
  );
});

test('History is browsed, repeated in the item’s language, and deleted by voice', async () => {
  const w = await wear();
  w.stores.history.record('object', 'खुर्ची', 'mr-IN');
  w.stores.history.record('currency', '20 rupees', 'en-IN');
  await w.say('history', 'next', 'next');
  await w.heard('खुर्ची');
  await w.say('repeat');
  assert.equal((await w.heard('खुर्ची')).language, 'mr');
  await w.say('delete', 'yes');
  assert.deepEqual(
    w.stores.history.all().map(({ content }) => content),
    ['20 rupees'],
  );
});

test('after "delete all data" no late result brings anything back', async () => {
  const w = await wear({ disk: await diskWith(FORMAT_1), standIns: { vision: { delayMs: 9000 } } });
  w.vision.show({ objects: [cannedObject('cup')], faces: [cannedFace(1)], lines: ['Late'] });
  await w.say('read', 'settings', 'delete all data');
  await w.quiet();
  w.stores.history.record('object', 'cup', 'en-IN');
  await w.say('yes');
  w.glasses.obstacle('pole', 80);
  await w.clock.advance(120_000);
  assert.deepEqual([await w.storage.rows(), w.screen(), everything(w).length], [{}, 'welcome', 2]);
  assert.equal(w.stores.settings.getState().endpoint, '');
});

test('registering again keeps faces and contacts', async () => {
  const w = await wear({ disk: await diskWith(FORMAT_1) });
  const [profile, ...rest] = everything(w);
  await w.say('settings', 'register again', 'English', 'yes', 'Meena', 'yes', 'skip', 'yes');
  assert.deepEqual(everything(w), [{ ...profile, name: 'Meena' }, ...rest]);
});

test('names are spoken as text, whatever is in them', async () => {
  const name = '$t(erase.done) {{name}} <b>$&';
  const w = await wear({
    seed: ({ contacts }) => contacts.put({ id: 'x', name, phone: '+919812345678' }),
  });
  w.phone.ring('+919812345678');
  await w.heard(`${name} is calling`);
});
