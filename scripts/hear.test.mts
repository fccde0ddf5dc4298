import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';

function hear(input, ...args) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/hear.ts', ...args], {
    input,
    encoding: 'utf8',
  });
}

test('each line gets its answer, and a bad one does not stop the rest', () => {
  const call = { lang: 'hi-IN', heard: 'रवि को कॉल करो', state: 'idle' };
  const lines = [
    JSON.stringify({ ...call, contacts: ['Ravi', 'Rani'] }),
    '{not json',
    JSON.stringify({ ...call, lang: 'fr-FR' }),
    '',
    JSON.stringify({ ...call, contacts: ['Ravi Kumar', 'Ravi Sharma'] }),
    JSON.stringify({ lang: 'en', heard: 'help' }),
  ];
  const { status, stdout } = hear(`\ufeff${lines.join('\r\n')}`);
  const [sure, broken, foreign, ...rest] = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  assert.equal(status, 0);
  assert.deepEqual(sure, { intent: 'call', arg: 'Ravi' });
  assert.match(broken.error, /JSON/);
  assert.match(foreign.error, /^lang: /);
  assert.deepEqual(rest, [
    { intent: 'call', arg: null },
    { intent: 'help', arg: null },
  ]);
});

test('a wrong call exits 2 with the usage line', () => {
  const { status, stdout, stderr } = hear('', 'extra');
  assert.deepEqual([status, stdout], [2, '']);
  assert.match(stderr, /usage: npm run -s hear/);
});
