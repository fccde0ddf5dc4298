import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PAGES } from '../dev/scenes/pages';
import { startServer } from '../server';
import { openConnected } from './harness.mts';

const settings = { endpoint: 'https://myna.example', onlineDescribe: true };
const calls = (app) => app.inPage(({ remote }) => remote.getState().calls);

for (const [behaviour, sentences] of Object.entries({
  fixed: [/^A bright room/],
  slow: ['The server took too long.', 'cup, ahead', 'You can say try again.'],
  failing: ['The server gave no answer that I can use.', 'cup, ahead', 'You can say try again.'],
})) {
  test(`"describe" with a ${behaviour} endpoint asks once and always answers`, async (t) => {
    const app = await openConnected(t, { settings, standIns: { remote: { behaviour } } });
    await app.scene('cup');
    await app.say('describe');
    for (const sentence of sentences) await app.heard(sentence);
    assert.equal((await calls(app)).length, 1);
  });
}

test('offline, Tamil needs internet, and is then read by the phone’s own model', async (t) => {
  const app = await openConnected(t, {
    settings,
    vision: 'real',
    standIns: { watches: { online: false } },
  });
  await app.scene('tamil-page');
  await app.say('read');
  await app.heard('this script needs internet');
  await app.say('yes');
  assert.equal((await app.heard(PAGES['tamil-page'].lines[0])).language, 'ta');
  assert.deepEqual(await calls(app), []);
});

test('Faces and Enrol send nothing, even when "describe" is spoken', async (t) => {
  const app = await openConnected(t, { settings });
  await app.scene('two-faces');
  for (const [command, sign] of [
    ['faces', 'two faces'],
    ['enrol', /More than one face/],
  ]) {
    await app.say(command);
    await app.heard(sign);
    await app.say('describe');
    await app.heard(/never leave the phone/);
  }
  assert.deepEqual([await calls(app), app.outsideRequests], [[], []]);
});

test('the real client and the real server read Tamil and describe a scene', async (t) => {
  const server = await startServer({ port: 0 });
  t.after(server.close);
  const app = await openConnected(t, {
    settings: { ...settings, endpoint: server.address },
    standIns: { options: { realEndpoint: true } },
  });
  await app.scene('tamil-page');
  await app.say('read');
  await app.heard(/Send the picture to your server/);
  assert.deepEqual(app.outsideRequests, []);
  await app.say('yes');
  await app.heard(PAGES['tamil-page'].lines[0]);
  await app.scene('sign');
  await app.say('describe');
  await app.heard(/The writing says: .*Platform/);
  assert.equal(app.outsideRequests.length, 2);
});
