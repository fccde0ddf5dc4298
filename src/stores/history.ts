import type { Ports } from '@/ports';
import { createAlarm } from '@/time/alarm';

import { type Doubt, type HistoryItem, historyItemSchema } from './records';
import { createSavedList } from './saved';
import type { Vault } from './vault';

const READINGS = 20;
const DETECTIONS = 100;
/** A batch costs two writes: one to add and one to trim. */
const BATCH_MS = 3000;
/** Each failed write is spoken, which must not follow every obstacle. */
const AFTER_FAILURE_MS = 600_000;

function newestFirst(a: HistoryItem, b: HistoryItem): number {
  return a.createdAt < b.createdAt ? 1 : -1;
}

export function createHistory(
  vault: Vault,
  { clock, newId }: Pick<Ports, 'clock' | 'newId'>,
  isRegistered: () => boolean,
) {
  const list = createSavedList(vault, 'history', historyItemSchema, newestFirst);
  const batch = createAlarm(clock);
  let waiting: HistoryItem[] = [];
  let lastTime = 0;

  function takeWaiting(): HistoryItem[] {
    const items = waiting;
    waiting = [];
    batch.clear();
    return items;
  }

  async function flush(): Promise<void> {
    const items = takeWaiting();
    if (!items.length) return;
    if (!(await list.put(...items))) return batch.set(AFTER_FAILURE_MS, flush);
    // Capped apart, so that detections never push out a reading.
    const readings = list.all().filter(({ kind }) => kind === 'text');
    const detections = list.all().filter(({ kind }) => kind !== 'text');
    const excess = [...readings.slice(READINGS), ...detections.slice(DETECTIONS)];
    if (excess.length) await list.remove(...excess.map(({ id }) => id));
  }

  vault.events.on('erased', takeWaiting);

  return {
    ...list,
    flush,
    isEmpty: () => !waiting.length && !list.all().length,

    record(kind: HistoryItem['kind'], content: string, lang: string, doubts?: Doubt[]): void {
      // Warnings go on after "delete all data", but must leave nothing behind.
      if (!isRegistered()) return;
      // Distinct times keep the order the same after a restart.
      lastTime = Math.max(lastTime + 1, clock.date().getTime());
      waiting.push({
        id: newId(),
        kind,
        content,
        lang,
        doubts,
        createdAt: new Date(lastTime).toISOString(),
      });
      if (kind === 'text') void flush();
      else if (!batch.isSet()) batch.set(BATCH_MS, flush);
    },

    async clear(): Promise<boolean> {
      await flush();
      return list.remove(...list.all().map(({ id }) => id));
    },
  };
}
