import type { MessageKey } from '@/i18n';
import { localeOf } from '@/i18n/languages';
import { languageFor } from '@/i18n/scripts';
import type { Picture, Script } from '@/ports/vision';
import type { ReadingLine } from '@/stores/mode';
import type { Dialogue } from '@/voice/dialogue';

import type { Remote } from '../remote';
import type { Run, RunParts } from '../run';
import type { Switchboard } from '../switchboard';
import { adviceFor } from './aiming';
import { isAlwaysOnPhone, readOtherScript } from './otherScripts';
import type { Player } from './player';

const CAPTURES = 4;
/** Time for the wearer to follow the advice. */
const AIM_MS = 1200;

type Parts = RunParts & { remote: Remote; dialogue: Dialogue; player: Player };

async function read(parts: Parts, run: Run, chosen: Script | 'auto'): Promise<void> {
  const { ports, stores, t, camera, player } = parts;

  let lastAdvice: MessageKey[] = [];

  async function readOut(
    script: Script,
    nextLine: () => Promise<ReadingLine | null | undefined>,
  ): Promise<void> {
    const language = languageFor(script, stores.language.getState().chosen);
    const lines: ReadingLine[] = [];

    function save(): void {
      const text = lines.map((line) => line.text).join('\n');
      const doubts = lines.map(({ doubtful, unclearNumbers }) => ({ doubtful, unclearNumbers }));
      if (text) stores.history.record('text', text, localeOf(language), doubts);
      run.signal.removeEventListener('abort', save);
    }

    run.signal.addEventListener('abort', save);
    player.open(language);
    for (let line; (line = await run.guard(nextLine()));) {
      lines.push(line);
      player.add(line);
    }
    player.finish();
    save();
    if (!lines.length) void run.say(t('read.noText'));
  }

  /** False when the matter is settled without the phone's own recogniser. */
  async function phoneMayRead(picture: Picture, script: Script): Promise<boolean> {
    if (isAlwaysOnPhone(script)) return true;
    const outcome = await readOtherScript(parts, run, picture, script, script === chosen);
    if (outcome === 'phone') return true;
    if (outcome === 'nobody') void run.say(t('read.tryAgain'));
    else {
      const lines = outcome.text.split(/\s*\n\s*/).map((text) => ({ text }));
      await readOut(script, async () => lines.shift());
    }
    return false;
  }

  /** Reads the picture if it can; otherwise returns advice for the next one. */
  async function tryPicture(picture: Picture, isLast: boolean): Promise<MessageKey[] | void> {
    run.show(picture);

    const survey = await run.guard(ports.vision.surveyText(picture, chosen));
    if (survey.found !== 'nothing')
      run.show(
        picture,
        survey.boxes.map((box) => ({ box })),
      );
    const advice = adviceFor(survey);
    // A lit sign at night is a dark picture with good text in it.
    if (survey.found !== 'text')
      return (await run.guard(ports.vision.isDark(picture))) ? ['camera.dark'] : advice;
    // If the same advice has not helped, the page is larger than the view: read what there is.
    if (advice.length && !isLast && advice[0] !== lastAdvice[0]) return advice;
    if (!(await phoneMayRead(picture, survey.script))) return;
    if (advice.length) void run.say(t('read.partial'));
    await readOut(survey.script, () => survey.nextLine());
  }

  run.signal.addEventListener('abort', player.close);
  if (camera.isSlow()) void run.say(t('aim.still'));
  await run.prepare('text');
  for (let capture = 1; capture <= CAPTURES; capture++) {
    const advice = await tryPicture(await run.picture(), capture === CAPTURES).catch(
      (): MessageKey[] => {
        player.close();
        return ['camera.unusable'];
      },
    );
    if (!advice) return;
    if (advice[0] !== lastAdvice[0]) await run.say(advice.map((key) => t(key)));
    lastAdvice = advice;
    await run.pause(AIM_MS);
  }
  void run.say(t('read.tryAgain'));
}

export function createRead(parts: Parts, switchboard: Switchboard) {
  const startIn = (script: Script | 'auto') =>
    switchboard.start('read', (run) => read(parts, run, script));
  return { startIn, start: () => startIn(parts.stores.settings.getState().readingScript) };
}
