import assert from 'node:assert/strict';
import { test } from 'node:test';

import { cannedFace } from '../dev/standIns/cannedVision';
import { wear } from './wearer.mts';

const person = (name, face, model = 'canned') => ({
  id: name,
  name,
  model,
  embeddings: Array(3).fill([...cannedFace(face).embedding]),
  createdAt: '2026-01-01T00:00:00.000Z',
});
const withAsha = { seed: (stores) => stores.people.put(person('Asha', 1)) };
const names = (w) => w.stores.people.all().map(({ name }) => name);

async function facing(options) {
  const w = await wear(options);
  await w.say('faces');
  await w.heard('no faces');
  await w.quiet();
  return { ...w, see: (faces, ms = 6000) => w.during(ms, () => w.vision.show({ faces })) };
}

test('faces are counted and named left to right, only when the company changes', async () => {
  const w = await facing(withAsha);
  assert.deepEqual(await w.see([cannedFace(1)], 20_000), ['one face', 'Asha']);
  assert.deepEqual([...(await w.see([], 200)), ...(await w.see([cannedFace(1)]))], []);
  assert.deepEqual(await w.see([cannedFace(1), cannedFace(2, [0, 0, 90, 90])]), [
    'two faces',
    'unknown person',
    'Asha',
  ]);
  assert.deepEqual(await w.see([{ ...cannedFace(1), tooFar: true }]), [
    'one face',
    'too far to tell',
  ]);
  assert.equal(w.stores.history.all().at(-1).content, 'Asha');
});

test('without the embedding model it counts, and says that it cannot name', async () => {
  const w = await facing();
  assert.match(
    (await w.see([{ ...cannedFace(1), embedding: null }])).join(),
    /^one face,.*cannot name them\.$/,
  );
});

test('someone enrolled by another model is never named', async () => {
  const w = await facing({ seed: (stores) => stores.people.put(person('Asha', 1, 'older')) });
  assert.match(w.speaker.said().join(), /enrolled again/);
  assert.deepEqual(await w.see([cannedFace(1)]), ['one face', 'unknown person']);
});

test('enrolling guides the wearer, refuses a change of person, and takes a spoken name', async () => {
  const w = await facing();
  await w.say('enrol');
  await w.heard('No face in view.');
  for (const [faces, words] of [
    [[cannedFace(1), cannedFace(2)], /More than one/],
    [[{ ...cannedFace(1), tooFar: true }], 'Move closer.'],
    [[cannedFace(2)], '2 of 5'],
    [[cannedFace(1)], /different person/],
  ]) {
    w.vision.show({ faces });
    await w.heard(words);
  }
  await w.heard(/person's name/);
  await w.say('her name is Asha', 'yes');
  await w.heard('Asha saved.');
  await w.heard('Asha');
  assert.deepEqual(
    w.stores.people.all()[0].embeddings,
    Array(5).fill([...cannedFace(1).embedding]),
  );
});

test('someone already enrolled is offered an update', async () => {
  const w = await facing(withAsha);
  await w.say('enrol');
  w.vision.show({ faces: [cannedFace(1)] });
  await w.heard(/This is Asha/);
  await w.say('yes');
  await w.heard('Asha saved.');
  assert.deepEqual(
    w.stores.people.all().map(({ embeddings }) => embeddings.length),
    [5],
  );
});

for (const moment of ['2 of 5', /person's name/]) {
  test(`unplugging or cancelling at ${moment} saves nothing`, async () => {
    for (const interrupt of [(w) => w.glasses.unplug(), (w) => w.app.actions.cancel.run('')]) {
      const w = await facing();
      await w.say('enrol');
      w.vision.show({ faces: [cannedFace(1)] });
      await w.heard(moment);
      interrupt(w);
      await w.say('Asha', 'yes');
      await w.clock.advance(90_000);
      assert.deepEqual(names(w), []);
    }
  });
}

test('people are renamed and deleted by voice', async () => {
  const w = await wear(withAsha);
  await w.say('manage faces', 'rename Asha', 'Meena', 'yes');
  assert.deepEqual(names(w), ['Meena']);
  await w.say('delete Meena', 'no');
  assert.deepEqual(names(w), ['Meena']);
  await w.say('delete Meena', 'yes');
  assert.deepEqual(names(w), []);
});

test('the 201st person is refused aloud', async () => {
  const w = await facing({
    seed: (stores) =>
      stores.people.put(...Array.from({ length: 200 }, (_, i) => person(`P${i}`, i))),
  });
  await w.say('enrol');
  w.vision.show({ faces: [cannedFace(250)] });
  await w.heard(/at most 200 people/);
});
