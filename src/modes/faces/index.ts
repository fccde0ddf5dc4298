import { type Phrase, render, type Translate } from '@/i18n';
import type { Picture } from '@/ports/vision';
import type { Basics } from '@/speech';
import type { FacePerson } from '@/stores/records';

import { positionOf } from '../position';
import type { Run } from '../run';
import type { Switchboard } from '../switchboard';
import { createCompanyTracker } from './company';
import { identify } from './matching';

const COUNT_WORDS = ['none', 'one', 'two', 'three', 'four', 'five'] as const;

function countOf(faces: number, t: Translate): string {
  return t(`faces.count.${COUNT_WORDS[faces] ?? 'more'}`, { faces });
}

/** Embeddings from another model would match anyone or no one. */
export function recognisable({ ports, stores }: Pick<Basics, 'ports' | 'stores'>): FacePerson[] {
  return stores.people.all().filter(({ model }) => model === ports.vision.faceModel);
}

async function watchFaces(parts: Basics, run: Run): Promise<void> {
  const { ports, stores, t } = parts;
  let hasChanged = createCompanyTracker();
  let mustSpeak = true;
  let toldNoModel = false;

  if (recognisable(parts).length < stores.people.all().length) void run.say(t('faces.outdated'));

  async function study(picture: Picture): Promise<void> {
    const faces = [...(await run.guard(ports.vision.findFaces(picture)))].sort(
      (a, b) => a.box[0] - b.box[0],
    );
    const people = identify(
      faces.map((face) => (face.tooFar ? null : face.embedding)),
      recognisable(parts),
    );
    const canName = faces.every((face) => face.embedding);
    const seen = faces.map(({ box, tooFar }, index) => {
      const person = people[index];
      const label: Phrase = person ? () => person.name : tooFar ? 'faces.tooFar' : 'faces.unknown';
      return { box, label, identity: person?.id ?? (tooFar ? 'far' : 'unknown') };
    });
    run.show(picture, canName ? seen : faces.map(({ box }) => ({ box })));

    if (stores.mode.getState().paused) return;
    if (!hasChanged(seen.map(({ identity }) => identity)) && !mustSpeak) return;
    mustSpeak = false;
    const full = stores.settings.getState().verbosity === 'full';
    const names = (canName ? seen : []).map(({ box, label }) => {
      const thing = render(label, t);
      return full ? t(`position.${positionOf(box, picture.width)}`, { thing }) : thing;
    });
    void run.say(
      [countOf(faces.length, t), ...names, !canName && !toldNoModel && t('faces.noModel')],
      { topic: 'seen' },
    );
    toldNoModel ||= !canName;
    if (names.length) run.record('face', names.join(', '));
  }

  await run.prepare('faces');
  await run.watch(study, () => {
    hasChanged = createCompanyTracker();
    mustSpeak = true;
  });
}

export function createFaces(parts: Basics, switchboard: Switchboard) {
  return { start: () => switchboard.start('faces', (run) => watchFaces(parts, run)) };
}
