import type { Pixels } from './host';

const COLUMNS = 24;
const ROWS = 18;
/** Out of 255. Under this, little is left but the sensor's noise. */
const LIT = 28;
/** A note under a torch in a dark room can be read; a lone indicator lamp lights nothing. */
const FEWEST_LIT = 9;

/** Whether a frame is too dark to use, judged from a sparse grid of its pixels. */
export function isDark({ rgba, width, height }: Pixels): boolean {
  let lit = 0;
  for (let row = 0; row < ROWS; row++) {
    const y = Math.floor(((row + 0.5) * height) / ROWS);
    for (let column = 0; column < COLUMNS; column++) {
      const at = 4 * (y * width + Math.floor(((column + 0.5) * width) / COLUMNS));
      if (Math.max(rgba[at], rgba[at + 1], rgba[at + 2]) >= LIT) lit++;
    }
  }
  return lit < FEWEST_LIT;
}
