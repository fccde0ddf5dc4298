import { z } from 'zod';

import type { RemoteRequest, RemoteVision } from '@/ports/vision';

const REPLY_LIMIT = 64 * 1024;
const replySchema = z.object({ text: z.string().trim().min(1) });

/** Stops at the limit, so that a huge reply is never held in memory. */
async function readReply({ body }: Response): Promise<string> {
  const reader = body?.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let size = 0;
  for (let chunk = await reader?.read(); chunk?.value; chunk = await reader?.read()) {
    size += chunk.value.length;
    if (size > REPLY_LIMIT) {
      await reader?.cancel();
      throw new Error('The reply is larger than 64 KiB');
    }
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text;
}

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
    if (!response.ok) throw new Error(`The server answered ${response.status}`);
    return replySchema.parse(JSON.parse(await readReply(response))).text;
  }

  return {
    describe: (jpeg) => post(`describe?language=${language}`, jpeg),
    recognise: (jpeg, script) => post(`recognise?script=${script}`, jpeg),
  };
}
