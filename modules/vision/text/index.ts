import type { Script, TextLine, TextSurvey } from '@/ports/vision';

import type { Engine } from '../engine';
import type { Pixels } from '../host';
import { countOf, lettersIn, type Reading } from './decode';
import { DETECTOR, findStrips } from './detect';
import { splitByAngle } from './flatten';
import { findScript, likelyRecognisers, rightWayUp } from './identify';
import { readingOrder, type Row } from './layout';
import { edgesCut, plainWriting, whyUnreadable } from './problems';
import { readStrip } from './read';
import { createRecognise, CROPPER, modelOf } from './recognise';
import { boxAround, edgesOf, spanOf, type Strip } from './strip';
import { isDoubtful, isWorthSaying, provesWriting } from './trust';

export async function loadText(engine: Engine): Promise<void> {
  await Promise.all([DETECTOR, CROPPER, modelOf('Deva')].map(engine.load));
}

export async function surveyText(
  engine: Engine,
  pixels: Pixels,
  wanted: Script | 'auto',
): Promise<TextSurvey> {
  const recognise = createRecognise(engine, pixels);
  const boxOf = (...strips: Strip[]) =>
    boxAround(
      strips.flatMap((s) => edgesOf(s).flat()),
      pixels,
    );
  const pages: Strip[][] = [];
  for (const page of splitByAngle(await findStrips(engine, pixels))) {
    const guess = wanted === 'auto' ? likelyRecognisers(page)[0] : wanted;
    pages.push(await rightWayUp(page, !guess || guess === 'Latn' ? 'Deva' : guess, recognise));
  }
  const strips = pages.flat();
  const script = wanted === 'auto' ? await findScript(strips, recognise) : wanted;
  const recogniser = script === 'Latn' ? 'Deva' : script;
  const read = (strip: Strip) => readStrip(strip, recogniser, recognise);
  const rows: Row[] = [];
  for (const page of pages) {
    const order = await readingOrder(page, {
      rightToLeft: script === 'Arab',
      async isFigures(strip) {
        const { text } = await recognise(strip, recogniser);
        return countOf(/\p{Nd}/gu, text) > 0.3 * lettersIn(text);
      },
    });
    for (const strip of [
      order[0][0],
      ...[...page].sort((a, b) => b.length * b.chance - a.length * a.chance).slice(0, 5),
    ]) {
      if (spanOf(strip) < 1 || !provesWriting(await read(strip))) continue;
      rows.push(...order);
      break;
    }
  }
  const plain = plainWriting(strips);
  if (rows.length === 0) {
    const reason = whyUnreadable(plain);
    return reason
      ? { found: 'unreadable', reason, boxes: plain.map((s) => boxOf(s)) }
      : { found: 'nothing' };
  }
  const boxes = rows.map((row) => boxOf(...row));
  async function nextLine(): Promise<TextLine | null> {
    for (let row = rows.shift(); row; row = rows.shift()) {
      const readings: Reading[] = [];
      for (const strip of row) readings.push(await read(strip));
      const said = readings.filter(isWorthSaying);
      if (said.length === 0) continue;
      return {
        text: said.map(({ text }) => text).join(' '),
        box: boxOf(...row),
        doubtful: said.some(isDoubtful),
        unclearNumbers: said.flatMap(({ unclearNumbers }) => unclearNumbers),
      };
    }
    return null;
  }
  return { found: 'text', script, boxes, cutOff: edgesCut(plain, pixels), nextLine };
}
