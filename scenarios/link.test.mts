import assert from 'node:assert/strict';
import { test } from 'node:test';

import { encodeFrame, encodeJsonFrame, FRAME } from '@/glasses/frames';

import { wear } from './wearer.mts';

const link = (w) => w.stores.link.getState();
const sent = (w, type) => w.glasses.getState().received.filter((frame) => frame.type === type);

async function plugInto(glasses, options) {
  const w = await wear({ plugged: false, standIns: { glasses }, ...options });
  await w.heard('plug in glasses');
  await w.quiet();
  w.glasses.plugIn();
  return w;
}

for (const hardware of [2, 3]) {
  test(`hardware ${hardware} connects, with its battery spoken and no model loaded`, async () => {
    const w = await plugInto({ hardware });
    await w.heard('Battery 82 percent.');
    assert.deepEqual(
      [link(w).state, link(w).hwVersion, w.screen()],
      ['connected', hardware, 'modes'],
    );
    assert.equal(w.vision.getState().prepared, null);
  });
}

test('glasses already on the cable at start connect', async () => {
  const w = await wear({
    plugged: false,
    standIns: { glasses: { plugged: true, usb: 'granted' } },
  });
  await w.heard(/Glasses connected/);
  assert.ok(!w.speaker.said().includes('plug in glasses'));
});

test('PING goes every 500 ms for 5 s, then the error is spoken; a late HELLO still connects', async () => {
  const w = await plugInto({ hardware: 'silent' });
  const start = w.clock.now();
  const error = await w.heard('glasses not responding, check cable');
  assert.equal(error.at - start, 5000);
  assert.deepEqual(
    sent(w, FRAME.ping).map(({ at }) => at - start),
    Array.from({ length: 10 }, (_, i) => i * 500),
  );
  assert.equal(link(w).state, 'error');

  w.glasses.setState({ hardware: 3 });
  w.glasses.sendBytes(encodeJsonFrame(FRAME.hello, { hw: 3 }));
  await w.heard('Glasses connected, hardware 3.');
});

test('an unusual baud rate is named when the handshake fails', async () => {
  const w = await plugInto({ speed: 115200 }, { settings: { baud: 9600 } });
  await w.heard(/baud rate in Settings is 9600/);
  await w.say('settings', 'baud rate', '115200');
  await w.heard(/Glasses connected/);
});

test('other hardware is "unsupported glasses"', async () => {
  const w = await plugInto({ hardware: 'unsupported' });
  await w.heard('unsupported glasses');
  assert.equal(link(w).state, 'error');
});

test('a refused USB permission says how to retry, and is asked again only then', async () => {
  const w = await plugInto({ usb: 'denied' });
  await w.heard(/Say try again/);
  w.glasses.setState({ usb: 'when-asked' });
  w.glasses.plugIn();
  await w.quiet();
  assert.equal(link(w).state, 'permission');
  await w.say('try again');
  await w.heard(/Glasses connected/);
});

test('a port that will not open, and a service that will not start, are spoken', async () => {
  const w = await plugInto({ stuck: true });
  await w.heard(/port would not open/);
  w.glasses.setState({ stuck: false });
  w.background.setState({ refuses: true });
  await w.say('try again');
  await w.heard(/cannot run in the background/);
});

test('unplugging is said at once, ends the mode, and returns to Connect on focus', async () => {
  const w = await wear();
  w.vision.show({ lines: ['A long first line of the page', 'A second line'] });
  await w.say('read');
  await w.heard(/first line/);
  w.watches.setState({ focus: false });
  assert.deepEqual(await w.during(0, w.glasses.unplug), ['glasses disconnected']);
  assert.deepEqual(await w.during(20_000), []);
  assert.equal(w.screen(), 'read');
  w.watches.setState({ focus: true });
  assert.equal(w.screen(), 'connect');
});

test('eleven CRC failures in 10 s reconnect; ten do not, nor eleven spread out', async () => {
  const w = await wear();
  await w.say('walk');
  await w.quiet();
  assert.deepEqual(await w.during(10_000, () => w.glasses.sendDamaged(10)), []);
  await w.during(100, () => w.glasses.sendDamaged(10));
  assert.equal(w.glasses.getState().timesOpened, 1);
  await w.during(100, () => w.glasses.sendDamaged(1));
  assert.equal(w.glasses.getState().timesOpened, 2);
  assert.deepEqual([w.stores.mode.getState().active, w.glasses.getState().mode], ['walk', 'walk']);
});

test('a warning behind bad JSON, garbage and a cut-off image is not lost', async () => {
  const w = await wear();
  w.glasses.sendBytes(encodeFrame(FRAME.obstacle, Buffer.from('{"type":')));
  w.glasses.sendBytes(encodeJsonFrame(FRAME.obstacle, { type: 'wall', cm: 'close' }));
  w.glasses.sendBytes(Buffer.from('ets Jun  8 2016 rst:0x1 (POWERON_RESET)\r\n'));
  w.glasses.sendBytes(
    encodeFrame(FRAME.image, new Uint8Array(9000).fill(0xff, 0, 1).fill(0xd8, 1)).subarray(0, 900),
  );
  w.glasses.obstacle('pole', 80);
  assert.deepEqual(await w.during(600), ['pole, near']);
});

test('failed captures are spoken, then the link reconnects, then gives up aloud', async () => {
  const w = await wear({ standIns: { glasses: { scene: async () => null } } });
  await w.say('read');
  await w.heard(/No picture came/);
  await w.heard(/keeps failing/);
  assert.equal(w.glasses.getState().timesOpened, 4);
  assert.equal(w.stores.mode.getState().active, null);
});

test('a mode without glasses, or whose model will not load, says so', async () => {
  const w = await wear({ plugged: false, standIns: { vision: { failing: true } } });
  await w.say('read');
  await w.heard(/needs the glasses/);
  w.glasses.plugIn();
  await w.say('read');
  await w.heard(/Read could not start/);
  assert.equal(w.screen(), 'modes');
});
