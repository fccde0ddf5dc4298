import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies } from '../../package.json';
import { ROOT } from '../lib/expo';

interface ExpoLinks {
  modules: { packageName: string; projects: { sourceDir: string; publication?: object }[] }[];
  configuration?: { buildFromSource?: string[] };
}

interface ReactNativeLinks {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

function askAutolinking<T>(command: string): T {
  const args = [require.resolve('expo/bin/autolinking'), command, '-p', 'android', '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: ROOT, encoding: 'utf8' }));
}

function hasAndroidCode(folder: string): boolean {
  return ['build.gradle', 'build.gradle.kts'].some((file) =>
    existsSync(join(ROOT, folder, 'android', file)),
  );
}

/** Asks what Gradle would be told to link, and returns each library's Android folder. */
export function checkLinking(): string[] {
  const expo = askAutolinking<ExpoLinks>('resolve');
  const reactNative = askAutolinking<ReactNativeLinks>('react-native-config').dependencies;

  const linked = [...expo.modules.map((module) => module.packageName), ...Object.keys(reactNative)];
  const native = [
    ...readdirSync(join(ROOT, 'modules')).filter((name) => hasAndroidCode(`modules/${name}`)),
    ...Object.keys(dependencies).filter((name) => hasAndroidCode(`node_modules/${name}`)),
  ];
  for (const name of native) assert.ok(linked.includes(name), `${name} is not autolinked`);

  const patched = readdirSync(join(ROOT, 'patches')).map((file) => file.split('+')[0]);
  for (const { packageName, projects } of expo.modules) {
    if (!patched.includes(packageName) || !projects.some((each) => each.publication)) continue;
    assert.ok(
      expo.configuration?.buildFromSource?.includes(packageName),
      `${packageName} ships precompiled, so its patch needs it under buildFromSource`,
    );
  }

  const folders = [
    ...expo.modules.flatMap(({ projects }) => projects.map((project) => project.sourceDir)),
    ...Object.values(reactNative).map(({ platforms }) => platforms.android.sourceDir),
  ];
  return [...new Set(folders)];
}
