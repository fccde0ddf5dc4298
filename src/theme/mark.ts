/** The mark is drawn in a square of this side. */
export const MARK_SIDE = 100;

/** The same in every theme: the disc gives the dark head a ground of its own. */
export const MARK_INKS = { accent: '#82a6ff', navy: '#080a0f', yellow: '#ffd84a' };

export type MarkInk = keyof typeof MARK_INKS;

function circle(x: number, y: number, radius: number): string {
  const half = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${half} ${2 * radius} 0${half} ${-2 * radius} 0Z`;
}

/** A myna's head with its beak open, from back to front. */
export const MARK_SHAPES: { part: string; ink: MarkInk; path: string }[] = [
  { part: 'disc', ink: 'accent', path: circle(50, 50, 50) },
  {
    part: 'head',
    ink: 'navy',
    path: 'M12.3 76.4C17 69 18.5 60 20 50C22.5 33 33 22 47.5 22C58.5 22 67 28.5 69.5 38L68 56C63.5 60.5 63.5 67 65.5 74C67.3 80 68.5 85.5 68.7 92A46 46 0 0 1 12.3 76.4Z',
  },
  {
    part: 'beak',
    ink: 'yellow',
    path: 'M69.5 38C78.5 38 86.5 41 92 46L72 48.5L87.5 53C81.5 55.5 74.5 56.5 68 56L60.5 49.5Z',
  },
  {
    part: 'eye patch',
    ink: 'yellow',
    path: 'M57.5 40C57.5 45 53.5 48 48.5 48C43 48 37 46.5 31.5 43.5C37.5 41.5 42 33 50.5 33C54.5 33 57.5 36 57.5 40Z',
  },
  { part: 'eye', ink: 'navy', path: circle(50.2, 40.3, 4) },
];
