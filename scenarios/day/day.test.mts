import assert from 'node:assert/strict';
import { test } from 'node:test';

import seedrandom from 'seedrandom';

import { wear } from '../wearer.mts';
import { happenings } from './happenings.mts';
import { createWatcher } from './watcher.mts';

const DAYS = Number(process.env.DAYS ?? 100);
const FIRST_DAY = Number(process.env.FIRST_DAY ?? 1);
const HAPPENINGS_A_DAY = 120;

async function live(day) {
  const random = seedrandom(`day ${day}`);
  const pick = (list) => list[Math.floor(random() * list.length)];
  const world = await wear({
    settings: {
      endpoint: random() < 0.8 ? 'https://myna.example' : '',
      onlineDescribe: random() < 0.5,
    },
  });
  const watcher = createWatcher(world);
  const deck = happenings(world, { random, pick }, watcher).flatMap(([weight, happen]) =>
    Array(weight).fill(happen),
  );
  try {
    for (let count = 0; count < HAPPENINGS_A_DAY; count++) {
      await pick(deck)();
      await world.clock.advance(pick([0, 30, 400, 1500, 4000]));
      watcher.check();
    }
    await world.clock.advance(20_000);
    world.glasses.unplug();
    world.phone.hangUp();
    await world.clock.advance(600_000);
    await watcher.checkAtNight();
  } catch (cause) {
    throw new Error(`Day ${day} ended with: ${world.speaker.said().slice(-25).join(' | ')}`, {
      cause,
    });
  }
  return watcher.seen;
}

test(`${DAYS} seeded days of use and faults break no promise`, async (t) => {
  const totals = {};
  for (let day = FIRST_DAY; day < FIRST_DAY + DAYS; day++) {
    for (const [what, count] of Object.entries(await live(day)))
      totals[what] = (totals[what] ?? 0) + count;
  }
  t.diagnostic(JSON.stringify(totals));
  for (const [what, count] of Object.entries(totals)) assert.ok(count > 0, `No day tried: ${what}`);
});
