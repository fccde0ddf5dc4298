import { localeOf } from '@/i18n/languages';
import { createAlarm } from '@/time/alarm';

import type { RunParts } from '../run';
import { bandOf, createObstacleTracker, obstacleName } from './obstacleTracker';

const PULSE_MS = 1000;
const SHOWN_MS = 5000;
/** A walker has passed a farther obstacle's spot by then. A near one is always said. */
const FRESH_MS = { near: Infinity, mid: 3000, far: 3000 };

/** Warns of obstacles in every mode, for as long as the glasses are connected. */
export function warnOfObstacles({
  ports: { clock, pulse },
  stores,
  speech,
  t,
  link,
}: RunParts): void {
  const shown = createAlarm(clock);
  const tracker = createObstacleTracker();
  let pulsedAt = -Infinity;

  link.events.on('unplugged', tracker.clear);
  link.events.on('obstacle', (report) => {
    const band = bandOf(report.cm);
    const name = `obstacles.${obstacleName(report.type)}` as const;
    const now = clock.now();
    const news = tracker.isNews(report, now);
    if (band === 'near' && (news || now - pulsedAt >= PULSE_MS)) {
      pulsedAt = now;
      pulse();
    }
    shown.set(SHOWN_MS, () => stores.mode.setState({ obstacle: null }));
    if (!news) return;
    const warning = t('walk.obstacle', { name: t(name), band: t(`bands.${band}`) });
    void speech
      .say(warning, { priority: band, topic: name, freshMs: FRESH_MS[band] })
      .then((spoken) => spoken || tracker.untell(report, now));
    stores.mode.setState({ obstacle: { name, band } });
    stores.history.record('obstacle', warning, localeOf(speech.language()));
  });
}
