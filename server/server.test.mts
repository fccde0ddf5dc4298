import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { once } from 'node:events';
import { request } from 'node:http';
import { after, test } from 'node:test';

import sharp from 'sharp';

import { createI18n } from '@/i18n';

import { clientOf, healthOf, post, scene, UNHURRIED } from './calling.mts';
import { startServer } from './index';
import { MOST_AT_ONCE } from './load';

const MIB = 1024 * 1024;
const hindi = createI18n().getFixedT('hi');
const server = await startServer({ port: 0, timeout: UNHURRIED });
const largeCat = await sharp(scene('cat')).resize(2592, 1944).toBuffer();
const oversized = await sharp(scene('wall')).resize(4000, 3000).toBuffer();
after(server.close);

/** A request that the server has begun on, and whose body never comes. */
async function stalledRequest({ address }) {
  const headers = { 'content-type': 'image/jpeg', 'content-length': 1000, expect: '100-continue' };
  const stalled = request(`${address}/describe`, { method: 'POST', headers });
  await once(stalled, 'continue');
  return stalled.on('error', () => undefined);
}

test('listens on loopback, and says that it describes with its own models', async () => {
  assert.match(server.address, /^http:\/\/127\.0\.0\.1:\d+$/);
  assert.deepEqual(await healthOf(server), { status: 'ok', describe: 'built-in', chat: null });
});

test('callers at the same moment each get the answer for their own picture', async () => {
  const { describe, recognise } = clientOf(server);
  const [tamil, cat, bill, sign, devanagari] = await Promise.all([
    recognise(scene('tamil-page'), 'Taml'),
    clientOf(server, 'hi').describe(largeCat),
    recognise(scene('bill'), 'Latn'),
    describe(scene('sign')),
    recognise(scene('hindi-page'), 'Deva'),
  ]);
  assert.match(tamil, /அறிவிப்பு.*\n.*காலை/);
  assert.ok(cat.includes(hindi('position.ahead', { thing: hindi('things:cat.name') })), cat);
  assert.match(bill, /Total.*704\.50/);
  assert.match(sign, /The writing says: .*(Platform|Ticket)/);
  assert.match(devanagari, /सूचना/);
});

test("a picture with no text is answered as that, in the wearer's language", async () => {
  const text = await clientOf(server, 'hi').recognise(scene('wall'), 'Taml');
  assert.ok(text.startsWith(hindi('read.noText')), text);
});

for (const [what, route, body, status, message, type] of [
  ['an unknown script', 'recognise?script=Olck', scene('sign'), 400, /script must be one of Latn/],
  ['no script', 'recognise', scene('sign'), 400, /script/],
  ['an unknown language', 'describe?language=fr', scene('sign'), 400, /language must be one of en/],
  ['another content type', 'describe', '{}', 415, /image\/jpeg/, 'application/json'],
  ['an empty body', 'describe', '', 422, /Not a JPEG/],
  ['a body that is no JPEG', 'recognise?script=Taml', 'GIF89a picture', 422, /Not a JPEG/],
  ['half a JPEG', 'describe', scene('cup').subarray(0, 9000), 422, /damaged/],
  ['a JPEG without its last rows', 'describe', largeCat.subarray(0, -50), 422, /damaged/],
  ['too many pixels', 'describe', oversized, 422, /4000×3000; the limit is 2592×1944/],
  ['a byte over 1 MiB', 'describe', Buffer.alloc(MIB + 1), 413, /1 MiB/],
  ['a body of 20 MiB', 'describe', Buffer.alloc(20 * MIB), 413, /1 MiB/],
  [
    'a long body of unstated size',
    'describe',
    new Blob([Buffer.alloc(8 * MIB)]).stream(),
    413,
    /1 MiB/,
  ],
]) {
  test(`${what} gets ${status} and the reason`, async () => {
    const reply = await post(server, route, body, type);
    assert.equal(reply.status, status);
    assert.match(reply.error, message);
  });
}

test('only a page on loopback may call from a browser', async () => {
  async function allowed(origin) {
    const { headers } = await fetch(`${server.address}/describe`, {
      method: 'OPTIONS',
      headers: {
        origin,
        'access-control-request-method': 'POST',
        'access-control-request-headers': 'content-type',
      },
    });
    return (
      headers.get('access-control-allow-origin') === origin &&
      headers.get('access-control-allow-headers') === 'content-type'
    );
  }
  assert.ok(await allowed('http://localhost:8081'));
  assert.ok(await allowed('http://127.0.0.1:40000'));
  assert.ok(!(await allowed('http://localhost.example')));
});

test('when full it answers 503 but stays healthy, and callers who hang up free their places', async () => {
  const ask = () => post(server, 'recognise?script=Latn', scene('sign'));
  const stalled = await Promise.all(
    Array.from({ length: MOST_AT_ONCE }, () => stalledRequest(server)),
  );
  const [refused, health] = await Promise.all([ask(), healthOf(server)]);
  await Promise.all(stalled.map((caller) => once(caller.destroy(), 'error')));
  assert.deepEqual([refused.status, refused.headers.get('retry-after')], [503, '1']);
  assert.deepEqual(health, await healthOf(server));
  assert.match((await ask()).text, /Ticket/);
});

test('a request that runs out of time gets 503, whether it is sending, waiting or being studied', async (t) => {
  const hurried = await startServer({ port: 0, timeout: 0.1 });
  t.after(hurried.close);
  const stalled = await stalledRequest(hurried);
  const [{ statusCode }] = await once(stalled, 'response');
  stalled.destroy();
  assert.equal(statusCode, 503);
  const replies = await Promise.all([1, 2, 3].map(() => post(hurried, 'describe', largeCat)));
  assert.deepEqual(
    replies.map(({ status }) => status),
    [503, 503, 503],
  );
});
