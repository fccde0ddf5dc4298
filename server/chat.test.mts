import assert from 'node:assert/strict';
import { after, mock, test } from 'node:test';

import { toPicture } from '@/glasses/picture';

import { startLoopback } from '../modules/remote/loopback.mts';
import { clientOf, healthOf, post, scene, UNHURRIED } from './calling.mts';
import { createChat } from './chat';
import { startServer } from './index';

const IN_HINDI = 'मेज़ पर एक कप रखा है। पीछे EXIT लिखा है।';
const CUP = toPicture(scene('cup'));

const saying =
  (content, reason = 'stop') =>
  (response) =>
    response.end(JSON.stringify({ choices: [{ message: { content }, finish_reason: reason }] }));

let respond;
const logged = mock.method(console, 'error', () => undefined).mock;
const chatServer = await startLoopback((response) => respond(response));
const settings = {
  port: 0,
  timeout: UNHURRIED,
  chatUrl: `${chatServer.address}/v1`,
  chatModel: 'seer',
  chatTimeout: UNHURRIED - 1,
};
const server = await startServer(settings);
after(server.close);
after(chatServer.close);

test("the chat server is shown the picture, and asked in the wearer's language", async () => {
  respond = saying(IN_HINDI);
  assert.equal(await clientOf(server, 'hi').describe(CUP.jpeg), IN_HINDI);
  const { url, headers, body } = chatServer.requests.at(-1);
  const { model, messages } = JSON.parse(body);
  const [picture, prompt] = messages[0].content;
  assert.deepEqual(
    [url, model, headers.authorization],
    ['/v1/chat/completions', 'seer', undefined],
  );
  assert.equal(picture.image_url.url, `data:image/jpeg;base64,${CUP.jpeg.toString('base64')}`);
  assert.match(prompt.text, /two short sentences in Hindi/);
});

test('an answer in the wrong script is replaced; health and the log say so, until it mends', async () => {
  logged.resetCalls();
  respond = saying('A cat looks at the camera.');
  const { text, source } = await post(server, 'describe?language=hi', scene('cat'));
  assert.match(text, /बिल्ली/);
  assert.equal(source, 'built-in');
  assert.deepEqual(await healthOf(server), {
    status: 'ok',
    describe: 'built-in',
    chat: { model: 'seer', last: 'wrong-script' },
  });
  assert.equal((await post(server, 'describe?language=en', scene('cat'))).source, 'chat');
  assert.equal((await healthOf(server)).describe, 'chat');
  assert.deepEqual(
    logged.calls.flatMap((call) => call.arguments),
    ['Chat server: wrong-script', 'Chat server: answered'],
  );
});

test('a chat server that never answers is replaced too', async (t) => {
  respond = (response) => response.write('{');
  const hurried = await startServer({ ...settings, chatTimeout: 0.2 });
  t.after(hurried.close);
  assert.match(await clientOf(hurried).describe(scene('cat')), /cat, ahead/);
  assert.equal((await healthOf(hurried)).chat.last, 'slow');
});

test('a dark or damaged picture never reaches the chat server', async () => {
  respond = saying('A starry sky.');
  const before = chatServer.requests.length;
  assert.equal(await clientOf(server).describe(scene('dark')), 'too dark');
  assert.equal((await post(server, 'describe', CUP.jpeg.subarray(0, 9000))).status, 422);
  assert.equal(chatServer.requests.length, before);
});

test('thinking and Markdown are not spoken', async () => {
  respond = saying('<think>Perhaps a bowl?</think>\nA **cup** is ahead.\n\nIt is full.');
  assert.equal(await createChat(settings).describe(CUP, 'en'), 'A cup is ahead. It is full.');
});

for (const [what, behaviour, fault] of [
  ['an error', (response) => response.writeHead(500).end(), 'refused'],
  ['a redirect', (response) => response.writeHead(307, { location: '/other' }).end(), 'refused'],
  ['a dropped line', (response) => response.destroy(), 'unreachable'],
  ['a web page', (response) => response.end('<html></html>'), 'unusable'],
  ['a reply with no choices', (response) => response.end('{"choices":[]}'), 'unusable'],
  ['an empty answer', saying(' '), 'unusable'],
  ['an answer that was cut short', saying('The road is clear of', 'length'), 'unusable'],
  ['a rambling answer', saying('A cup. '.repeat(200)), 'unusable'],
  ['an answer with no words', saying('...'), 'wrong-script'],
  ['Hindi for English', saying(IN_HINDI), 'wrong-script'],
]) {
  test(`${what} is not used, and counts as ${fault}`, async () => {
    respond = behaviour;
    const before = chatServer.requests.length;
    const chat = createChat(settings);
    assert.equal(await chat.describe(CUP, 'en'), null);
    assert.equal(chat.state().last, fault);
    assert.equal(chatServer.requests.length, before + 1);
  });
}
