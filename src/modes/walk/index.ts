import type { Run, RunParts } from '../run';
import type { Switchboard } from '../switchboard';

const CHECK_MS = 500;
const PING_MS = 2000;
const SILENT_MS = 6000;
/** Longer than the handshake's last HELLO can take, so that one is not mistaken for an answer. */
const PROBE_AFTER_MS = 300;

export function createWalk(
  { ports: { clock, pulse }, stores, t, link }: RunParts,
  switchboard: Switchboard,
) {
  let aliveAt = 0;
  let probedAt = 0;
  /** Some firmware answers PING only during the handshake; its silence then proves nothing. */
  let answersPing = false;

  link.events.on('connected', (resumed) => {
    aliveAt = clock.now();
    if (resumed) return;
    answersPing = false;
    probedAt = clock.now() + PROBE_AFTER_MS;
    clock.after(PROBE_AFTER_MS, () => link.isConnected() && link.ping());
  });
  link.events.on('alive', (greeting) => {
    aliveAt = clock.now();
    answersPing ||= greeting && aliveAt >= probedAt;
  });

  /** Silence sounds like a clear path, so glasses that stop answering are reported. */
  async function walk(run: Run): Promise<void> {
    if (!stores.settings.getState().caneAdviceHeard) {
      void run
        .say([t('walk.cane'), t('walk.longPulse')])
        .then((heard) => heard && stores.settings.change({ caneAdviceHeard: true }));
    }
    let pingedAt = -Infinity;
    let toldUnwatched = false;
    aliveAt = clock.now();
    for (; ; await run.pause(CHECK_MS)) {
      const now = clock.now();
      if (!link.isConnected()) continue;
      if (answersPing && now - aliveAt >= SILENT_MS) {
        pulse();
        void run.say(t('walk.silent'), { priority: 'alarm' });
        link.reconnect();
      } else if (now - pingedAt >= PING_MS) {
        pingedAt = now;
        link.ping();
      }
      if (!answersPing && !toldUnwatched && now - probedAt >= PING_MS * 2) {
        toldUnwatched = true;
        void run.say(t('walk.unwatched'));
      }
    }
  }

  return { start: () => switchboard.start('walk', walk) };
}
