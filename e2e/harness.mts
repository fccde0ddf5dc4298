import assert from 'node:assert/strict';
import type { TestContext } from 'node:test';

import axe from 'axe-core';
import type { Page } from 'playwright-core';

import type { Language } from '@/i18n/languages';
import { createStores, type Stores } from '@/stores';
import type { Contact, Settings } from '@/stores/records';

import type { Bench, RunningBench } from '../dev/bench';
import type { SampleName } from '../dev/scenes/samples';
import { createStandIns } from '../dev/standIns';
import { createManualClock } from '../dev/standIns/manualClock';
import { saveTestProfile } from '../dev/testProfile';
import { browser, origin } from './chromium.mts';

/** Generous, because real models load on a busy machine. No test measures time. */
const PATIENCE_MS = 60_000;

interface AppOptions {
  /** False is a fresh install, whose permissions are granted when asked. */
  registered?: boolean;
  language?: Language;
  vision?: 'real' | 'canned';
  contacts?: Omit<Contact, 'id'>[];
  settings?: Partial<Settings>;
  /** Saves anything else that the phone should hold at the start. */
  seed?(stores: Stores): Promise<unknown>;
  /** State for any stand-in, set before the app starts: `{ watches: { online: false } }`. */
  standIns?: Partial<Record<keyof Bench, object>>;
  path?: string;
  viewport?: { width: number; height: number };
}

/** What a phone that has been used would hold, written by the app's own stores. */
async function savedData({ registered = true, language, contacts = [], ...options }: AppOptions) {
  const { ports, storage } = createStandIns(createManualClock());
  const stores = createStores(ports);
  if (registered) await saveTestProfile(stores, ports, language, contacts);
  if (options.settings) await stores.settings.change(options.settings);
  await options.seed?.(stores);
  return Object.entries(await storage.rows()).map(([name, value]) => ({ name, value: value! }));
}

function listenTo(page: Page) {
  let lastHeard = -1;
  const transcript = () => page.evaluate(() => window.myna.speaker.getState().transcript);

  async function fail(message: string): Promise<never> {
    const lines = (await transcript()).map(
      ({ id, kind, text }) => `${id === lastHeard ? '>' : ' '} ${kind}: ${text}`,
    );
    assert.fail(`${message}. The transcript (">" marks the last match):\n${lines.join('\n')}`);
  }

  return {
    transcript,
    /** The text of every utterance so far. */
    said: () => page.evaluate(() => window.myna.speaker.said()),

    /**
     * Waits for an utterance after the last one matched, so calls assert an order.
     * A string must be the whole utterance, word for word.
     */
    async heard(wanted: string | RegExp) {
      const found = await page
        .waitForFunction(
          ([wanted, after]) =>
            window.myna.speaker
              .getState()
              .transcript.filter(({ id, kind }) => id > after && kind !== 'lost')
              .find(({ text }) =>
                typeof wanted === 'string' ? text === wanted : wanted.test(text),
              ),
          [wanted, lastHeard] as const,
          { polling: 25 },
        )
        .catch(() => fail(`Never heard ${wanted}`));
      const entry = (await found.jsonValue())!;
      lastHeard = entry.id;
      return entry;
    },

    /** The wearer says a phrase, as soon as the app would hear it. */
    async say(phrase: string) {
      const outcome = await page.evaluate(
        ([phrase, ms]) =>
          Promise.race([
            window.myna.wearer.say(phrase),
            new Promise((resolve) => setTimeout(resolve, ms, 'never-quiet')),
          ]),
        [phrase, PATIENCE_MS] as const,
      );
      if (outcome !== 'heard') await fail(`The app missed "${phrase}" (${outcome})`);
    },
  };
}

