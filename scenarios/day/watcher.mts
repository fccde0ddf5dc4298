import assert from 'node:assert/strict';

import { encodeJsonFrame, FRAME } from '@/glasses/frames';
import { render } from '@/i18n';
import { createStores } from '@/stores';

/** Allows for several near warnings in a row on a mute engine at the slowest rate. */
const NEAR_WITHIN_MS = 20_000;
const LONGEST_QUEUE = 40;
const REPLAY_MS = 90_000;
const MODE_WORDS = {
  things: /^(giraffe|500 rupees|next note|A bright room)/,
  read: /^(Page line|move closer|move left|no text found)/,
  faces: /^(one face|two faces|unknown person)/,
};
const SAVED = ['profile', 'settings', 'contacts', 'people', 'history'];

/** Watches the app's ports for a broken promise. */
export function createWatcher(world) {
  const { app, stores, clock, glasses, speaker } = world;
  const faults = [];
  const seen = { near: 0, modeWords: 0, sent: 0, deletions: 0 };
  const consents = [];
  const describesFromTheStart = stores.settings.getState().onlineDescribe;
  let warnings = [];
  let replayAskedAt = -Infinity;

  const expect = (kept, promise) =>
    kept || faults.push(`${promise}, at ${Math.round(clock.now())} ms`);
  const agreed = (question, withinMs = Infinity) =>
    consents.some(({ text, at }) => question.test(text) && clock.now() - at <= withinMs);
  const activeMode = () => stores.mode.getState().active;

  function onEach(standIn, log, check) {
    standIn.subscribe((now, before) => {
      const [entry, last] = [now[log].at(-1), before[log].at(-1)];
      if (entry && (entry.id ?? entry) !== (last?.id ?? last)) check(entry);
    });
  }

  onEach(speaker, 'transcript', ({ kind, text }) => {
    if (kind === 'vibrated') for (const warning of warnings) warning.pulsed = true;
    const warning = warnings.find(({ words, pulsed }) => pulsed && words === text);
    if (warning) seen.near++;
    warnings = warnings.filter((other) => other !== warning);
    for (const [mode, words] of Object.entries(MODE_WORDS)) {
      if (
        !words.test(text) ||
        clock.now() - replayAskedAt < REPLAY_MS ||
        world.screen() === 'savedReading'
      )
        continue;
      seen.modeWords++;
      expect(activeMode() === mode, `"${text}" was said by an ended mode`);
    }
  });

  onEach(world.remote, 'calls', ({ method, address }) => {
    seen.sent++;
    const allowed =
      method === 'describe'
        ? activeMode() === 'things' &&
          stores.settings.getState().onlineDescribe &&
          (describesFromTheStart || agreed(/with anyone in it/))
        : activeMode() === 'read' && agreed(/Send the picture/, 0);
    expect(
      allowed && address && world.watches.getState().online,
      `${method} was sent without leave`,
    );
  });

  onEach(world.recogniser, 'requests', ({ online }) =>
    expect(
      !online || (stores.settings.getState().onlineSpeech && agreed(/leave the phone/)),
      'sound was sent without leave',
    ),
  );

  // Bytes still on a cable that is pulled, or a port that is closed, never reached the app.
  app.link.events.on('obstacle', ({ type }) =>
    warnings.forEach((warning) => (warning.arrived ||= warning.type === type)),
  );
  glasses.subscribe(
    ({ baud }) => baud === null && (warnings = warnings.filter(({ arrived }) => arrived)),
  );

  for (const list of ['contacts', 'people']) {
    stores[list].subscribe(({ items }, before) => {
      if (before.items.every(({ id }) => items.some((item) => item.id === id))) return;
      seen.deletions++;
      expect(agreed(/^Delete/, 0), `${list} were lost`);
    });
  }

  const sentAt = new Map();

  function check() {
    for (const { words, at } of warnings)
      expect(clock.now() - at < NEAR_WITHIN_MS, `"${words}" went unspoken`);
    expect(app.speech.backlog() <= LONGEST_QUEUE, 'the speech queue grew');
    assert.deepEqual(faults, []);
  }

  return {
    seen,
    check,

    /** Called just before the wearer says it. */
    notePhrase(phrase) {
      if (/repeat|next line/.test(phrase)) replayAskedAt = clock.now();
      const { open } = stores.question.getState();
      if (open && phrase === 'yes')
        consents.push({ text: render(open.text, app.t), at: clock.now() });
    },

    /** Sends an obstacle that is surely new, and holds the app to warning of it. */
    sendNear(type, cm) {
      const recent = clock.now() - (sentAt.get(type) ?? -Infinity) < NEAR_WITHIN_MS;
      if (recent || !app.link.isConnected() || glasses.getState().hardware === 'silent') return;
      sentAt.set(type, clock.now());
      warnings.push({ type, words: `${type}, near`, at: clock.now() });
      glasses.sendBytes(encodeJsonFrame(FRAME.obstacle, { type, cm }));
    },

    /** With all quiet, nothing waits to be said, and a restart finds what the app showed. */
    async checkAtNight() {
      check();
      assert.equal(app.speech.backlog(), 0);
      const reopened = createStores(world.ports);
      for (const name of SAVED) {
        await reopened[name].load();
        assert.deepEqual(
          reopened[name].getState(),
          JSON.parse(JSON.stringify(stores[name].getState())),
        );
      }
    },
  };
}
