import type { MessageKey } from '@/i18n';
import type { FoundFace } from '@/ports/vision';

import type { Run, RunParts } from '../run';
import { isSameFace, toStored } from './matching';

const FRAMES = { least: 3, most: 5 };
const GIVE_UP_MS = 60_000;
const ADVICE_REPEAT_MS = 6000;

function faultIn(faces: FoundFace[]): MessageKey | null {
  if (!faces.length) return 'enrol.noFace';
  if (faces.length > 1) return 'enrol.manyFaces';
  return faces[0].tooFar ? 'enrol.closer' : null;
}

/** Guides the wearer through three to five pictures of one face, or gives the reason for failing. */
export async function takePortraits(
  { ports: { clock, vision }, stores, t, camera }: RunParts,
  run: Run,
): Promise<number[][] | MessageKey> {
  let taken: number[][] = [];
  let advice = { key: '', at: -Infinity };
  let failure: MessageKey = 'enrol.gaveUp';
  let timeIsUp = false;
  const wanted = () => (camera.isSlow() ? FRAMES.least : FRAMES.most);
  const showProgress = () =>
    stores.mode.setState({
      enrolled: { taken: taken.length, wanted: Math.max(wanted(), taken.length) },
    });

  function advise(key: MessageKey): void {
    if (key === advice.key && clock.now() - advice.at < ADVICE_REPEAT_MS) return;
    advice = { key, at: clock.now() };
    // A blurred face counts as too far, so both cures are given.
    void run.say([t(key), key === 'enrol.closer' && t('aim.still')], { topic: 'advice' });
  }

  showProgress();
  void run.say(t('enrol.start'));
  await run.prepare('faces');
  const watching = run.watch(async (picture) => {
    const faces = await run.guard(vision.findFaces(picture));
    if (timeIsUp) return true;
    run.show(
      picture,
      faces.map(({ box }) => ({ box })),
    );
    const fault = faultIn(faces);
    if (fault) return advise(fault);
    const [{ embedding }] = faces;
    if (!embedding) {
      failure = 'faces.noModel';
      return true;
    }
    const same = !taken.length || isSameFace(embedding, taken);
    taken = same ? [...taken, toStored(embedding)] : [];
    showProgress();
    // Waiting for the words also spaces the pictures out, so that they differ a little.
    await run.say(
      same
        ? t('enrol.progress', { taken: taken.length, wanted: Math.max(wanted(), taken.length) })
        : t('enrol.different'),
      { topic: 'advice' },
    );
    return taken.length >= wanted();
  });
  await Promise.race([watching, run.pause(GIVE_UP_MS)]);
  timeIsUp = true;
  return taken.length >= FRAMES.least ? taken : failure;
}
