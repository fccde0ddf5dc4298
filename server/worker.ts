import sharp from 'sharp';
import { worker } from 'workerpool';

import { toPicture } from '@/glasses/picture';
import { createI18n, type Translate } from '@/i18n';
import type { Language } from '@/i18n/languages';
import type { Picture, Script } from '@/ports/vision';

import { createLocalVision } from '../modules/vision';
import { createNodeHost } from '../modules/vision/nodeHost';
import { describe, recognise } from './answers';

export type Job = {
  picture: Picture;
  language: Language;
  /** Begun after this time, the job would hold up the next and still be late itself. */
  startBy: number;
} & ({ kind: 'describe' } | { kind: 'recognise'; script: Script });

const DESCRIBED_SIDE = 960;

// Never prepared, as that frees the other job's models. Each opens when first used, and stays.
const vision = createLocalVision(createNodeHost({ threads: Number(process.argv[2]) }));
const i18n = createI18n();

/** A description quotes only the largest words, and seeking small print takes long. */
async function shrunk(picture: Picture): Promise<Picture> {
  if (Math.max(picture.width, picture.height) <= DESCRIBED_SIDE) return picture;
  const smaller = sharp(picture.jpeg).resize(DESCRIBED_SIDE, DESCRIBED_SIDE, { fit: 'inside' });
  return toPicture(await smaller.jpeg({ quality: 95 }).toBuffer());
}

/** Null for a job that waited too long. */
async function answer(job: Job): Promise<string | null> {
  if (Date.now() > job.startBy) return null;
  const t = i18n.getFixedT(job.language) as Translate;
  return job.kind === 'describe'
    ? describe(vision, await shrunk(job.picture), t)
    : recognise(vision, job.picture, job.script, t);
}

export type Answer = typeof answer;

worker({ answer });
