import assert from 'node:assert/strict';
import { test } from 'node:test';

import { wear } from './wearer.mts';

const RAVI = '+919876543210';
const AMMA = '+919876543211';
const dialled = (w) => w.phone.getState().dialled;
const call = (w) => [w.stores.call.getState().phase, w.stores.call.getState().party.name];
const line = (state) => ({ type: 'line', state });
const caller = (number) => ({ type: 'caller', number });

test('the prompt comes before the dialling, and "stop" over it prevents the call', async () => {
  const w = await wear();
  await w.say('call Ravi');
  await w.heard('Calling Ravi');
  await w.during(9000, () => w.recogniser.say('stop'));
  assert.deepEqual(dialled(w), []);
  await w.during(9000, () => w.say('रवि को फोन करो'));
  assert.deepEqual([dialled(w), call(w)], [[RAVI], ['active', 'Ravi']]);
});

test('two close matches get a question each, and no match says so', async () => {
  const w = await wear({
    seed: ({ contacts }) =>
      contacts.put(
        { id: 'a', name: 'Sunil Rao', phone: '+919876500001' },
        { id: 'b', name: 'Sunil Shah', phone: '+919876500002' },
      ),
  });
  await w.say('call Joseph');
  await w.heard(/No contact is called Joseph/i);
  await w.say('call Sunil');
  await w.heard('Did you mean Sunil Rao?');
  await w.say('no', 'yes');
  await w.clock.advance(9000);
  assert.deepEqual(dialled(w), ['+919876500002']);
});

test('an emergency number, or a refusal to dial, opens the dial pad and says so', async () => {
  const w = await wear({ standIns: { phone: { refusesDialling: true } } });
  await w.say('call 112');
  await w.heard(/dial pad is open with 1 1 2/);
  await w.say('call Ravi');
  await w.heard(/would not dial by itself/);
  assert.deepEqual(w.phone.getState().diallerOpened, ['112', RAVI]);
});

test('a call pauses a reading, which resumes at its line afterwards', async () => {
  const w = await wear();
  w.vision.show({ lines: ['The first line', 'The second line'] });
  await w.say('read');
  await w.heard('The second line');
  assert.deepEqual(await w.during(5000, () => w.phone.ring('098765 43210')), ['Ravi is calling']);
  assert.deepEqual(await w.during(60_000, () => w.say('answer')), ['Call connected.']);
  assert.deepEqual(await w.during(5000, () => w.say('hang up')), [
    'Call ended.',
    'The second line',
    'End of text.',
  ]);
});

test('an unknown number is read digit by digit, and a hidden one is "incoming call"', async () => {
  const w = await wear();
  w.phone.ring('+919812345678');
  await w.heard('9 8 1 2 3 4 5 6 7 8 is calling');
  await w.say('reject');
  await w.heard('Call rejected.');
  w.phone.ring(null);
  await w.heard('incoming call');
  w.phone.hangUp();
  await w.heard('Missed call.');
});

test('events that come twice or out of order give one announcement', async () => {
  for (const events of [
    [caller(RAVI), line('ringing'), line('ringing'), caller(RAVI)],
    [line('ringing'), caller(null), line('ringing'), caller(RAVI), caller(RAVI)],
  ]) {
    const w = await wear();
    assert.deepEqual(await w.during(5000, () => events.forEach(w.phone.emit)), ['Ravi is calling']);
  }
});

test('a second call during the first leaves the state right, whichever is kept', async () => {
  const w = await wear({ standIns: { phone: { ignoresControl: true } } });
  [caller(RAVI), line('ringing'), line('offhook'), caller(AMMA), line('ringing')].forEach(
    w.phone.emit,
  );
  assert.deepEqual(call(w), ['ringing', 'Amma']);
  w.phone.emit(line('offhook'));
  assert.deepEqual(call(w), ['active', 'Ravi']);
  [line('ringing'), caller(AMMA)].forEach(w.phone.emit);
  await w.say('answer');
  w.phone.emit(line('offhook'));
  assert.deepEqual(call(w), ['active', 'Amma']);
});

test('an answer that does not take effect is reported', async () => {
  const w = await wear({ standIns: { phone: { ignoresControl: true } } });
  w.phone.ring(RAVI);
  await w.say('answer');
  await w.heard(/could not answer/);
});

test('a call ends an open question, so "answer" answers the call and "yes" deletes nothing', async () => {
  const w = await wear();
  await w.say('settings', 'delete all data');
  await w.quiet();
  w.phone.ring(RAVI);
  await w.say('answer', 'yes');
  assert.deepEqual(call(w), ['active', 'Ravi']);
  assert.ok(w.stores.profile.getState());
});

test('with the microphone lost, the app says how to hang up, and listens again after', async () => {
  const w = await wear({ plugged: false, standIns: { recogniser: { deafInCalls: true } } });
  w.phone.ring(RAVI);
  await w.say('answer');
  await w.heard(/cannot hear you during a call/);
  assert.equal(w.background.getState().notice.hangUpLabel, 'Hang up');
  w.background.press('hang_up');
  await w.heard('Call ended.');
  await w.say('history');
  assert.equal(w.screen(), 'history');
});

test('denied permissions are explained, settings open, and a grant is noticed on return', async () => {
  const w = await wear({ standIns: { permissions: { calls: 'denied' } } });
  await w.say('calls');
  await w.heard(/without phone permission/);
  await w.say('open phone settings');
  assert.equal(w.permissions.getState().settingsOpened, 1);
  w.watches.setState({ focus: false });
  w.permissions.setState({ calls: 'granted' });
  await w.during(0, () => w.watches.setState({ focus: true }));
  assert.ok(w.stores.system.getState().callsAllowed);
});

test('a contact is added, edited and deleted by voice; duplicates are refused', async () => {
  const w = await wear();
  const meena = () => w.stores.contacts.all().find(({ name }) => name === 'Meena')?.phone;
  await w.say('calls', 'add contact', 'Ravi');
  await w.heard(/Ravi is already saved/);
  await w.say('Meena', 'yes', '98765 43210');
  await w.heard(/already saved for Ravi/);
  await w.say('98123 45678', 'yes');
  assert.equal(meena(), '+919812345678');
  await w.say('edit Meena', 'skip', 'yes', '98123 00000', 'yes');
  assert.equal(meena(), '+919812300000');
  await w.say('delete Meena', 'yes');
  assert.equal(meena(), undefined);
});
