import assert from 'node:assert/strict';
import { test } from 'node:test';

import { cannedFace, cannedObject } from '../dev/standIns/cannedVision';
import { wear } from './wearer.mts';

const RAVI = '+919876543210';

async function report(w, rounds, obstacles) {
  for (let round = 0; round < rounds; round++) {
    for (const [type, cm] of obstacles(round)) w.glasses.obstacle(type, cm);
    await w.clock.advance(500);
  }
}

test('a stray "okay" deletes nothing, and a change of screen withdraws the question', async () => {
  const w = await wear();
  await w.say('settings', 'delete all data', 'okay');
  await w.heard('Say yes or no.');
  w.glasses.unplug();
  await w.say('yes');
  await w.quiet();
  assert.equal(w.stores.contacts.all().length, 3);
});

test('"no" during the prompt, or a "stop" that is slow to be recognised, prevents a call', async () => {
  const w = await wear();
  await w.say('call Ravi');
  await w.heard('Calling Ravi');
  w.recogniser.say('no');
  await w.heard('No call was made.');
  await w.say('call Ravi');
  await w.quiet();
  w.recogniser.beginPhrase();
  await w.clock.advance(2000);
  w.recogniser.say('stop');
  await w.heard('No call was made.');
  assert.deepEqual(w.phone.getState().dialled, []);
});

test('what a screen reader says neither dials nor deletes', async () => {
  const w = await wear({ standIns: { watches: { screenReader: true } } });
  await w.say('Call Ravi');
  await w.heard('Call Ravi?');
  await w.say('no', 'settings', 'Delete all data', 'Delete everything');
  await w.clock.advance(5000);
  assert.deepEqual([w.phone.getState().dialled, w.screen()], [[], 'settings']);
});

test('a warning crowded out by nearer ones is said while the obstacle is still there', async () => {
  const w = await wear({ settings: { speechRate: 0.5 } });
  await report(w, 20, () => [
    ['overhead', 90],
    ['person', 80],
    ['stairs_down', 200],
  ]);
  assert.ok(w.speaker.said().includes('stairs down, mid'));
});

test('a distance that wavers leaves room for the caller’s name', async () => {
  const w = await wear();
  const waver = (round) => [['wall', round % 2 ? 102 : 98]];
  await report(w, 4, waver);
  w.phone.ring(RAVI);
  await report(w, 10, waver);
  assert.equal((await w.heard('Ravi is calling', 0)).kind, 'spoken');
});

test('a name cut off by a call is not said of whoever stands there afterwards', async () => {
  const w = await wear({ standIns: { vision: { faces: [cannedFace(1)] } } });
  await w.say('enrol');
  await w.heard(/person's name/);
  await w.say('Asha', 'yes');
  await w.heard('one face');
  await w.during(3000, () => w.phone.ring(null));
  w.vision.show({ faces: [cannedFace(2)] });
  assert.deepEqual(await w.during(6000, w.phone.hangUp), [
    'Missed call.',
    'one face',
    'unknown person',
  ]);
});

test('"describe" in the dark sends no later picture', async () => {
  const settings = { endpoint: 'https://myna.example', onlineDescribe: true };
  const w = await wear({ settings, standIns: { vision: { dark: true } } });
  await w.say('describe');
  await w.heard('too dark');
  await w.during(5000, () => w.vision.show({}));
  assert.deepEqual(w.remote.getState().calls, []);
});

test('dictation goes on after a call, and takes a country code and "undo"', async () => {
  const w = await wear();
  await w.say('add contact', 'Chemist', 'yes');
  await w.during(3000, () => w.phone.ring(null));
  w.phone.hangUp();
  await w.say('plus nine one', '9876', '1111', 'undo', '5432', '99', 'yes');
  await w.heard('Chemist saved.');
  assert.ok(w.stores.contacts.all().some(({ phone }) => phone === '+919876543299'));
});

test('a command gets through a talking mode, unless the page itself says it', async () => {
  const w = await wear({
    standIns: { vision: { lines: ['Calling Ravi is free'], objects: [cannedObject('chair')] } },
  });
  await w.say('read');
  await w.heard(/is free/);
  w.recogniser.say('please call Ravi');
  await w.say('things around you');
  await w.heard('chair');
  w.recogniser.say('call Amma');
  await w.clock.advance(5000);
  assert.deepEqual(w.phone.getState().dialled, ['+919876543211']);
});

test('a pulled cable loses neither the lines read so far nor the money counted', async () => {
  const vision = {
    lines: ['One', 'Two', 'Three'],
    note: { value: 50, confidence: 1 },
    delayMs: 900,
  };
  const w = await wear({ standIns: { vision } });
  await w.say('read');
  await w.heard('Two');
  await w.during(3000, w.glasses.unplug);
  assert.equal(w.stores.history.all()[0].content, 'One\nTwo');
  w.glasses.plugIn();
  await w.say('count money');
  await w.heard('Total 50 rupees.');
  assert.ok((await w.during(6000, w.glasses.unplug)).includes('Total 50 rupees.'));
});

test('full storage is mentioned once during a walk', async () => {
  const w = await wear({ standIns: { storage: { failing: true } } });
  for (const type of ['pole', 'wall', 'tree'])
    await w.during(10_000, () => w.glasses.obstacle(type, 80));
  assert.equal(w.speaker.said().filter((text) => /not be saved/.test(text)).length, 1);
});
