import { createInterface } from 'node:readline';

import { z } from 'zod';

import { LANGUAGE_CODES, languageOf } from '@/i18n/languages';
import { matchName } from '@/voice/matchName';
import { understand } from '@/voice/understand';

import { createTool, messageOf, printLine } from './lib/tool';

const utterance = z.object({
  lang: z.string().transform(languageOf).pipe(z.enum(LANGUAGE_CODES)),
  heard: z.string(),
  state: z.enum(['idle', 'ringing', 'in_call', 'confirm', 'number']).default('idle'),
  contacts: z.array(z.string()).default([]),
});

function hearLine(line: string): object {
  const { data, error } = utterance.safeParse(JSON.parse(line));
  if (error) {
    return {
      error: error.issues
        .map(({ path, message }) => `${path.join('.') || 'line'}: ${message}`)
        .join('; '),
    };
  }
  const { intent, arg } = understand(data.heard, data.lang, data.state);
  if (intent !== 'call') return { intent, arg: arg ?? null };
  const contacts = data.contacts.map((name) => ({ name }));
  return { intent, arg: matchName(arg, contacts).sure?.name ?? null };
}

async function hear() {
  for await (const text of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const line = text.trim();
    try {
      if (line) printLine(hearLine(line));
    } catch (error) {
      printLine({ error: messageOf(error) });
    }
  }
}

createTool('hear')
  .description(
    'Reads JSON lines of {lang, heard, state, contacts} and prints {intent, arg} for each.',
  )
  .usage('< LINES.jsonl')
  .action(hear)
  .run();
