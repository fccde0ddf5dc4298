import { join } from 'node:path';

import sharp from 'sharp';
import { pool as createPool } from 'workerpool';

import { toPicture } from '@/glasses/picture';

import { busy, MOST_AT_ONCE } from './load';
import type { Answer, Job } from './worker';

/** A process that spends this long on one picture is replaced. */
const STUCK_MS = 60_000;

export type Models = ReturnType<typeof createModels>;

/**
 * The app's models, one picture at a time. ONNX Runtime blocks its thread, so they have a process
 * of their own, and refusals and deadlines stay punctual.
 */
export function createModels(threads: number) {
  const pool = createPool(join(__dirname, 'worker.ts'), {
    workerType: 'process',
    maxWorkers: 1,
    forkArgs: [String(threads)],
    forkOpts: {
      cwd: join(__dirname, '..'),
      execArgv: ['--require', 'tsx/cjs'],
      serialization: 'advanced',
    },
  });

  async function answer(job: Job): Promise<string> {
    // Callers who hang up leave their jobs behind, so this queue needs its own bound.
    if (pool.stats().pendingTasks >= MOST_AT_ONCE) throw busy();
    const text = await pool.exec<Answer>('answer', [job]).timeout(STUCK_MS);
    if (text === null) throw busy();
    return text;
  }

  return {
    answer,

    /** Loads the largest models, so that a broken install fails now and not for a wearer. */
    async warmUp(): Promise<void> {
      const blank = sharp({ create: { width: 640, height: 480, channels: 3, background: 'grey' } });
      const picture = toPicture(await blank.jpeg().toBuffer());
      await answer({ kind: 'describe', picture, language: 'en', startBy: Infinity });
    },

    async close(): Promise<void> {
      await pool.terminate(true);
    },
  };
}
