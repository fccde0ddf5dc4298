import { z } from 'zod';

import type { RemoteRequest, RemoteVision } from '@/ports/vision';

import { readJson } from './readJson';

/** Some speech engines obey markup. Its brackets go and its words stay. */
const TAG = /<([a-z/?!][^<>]*)>/gi;

const replySchema = z.object({
  text: z
    .string()
    .overwrite((text) => text.replace(TAG, ' $1 '))
    .trim()
    // Signs alone would be spoken as silence.
    .regex(/[\p{L}\p{N}]/u),
});

export function createRemoteVision({ address, language, signal }: RemoteRequest): RemoteVision {
  async function post(route: string, jpeg: Uint8Array): Promise<string> {
    const response = await fetch(`${address}/${route}`, {
      method: 'POST',
      headers: { 'content-type': 'image/jpeg' },
      body: jpeg as Uint8Array<ArrayBuffer>,
      credentials: 'omit',
      // A picture goes only to the address that the wearer gave.
      redirect: 'error',
      signal,
    });
    return replySchema.parse(await readJson(response)).text;
  }

  return {
    describe: (jpeg) => post(`describe?language=${language}`, jpeg),
    recognise: (jpeg, script) => post(`recognise?script=${script}&language=${language}`, jpeg),
  };
}
