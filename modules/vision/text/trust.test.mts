import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Shares } from './glance';
import { doubtCutWords, edgesCut, whyUnreadable } from './problems';
import type { Strip } from './strip';
import { type Cell, judgeRow } from './trust';

const PICTURE = { width: 640, height: 480 };

function stripAt(left: number, y: number, length: number, height = 20): Strip {
  const spine = [left, left + length].map((x) => ({ x, y, height }));
  return { spine, angle: 0, length, height, chance: 0.92, lightInk: -9 };
}

/** A letter is half a height wide. */
function cell(line: string, certainty = 0.99, chance = 0.92): Cell {
  const words = [...line.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
    text,
    chances: [...text].map(() => certainty ** (1 / text.length)),
    certainty,
    from: index / 2,
    to: (index + text.length) / 2,
  }));
  return { strip: { ...stripAt(100, 100, 10 * line.length), chance }, words };
}

test('an unsure price is named, without casting doubt on its item', () => {
  assert.deepEqual(judgeRow([cell('Sugar'), cell('2'), cell('₹38.00', 0.5)]), {
    text: 'Sugar 2 ₹38.00',
    doubtful: false,
    unclearNumbers: ['₹38.00'],
  });
});

test('unsure words make the line doubtful', () => {
  assert.equal(judgeRow([cell('after meals', 0.4)])?.doubtful, true);
});

test('cells that could not be read leave one gap', () => {
  assert.deepEqual(judgeRow([cell('Total'), cell('  '), cell('    ')]), {
    text: 'Total …',
    doubtful: true,
    unclearNumbers: [],
  });
});

test('clutter is passed over, alone or beside writing', () => {
  assert.equal(judgeRow([cell('lII', 0.3, 0.75)]), null);
  assert.equal(judgeRow([cell('Exit'), cell('lII', 0.3, 0.75)])?.text, 'Exit');
});

test('each edge that the writing touches is named', () => {
  const strips = [
    stripAt(0, 99, 200),
    stripAt(435, 99, 200),
    stripAt(99, 8, 200),
    stripAt(99, 465, 200),
    stripAt(30, 40, 580),
  ];
  assert.deepEqual(
    strips.map((strip) => edgesCut(strip, PICTURE).join()),
    ['left', 'right', 'top', 'bottom', ''],
  );
});

test('of two sure numbers, only the one at the edge is unclear', () => {
  const strip = stripAt(555, 99, 80);
  const words = doubtCutWords(cell('2 kg ₹24').words, strip, PICTURE);
  assert.deepEqual(judgeRow([{ strip, words }])?.unclearNumbers, ['₹24']);
});

test('an unread page is called small, blurred or unknown, and a scrap nothing', () => {
  const why = (length: number, height: number, unknown: number) =>
    whyUnreadable([stripAt(0, 0, length, height)], { unknown } as Shares);
  assert.deepEqual(
    [why(600, 7, 0), why(600, 20, 0), why(600, 20, 0.9), why(60, 20, 0)],
    ['small', 'blurred', 'unknown-script', null],
  );
});