/** Opens the dev entry in a browser profile of its own, which closes when the test ends. */
export async function openApp(t: TestContext, options: AppOptions = {}) {
  const { vision = 'canned', path = '/', viewport = { width: 1440, height: 900 } } = options;
  const context = await browser.newContext({
    viewport,
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin, localStorage: await savedData(options) }] },
  });
  t.after(() => context.close());
  context.setDefaultTimeout(PATIENCE_MS);

  const errors: string[] = [];
  const outsideRequests: string[] = [];
  context.on('weberror', (event) => errors.push(String(event.error())));
  context.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  await context.route(
    (url) => url.origin !== origin,
    (route) => {
      const url = new URL(route.request().url());
      outsideRequests.push(url.href);
      // A test may run an endpoint of its own on loopback.
      return url.hostname === '127.0.0.1' ? route.continue() : route.abort();
    },
  );

  // tsx wraps named functions in this helper, also those that are sent to the page.
  await context.addInitScript('globalThis.__name = (fn) => fn');
  const defaults = {
    speaker: { msPerCharacter: 2 },
    options: { cannedVision: vision === 'canned', aloud: false },
  };
  await context.addInitScript(
    (states) => {
      window.beforeMyna = (bench) => states.forEach(([name, state]) => bench[name].setState(state));
    },
    [defaults, options.standIns ?? {}].flatMap(Object.entries),
  );

  const page = await context.newPage();
  const phone = page.getByRole('main', { name: 'Phone' });
  await page.goto(origin + path);
  await phone
    .getByRole('heading')
    .first()
    .waitFor()
    .catch(() => assert.fail(`The app showed no screen.\n${errors.join('\n')}`));
  await page.evaluate(() => window.myna.app.ready);

  /** Runs in the page, so it sees no variable of the test but `arg`. */
  async function inPage<Arg, Result>(run: (myna: RunningBench, arg: Arg) => Result, arg?: Arg) {
    return (await page.evaluateHandle(() => window.myna)).evaluate(run, arg);
  }

  return {
    page,
    /** Look for the app's controls in here, since the panel has some of the same names. */
    phone,
    panel: page.getByRole('complementary', { name: 'Glasses panel' }),
    errors,
    /** Whatever was asked of another origin. Only loopback is let through. */
    outsideRequests,
    inPage,
    ...listenTo(page),
    press: (name: string) => phone.getByRole('button', { name, exact: true }).click(),
    shows: (title: string) => phone.getByRole('heading', { name: title, exact: true }).waitFor(),
    quiet: () => page.waitForFunction(() => window.myna.app.speech.backlog() === 0),

    /** The stored records of one kind, or of all kinds if it is empty. */
    async stored(kind: string) {
      const rows = Object.entries(await inPage(({ storage }) => storage.rows()));
      return rows
        .filter(([key]) => key.startsWith(`myna:${kind}`))
        .map(([, text]) => JSON.parse(text!).data);
    },

    plugIn: () => inPage(({ glasses }) => glasses.plugIn()),
    unplug: () => inPage(({ glasses }) => glasses.unplug()),
    scene: (name: SampleName) => inPage(({ setScene }, name) => setScene(name), name),
    obstacle: (type: string, cm: number) =>
      inPage(({ glasses }, seen) => glasses.obstacle(seen.type, seen.cm), { type, cm }),
    ring: (number: string | null) => inPage((myna, number) => myna.phone.ring(number), number),

    /** What axe finds wrong, one line for each element. */
    async violations(selector: 'main' | 'aside' | 'html' = 'main'): Promise<string[]> {
      if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
      const { violations } = await page.evaluate(
        (selector) =>
          window.axe.run(selector, {
            resultTypes: ['violations'],
            rules: { 'color-contrast-enhanced': { enabled: selector === 'main' } },
          }),
        selector,
      );
      return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    },
  };
}

/** The app on the Modes tab, with the glasses connected. */
export async function openConnected(t: TestContext, options?: AppOptions) {
  const app = await openApp(t, options);
  await app.plugIn();
  await app.heard(/82/);
  await app.phone.getByRole('tablist').waitFor();
  return app;
}
