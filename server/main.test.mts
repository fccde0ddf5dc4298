import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { test } from 'node:test';

import { clientOf, scene, UNHURRIED } from './calling.mts';
import { checkSettings } from './settings';

const COMMAND = ['--import', 'tsx', 'server/main.ts'];
const CHAT = { chatUrl: 'http://127.0.0.1:8080/v1', chatModel: 'seer' };

test('the command serves, prints nothing of what it reads, and stops when told', async (t) => {
  const env = { ...process.env, MYNA_TIMEOUT: String(UNHURRIED) };
  const child = spawn(process.execPath, [...COMMAND, '--port', '0'], { env });
  t.after(() => child.kill());
  let printed = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (printed += text));
  const closed = once(child, 'close');
  await Promise.race([once(child.stdout, 'data'), closed]);
  const [address] = printed.match(/http:\S+/) ?? assert.fail(printed);
  assert.match(await clientOf({ address }).recognise(scene('sign'), 'Latn'), /Ticket/);
  child.kill();
  assert.deepEqual(await closed, [0, null]);
  assert.equal(printed, `Listening on ${address}\nDescribing with the app's own models\n`);
});

test('a bad setting stops the command with one clear line', () => {
  const env = { ...process.env, MYNA_PORT: 'eighty' };
  const { status, stderr } = spawnSync(process.execPath, COMMAND, { env, encoding: 'utf8' });
  assert.deepEqual([status, stderr], [1, '--port must be a number from 0 to 65535\n']);
});

test('each bad setting is named', () => {
  for (const [given, message] of [
    [{ host: '' }, /--host must be an address/],
    [{ port: 70000 }, /--port must be a number from 0 to 65535/],
    [{ threads: 1.5 }, /--threads must be a whole number/],
    [{ timeout: '7s' }, /--timeout must be a number/],
    [{ chatUrl: CHAT.chatUrl }, /--chat-url and --chat-model must be given together/],
    [{ chatModel: 'seer' }, /must be given together/],
    [{ ...CHAT, chatUrl: 'localhost:8080' }, /--chat-url must be an address such as/],
    [{ ...CHAT, chatUrl: 'http://me:secret@127.0.0.1/v1' }, /no user name, password/],
    [{ ...CHAT, chatTimeout: 30 }, /--chat-timeout must be less than --timeout/],
  ])
    assert.throws(() => checkSettings(given), message);
});

test('there is no chat server unless one is given, by its base or its whole address', () => {
  assert.equal(checkSettings({}).chatUrl, undefined);
  for (const tail of ['', '/', '/chat/completions'])
    assert.equal(checkSettings({ ...CHAT, chatUrl: CHAT.chatUrl + tail }).chatUrl, CHAT.chatUrl);
});
