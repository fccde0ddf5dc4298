import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PALETTES } from './palettes';

/** WCAG's ratio. */
function contrast(...colours) {
  const [darker, lighter] = colours
    .map((hex) => {
      const [r, g, b] = hex.match(/\w\w/g).map((pair) => {
        const value = parseInt(pair, 16) / 255;
        return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
      });
      return 0.2126 * r + 0.7152 * g + 0.0722 * b;
    })
    .sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const SURFACES = ['ground', 'bar', 'card', 'tint'];

for (const [theme, palette] of Object.entries(PALETTES)) {
  test(`${theme}: text is at least 7:1 and borders 3:1 on every surface`, () => {
    for (const [inks, grounds, least] of [
      [['text', 'quiet', 'accent', 'warning'], SURFACES, 7],
      [['onFill'], ['accent', 'warning'], 7],
      [['border'], SURFACES, 3],
    ]) {
      for (const ink of inks)
        for (const ground of grounds)
          assert.ok(contrast(palette[ink], palette[ground]) >= least, `${ink} on ${ground}`);
    }
  });
}
