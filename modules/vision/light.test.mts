import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Pixels } from './host';
import { isDark } from './light';

const [WIDTH, HEIGHT] = [640, 480];

/** An opaque grey frame, with a white square in its middle. */
function frame(grey: number, side = 0): Pixels {
  const rgba = new Uint8Array(4 * WIDTH * HEIGHT).fill(255);
  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++) {
      const at = 4 * (y * WIDTH + x);
      const reach = Math.max(Math.abs(x - WIDTH / 2), Math.abs(y - HEIGHT / 2));
      if (reach >= side / 2) rgba.fill(grey, at, at + 3);
    }
  }
  return { rgba, width: WIDTH, height: HEIGHT };
}

test('a nearly black frame is dark, and a dim one is not', () => {
  assert.equal(isDark(frame(12)), true);
  assert.equal(isDark(frame(45)), false);
});

test('a lone lamp leaves a frame dark, and a torchlit patch does not', () => {
  assert.equal(isDark(frame(5, 30)), true);
  assert.equal(isDark(frame(5, 140)), false);
});

test('a frame smaller than the grid is judged too', () => {
  assert.equal(isDark({ rgba: Uint8Array.of(0, 0, 200, 255), width: 1, height: 1 }), false);
});
