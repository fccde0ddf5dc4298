import { type Script, SCRIPTS } from '@/ports/vision';

import type { Glance, Shares } from './glance';
import { bestOf, ranked } from './lists';
import { type Recognise, recogniserFor } from './recognise';
import { type Strip, turnedOver } from './strip';
import { confidenceOf, countOf, type Word } from './words';

const OWN_LETTER = /(?!\p{Script=Latin})[\p{L}\p{M}]/gu;
/** A script is a candidate when this much of the page looks like it. */
const LEAST_SHARE = 0.08;
/** Beyond these, a glance is believed without asking a recogniser. */
const PLAIN_SHARE = 0.75;
const PLAINLY_UPRIGHT = 0.5;
const FEW_WORDS = { to: 10 };
const LEAST_LETTERS = 3;

/** Whether the strips are upside down, and what they look like when the right way up. */
export async function findWayUp(strips: Strip[], glance: Glance, recognise: Recognise) {
  const { asFound, turned } = await glance(strips);
  // Most writing is the same way up as the wearer.
  let upright = turned.upsideDown - asFound.upsideDown + 0.2 * Math.cos(strips[0].angle);
  const recogniser = recogniserFor(bestOf(SCRIPTS, (script) => asFound[script] + turned[script]));
  for (const strip of strips.slice(0, 2)) {
    if (Math.abs(upright) >= PLAINLY_UPRIGHT) break;
    upright += 2 * confidenceOf(await recognise(strip, recogniser, FEW_WORDS));
    upright -= 2 * confidenceOf(await recognise(turnedOver(strip), recogniser, FEW_WORDS));
  }
  return upright < 0
    ? { upsideDown: true, shares: turned }
    : { upsideDown: false, shares: asFound };
}

/** Any other script goes before Latin, which every recogniser reads too. */
export async function findScript(
  strips: Strip[],
  shares: Shares,
  wanted: Script | 'auto',
  recognise: Recognise,
): Promise<Script> {
  const others = SCRIPTS.filter((script) => script !== 'Latn' && shares[script] >= LEAST_SHARE);
  const plain = others.find((script) => shares[script] >= PLAIN_SHARE);
  // A wearer cannot see that this page is not in the script that they chose.
  if (wanted !== 'auto') return plain && shares[wanted] < LEAST_SHARE ? plain : wanted;
  if (plain) return plain;

  const tried: { script: Script; letters: number }[] = [{ script: 'Latn', letters: LEAST_LETTERS }];
  for (const script of ranked(others, (script) => shares[script]).slice(0, 3)) {
    const words: Word[] = [];
    for (const strip of strips)
      words.push(...(await recognise(strip, recogniserFor(script), FEW_WORDS)));
    const sure = words.filter(({ certainty }) => certainty > 0.5);
    tried.push({ script, letters: countOf(OWN_LETTER, sure) });
  }
  return bestOf(tried, ({ letters }) => letters).script;
}
