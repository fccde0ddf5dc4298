import { type Script, SCRIPTS } from '@/ports/vision';

import { countOf, lettersIn } from './decode';
import type { Recognise, Recogniser } from './recognise';
import { bestOf, type ScriptGuess, spanOf, type Strip, sumOf, turnedOver } from './strip';
import { SURE } from './trust';

const RECOGNISERS = SCRIPTS.filter((script) => script !== 'Latn');
const OWN_LETTER = /(?!\p{Script=Latin})[\p{L}\p{M}]/gu;
/** A script is tried when this much of the page looks like it. */
const LEAST_SHARE = 0.06;
const MOST_TRIED = 3;
const PLAINLY_UPRIGHT = 1;

export function shareOf(script: ScriptGuess, strips: Strip[]): number {
  return (
    sumOf(strips, (strip) => spanOf(strip) * (strip.scripts[script] ?? 0)) / sumOf(strips, spanOf)
  );
}

/** The recognisers worth trying, likeliest first. Latin alone calls for none. */
export function likelyRecognisers(page: Strip[]): Recogniser[] {
  return RECOGNISERS.filter((script) => shareOf(script, page) >= LEAST_SHARE)
    .sort((a, b) => shareOf(b, page) - shareOf(a, page))
    .slice(0, MOST_TRIED);
}

function bestExamples(script: Script, page: Strip[]): Strip[] {
  const worth = (strip: Strip) => Math.min(spanOf(strip), 8) * (0.1 + (strip.scripts[script] ?? 0));
  return [...page].sort((a, b) => worth(b) - worth(a)).slice(0, 2);
}

/** Turns a page over if it is upside down. The recogniser is asked only if the detector wavers. */
export async function rightWayUp(
  page: Strip[],
  recogniser: Recogniser,
  recognise: Recognise,
): Promise<Strip[]> {
  let upright = sumOf(page, (strip) => strip.upright * spanOf(strip)) / sumOf(page, spanOf);
  // Most writing is the same way up as the wearer.
  upright += 0.2 * Math.cos(page[0].angle);
  if (Math.abs(upright) < PLAINLY_UPRIGHT) {
    for (const strip of bestExamples(recogniser, page)) {
      const asFound = await recognise(strip, recogniser);
      const turned = await recognise(turnedOver(strip), recogniser);
      upright += 6 * (asFound.confidence - turned.confidence);
    }
  }
  return upright < 0 ? page.map(turnedOver) : page;
}

/** The detector proposes scripts, and a recogniser confirms one by reading its own letters. */
export async function findScript(page: Strip[], recognise: Recognise): Promise<Script> {
  const tried: { script: Script; confidence: number }[] = [{ script: 'Latn', confidence: 0.8 }];
  for (const script of likelyRecognisers(page)) {
    for (const strip of bestExamples(script, page)) {
      const { text, confidence } = await recognise(strip, script);
      if (countOf(OWN_LETTER, text) < Math.max(3, 0.2 * lettersIn(text))) continue;
      if (confidence >= SURE) return script;
      tried.push({ script, confidence });
    }
  }
  return bestOf(tried, ({ confidence }) => confidence).script;
}
