const REPLY_LIMIT = 64 * 1024;

/** A successful reply's JSON. Stops at the limit, so that a huge reply is never held in memory. */
export async function readJson({ ok, status, body }: Response): Promise<unknown> {
  if (!ok) throw new Error(`The server answered ${status}`);
  const reader = body?.getReader();
  const decoder = new TextDecoder('utf-8', { fatal: true });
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
  return JSON.parse(text);
}
