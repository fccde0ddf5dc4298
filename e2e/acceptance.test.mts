import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { distance } from 'fastest-levenshtein';

import { encodeFrame, FRAME } from '@/glasses/frames';

import { PAGES } from '../dev/scenes/pages';
import { openApp, openConnected } from './harness.mts';

const RAVI = { name: 'Ravi', phone: '+919876543210' };

test('1. Registration by voice', async (t) => {
  const app = await openApp(t, { registered: false });
  for (const [question, answer] of [
    ['Which language do you speak?', 'English'],
    ['What is your name?', 'my name is Meena'],
    ['What is your phone number?', '98765 43210'],
  ]) {
    await app.heard(question);
    await app.say(answer);
    await app.heard('Is that right?');
    await app.say('yes');
  }
  await app.heard('plug in glasses');
  await app.shows('Connect');
  const [{ name, phone }] = await app.stored('profile');
  assert.deepEqual([name, phone], ['Meena', '+919876543210']);
});

test('2. Registration error', async (t) => {
  const app = await openApp(t, { registered: false });
  await app.press('Next');
  await app.phone.getByLabel('Name').fill('Meena');
  await app.press('Next');
  await app.phone.getByLabel('Phone number').fill('12');
  await app.press('Save');
  await app.heard('number not valid');
  await app.phone.getByText('Number not valid').waitFor();
  assert.equal(await app.phone.getByLabel('Phone number').inputValue(), '12');
  assert.deepEqual(await app.stored(''), []);
});

test('3. Handshake success', async (t) => {
  const app = await openApp(t, { standIns: { glasses: { hardware: 2 } } });
  await app.panel.getByRole('button', { name: 'Plug in the cable' }).click();
  await app.heard('Battery 82 percent.');
  await app.phone.getByRole('button', { name: 'Connected HW2' }).waitFor();
  const { state, hwVersion } = await app.inPage((myna) => myna.app.stores.link.getState());
  assert.deepEqual([state, hwVersion], ['connected', 2]);
});

test('4. Handshake timeout', async (t) => {
  const app = await openApp(t, { standIns: { glasses: { hardware: 'silent' } } });
  await app.plugIn();
  await app.heard('glasses not responding, check cable');
  await app.phone.getByText('Error', { exact: true }).filter({ visible: true }).waitFor();
  assert.equal(await app.inPage((myna) => myna.app.stores.link.getState().state), 'error');
});

test('5. Near obstacle', async (t) => {
  const line = 'A saved reading that is still being read out';
  const app = await openConnected(t, {
    seed: async ({ history }) => history.record('text', line, 'en-IN'),
  });
  await app.phone.getByRole('button', { name: 'Walk' }).dblclick();
  await app.shows('Walk');
  await app.say('history');
  await app.heard('History');
  await app.inPage(({ speaker }) => speaker.setState({ msPerCharacter: 130 }));
  await app.say('repeat');
  const reading = await app.heard(line);
  await app.obstacle('pole', 80);
  await app.heard('pole, near');
  const after = (await app.transcript()).filter(({ id }) => id >= reading.id);
  assert.deepEqual(
    after.slice(0, 2).map(({ kind }) => kind),
    ['cut-off', 'vibrated'],
  );
  assert.equal(await app.inPage((myna) => myna.app.stores.mode.getState().active), 'walk');
  await app.heard(line);
});

test('6. Banknote confirmation', async (t) => {
  const app = await openConnected(t);
  const frame = encodeFrame(FRAME.image, readFileSync('dev/scenes/specimen-500.jpg'));
  const values = async () => (await app.said()).filter((text) => text === '500 rupees').length;
  /** Resolves once the frame has been studied and shown. */
  const feed = () =>
    app.inPage(
      (myna, bytes) =>
        new Promise((studied) => {
          myna.app.stores.mode.subscribe(({ view }, before) => view !== before.view && studied());
          myna.glasses.sendBytes(bytes);
        }),
      frame,
    );
  await app.inPage(({ glasses, vision }) => {
    glasses.setState({ scene: async () => null });
    vision.show({ note: { value: 500, confidence: 0.9 } });
  });
  await app.say('things around you');
  await feed();
  await app.quiet();
  assert.equal(await values(), 0);
  await feed();
  await app.heard('500 rupees');
  await feed();
  await app.quiet();
  assert.equal(await values(), 1);
});

test('7. Offline reading', async (t) => {
  const app = await openConnected(t, { vision: 'real', standIns: { watches: { online: false } } });
  const { lines } = PAGES['hindi-page'];
  await app.scene('hindi-page');
  await app.say('read');
  await app.heard('End of text.');
  const inHindi = (await app.transcript()).filter(({ language }) => language === 'hi');
  const [spoken, printed] = [inHindi.map(({ text }) => text).join('\n'), lines.join('\n')];
  assert.ok(distance(spoken, printed) <= printed.length / 100, `Over 1% is misread: ${spoken}`);
  const [{ kind, content }] = await app.stored('history');
  assert.deepEqual([kind, content, app.outsideRequests], ['text', spoken, []]);
});

test('8. Face enrolment', async (t) => {
  const app = await openConnected(t, { vision: 'real' });
  await app.scene('face-1');
  await app.say('faces');
  await app.heard('unknown person');
  await app.press('Enrol');
  await app.phone.getByLabel('Name', { exact: true }).fill('Asha');
  await app.press('Save');
  await app.heard('one face');
  await app.heard('Asha');
  await app.scene('face-2');
  await app.heard('unknown person');
  await app.scene('two-faces');
  await app.heard('two faces');
  await app.heard('Asha');
});

test('9. Voice call', async (t) => {
  const app = await openApp(t, { contacts: [RAVI] });
  await app.say('call Ravi');
  await app.heard('Calling Ravi');
  await app.phone.getByRole('button', { name: 'Hang up' }).waitFor();
  assert.deepEqual(await app.inPage(({ phone }) => phone.getState().dialled), [RAVI.phone]);
});

test('10. Incoming call', async (t) => {
  const app = await openConnected(t, { contacts: [RAVI] });
  await app.say('walk');
  await app.ring(RAVI.phone);
  await app.heard('Ravi is calling');
  await app.say('answer');
  await app.heard('Call connected.');
  await app.obstacle('pole', 80);
  await app.heard('pole, near');
  assert.equal(await app.inPage(({ phone }) => phone.getState().line), 'offhook');
});

test('11. Delete all data', async (t) => {
  const app = await openConnected(t, {
    contacts: [RAVI],
    seed: async ({ history }) => history.record('text', 'A page', 'en-IN'),
  });
  assert.equal((await app.stored('history')).length, 1);
  await app.phone.getByRole('tab', { name: 'Settings' }).click();
  await app.press('Delete all data');
  await app.press('Delete everything');
  await app.shows('Welcome to Myna');
  assert.deepEqual(await app.stored(''), []);
  await app.panel.getByRole('button', { name: 'Load test profile' }).click();
  await app.say('history');
  await app.phone.getByText('History is empty').waitFor();
});
