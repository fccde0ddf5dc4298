import assert from 'node:assert/strict';
import { test } from 'node:test';

import { groupRuns, type Run } from './runs';
import { traceStrip } from './trace';

function runAt(x: number, y: number, length: number): Run {
  return { x, y, length, chance: 0.9, height: 10, axisX: 1, axisY: 0, lightInk: -5 };
}

test('runs are grouped if they share a side, even when they meet only lower down', async () => {
  const map = ['aa.aaa..b', '.a..a...b', '.aaaa.cc.', '.....d...'];
  const runs = map.flatMap((row, y) =>
    [...row.matchAll(/\w{1,2}/g)].map(({ 0: cells, index }) => runAt(index, y, cells.length)),
  );
  const groups = await groupRuns(runs, async () => {});
  const names = groups.map((group) => group.map(({ x, y }) => map[y][x]).join(''));
  assert.deepEqual(names, ['aaaaaaa', 'bb', 'c', 'd']);
});

test('the spine follows a line on a curled page to within a tenth of its height', () => {
  const middle = (x: number) => 50 + (x - 150) ** 2 / 1500;
  const runs = Array.from({ length: 38 }, (_, at) => 8 * at).flatMap((x) =>
    [-2, -1, 0, 1].map((row) => runAt(x, Math.round(middle(x + 4)) + row, 8)),
  );
  const strip = traceStrip(runs, 1);
  assert.equal(Math.round(strip.height), 10);
  assert.ok(strip.spine[0].x < 0 && strip.spine.at(-1)!.x > 304);
  for (const { x, y } of strip.spine) assert.ok(Math.abs(y - middle(x)) < 1, `${y} at ${x}`);
});
