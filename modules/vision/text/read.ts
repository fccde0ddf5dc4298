import { lettersIn, type Reading } from './decode';
import type { Framing, Recognise, Recogniser } from './recognise';
import { bestOf, type Strip } from './strip';
import { SURE } from './trust';

const SECOND_TRIES: Partial<Framing>[] = [
  { tall: 1.2, margin: 0.25, stretch: 1.25 },
  { tall: 1.65, stretch: 1.1 },
];
/** Beyond these log odds, the detector is believed on which colour is the ink. */
const PLAIN_INK = 3;

/** Reads a strip, and tries other recognisers and framings for as long as it is unsure. */
export async function readStrip(
  strip: Strip,
  own: Recogniser,
  recognise: Recognise,
): Promise<Reading> {
  const looksLatin = (strip.scripts.Latn ?? 0) > 0.9;
  const tries: (Reading & { recogniser: Recogniser })[] = [];
  // A reading that drops the hard letters is confident, but no better.
  const best = () =>
    bestOf(tries, ({ text, confidence }) => confidence + 0.1 * Math.log(1 + lettersIn(text)));

  for (const recogniser of new Set<Recogniser>([looksLatin ? 'Deva' : own, own, 'Deva'])) {
    tries.push({ ...(await recognise(strip, recogniser)), recogniser });
    if (best().confidence >= SURE) return best();
  }
  const { recogniser } = best();
  const otherInk = Math.abs(strip.lightInk) < PLAIN_INK ? [{ negative: true }] : [];
  for (const framing of [...otherInk, ...SECOND_TRIES]) {
    tries.push({ ...(await recognise(strip, recogniser, framing)), recogniser });
    if (best().confidence >= SURE) break;
  }
  return best();
}
