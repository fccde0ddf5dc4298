import { SingleBar } from 'cli-progress';
import unbzip2 from 'unbzip2-stream';

/** Fetches and unpacks a file, with a progress bar on standard error. */
export async function downloadBzip2(
  url: string,
  { timeoutMs, mostBytes }: { timeoutMs: number; mostBytes: number },
): Promise<Buffer> {
  const stop = new AbortController();
  const silence = setTimeout(() => stop.abort(new Error('the server did not answer')), timeoutMs);
  const bar = new SingleBar({
    format: 'Downloading face weights {bar} {percentage}%',
    noTTYOutput: true,
  });
  const chunks: Buffer[] = [];
  try {
    const response = await fetch(url, { signal: stop.signal });
    if (!response.ok || !response.body) throw new Error(`the server answered ${response.status}`);
    bar.start(Number(response.headers.get('content-length') ?? mostBytes), 0);
    let received = 0;
    for await (const chunk of response.body) {
      silence.refresh();
      received += chunk.length;
      if (received > mostBytes) throw new Error('it is too long');
      bar.update(received);
      chunks.push(Buffer.from(chunk));
    }
  } finally {
    clearTimeout(silence);
    bar.stop();
  }
  return unpack(Buffer.concat(chunks));
}

/** The unpacker is an old-style stream, with which Node's `pipeline` never settles. */
function unpack(packed: Buffer): Promise<Buffer> {
  const parts: Buffer[] = [];
  return new Promise((resolve, reject) => {
    unbzip2()
      .on('data', (part) => parts.push(part))
      .on('end', () => resolve(Buffer.concat(parts)))
      .on('error', (cause) => reject(new Error('it would not unpack', { cause })))
      .end(packed);
  });
}
