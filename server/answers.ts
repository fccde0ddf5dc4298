import type { Translate } from '@/i18n';
import { adviceFor } from '@/modes/read/aiming';
import { listThings } from '@/modes/things/sightings';
import type { LocalVision, Picture, Script, TextLine, TextSurvey } from '@/ports/vision';

import { GAP } from '../modules/vision/text/words';

const MOST_COMPARED_LINES = 20;
const MOST_QUOTED_LINES = 3;
/** A line is among the largest when it is this tall, as a share of the tallest. */
const LARGE = 0.7;

/** The reply is plain text, so a line carries its warnings in words, which no client can drop. */
function withWarnings({ text, doubtful, unclearNumbers }: TextLine, t: Translate): string {
  const numbers = unclearNumbers.map((number) => t('read.unclearNumber', { number }));
  return asSentences([...(doubtful ? [t('read.doubtful')] : []), text, ...numbers]);
}

function asSentences(parts: string[]): string {
  return parts.reduce((said, part) => `${said}${/[.!?।۔]$/.test(said) ? '' : '.'} ${part}`);
}

/** The picture's lines as they are to be spoken, or why there are none. */
export async function recognise(
  vision: LocalVision,
  picture: Picture,
  script: Script,
  t: Translate,
): Promise<string> {
  const survey = await vision.surveyText(picture, script);
  const advice = adviceFor(survey).map((key) => t(key));
  if (survey.found !== 'text')
    return (await vision.isDark(picture)) ? t('camera.dark') : asSentences(advice);
  const lines: string[] = [];
  for (let line; (line = await survey.nextLine());) lines.push(withWarnings(line, t));
  if (!lines.length) return t('read.noText');
  if (advice.length) lines.unshift(asSentences([advice[0], t('read.partial')]));
  return lines.join('\n');
}

async function largestLines(survey: TextSurvey): Promise<TextLine[]> {
  if (survey.found !== 'text') return [];
  // The survey's own boxes will not do: the largest may be an arrow or a logo.
  const lines: TextLine[] = [];
  for (let line; lines.length < MOST_COMPARED_LINES && (line = await survey.nextLine());)
    if (line.text !== GAP) lines.push(line);
  const sizeOf = ({ box: [, , width, height] }: TextLine) => Math.min(width, height);
  const least = LARGE * Math.max(...lines.map(sizeOf));
  return lines.filter((line) => sizeOf(line) >= least).slice(0, MOST_QUOTED_LINES);
}

/** What is there, where, and the largest words. No banknote: a value takes two frames to trust. */
export async function describe(
  vision: LocalVision,
  picture: Picture,
  t: Translate,
): Promise<string> {
  const parts = listThings(await vision.findObjects(picture), picture.width, t);
  const lines = await largestLines(await vision.surveyText(picture, 'auto'));
  if (lines.length) {
    const words = asSentences(lines.map((line) => withWarnings(line, t)));
    parts.push(t('describe.writing', { words }));
  }
  if (parts.length) return asSentences(parts);
  return t((await vision.isDark(picture)) ? 'camera.dark' : 'describe.nothing');
}
