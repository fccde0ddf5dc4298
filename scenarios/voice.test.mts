import assert from 'node:assert/strict';
import { test } from 'node:test';

import { render } from '@/i18n';
import { LANGUAGE_CODES, LANGUAGES } from '@/i18n/languages';
import { LINKABLE } from '@/navigation/screens';

import { allPermissions } from '../dev/standIns/permissions';
import { wear } from './wearer.mts';

const fresh = (standIns) =>
  wear({ registered: false, standIns: { permissions: allPermissions('when-asked'), ...standIns } });
const wentOnline = (w) => w.recogniser.getState().requests.some(({ online }) => online);

test('registration explains the microphone, offers each language in its tongue, and takes a number in pieces', async () => {
  const w = await fresh();
  await w.heard(/needs the microphone/);
  assert.deepEqual(w.permissions.getState().asked, []);
  for (const code of LANGUAGE_CODES)
    assert.equal((await w.heard(LANGUAGES[code].ownName)).language, code);
  await w.say(
    'English',
    'yes',
    'my name is Meena',
    'yes',
    'plus nine one',
    'nine eight double seven six',
    'triple five four zero',
  );
  await w.heard('9 8 7 7 6 5 5 5 4 0');
  assert.equal(w.stores.profile.getState(), null);
  await w.say('yes');
  await w.heard('plug in glasses');
  const { name, phone, speechLang } = w.stores.profile.getState();
  assert.deepEqual([name, phone, speechLang], ['Meena', '+919877655540', 'en-IN']);
  await w.quiet();
  assert.deepEqual(w.permissions.getState().asked, [
    'microphone',
    'calls',
    'callerId',
    'notifications',
  ]);
});

test('after three attempts the keyboard is offered, and earlier answers are kept', async () => {
  const w = await fresh();
  await w.say('English', 'yes', 'Meena', 'yes', '1111111111', 'what', '9876543210');
  assert.equal(w.stores.draft.getState().typing, false);
  await w.say('no');
  await w.heard(/type it on the keyboard/);
  assert.equal(w.stores.draft.getState().values.name, 'Meena');
});

test('a denied microphone gives "use buttons", and nothing listens', async () => {
  const w = await fresh({ permissions: { microphone: 'denied' } });
  await w.heard('use buttons');
  await w.quiet();
  assert.deepEqual(w.recogniser.getState().requests, []);
  assert.ok(!w.speaker.said().includes('I did not catch that.'));
});

for (const [answer, online] of [
  ['no', false],
  ['yes', true],
]) {
  test(`a language that is only recognised online is asked about: ${answer}`, async () => {
    const w = await fresh({ recogniser: { onDevice: ['en-IN'] } });
    await w.say('Tamil', 'yes');
    await w.quiet();
    assert.equal(w.stores.question.getState().open.text, 'voice.onlineNeeded');
    assert.equal(wentOnline(w), false);
    await w.say(answer);
    await w.quiet();
    assert.equal(wentOnline(w), online);
  });
}

test('without a voice for the language, that is said and prompts are in English', async () => {
  const w = await wear({
    language: 'ta',
    plugged: false,
    standIns: { speaker: { voices: ['en'] } },
  });
  await w.heard(/no Tamil voice/);
  w.glasses.plugIn();
  await w.heard('Battery 82 percent.');
});

test('where the phone cannot listen continuously, Listen hushes and takes one command', async () => {
  const w = await wear({ standIns: { recogniser: { continuous: false } } });
  assert.equal(w.recogniser.getState().listening, null);
  w.app.actions.help.run('');
  void w.app.listen();
  assert.equal(w.speaker.isSpeaking(), false);
  await w.say('history');
  await w.quiet();
  assert.deepEqual([w.screen(), w.recogniser.getState().listening], ['history', null]);
});

test('help lists what works on the screen; "stop" ends the list and not the walk', async () => {
  const w = await wear();
  await w.say('walk', 'history', 'help');
  assert.match((await w.heard(/Here you can say/)).text, /Clear all/);
  assert.doesNotMatch((await w.heard(/You can also say/)).text, /Next line|Answer/);
  assert.deepEqual(await w.during(5000, () => w.recogniser.say('stop')), []);
  assert.equal(w.stores.mode.getState().active, 'walk');
});

test('overheard talk does nothing', async () => {
  const w = await wear();
  assert.deepEqual(
    await w.during(5000, () => w.say('I will call Ravi tomorrow', 'yes', 'I read it in the paper')),
    [],
  );
});

test('with a screen reader on, the title is left to it', async () => {
  const w = await wear({ standIns: { watches: { screenReader: true } } });
  assert.deepEqual(await w.during(5000, () => w.say('settings')), []);
  assert.equal(w.screen(), 'settings');
});

for (const language of LANGUAGE_CODES) {
  test(`in ${language}, saying any offered label runs an action with that label`, async (t) => {
    const w = await wear({ language });
    const { actions, choices, navigation, speech } = w.app;
    const all = [
      ...Object.values(actions),
      ...Object.values(choices).flatMap(({ open, options }) => [open, ...options]),
    ];
    let ran;
    for (const action of all) t.mock.method(action, 'run', () => (ran = action));
    for (const screen of LINKABLE) {
      navigation.go(screen);
      for (const action of all.filter(
        ({ on, when }) => on.includes(screen) && when?.() !== false,
      )) {
        ran = null;
        await w.say(render(action.label, speech.t));
        assert.equal(ran?.label, action.label, `${screen}: ${render(action.label, speech.t)}`);
      }
    }
  });
}
