import type { Box, Edge, Script, TextLine, TextSurvey } from '@/ports/vision';

import type { Engine } from '../engine';
import type { Pixels } from '../host';
import { createCrop, CROPPER } from './crop';
import { DETECTOR, findStrips, idleRun } from './detect';
import { splitByAngle } from './flatten';
import { createGlance, IDENTIFIER } from './glance';
import type { Row } from './layout';
import { createPace, type Pace } from './pace';
import { openPage, type Page } from './page';
import { doubtCutWords, edgesCut } from './problems';
import { createRecognise, modelOf } from './recognise';
import { boxAround, outlineOf, type Size } from './strip';
import { type Cell, judgeRow } from './trust';
import { GAP } from './words';

export async function loadText(engine: Engine): Promise<void> {
  await Promise.all([DETECTOR, CROPPER, IDENTIFIER, modelOf('Deva')].map(engine.load));
}

function boxOf(row: Row, picture: Size): Box {
  return boxAround(
    row.flatMap((strip) => outlineOf(strip)),
    picture,
  );
}

async function locate(rows: Row[], picture: Size, pace: Pace) {
  const boxes: Box[] = [];
  const edges: Edge[] = [];
  for (const row of rows) {
    await pace();
    boxes.push(boxOf(row, picture));
    edges.push(...row.flatMap((strip) => edgesCut(strip, picture)));
  }
  return { boxes, cutOff: [...new Set(edges)] };
}

async function readRow(page: Page, row: Row, picture: Size): Promise<TextLine | null> {
  const cells: Cell[] = [];
  for (const strip of row) {
    cells.push({ strip, words: doubtCutWords(await page.read(strip), strip, picture) });
  }
  const verdict = judgeRow(cells);
  return verdict && { ...verdict, box: boxOf(row, picture) };
}

/** Gives the lines of one page after another. Illegible lines in succession make one gap. */
function createNextLine(first: Page, nextPage: () => Promise<Page | null>, picture: Size) {
  let page: Page | null = first;
  let last: TextLine | undefined;
  return async (): Promise<TextLine | null> => {
    for (; page; page = await nextPage()) {
      for (let row; (row = page.rows.shift());) {
        const line = await readRow(page, row, picture);
        if (line && (line.text !== GAP || last?.text !== GAP)) return (last = line);
      }
    }
    return null;
  };
}

export async function surveyText(
  engine: Engine,
  pixels: Pixels,
  wanted: Script | 'auto',
): Promise<TextSurvey> {
  const crop = createCrop(engine, pixels);
  const pace = createPace(() => idleRun(engine, pixels));
  const tools = {
    glance: createGlance(engine, crop),
    recognise: createRecognise(engine, crop),
    pace,
  };
  const unopened = splitByAngle(await findStrips(engine, pixels, pace));

  async function nextPage(script: Script): Promise<Page | null> {
    const strips = unopened.shift();
    if (!strips) return null;
    const page = await openPage(strips, script, tools);
    return 'rows' in page ? page : nextPage(script);
  }

  for (let strips; (strips = unopened.shift());) {
    const page = await openPage(strips, wanted, tools);
    if ('rows' in page) {
      const { script, rows } = page;
      const nextLine = createNextLine(page, () => nextPage(script), pixels);
      return { found: 'text', script, ...(await locate(rows, pixels, pace)), nextLine };
    }
    if (page.problem) {
      const rows = strips.map((strip) => [strip]);
      const { boxes } = await locate(rows, pixels, pace);
      return { found: 'unreadable', reason: page.problem, boxes };
    }
  }
  return { found: 'nothing' };
}
