import assert from 'node:assert/strict';
import { test } from 'node:test';

import { wear } from './wearer.mts';

const LINES = ['The first line of the page', 'The second line of the page', 'The third line'];
const TAMIL = { script: 'Taml', lines: ['நூலக அறிவிப்பு'] };
const ENDPOINT = { endpoint: 'https://myna.example' };

async function reading(view = { lines: LINES }, options) {
  const w = await wear(options);
  w.vision.show(view);
  await w.say('read');
  return w;
}

test('a page is read in order and saved', async () => {
  const w = await reading();
  assert.deepEqual(await w.during(15_000), [...LINES, 'End of text.']);
  const [{ kind, content, lang }] = w.stores.history.all();
  assert.deepEqual([kind, content, lang], ['text', LINES.join('\n'), 'en-IN']);
});

test('the first line is spoken while the rest is still being recognised', async () => {
  const w = await reading(undefined, { standIns: { vision: { delayMs: 3000 } } });
  await w.heard(LINES[0]);
  assert.equal(w.stores.reading.getState().lines.length, 1);
  assert.deepEqual(await w.during(20_000), [...LINES.slice(1), 'End of text.']);
});

test('an obstacle cuts in, and the reading resumes at the cut line', async () => {
  const w = await reading();
  await w.heard(LINES[1]);
  assert.deepEqual(await w.during(9000, () => w.glasses.obstacle('pole', 80)), [
    'pole, near',
    ...LINES.slice(1),
    'End of text.',
  ]);
});

test('pause is heard over the reading; then the lines can be stepped and repeated', async () => {
  const w = await reading();
  await w.heard(LINES[0]);
  assert.deepEqual(await w.during(9000, () => w.recogniser.say('pause')), []);
  for (const [command, ...expected] of [
    ['previous line', 'This is the first line.'],
    ['next line', LINES[1]],
    ['repeat', LINES[1]],
    ['faster', 'Speed 1.25'],
    ['resume', LINES[1], LINES[2], 'End of text.'],
    ['repeat', ...LINES, 'End of text.'],
  ]) {
    assert.deepEqual(await w.during(9000, () => w.say(command)), expected, command);
  }
  assert.equal(w.speaker.getState().transcript.at(-1).rate, 1.25);
});

test('the app does not obey the words that it reads', async () => {
  const w = await reading({ lines: ['Stop. Call Ravi', 'The end'] });
  await w.heard('Stop. Call Ravi');
  w.recogniser.say('stop');
  w.recogniser.say('call Ravi');
  await w.heard('End of text.');
  assert.deepEqual(w.phone.getState().dialled, []);
});

test('each line is spoken in the voice of its script, and a missing voice is said', async () => {
  const w = await reading(
    { script: 'Deva', lines: ['नमस्ते', 'Welcome'] },
    { standIns: { speaker: { voices: ['en'] } } },
  );
  await w.heard(/no Hindi voice/);
  assert.equal((await w.heard('नमस्ते')).language, 'hi');
  assert.equal((await w.heard('Welcome')).language, 'en');
});

test('no text gives "no text found", a few more tries, and nothing in History', async () => {
  const w = await reading({});
  assert.deepEqual(await w.during(30_000), [
    'no text found',
    'Hold the page in front of your face.',
    'Say try again when you are ready.',
  ]);
  assert.deepEqual(w.stores.history.all(), []);
});

for (const [view, ...advice] of [
  [{ dark: true }, 'too dark'],
  [{ unreadable: 'small' }, 'move closer'],
  [{ unreadable: 'blurred' }, 'hold still'],
  [{ lines: LINES, cutOff: ['left'] }, 'move left'],
  [{ lines: LINES, cutOff: ['bottom'] }, 'the bottom is cut off', 'look down'],
]) {
  test(`"${advice[0]}" is followed by another capture`, async () => {
    const w = await reading(view);
    for (const words of advice) await w.heard(words);
    w.vision.show({ lines: ['Well aimed'] });
    await w.heard('Well aimed');
  });
}

test('a page larger than the view is read as far as it is seen', async () => {
  const w = await reading({ lines: LINES, cutOff: ['top', 'bottom'] });
  await w.heard('Reading the part that I can see.');
  await w.heard(LINES[0]);
});

test('doubt is spoken, also when the reading is heard again from History', async () => {
  const w = await reading({
    lines: [{ text: 'Take 25 mg', doubtful: true, unclearNumbers: ['25'] }],
  });
  const expected = [
    'This part is unclear.',
    'Take 25 mg',
    'The number 25 is unclear.',
    'End of text.',
  ];
  assert.deepEqual(await w.during(9000), expected);
  await w.say('history', 'repeat');
  assert.deepEqual(await w.during(9000), expected);
});

test('offline, another script "needs internet"; a yes reads it here and is remembered', async () => {
  const w = await reading(TAMIL, { settings: ENDPOINT, standIns: { watches: { online: false } } });
  await w.heard('this script needs internet');
  await w.say('yes');
  assert.equal((await w.heard(TAMIL.lines[0])).language, 'ta');
  await w.heard('End of text.');
  assert.deepEqual(await w.during(9000, () => w.say('read')), [
    'Read',
    TAMIL.lines[0],
    'End of text.',
  ]);
  assert.deepEqual(w.remote.getState().calls, []);
});

test('an automatically found script is sent only after a yes', async () => {
  const w = await reading(TAMIL, { settings: ENDPOINT });
  await w.heard(/Send the picture/);
  await w.quiet();
  assert.deepEqual(w.remote.getState().calls, []);
  await w.say('yes');
  await w.heard('வணக்கம்');
  assert.deepEqual(
    w.remote.getState().calls.map(({ script }) => script),
    ['Taml'],
  );
});

for (const [behaviour, reason] of [
  ['slow', /took too long/],
  ['failing', /no answer/],
]) {
  test(`a ${behaviour} endpoint gives "this script needs internet" and the reason, after one attempt`, async () => {
    const w = await reading(TAMIL, {
      settings: { ...ENDPOINT, readingScript: 'Taml' },
      standIns: { remote: { behaviour } },
    });
    await w.heard('this script needs internet', 8300);
    await w.heard(reason);
    await w.clock.advance(90_000);
    assert.equal(w.remote.getState().calls.length, 1);
    assert.ok(!w.speaker.said().includes('வணக்கம்'));
  });
}
