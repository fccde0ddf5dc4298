import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CATALOGUES } from '@/i18n/catalogues';

import { PAGES } from '../dev/scenes/pages';
import { openApp, openConnected } from './harness.mts';

const RAVI = { name: 'Ravi', phone: '+919876543210' };

test('from a fresh install to a reading in Hindi, by voice alone', async (t) => {
  const app = await openApp(t, { registered: false, vision: 'real' });
  const { welcome, link, screens } = CATALOGUES.hi.messages;
  for (const [question, answer] of [
    ['Which language do you speak?', 'हिंदी'],
    [welcome.name, 'मेरा नाम सुनीता है'],
    [welcome.phone, 'नौ आठ सात छह पाँच चार तीन दो एक शून्य'],
  ]) {
    await app.heard(question);
    await app.say(answer);
    await app.say('हाँ');
  }
  await app.heard(link.plugIn);
  await app.scene('hindi-page');
  await app.plugIn();
  await app.heard(screens.modes);
  await app.say('इसे पढ़ो');
  await app.heard(PAGES['hindi-page'].lines[0]);
  assert.equal((await app.stored('profile'))[0].name, 'सुनीता');
});

test('with the microphone denied, the app says "use buttons" and they work', async (t) => {
  const app = await openApp(t, { standIns: { permissions: { microphone: 'denied' } } });
  await app.heard('use buttons');
  await app.press('Go on without glasses');
  await app.shows('Modes');
});

test('online recognition starts only after a yes', async (t) => {
  const app = await openApp(t, { standIns: { recogniser: { onDevice: [] } } });
  const requests = () => app.inPage(({ recogniser }) => recogniser.getState().requests);
  await app.press('Listen');
  await app.heard(/would leave the phone/);
  await app.press('No');
  await app.heard('use buttons');
  assert.deepEqual(await requests(), []);
  await app.press('Listen');
  await app.press('Allow');
  await app.say('settings');
  await app.shows('Settings');
  assert.ok((await requests()).every(({ online }) => online));
});

test('"reject" and "hang up" end calls', async (t) => {
  const app = await openApp(t, { contacts: [RAVI] });
  await app.ring(RAVI.phone);
  await app.say('reject');
  await app.heard('Call rejected.');
  await app.ring(RAVI.phone);
  await app.press('Answer');
  await app.say('hang up');
  await app.heard('Call ended.');
});

test('with the microphone lost in a call, the app points to the Hang up button', async (t) => {
  const app = await openApp(t, { standIns: { recogniser: { deafInCalls: true } } });
  await app.ring(null);
  await app.heard('incoming call');
  await app.say('answer');
  await app.heard(/cannot hear you during a call/);
  await app.press('Hang up');
  await app.heard('Call ended.');
});

test('with call permissions denied, the tab explains and opens the settings', async (t) => {
  const app = await openConnected(t, { standIns: { permissions: { calls: 'denied' } } });
  await app.phone.getByRole('tab', { name: 'Calls' }).click();
  await app.heard(/without phone permission/);
  await app.press('Open phone settings');
  const opened = await app.inPage(({ permissions, watches }) => {
    watches.setState({ focus: false });
    permissions.setState({ calls: 'granted' });
    watches.setState({ focus: true });
    return permissions.getState().settingsOpened;
  });
  assert.equal(opened, 1);
  await app.phone.getByText(/without phone permission/).waitFor({ state: 'detached' });
});
