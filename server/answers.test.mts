import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createI18n } from '@/i18n';

import { cannedObject, createCannedVision } from '../dev/standIns/cannedVision';
import { createManualClock } from '../dev/standIns/manualClock';
import { describe, recognise } from './answers';

const PICTURE = { jpeg: new Uint8Array(), width: 640, height: 480 };
const t = createI18n().getFixedT('en');

function seeing(view) {
  const vision = createCannedVision(createManualClock());
  vision.show(view);
  return vision.port;
}

const read = (view) => recognise(seeing(view), PICTURE, 'Taml', t);
const described = (view) => describe(seeing(view), PICTURE, t);

test('each warning stays on the line that it is about', async () => {
  const lines = [
    'Syrup',
    { text: 'Shake well', doubtful: true },
    { text: 'Take 15 ml', unclearNumbers: ['15'] },
  ];
  assert.deepEqual((await read({ lines })).split('\n'), [
    'Syrup',
    'This part is unclear. Shake well',
    'Take 15 ml. The number 15 is unclear.',
  ]);
});

test('part of a page is not passed off as the whole', async () => {
  assert.equal(
    await read({ lines: ['Syrup'], cutOff: ['bottom'] }),
    'the bottom is cut off. Reading the part that I can see.\nSyrup',
  );
});

test('writing that cannot be read is answered with the reason', async () => {
  assert.match(await read({ unreadable: 'small' }), /^move closer/);
  assert.match(await read({ unreadable: 'blurred' }), /^hold still/);
  assert.equal(await read({ unreadable: 'unknown-script' }), t('read.unknownScript'));
});

test('darkness is named, unless a lit sign can be read in it', async () => {
  assert.equal(await read({ dark: true }), 'too dark');
  assert.equal(await described({ dark: true }), 'too dark');
  assert.equal(await read({ dark: true, lines: ['Exit'] }), 'Exit');
  assert.equal(await described({ dark: true, lines: ['Exit'] }), 'The writing says: Exit');
});

test('a description has the sure things, their places, and the largest words with their doubts', async () => {
  const objects = [
    cannedObject('cup', 0.9, [0, 0, 100, 100]),
    cannedObject('chair', 0.9),
    cannedObject('dog', 0.5),
  ];
  const lines = [
    { text: 'small print', box: [0, 0, 300, 12] },
    { text: 'Platform 3', box: [0, 50, 300, 60], unclearNumbers: ['3'] },
  ];
  assert.equal(
    await described({ objects, lines }),
    'chair, ahead. cup, on the left. The writing says: Platform 3. The number 3 is unclear.',
  );
  assert.equal(await described({}), t('describe.nothing'));
});
