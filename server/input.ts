import type { FastifyRequest } from 'fastify';
import createError from 'http-errors';
import sharp from 'sharp';
import { z } from 'zod';

import { toPicture } from '@/glasses/picture';
import { LANGUAGE_CODES } from '@/i18n/languages';
import { type Picture, SCRIPTS } from '@/ports/vision';

import { isDark } from '../modules/vision/light';
import { messageOf } from '../scripts/lib/tool';

/** Enough to find damage and darkness, at a fraction of a whole frame's memory. */
const GLANCE = { width: 320, height: 240 };

export const describeQuery = z.object({
  language: z
    .enum(LANGUAGE_CODES, `The language must be one of ${LANGUAGE_CODES.join(', ')}`)
    .default('en'),
});

export const recogniseQuery = describeQuery.extend({
  script: z.enum(SCRIPTS, `The script must be one of ${SCRIPTS.join(', ')}`),
});

export function queryOf<Query>({ query }: FastifyRequest, schema: z.ZodType<Query>): Query {
  const { data, error } = schema.safeParse(query);
  if (error) throw createError(400, error.issues[0].message);
  return data;
}

/** Decodes the body at once, so that a bad picture neither queues nor reaches the chat server. */
export async function pictureOf({ body }: FastifyRequest) {
  let picture: Picture;
  try {
    // A copy: a small Buffer is a view of a pool that other requests share.
    picture = toPicture(new Uint8Array((body as Buffer | undefined) ?? []));
  } catch (error) {
    throw createError(422, messageOf(error));
  }
  const rgba = await sharp(picture.jpeg)
    .resize({ ...GLANCE, fit: 'fill' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer()
    .catch(() => {
      throw createError(422, 'The JPEG is damaged and cannot be decoded');
    });
  return { picture, dark: isDark({ rgba, ...GLANCE }) };
}
