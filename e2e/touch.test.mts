import assert from 'node:assert/strict';
import { test } from 'node:test';

import { FRAME } from '@/glasses/frames';

import { openConnected } from './harness.mts';

async function modeStarts(app) {
  const received = await app.inPage(({ glasses }) => glasses.getState().received);
  return received.filter(({ type }) => type === FRAME.mode).length;
}

test('one tap speaks a mode’s name; a double tap or a key starts it once', async (t) => {
  const app = await openConnected(t);
  const walk = app.phone.getByRole('button', { name: 'Walk' });
  await walk.click();
  await app.heard('Walk');
  await app.heard('Double-tap to start');
  await app.say('status');
  await app.quiet();
  assert.equal(await modeStarts(app), 0);
  for (const [count, start] of [
    () => walk.dblclick(),
    () => walk.press('Enter'),
    () => walk.press('Space'),
  ].entries()) {
    await start();
    await app.press('Stop');
    await app.shows('Modes');
    assert.equal(await modeStarts(app), count + 1);
  }
});

test('with a screen reader, one activation starts a mode, and focus replaces the spoken title', async (t) => {
  const app = await openConnected(t, { standIns: { watches: { screenReader: true } } });
  const moves = await app.inPage(({ watches }) => watches.getState().readerMoves);
  await app.press('Walk, Obstacles ahead');
  await app.page.waitForFunction(
    (before) => window.myna.watches.getState().readerMoves > before,
    moves,
  );
  assert.equal(await modeStarts(app), 1);
  assert.ok(!(await app.said()).includes('Walk'));
});

test('the keyboard alone reaches tabs, switches, questions and options', async (t) => {
  const app = await openConnected(t);
  async function tabTo(name, key = 'Enter') {
    for (let presses = 0; ; presses++) {
      assert.ok(presses < 150, `Tab never reached ${name}`);
      const label = await app.page.evaluate(
        () => document.activeElement.closest('main') && document.activeElement.ariaLabel,
      );
      if (label?.startsWith(name)) return app.page.keyboard.press(key);
      await app.page.keyboard.press('Tab');
    }
  }
  await tabTo('Settings');
  await tabTo('Online description', 'Space');
  await tabTo('Allow');
  await tabTo('Theme');
  await tabTo('Light', 'Space');
  await app.heard('Light');
  const [{ theme, onlineDescribe }] = await app.stored('settings');
  assert.deepEqual([theme, onlineDescribe], ['light', true]);
});

test('a form keeps what was typed through an error, and asks before it is left', async (t) => {
  const app = await openConnected(t);
  await app.phone.getByRole('tab', { name: 'Calls' }).click();
  await app.press('Add contact');
  await app.phone.getByLabel('Name').fill('Eye clinic');
  await app.press('Save');
  await app.heard('number not valid');
  await app.press('Back');
  await app.press('No');
  await app.phone.getByLabel('Phone number').fill('098765-43212');
  await app.page.keyboard.press('Enter');
  await app.phone.getByRole('button', { name: /^Eye clinic.*Call$/ }).waitFor();
});

test('everything survives a reload', async (t) => {
  const app = await openConnected(t, { contacts: [{ name: 'Ravi', phone: '+919876543210' }] });
  await app.say('faster');
  await app.say('read');
  await app.heard('End of text.');
  await app.scene('face-1');
  await app.say('faces');
  await app.press('Enrol');
  await app.phone.getByLabel('Name', { exact: true }).fill('Asha');
  await app.press('Save');
  await app.heard('Asha saved.');

  await app.page.reload();
  await app.shows('Connect');
  for (const [command, text] of [
    ['calls', 'Ravi'],
    ['history', 'Ward Library Notice'],
    ['manage faces', 'Asha'],
    ['settings', '1.25×'],
  ]) {
    await app.say(command);
    await app.phone.getByText(text).filter({ visible: true }).first().waitFor();
  }
});

test('a screen that fails says so, and warnings go on until it is tried again', async (t) => {
  const app = await openConnected(t);
  await app.say('walk');
  await app.say('history');
  await app.shows('History');
  const show = (items) =>
    app.inPage((myna, items) => myna.app.stores.history.setState({ items }), items);
  await show([{ id: '1', kind: 'text', content: 'A page', createdAt: 'no date' }]);
  await app.heard('This screen could not be shown. Myna is still running.');
  await app.obstacle('pole', 80);
  await app.heard('pole, near');
  await show([]);
  await app.press('Try again');
  await app.shows('History');
});
