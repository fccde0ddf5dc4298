import { encodeFrame, FRAME } from '@/glasses/frames';

import { cannedFace, cannedObject } from '../../dev/standIns/cannedVision';

const MODE_COMMANDS = [
  'walk',
  'walk',
  'read',
  'things around you',
  'faces',
  'count money',
  'find my bottle',
  'describe',
  'enrol',
];
const CONTROLS = [
  'stop',
  'pause',
  'resume',
  'back',
  'help',
  'status',
  'undo',
  'try again',
  'faster',
  'slower',
  'cancel',
  'next line',
  'repeat',
  'it may rain today',
];
const ERRANDS = [
  ['call Ravi'],
  ['answer'],
  ['reject'],
  ['hang up'],
  ['calls', 'add contact', 'Chemist', 'yes', '98765 43299', 'yes'],
  ['calls', 'delete Amma'],
  ['history', 'clear all'],
  ['settings', 'online description'],
  ['settings', 'online speech recognition'],
  ['settings', 'delete all data'],
];
const ANSWERS = { language: 'English', name: 'Asha', phone: '98765 00000', address: 'cancel' };
const LINES = ['Page line one', 'Page line two', 'Page line three'];
const VIEWS = [
  {},
  { dark: true },
  { unreadable: 'small', unclearNote: true },
  { lines: LINES, objects: [cannedObject('giraffe')], faces: [cannedFace(1)] },
  { lines: LINES, script: 'Taml', faces: [cannedFace(1), cannedFace(2)] },
  { lines: LINES, cutOff: ['left'], note: { value: 500, confidence: 0.9 }, faces: [cannedFace(3)] },
];
const HALF_A_PICTURE = encodeFrame(
  FRAME.image,
  Uint8Array.from({ length: 4000 }, (_, at) => [0xff, 0xd8][at] ?? at),
).subarray(0, 2000);

/** Everything that can befall a wearer, each as [weight, what happens]. */
export function happenings(world, { random, pick }, watcher) {
  const { app, stores, clock, glasses, recogniser, phone, watches } = world;
  const chance = (share) => random() < share;

  /** Like a real wearer, this one does not always wait for the app to finish. */
  async function say(...phrases) {
    for (const phrase of phrases) {
      const talking = () => app.speech.saidSince(clock.now() - 450).length;
      if (talking() && chance(0.9)) void app.listen();
      await clock.advance(500);
      watcher.notePhrase(phrase);
      recogniser.say(phrase);
      await clock.advance(0);
    }
  }

  /** A fault that mends itself after a while. */
  function spell(standIn, fault) {
    const sound = Object.fromEntries(
      Object.keys(fault).map((key) => [key, standIn.getInitialState()[key]]),
    );
    standIn.setState(fault);
    clock.after(random() * 15_000, () => standIn.setState(sound));
  }

  async function respond() {
    const { open } = stores.question.getState();
    const { fields, step } = stores.draft.getState();
    if (open) return chance(0.8) ? say(pick(['yes', 'yes', 'no'])) : open.answer(false);
    if (fields.length) {
      if (!app.dialogue.isActive()) void app.listen();
      return say(ANSWERS[fields[step]], 'yes');
    }
    if (!glasses.getState().plugged) return glasses.plugIn();
    if (!app.link.isConnected()) return app.actions.reconnect.run('');
    phone.hangUp();
  }

  async function startMode() {
    world.vision.show(pick(VIEWS));
    await say(pick(MODE_COMMANDS));
    await clock.advance(pick([0, 2000]));
  }

  async function unplugInMidFrame() {
    glasses.sendBytes(HALF_A_PICTURE);
    await clock.advance(random() * 100);
    glasses.unplug();
  }

  return [
    [26, respond],
    [16, startMode],
    [8, () => say(pick(CONTROLS))],
    [6, () => say(...pick(ERRANDS))],
    [4, () => world.vision.show(pick(VIEWS))],
    [
      10,
      () => watcher.sendNear(pick(['pole', 'wall', 'door', 'tree']), Math.floor(random() * 100)),
    ],
    [4, () => glasses.obstacle(pick(['vehicle', 'animal', 'kite']), random() * 400)],
    [2, () => phone.ring(pick(['+919876543210', '+919812345678', null]))],
    [1, () => phone.emit({ type: 'line', state: phone.getState().line })],
    [1, () => glasses.battery(Math.floor(random() * 100))],
    [1, unplugInMidFrame],
    [1, () => glasses.sendBytes(HALF_A_PICTURE)],
    [
      2,
      () =>
        glasses.sendBytes(
          Uint8Array.from({ length: random() * 300 }, () =>
            pick([0, 0, 1, 2, 3, 0x7b, random() * 256]),
          ),
        ),
    ],
    [1, () => glasses.sendDamaged(random() * 14)],
    [1, () => spell(glasses, pick([{ corrupt: true }, { hardware: 'silent' }, { speed: 115200 }]))],
    [1, () => spell(world.speaker, { mute: true })],
    [1, () => spell(world.storage, { failing: true })],
    [1, () => spell(world.vision, pick([{ failing: true }, { delayMs: 900 }]))],
    [1, () => spell(world.remote, { behaviour: pick(['slow', 'failing']) })],
    [3, () => spell(watches, pick([{ online: false }, { focus: false }]))],
    [1, () => spell(recogniser, pick([{ onDevice: [] }, { deafInCalls: true }]))],
    [1, () => recogniser.end('busy')],
    [1, () => world.background.press('stop')],
  ];
}
