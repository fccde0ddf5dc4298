import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { Readable } from 'node:stream';
import { test } from 'node:test';

import { createRemoteVision } from './index';
import { startLoopback } from './loopback.mts';

const JPEG = Uint8Array.of(0, 0xff, 0xd8, 0xff, 0xd9, 0).subarray(1, 5);

const saying = (text) => (response) => response.end(JSON.stringify({ text }));

async function connect(t, respond, signal = new AbortController().signal) {
  const { address, requests, close } = await startLoopback(respond);
  t.after(close);
  return {
    requests,
    ...createRemoteVision({ address: `${address}/myna`, language: 'hi', signal }),
  };
}

test('sends the picture alone, with the language and the script', async (t) => {
  const { describe, recognise, requests } = await connect(t, saying(' एक\nदो '));
  assert.equal(await describe(JPEG), 'एक\nदो');
  assert.equal(await recognise(JPEG, 'Taml'), 'एक\nदो');
  assert.deepEqual(
    requests.map(({ method, url, headers, body }) => [method, url, headers['content-type'], body]),
    [
      ['POST', '/myna/describe?language=hi', 'image/jpeg', Buffer.from(JPEG)],
      ['POST', '/myna/recognise?script=Taml&language=hi', 'image/jpeg', Buffer.from(JPEG)],
    ],
  );
});

test('a letter that is split between two packets stays whole', async (t) => {
  const reply = Buffer.from('{"text":"வணக்கம்"}');
  const { describe } = await connect(t, (response) => {
    response.write(reply.subarray(0, 10));
    setTimeout(() => response.end(reply.subarray(10)), 20);
  });
  assert.equal(await describe(JPEG), 'வணக்கம்');
});

test('markup loses its brackets, and a comparison keeps them', async (t) => {
  const { describe } = await connect(t, saying('<speak>Take <5 ml if age > 2</speak>'));
  assert.equal(await describe(JPEG), 'speak Take <5 ml if age > 2 /speak');
});

for (const [what, respond, reason] of [
  ['no body', (response) => response.writeHead(204).end(), SyntaxError],
  ['an empty body', (response) => response.end(), SyntaxError],
  ['empty text', saying(''), /text/],
  ['text with nothing to speak', saying(' \n... \u200b'), /text/],
  ['text that is no string', saying(['A cup']), /expected string/],
  ['other JSON', (response) => response.end('null'), /expected object/],
  ['a sign-in page', (response) => response.end('<html>Sign in to Wi-Fi</html>'), SyntaxError],
  ['half its JSON', (response) => response.end('{"text":"Take 1'), SyntaxError],
  ['broken UTF-8', (response) => response.end('{"text":"caf\xe9"}', 'latin1'), /utf-8/],
  ['over 64 KiB', saying('क'.repeat(22_000)), /64 KiB/],
  ['an error status', (response) => saying('A cup')(response.writeHead(503)), /503/],
  [
    'a dropped line',
    (response) => response.write('{"text":"A"}', () => response.destroy()),
    TypeError,
  ],
]) {
  test(`a reply with ${what} is a failure, after one attempt`, async (t) => {
    const { describe, requests } = await connect(t, respond);
    await assert.rejects(describe(JPEG), reason);
    assert.equal(requests.length, 1);
  });
}

test('an endless reply is abandoned', async (t) => {
  function* endless() {
    for (;;) yield 'a'.repeat(4096);
  }
  const { describe } = await connect(t, (response) => Readable.from(endless()).pipe(response));
  await assert.rejects(describe(JPEG), /64 KiB/);
});

for (const status of [301, 302, 307, 308]) {
  test(`a ${status} redirect is not followed`, async (t) => {
    const elsewhere = await startLoopback(saying('A cup'));
    t.after(elsewhere.close);
    const { describe } = await connect(t, (response) =>
      response.writeHead(status, { location: elsewhere.address }).end(),
    );
    await assert.rejects(describe(JPEG));
    assert.deepEqual(elsewhere.requests, []);
  });
}

test('the signal ends a request that is never answered', async (t) => {
  const request = new AbortController();
  const { describe } = await connect(t, () => request.abort(), request.signal);
  await assert.rejects(describe(JPEG), { name: 'AbortError' });
});
