import assert from 'node:assert/strict';
import { test } from 'node:test';

import { toUtterances } from './utterances';

const voices = (text, preferred) => toUtterances(text, preferred).map(({ language }) => language);

test('text takes the voice of its script, and the wearer’s own where two share one', () => {
  assert.deepEqual(voices('Total', 'hi'), ['en']);
  assert.deepEqual(voices('₹ 240', 'ta'), ['ta']);
  assert.deepEqual(voices('एकूण GST', 'mr'), ['mr']);
  assert.deepEqual(voices('कुल', 'ta'), ['hi']);
  assert.deepEqual(voices('ரவி का फ़ोन', 'hi'), ['ta', 'hi']);
});

test('long text is cut at sentences, and nothing is lost', () => {
  for (const text of ['यह एक छोटा वाक्य है। '.repeat(60), 'word '.repeat(300), 'x'.repeat(5000)]) {
    const pieces = toUtterances(text, 'hi').map((piece) => piece.text);
    assert.ok(pieces.every((piece) => piece.length <= 300));
    assert.equal(pieces.join('').replaceAll(' ', ''), text.replaceAll(' ', ''));
    assert.ok(pieces.every((piece) => piece.at(-1) === text.trim().at(-1)));
  }
});
