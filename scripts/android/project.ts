import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { AndroidConfig, type AndroidManifest, XML } from 'expo/config-plugins';

import { ROOT, runExpo } from '../lib/expo';

const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** docs/android.md gives the reason for each. */
const PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ANSWER_PHONE_CALLS',
  'CALL_PHONE',
  'CHANGE_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'FOREGROUND_SERVICE_MICROPHONE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_CONTACTS',
  'READ_PHONE_STATE',
  'RECORD_AUDIO',
  'VIBRATE',
  'WAKE_LOCK',
];

/** Generates the Android project away from the working tree, and checks what Gradle would merge. */
export async function checkProject(libraries: string[]): Promise<void> {
  const copy = await mkdtemp(join(tmpdir(), 'myna-prebuild-'));
  try {
    for (const path of ['package.json', 'app.json', 'plugins', 'assets/images']) {
      await cp(join(ROOT, path), join(copy, path), { recursive: true });
    }
    await symlink(join(ROOT, 'node_modules'), join(copy, 'node_modules'), 'junction');
    runExpo(['prebuild', '--platform', 'android', '--no-install'], copy);

    const android = join(copy, 'android');
    const manifests = await Promise.all(
      [join(android, 'app'), ...libraries]
        .map((folder) => join(folder, 'src/main/AndroidManifest.xml'))
        .filter(existsSync)
        .map((path) => XML.readXMLAsync({ path }) as Promise<AndroidManifest>),
    );
    checkPermissions(manifests);
    checkServices(manifests);
    checkApplication(manifests[0], android);
    await checkGradle(android);
  } finally {
    await rm(copy, { recursive: true });
  }
}

function checkPermissions(manifests: AndroidManifest[]) {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const merged = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) if ($['tools:node'] === 'remove') merged.delete($['android:name']);
  assert.deepEqual(
    [...merged].sort(),
    PERMISSIONS.map((name) => `android.permission.${name}`),
  );
}

function checkServices(manifests: AndroidManifest[]) {
  const services = manifests.flatMap(({ manifest }) => manifest.application?.[0].service ?? []);
  assert.deepEqual(
    new Set(services.map(({ $ }) => ({ ...$ }))),
    new Set([
      {
        'android:name': 'app.myna.phone.CallerService',
        'android:exported': 'true',
        'android:permission': 'android.permission.BIND_SCREENING_SERVICE',
      },
      {
        'android:name': 'app.myna.service.AwakeService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'connectedDevice|microphone',
      },
    ]),
  );
}

function checkApplication(manifest: AndroidManifest, android: string) {
  const { $ } = getMainApplicationOrThrow(manifest);
  assert.equal($['android:allowBackup'], 'false', 'Backup is allowed');
  assert.equal($['android:dataExtractionRules'], '@xml/no_transfer', 'Transfer is allowed');
  assert.equal($['android:usesCleartextTraffic'], 'false', 'Cleartext traffic is allowed');

  const activity = getMainActivityOrThrow(manifest);
  assert.match(JSON.stringify(activity['intent-filter']), /USB_DEVICE_ATTACHED/);
  assert.match(JSON.stringify(activity), /"@xml\/usb_glasses"/);

  for (const name of ['no_transfer', 'usb_glasses']) {
    const file = `app/src/main/res/xml/${name}.xml`;
    assert.ok(existsSync(join(android, file)), `${file} is missing`);
  }
}

async function checkGradle(android: string) {
  const properties = (await readFile(join(android, 'gradle.properties'), 'utf8')).split(/\r?\n/);
  for (const line of ['android.minSdkVersion=29', 'hermesEnabled=true']) {
    assert.ok(properties.includes(line), `gradle.properties lacks ${line}`);
  }
  const app = await readFile(join(android, 'app/build.gradle'), 'utf8');
  assert.ok(app.includes('buildFaceModel'), 'A release build would not build the face model');
  const root = await readFile(join(android, 'build.gradle'), 'utf8');
  assert.ok(root.includes('jitpack'), 'The USB drivers need the JitPack repository');
}
