import { z } from 'zod';

import { SCRIPTS } from '@/ports/vision';

export const REGIONS = ['IN', 'NP', 'BD', 'LK', 'PK', 'AE', 'GB', 'US'] as const;
export type Region = (typeof REGIONS)[number];

export const THEMES = ['navy', 'light', 'yellow'] as const;
export const RATE = { min: 0.5, max: 2, step: 0.25 };

const id = z.string().min(1);
const name = z.string().min(1);
const phone = z.e164();
const createdAt = z.iso.datetime();

export const profileSchema = z.object({ id, name, phone, speechLang: z.string(), createdAt });

/** Every field has a default, so that a release may add one without a migration. */
export const settingsSchema = z.object({
  speechRate: z.number().min(RATE.min).max(RATE.max).default(1),
  verbosity: z.enum(['brief', 'full']).default('brief'),
  onlineDescribe: z.boolean().default(false),
  baud: z.int().positive().default(115200),
  repeatSuppressSec: z.int().positive().default(5),
  endpoint: z.string().default(''),
  readingScript: z.enum([...SCRIPTS, 'auto']).default('auto'),
  phoneScripts: z.array(z.enum(SCRIPTS)).default([]),
  onlineSpeech: z.boolean().default(false),
  region: z.enum(REGIONS).default('IN'),
  theme: z.enum(THEMES).default('navy'),
  caneAdviceHeard: z.boolean().default(false),
});
export type Settings = z.infer<typeof settingsSchema>;

// One plain check a vector: a schema for each of 128,000 numbers would hold up start-up.
const embedding = z.custom<number[]>(
  (value) => Array.isArray(value) && value.length === 128 && value.every(Number.isFinite),
);

export const personSchema = z.object({
  id,
  name,
  embeddings: z.array(embedding).min(3).max(5),
  model: z.string(),
  createdAt,
});
export type FacePerson = z.infer<typeof personSchema>;

export const contactSchema = z.object({ id, name, phone });
export type Contact = z.infer<typeof contactSchema>;

const doubtSchema = z
  .object({ doubtful: z.boolean(), unclearNumbers: z.array(z.string()) })
  .partial();
export type Doubt = z.infer<typeof doubtSchema>;

export const historyItemSchema = z.object({
  id,
  kind: z.enum(['text', 'object', 'currency', 'face', 'obstacle']),
  content: z.string(),
  lang: z.string(),
  createdAt,
  /** One for each line of a reading, so that it sounds no surer the second time. */
  doubts: z.array(doubtSchema).optional(),
});
export type HistoryItem = z.infer<typeof historyItemSchema>;
