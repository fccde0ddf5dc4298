import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import type { Box } from '@/ports/vision';

import { tilesOver } from './tiles';

function encloses([left, top, width, height]: Box, [x, y, wide, high]: Box): boolean {
  return x >= left && y >= top && x + wide <= left + width && y + high <= top + height;
}

test('a 640×480 frame is one tile', () => {
  const frame: Box = [0, 0, 640, 480];
  assert.deepEqual(tilesOver({ width: 640, height: 480 }, [frame]), [{ own: frame, shown: frame }]);
});

test('each wanted pixel belongs to exactly one tile, and no tile leaves the picture', () => {
  const cuts = fc
    .array(fc.nat(3000), { minLength: 4, maxLength: 4 })
    .map((values) => values.sort((a, b) => a - b));
  const property = fc.property(cuts, cuts, ([left, x, right, lastX], [top, y, bottom, lastY]) => {
    const [width, height] = [lastX + 1, lastY + 1];
    const tiles = tilesOver({ width, height }, [[left, top, right - left + 1, bottom - top + 1]]);
    assert.equal(tiles.filter(({ own }) => encloses(own, [x, y, 1, 1])).length, 1);
    assert.ok(
      tiles.every(
        ({ own, shown }) => encloses(shown, own) && encloses([0, 0, width, height], shown),
      ),
    );
  });
  fc.assert(property, { seed: 1 });
});

test('one small label in a large frame costs one small tile', () => {
  assert.deepEqual(tilesOver({ width: 2592, height: 1944 }, [[100, 100, 200, 40]]), [
    { own: [96, 96, 224, 64], shown: [64, 64, 288, 128] },
  ]);
});
