import { spawnSync } from 'node:child_process';

import { globSync } from 'tinyglobby';

import { ROOT } from './lib/expo';
import { buildWeb } from './lib/webBuild';

/** Node 20 expands no globs, and passes with no tests when given a folder. */
function runTests(pattern: string, ...options: string[]): boolean {
  const files = globSync(pattern, { cwd: ROOT }).sort();
  if (!files.length) throw new Error(`No tests match ${pattern}`);
  const args = ['--import', 'tsx', '--test', '--test-reporter=spec', ...options, ...files];
  return spawnSync(process.execPath, args, { cwd: ROOT, stdio: 'inherit' }).status === 0;
}

async function main(): Promise<void> {
  const inNode = runTests('{src,modules,plugins,scripts,server,dev,scenarios}/**/*.test.mts');
  await buildWeb();
  const inChromium = runTests('e2e/*.test.mts', '--test-concurrency=2');
  process.exitCode = inNode && inChromium ? 0 : 1;
}

void main();
