import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bandOf, createObstacleTracker, obstacleName } from './obstacleTracker';

test('100 and 250 cm are mid', () => {
  assert.deepEqual([99, 100, 250, 251].map(bandOf), ['near', 'mid', 'mid', 'far']);
});

test('5 s unreported, or 40 cm farther, is a new obstacle', () => {
  const { isNews } = createObstacleTracker();
  const reports = [
    [50, 0],
    [89, 1],
    [50, 5000],
    [90, 5001],
    [90, 10_001],
  ];
  assert.deepEqual(
    reports.map(([cm, at]) => isNews({ type: 'pole', cm }, at)),
    [true, false, false, true, true],
  );
});

test('types are matched loosely, and any other is unknown', () => {
  assert.deepEqual(['Step Down', 'step-up', 'constructor', ''].map(obstacleName), [
    'step_down',
    'step_up',
    'unknown',
    'unknown',
  ]);
});
