import assert from 'node:assert/strict';
import { test } from 'node:test';

import { FRAME } from '@/glasses/frames';

import { wear } from './wearer.mts';

async function walking(options) {
  const w = await wear(options);
  await w.say('walk');
  await w.quiet();
  return w;
}

async function report(w, type, distances, everyMs = 1000) {
  const said = [];
  for (const cm of distances)
    said.push(...(await w.during(everyMs, () => w.glasses.obstacle(type, cm))));
  return said;
}

test('an obstacle is repeated only when its band changes, and is saved', async () => {
  const w = await walking();
  assert.deepEqual(await report(w, 'step_down', [300, 251, 250, 100, 99, 60]), [
    'step down, far',
    'step down, mid',
    'step down, near',
  ]);
  assert.deepEqual(await report(w, 'drone', [80]), ['obstacle, near']);
  await w.clock.advance(3000);
  assert.equal(w.stores.history.all()[0].content, 'obstacle, near');
  assert.ok(w.glasses.getState().received.every(({ type }) => type !== FRAME.capture));
});

test('pulses go on, one a second, while near reports keep coming', async () => {
  const w = await walking();
  await report(w, 'pole', Array(15).fill(70), 200);
  await w.clock.advance(5000);
  assert.equal(w.speaker.pulses(), 3);
});

test('the first walk says that it does not replace a cane, and later ones do not', async () => {
  const w = await walking({ settings: { caneAdviceHeard: false } });
  await w.heard(/does not replace a cane/);
  await w.say('stop');
  await w.heard('Walk is off.');
  await w.quiet();
  assert.deepEqual(await w.during(9000, () => w.say('walk')), ['Walk']);
});

test('a low battery is said once at each level', async () => {
  const w = await walking();
  const said = [];
  for (const level of [21, 20, 19, 10, 9])
    said.push(...(await w.during(5000, () => w.glasses.battery(level))));
  assert.deepEqual(
    said.map((text) => text.match(/low, (\d+)/)[1]),
    ['20', '10'],
  );
});

test('leaving Walk on a slow link warns that warnings are delayed', async () => {
  const w = await walking({ standIns: { glasses: { speed: 115200 } } });
  const header = await w.glasses.getState().scene();
  w.glasses.setState({ scene: async () => Buffer.concat([header, Buffer.alloc(40_000)]) });
  w.vision.show({ lines: ['Platform 2'] });
  await w.say('read');
  await w.heard(/delayed in this mode. Stand still/);
  await w.heard('Platform 2');
  assert.ok(!w.speaker.said().some((text) => /No picture/.test(text)));
});

test('with timers frozen and no screen, warnings, silence and time-outs all still come', async (t) => {
  for (const timer of ['setTimeout', 'setInterval']) t.mock.method(globalThis, timer, () => 0);
  const w = await walking();
  w.watches.setState({ focus: false });
  assert.deepEqual(await report(w, 'pole', [80]), ['pole, near']);
  assert.equal(w.speaker.pulses(), 1);

  w.glasses.setState({ hardware: 'silent' });
  await w.heard(/gone silent/, 6500);
  assert.equal(w.speaker.pulses(), 2);
  await w.heard('glasses not responding, check cable', 5500);
});

test('the service outlives the cable by a minute, to say that Walk is off', async () => {
  const w = await walking();
  w.watches.setState({ focus: false });
  await w.during(50_000, w.glasses.unplug);
  assert.equal(w.speaker.pulses(), 1);
  assert.ok(w.background.getState().notice);
  w.glasses.plugIn();
  await w.heard(/^Walk is off/);
  await w.during(60_000, w.glasses.unplug);
  assert.equal(w.background.getState().notice, null);
});

test('Stop in the notification ends the walk', async () => {
  const w = await walking();
  w.background.press('stop');
  await w.heard('Walk is off.');
});
