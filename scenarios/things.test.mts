import assert from 'node:assert/strict';
import { test } from 'node:test';

import { cannedObject } from '../dev/standIns/cannedVision';
import { wear } from './wearer.mts';

const note = (value, confidence = 0.9) => ({ note: { value, confidence } });
const LEFT = [10, 100, 100, 100];
const ONLINE = { endpoint: 'https://myna.example', onlineDescribe: true };

async function looking(options, command = 'things around you') {
  const w = await wear(options);
  await w.say(command);
  await w.quiet();
  return { ...w, see: (view, ms = 4000) => w.during(ms, () => w.vision.show(view)) };
}

test('sure labels are spoken, the most prominent first, and not again for 5 s', async () => {
  const w = await looking();
  const objects = [
    cannedObject('cup', 0.6, LEFT),
    cannedObject('chair'),
    cannedObject('dog', 0.59),
  ];
  assert.deepEqual(await w.see({ objects }, 5000), ['chair', 'cup']);
  assert.deepEqual(await w.during(2000), ['chair', 'cup']);
});

test('a name of two words is spoken as words', async () => {
  const w = await looking();
  assert.deepEqual(await w.see({ objects: [cannedObject('dining table')] }), ['dining table']);
});

test('full verbosity adds counts and places', async () => {
  const w = await looking({ settings: { verbosity: 'full' } });
  const objects = [
    cannedObject('chair'),
    cannedObject('cup', 0.9, LEFT),
    cannedObject('cup', 0.9, LEFT),
  ];
  assert.deepEqual(await w.see({ objects }), ['chair, ahead', '2 cups, on the left']);
});

test('things that have left the view are never spoken late', async () => {
  const w = await looking({ standIns: { speaker: { msPerCharacter: 150 } } });
  await w.see(
    { objects: ['chair', 'bottle', 'cup', 'dog'].map((label) => cannedObject(label)) },
    300,
  );
  assert.deepEqual(await w.see({}), []);
});

test('pause silences it, and "too dark" is said once', async () => {
  const w = await looking();
  await w.say('pause');
  assert.deepEqual(await w.see({ objects: [cannedObject('cup')], ...note(10) }), []);
  w.vision.show({ dark: true });
  await w.say('resume');
  assert.deepEqual(await w.during(30_000), ['too dark']);
});

test('a note is spoken once, and again only after it has left the view', async () => {
  const w = await looking();
  assert.deepEqual(await w.see(note(500), 20_000), ['500 rupees']);
  assert.deepEqual(await w.see({ unclearNote: true }), []);
  assert.deepEqual(await w.see(note(500)), []);
  await w.see({});
  assert.deepEqual(await w.see(note(500)), ['500 rupees']);
});

test('a note that stays unclear gets advice and no value', async () => {
  const w = await looking();
  assert.deepEqual(await w.see(note(500, 0.5), 20_000), [
    'I cannot tell this note. Turn it over or unfold it.',
  ]);
});

test('counting gives running totals, never counts twice, and takes undo', async () => {
  const w = await looking({}, 'count money');
  const said = [];
  for (const view of [note(100), { unclearNote: true }, note(100), {}, note(100), {}, note(20), {}])
    said.push(...(await w.see(view)));
  said.push(...(await w.during(9000)));
  assert.equal(
    said.join(' | '),
    '100 rupees | Total 100 rupees. | next note | 100 rupees | Total 200 rupees. | next note | 20 rupees | Total 220 rupees. | next note | Total 220 rupees.',
  );
  assert.deepEqual(await w.during(4000, () => w.say('undo')), [
    'Removed 20 rupees.',
    'Total 200 rupees.',
  ]);
  await w.see(note(50));
  assert.match((await w.see(note(500))).join(), /500 rupees,Not counted/);
  await w.say('stop');
  await w.heard('Total 250 rupees.');
});

test('finding is silent about all else, and says where the thing is', async () => {
  const w = await looking({}, 'find my bottle');
  assert.deepEqual(await w.see({ objects: [cannedObject('chair')], ...note(10) }), []);
  assert.deepEqual(
    await w.see({ objects: [cannedObject('chair'), cannedObject('bottle', 0.9, LEFT)] }),
    ['bottle, on the left'],
  );
});

test('describe speaks the endpoint’s words when allowed and online', async () => {
  const w = await looking({ settings: ONLINE });
  await w.say('describe');
  await w.heard(w.remote.getState().description);
});

for (const [name, options, reason, calls] of [
  [
    'offline',
    { settings: ONLINE, standIns: { watches: { online: false } } },
    'offline, using basic detection',
    0,
  ],
  [
    'switched off',
    { settings: { ...ONLINE, onlineDescribe: false } },
    /Online description is off/,
    0,
  ],
  ['with no address', { settings: { onlineDescribe: true } }, /No server address/, 0],
  ['slow', { settings: ONLINE, standIns: { remote: { behaviour: 'slow' } } }, /took too long/, 1],
  [
    'answered with nothing',
    { settings: ONLINE, standIns: { remote: { description: ' ' } } },
    /no answer/,
    1,
  ],
]) {
  test(`describe, ${name}, says why and gives the offline result`, async () => {
    const w = await looking(options);
    await w.say('describe');
    w.vision.show({ objects: [cannedObject('cup')] });
    await w.heard(reason, 8500);
    await w.heard('cup, ahead');
    w.watches.setState({ online: true });
    await w.clock.advance(60_000);
    assert.equal(w.remote.getState().calls.length, calls);
  });
}
