import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { addFaceModelTask } from './withFaceModel';

test('adds its task once, after what was there', () => {
  const once = addFaceModelTask('dependencies {}\n');
  assert.match(once, /^dependencies \{\}\n.*dependsOn\(buildFaceModel\)/s);
  assert.equal(addFaceModelTask(once), once);
});

test('the task runs a script that the project has', () => {
  const { scripts } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));
  const [, script] = addFaceModelTask('').match(/'run', '(.+?)'/);
  assert.ok(script in scripts, script);
});
