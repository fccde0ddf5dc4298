import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { distance } from 'fastest-levenshtein';
import sharp, { type Sharp } from 'sharp';

import { toPicture } from '@/glasses/picture';
import type { Script, TextLine } from '@/ports/vision';

import { PAGES } from '../../../dev/scenes/pages';
import { drawPage, fillPage } from '../../../scripts/bench/textPages';
import { createLocalVision } from '..';
import { createNodeHost } from '../nodeHost';

const vision = createLocalVision(createNodeHost());

function scene(name: string): Buffer {
  return readFileSync(new URL(`../../../dev/scenes/${name}.jpg`, import.meta.url));
}

function changed(name: string, change: (picture: Sharp) => Sharp): Promise<Buffer> {
  return change(sharp(scene(name)))
    .jpeg()
    .toBuffer();
}

async function read(jpeg: Buffer, script: Script | 'auto' = 'auto') {
  const survey = await vision.surveyText(toPicture(jpeg), script);
  assert.equal(survey.found, 'text');
  const lines: TextLine[] = [];
  for (let line; (line = await survey.nextLine());) lines.push(line);
  return { ...survey, lines, texts: lines.map(({ text }) => text) };
}

async function problemWith(jpeg: Buffer): Promise<string> {
  const survey = await vision.surveyText(toPicture(jpeg), 'auto');
  return survey.found === 'unreadable' ? survey.reason : survey.found;
}

function assertClose(read: string[], printed: string[], share = 0.02): void {
  const [got, want] = [read.join('\n'), printed.join('\n')];
  assert.ok(distance(got, want) <= share * want.length, got);
}

for (const [name, page] of Object.entries(PAGES)) {
  test(`${name} is read in order, in a script found from the picture`, async () => {
    const { script, texts, lines, cutOff } = await read(scene(name));
    assertClose(texts, page.lines, 0.01);
    assert.deepEqual([script, cutOff], [page.script, []]);
    assert.ok(lines.every(({ doubtful }) => !doubtful));
  });
}

for (const angle of [90, 180, 270]) {
  test(`a Hindi page turned by ${angle}° is read`, async () => {
    const { texts } = await read(await changed('hindi-page', (page) => page.rotate(angle)));
    assertClose(texts, PAGES['hindi-page'].lines);
  });
}

test('₹ is read as itself, and every price exactly', async () => {
  assert.deepEqual((await read(scene('bill'))).texts, PAGES.bill.lines);
  const prices = ['₹443.00', '₹7.25', '₹2,277.70', '₹35'];
  for (const [language, item] of [
    ['eng', 'Sugar'],
    ['hin', 'चीनी'],
  ] as const) {
    const rows = prices.map((price) => `${item} ${price}`);
    const { texts } = await read(await drawPage(rows, { language, width: 640, em: 22, tilt: 4 }));
    assert.deepEqual(texts, rows);
  }
});

for (const language of ['eng', 'hin'] as const) {
  test(`type of 14 px per em in a 2592×1944 frame has at most 3% errors (${language})`, async () => {
    const print = { language, width: 2592, em: 14, tilt: -3 };
    const rows = fillPage(print).slice(0, 24);
    assertClose((await read(await drawPage(rows, print))).texts, rows, 0.03);
  });
}

test('letters a third as high as the frame are read', async () => {
  const sign = await drawPage(['EXIT'], { language: 'eng', width: 640, em: 220, tilt: 2 });
  assert.deepEqual((await read(sign)).texts, ['EXIT']);
});

test('one small line alone in a 2592×1944 frame is found', async () => {
  const label = await drawPage(['Exp. 04/2028'], { language: 'eng', width: 2592, em: 11, tilt: 2 });
  assert.deepEqual((await read(label)).texts, ['Exp. 04/2028']);
});

test('a bus number of two digits is read', async () => {
  const sign = await drawPage(['42'], { language: 'eng', width: 640, em: 120, tilt: 3 });
  assert.deepEqual((await read(sign)).texts, ['42']);
});

test('a scene without writing gives nothing', async () => {
  for (const name of ['cat', 'cup', 'wall', 'dark'])
    assert.equal(await problemWith(scene(name)), 'nothing', name);
  assert.equal(await problemWith(await changed('bill', (bill) => bill.resize(1, 1))), 'nothing');
});

test('print that is too small or blurred is reported, not read', async () => {
  assert.equal(await problemWith(await changed('hindi-page', (page) => page.resize(130))), 'small');
  assert.equal(
    await problemWith(await changed('english-page', (page) => page.blur(4.5))),
    'blurred',
  );
});

test('prices at the edge are unclear, and the edge is named', async () => {
  const left = { left: 0, top: 0, width: 474, height: 480 };
  const { cutOff, lines } = await read(await changed('bill', (bill) => bill.extract(left)));
  assert.deepEqual(cutOff, ['right']);
  assert.deepEqual(
    lines.map((line) => line.unclearNumbers.length),
    [0, 1, 1, 1, 1, 1, 1],
  );
});

test('a smudged line is not passed over in silence', async () => {
  const area = { left: 60, top: 235, width: 520, height: 40 };
  const input = await changed('english-page', (page) => page.extract(area).blur(4));
  const { lines } = await read(
    await changed('english-page', (page) => page.composite([{ input, ...area }])),
  );
  assert.deepEqual(
    lines.map(({ doubtful }) => doubtful),
    [false, false, false, true, false, false, false],
  );
});

test('a page plainly in another script than the chosen one is named for what it is', async () => {
  assert.equal((await read(scene('tamil-page'), 'Deva')).script, 'Taml');
});
