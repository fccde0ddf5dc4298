import assert from 'node:assert/strict';
import { setMaxListeners } from 'node:events';

import { startMyna } from '@/start';
import { createStores } from '@/stores';

import { createStandIns } from '../dev/standIns';
import { createManualClock } from '../dev/standIns/manualClock';
import { createMemoryStorage } from '../dev/standIns/storage';
import { saveTestProfile } from '../dev/testProfile';

const STEP_MS = 50;

// Welcome queues its twelve languages on one signal.
setMaxListeners(20);

/** The whole app on stand-ins and a manual clock, with no screen mounted. */
export async function wear({
  registered = true,
  plugged = registered,
  language = 'en',
  settings = {},
  standIns = {},
  disk = createMemoryStorage(),
  seed,
} = {}) {
  const clock = createManualClock();
  const world = createStandIns(clock, disk);
  const { speaker, recogniser, glasses, ports } = world;
  if (registered && !(await disk.getAllKeys()).length) {
    const stores = createStores(ports);
    await saveTestProfile(stores, ports, language);
    await stores.settings.change({ caneAdviceHeard: true, ...settings });
    await seed?.(stores);
  }
  for (const [name, state] of Object.entries(standIns)) world[name].setState(state);
  const app = startMyna(ports);
  let lastHeard = -1;

  async function until(condition, failure, limitMs = 60_000) {
    await clock.advance(0);
    for (let waited = 0; !condition(); waited += STEP_MS) {
      assert.ok(waited < limitMs, `${failure}. Said: ${speaker.said().join(' | ')}`);
      await clock.advance(STEP_MS);
    }
    return condition();
  }

  /** Waits until the app could hear the wearer over itself. */
  const quiet = () => until(() => !app.speech.saidSince(clock.now() - 450).length, 'Never quiet');

  async function heard(wanted, limitMs) {
    const matches = ({ id, text }) => id > lastHeard && (wanted.test?.(text) ?? text === wanted);
    const entry = await until(
      () => speaker.getState().transcript.find(matches),
      `Never heard ${wanted}`,
      limitMs,
    );
    lastHeard = entry.id;
    return entry;
  }

  /** Says each phrase in turn, as soon as the app would hear it. */
  async function say(...phrases) {
    for (const phrase of phrases) {
      await quiet();
      await until(() => recogniser.getState().listening, 'Never listened');
      recogniser.say(phrase);
      await clock.advance(0);
    }
  }

  /** What is said from now until the time has passed. */
  async function during(ms, act) {
    const before = speaker.getState().transcript.at(-1)?.id ?? -1;
    await act?.();
    await clock.advance(ms);
    return speaker
      .getState()
      .transcript.filter(({ id, text }) => id > before && text)
      .map(({ text }) => text);
  }

  await clock.advance(0);
  if (plugged) {
    glasses.plugIn();
    await quiet();
    speaker.clear();
  }
  return {
    ...world,
    app,
    clock,
    disk,
    stores: app.stores,
    screen: app.navigation.current,
    until,
    quiet,
    heard,
    say,
    during,
  };
}
