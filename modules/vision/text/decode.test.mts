import assert from 'node:assert/strict';
import { test } from 'node:test';

import { decodeLine } from './decode';
import { confidenceOf, textOf } from './words';

/** One character for each step, with "_" as the blank. */
function decode(steps: string, chances: Record<number, number> = {}) {
  const symbols = [...new Set(`_${steps}`)];
  const best = [...steps].map((symbol) => symbols.indexOf(symbol));
  const chance = best.map((_, step) => chances[step] ?? 1);
  return decodeLine(best, chance, ['', ...symbols.slice(1)], { from: 0, to: steps.length });
}

test('a held symbol counts once, unless a blank parts it', () => {
  assert.equal(textOf(decode(' _bbi_l_ll  _ 1_00_0 ')), 'bill 100');
});

test('a word knows its place on the line', () => {
  const places = decode('_ab_ _cc_').map(({ from, to }) => `${from}-${to}`);
  assert.deepEqual(places, ['1-3', '6-8']);
});

test('a symbol is as sure as its best step', () => {
  assert.equal(decode('77_', { 0: 0.5, 1: 0.75, 2: 0.5 })[0].certainty, 0.75);
});

test('a decimal point that was nearly seen makes the number uncertain', () => {
  const [number] = decode('36___92', { 3: 0.5 });
  assert.deepEqual([number.text, number.certainty], ['3692', 0.5]);
});

test('a word in another script leaves a gap, and lowers the confidence', () => {
  const words = decode('exit \ufffd');
  assert.deepEqual([textOf(words), confidenceOf(words)], ['exit …', 0.5]);
});

test('a capital I that looks like l is put right, and real words are left alone', () => {
  assert.equal(textOf(decode('ltem (lndia) ltd litre')), 'Item (India) ltd litre');
});

test('Urdu is turned into reading order, but not its numbers or Latin words', () => {
  const seen = (word: string) => [...word].reverse().join('');
  assert.equal(
    textOf(decode(`Big Shop ${seen('روپے')} 1,250.75 ${seen('قیمت')}`)),
    'قیمت 1,250.75 روپے Big Shop',
  );
});
