import type { Script } from '@/ports/vision';

import type { Glance } from './glance';
import { findScript, findWayUp } from './identify';
import { readingOrder, type Row } from './layout';
import { ranked } from './lists';
import type { Pace } from './pace';
import { whyUnreadable } from './problems';
import { readStrip } from './read';
import { type Recognise, type Recogniser, recogniserFor } from './recognise';
import { evidenceOf, spanOf, type Strip, turnedOver } from './strip';
import { provesWriting, SURE } from './trust';
import { confidenceOf, type Read, type Word } from './words';

interface Tools {
  glance: Glance;
  recognise: Recognise;
  pace: Pace;
}

/** Writing that runs one way and has proved legible. */
export interface Page {
  script: Script;
  rows: Row[];
  read: Read;
}

/** So many of the longest strips speak for the page. */
const SAMPLED = 6;
/** An unsure reading is thrown away when less of its strip looks like a script being read. */
const LEAST_FAMILIAR = 0.1;
/** In line heights. */
const SHORTEST_GLANCE = 2.5;

/** Reads each strip only once. */
function createRead(own: Recogniser, { glance, recognise }: Tools): Read {
  const known = new Map<Strip, Word[]>();

  async function read(strip: Strip): Promise<Word[]> {
    const looks = async () => (await glance([strip])).asFound;
    let shares = own === 'Deva' ? undefined : await looks();
    const recognisers: Recogniser[] = shares ? [own, 'Deva'] : [own];
    if (shares && shares[own] < 0.2 * (shares.Latn + shares.Deva)) recognisers.reverse();
    const words = await readStrip(strip, recognisers, recognise);
    if (confidenceOf(words) >= SURE || spanOf(strip) < SHORTEST_GLANCE) return words;
    shares ??= await looks();
    return Math.max(shares[own], shares.Latn + shares.Deva) < LEAST_FAMILIAR ? [] : words;
  }

  return async (strip) => {
    const words = known.get(strip) ?? (await read(strip));
    known.set(strip, words);
    return words;
  };
}

/** Finds the strips' way up, script and order, or why none of the likeliest can be read. */
export async function openPage(
  found: Strip[],
  wanted: Script | 'auto',
  tools: Tools,
): Promise<Page | { problem: ReturnType<typeof whyUnreadable> }> {
  const { glance, recognise, pace } = tools;
  if (found.every((strip) => spanOf(strip) < 0.7)) return { problem: null };
  let strips = ranked(found, evidenceOf);
  const { upsideDown, shares } = await findWayUp(strips.slice(0, SAMPLED), glance, recognise);
  if (upsideDown) strips = strips.map(turnedOver);
  const sample = strips.slice(0, SAMPLED);
  const script = await findScript(sample, shares, wanted, recognise);
  const read = createRead(recogniserFor(script), tools);

  const rows = await readingOrder(strips, { rightToLeft: script === 'Arab', read }, pace);
  // The first row is wanted next anyway.
  for (const strip of [rows[0][0], ...sample]) {
    if (provesWriting(strip, await read(strip))) return { script, rows, read };
  }
  return { problem: whyUnreadable(strips, shares) };
}
