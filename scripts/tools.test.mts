import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

import { encodeFrame, encodeJsonFrame, FRAME } from '@/glasses/frames';

import { PAGES } from '../dev/scenes/pages';

function run(tool, ...args) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', `scripts/${tool}.ts`, ...args],
    { encoding: 'utf8' },
  );
  return {
    status,
    stderr,
    rows: stdout
      .split('\n')
      .filter(Boolean)
      .map((line) => JSON.parse(line)),
  };
}

test('replay prints every good frame, also behind one that is cut off', (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'myna-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const image = encodeFrame(FRAME.image, Buffer.alloc(900, Buffer.of(0xff, 0xd8)));
  writeFileSync(
    join(folder, 'wire'),
    Buffer.concat([image, image.subarray(0, 40), encodeJsonFrame(FRAME.battery, { bat: 40 })]),
  );
  assert.deepEqual(run('replay', join(folder, 'wire')).rows, [
    { type: 2, length: 900 },
    { type: 4, length: 10, json: { bat: 40 } },
  ]);
});

test('see reports a file that it cannot read, and goes on', () => {
  const { status, rows } = run('see', 'text', 'package.json', 'dev/scenes/bill.jpg');
  assert.deepEqual(
    [status, rows[0], rows[1].lines],
    [0, { file: 'package.json', error: 'Not a JPEG picture' }, PAGES.bill.lines],
  );
});

test('a tool called wrongly exits 2 with its usage line', () => {
  for (const call of [
    ['replay'],
    ['see', 'smells', 'a.jpg'],
    ['see', 'text', '--script', 'Elvish', 'a.jpg'],
  ]) {
    const { status, stderr, rows } = run(...call);
    assert.deepEqual([status, rows], [2, []]);
    assert.match(stderr, /^usage: npm run -s/m);
  }
});
