import { createNanoEvents } from 'nanoevents';
import type { z } from 'zod';

import type { Ports } from '@/ports';

const PREFIX = 'myna:';
const FORMAT = 1;

type StorageTrouble = 'damaged' | 'unreadable' | 'unsaved' | 'unerased';

interface Change {
  put?: [key: string, data: unknown][];
  remove?: string[];
  /** Shows the change in memory, once it is safely stored. */
  apply(): void;
}

export type Vault = ReturnType<typeof createVault>;

/** Versioned JSON records, one a key. All reads and writes run in the order they were asked. */
export function createVault({ storage, newId }: Pick<Ports, 'storage' | 'newId'>) {
  const events = createNanoEvents<{ trouble(kind: StorageTrouble): void; erased(): void }>();
  /** Kinds that could not be read. Writing one could replace data that is still good. */
  const unread = new Set<string>();
  let tail: Promise<unknown> = Promise.resolve();
  let erasures = 0;

  function inTurn(trouble: StorageTrouble, work: () => Promise<boolean>): Promise<boolean> {
    const result = tail.then(work).catch(() => {
      events.emit('trouble', trouble);
      return false;
    });
    tail = result;
    return result;
  }

  function parse<T>(text: string, schema: z.ZodType<T>): T | undefined {
    try {
      const { v, data } = JSON.parse(text);
      return v === FORMAT ? schema.parse(data) : undefined;
    } catch {
      return undefined;
    }
  }

  /** Under a key of its own, a damaged record is neither overwritten nor reported again. */
  async function setAside(rows: [string, string][]): Promise<void> {
    events.emit('trouble', 'damaged');
    await storage.multiSet(rows.map(([key, text]) => [`${PREFIX}damaged:${newId()}:${key}`, text]));
    await storage.multiRemove(rows.map(([key]) => key));
  }

  function read<T>(
    kind: string,
    keys: () => Promise<string[]>,
    schema: z.ZodType<T>,
    apply: (records: T[]) => void,
  ) {
    return inTurn('unreadable', async () => {
      unread.add(kind);
      const records: T[] = [];
      const damaged: [string, string][] = [];
      const wanted = await keys();
      for (const [key, text] of wanted.length ? await storage.multiGet(wanted) : []) {
        if (text === null) continue;
        const record = parse(text, schema);
        if (record) records.push(record);
        else damaged.push([key, text]);
      }
      apply(records);
      if (damaged.length) await setAside(damaged);
      return unread.delete(kind);
    });
  }

  async function keysUnder(prefix: string): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  return {
    events,

    readOne: <T>(kind: string, schema: z.ZodType<T>, apply: (record: T) => void) =>
      read(
        kind,
        async () => [PREFIX + kind],
        schema,
        (records) => records.forEach((record) => apply(record)),
      ),

    readAll: <T>(kind: string, schema: z.ZodType<T>, apply: (records: T[]) => void) =>
      read(kind, () => keysUnder(`${PREFIX}${kind}:`), schema, apply),

    /** Plans the change when its turn comes, so that it builds on every earlier one. */
    write(kind: string, plan: () => Change): Promise<boolean> {
      const asked = erasures;
      return inTurn('unsaved', async () => {
        if (asked !== erasures) return false;
        if (unread.has(kind)) throw new Error(`${kind} was never read`);
        const { put = [], remove = [], apply } = plan();
        if (put.length) {
          await storage.multiSet(
            put.map(([key, data]) => [PREFIX + key, JSON.stringify({ v: FORMAT, data })]),
          );
        }
        if (remove.length) await storage.multiRemove(remove.map((key) => PREFIX + key));
        apply();
        return true;
      });
    },

    /** Waits for writes under way. Those asked for meanwhile are dropped. */
    erase: () =>
      inTurn('unerased', async () => {
        const keys = await keysUnder(PREFIX);
        if (keys.length) await storage.multiRemove(keys);
        erasures++;
        unread.clear();
        events.emit('erased');
        return true;
      }),
  };
}
