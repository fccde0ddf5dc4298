import assert from 'node:assert/strict';
import { test } from 'node:test';

import { vote } from './vote';
import { textOf, type Word } from './words';

/** Each word lies where it stands in the string. */
function reading(line: string, certainty = 0.75): Word[] {
  return [...line.matchAll(/\S+/g)].map(({ 0: text, index: from }) => ({
    text,
    chances: [certainty],
    certainty,
    from,
    to: from + text.length,
  }));
}

test('three readings with one mistake each make one without', () => {
  const lines = ['tcke two daily', 'take tvo daily', 'take two dai1y'];
  assert.equal(textOf(vote(lines.map((line) => reading(line)))), 'take two daily');
});

test('a disputed number loses certainty, and an agreed word keeps it', () => {
  const words = vote(['Total 38.00', 'Total 88.00', 'Total 38.00'].map((line) => reading(line)));
  assert.deepEqual(
    words.map(({ certainty }) => certainty),
    [0.75, 0.5],
  );
});

test('one sure reading beats two guesses', () => {
  assert.equal(
    textOf(vote([reading('rnilk', 0.2), reading('rnilk', 0.2), reading('milk')])),
    'milk',
  );
});

test('a lost space and a stray mark are outvoted', () => {
  const lines = ['along  day |', 'a long day', 'a long day'];
  assert.equal(textOf(vote(lines.map((line) => reading(line)))), 'a long day');
});
