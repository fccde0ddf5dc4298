import { checkNewName, findNamesake } from '@/forms/checks';
import { recognisable } from '@/modes/faces';
import { identify } from '@/modes/faces/matching';
import { takePortraits } from '@/modes/faces/portraits';
import type { Run } from '@/modes/run';
import type { FacePerson } from '@/stores/records';

import type { FlowParts } from './parts';
import { createRoster } from './roster';

const MOST_PEOPLE = 200;
const LONGEST_NAME = 40;

export function createPeople(parts: FlowParts, startFaces: () => void) {
  const { ports, stores, speech, t, forms, navigation, switchboard, dialogue } = parts;

  async function save(person: FacePerson, leave: () => void): Promise<void> {
    if (!(await stores.people.put(person))) return;
    void speech.say(t('roster.saved', { name: person.name }));
    leave();
  }

  function askName(person: FacePerson, leave: () => void): void {
    const isNew = !person.name;
    // Someone whom only an older model knew is enrolled again under the same name.
    const others = () =>
      (isNew ? recognisable(parts) : stores.people.all()).filter(({ id }) => id !== person.id);
    const idFor = (name: string) => findNamesake(name, stores.people.all())?.id ?? person.id;
    forms.open({
      screen: 'personName',
      values: { name: person.name },
      recordId: isNew ? undefined : person.id,
      fields: [
        {
          id: 'name',
          question: 'enrol.askName',
          check: (text) => checkNewName(text, LONGEST_NAME, others()),
        },
      ],
      leave,
      save: ({ name }) => save({ ...person, id: idFor(name), name }, leave),
    });
    void forms.dictate();
  }

  async function enrol(run: Run): Promise<void> {
    const embeddings = await takePortraits(parts, run);
    if (typeof embeddings === 'string') {
      void speech.say(t(embeddings));
      return startFaces();
    }
    const portraits = { embeddings, model: ports.vision.faceModel };
    const known = identify(embeddings, recognisable(parts)).find(Boolean);
    if (known) {
      const question = dialogue.confirm((t) => t('enrol.known', { name: known.name }), {
        signal: run.signal,
      });
      const update = await run.guard(question);
      if (update) await run.guard(save({ ...known, ...portraits }, () => undefined));
      // A plain no means that this is someone else, who still needs a name.
      if (update !== false) return startFaces();
    }
    if (stores.people.all().length >= MOST_PEOPLE) {
      void speech.say(t('enrol.full', { most: MOST_PEOPLE }));
      return startFaces();
    }
    askName(
      { id: ports.newId(), name: '', createdAt: ports.clock.date().toISOString(), ...portraits },
      startFaces,
    );
  }

  return {
    ...createRoster(parts, stores.people, 'people'),
    enrol: () => switchboard.start('enrol', enrol),
    rename: (person: FacePerson) => askName(person, () => navigation.go('people')),
  };
}
