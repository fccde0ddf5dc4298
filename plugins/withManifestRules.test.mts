import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { test } from 'node:test';

import { forbidTransfer, openOnAttach } from './withManifestRules';

const { XML } = createRequire(import.meta.url)('expo/config-plugins');

const TEMPLATE = `<manifest><application android:name=".MainApplication">
  <activity android:name=".MainActivity">
    <intent-filter><action android:name="android.intent.action.MAIN"/></intent-filter>
  </activity>
</application></manifest>`;

function resource(reference) {
  const file = new URL(`${reference.replace('@', '')}.xml`, import.meta.url);
  return XML.parseXMLAsync(readFileSync(file, 'utf8'));
}

test('a second prebuild leaves one USB filter beside the launcher', async () => {
  const manifest = await XML.parseXMLAsync(TEMPLATE);
  openOnAttach(manifest);
  openOnAttach(manifest);
  const [activity] = manifest.manifest.application[0].activity;
  assert.deepEqual(
    activity['intent-filter'].map(({ action }) => action[0].$['android:name']),
    ['android.intent.action.MAIN', 'android.hardware.usb.action.USB_DEVICE_ATTACHED'],
  );
  assert.equal(activity['meta-data'].length, 1);
});

test('the app opens for CDC devices and the four bridge chips', async () => {
  const manifest = await XML.parseXMLAsync(TEMPLATE);
  openOnAttach(manifest);
  const [{ $ }] = manifest.manifest.application[0].activity[0]['meta-data'];
  const devices = (await resource($['android:resource'])).resources['usb-device'];
  const values = (name) => devices.flatMap((device) => device.$[name] ?? []).map(Number);
  assert.deepEqual(values('class'), [0x02, 0x0a]);
  assert.deepEqual(values('vendor-id'), [0x0403, 0x10c4, 0x1a86, 0x067b]);
});

test("AsyncStorage's database reaches neither the cloud nor a new phone", async () => {
  const manifest = await XML.parseXMLAsync(TEMPLATE);
  forbidTransfer(manifest);
  const rules = await resource(manifest.manifest.application[0].$['android:dataExtractionRules']);
  for (const route of ['cloud-backup', 'device-transfer']) {
    const [{ include, exclude }] = rules['data-extraction-rules'][route];
    const whole = exclude.filter(({ $ }) => $.path === '.').map(({ $ }) => $.domain);
    assert.equal(include, undefined);
    for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
      assert.ok(whole.includes(domain), `${route} keeps ${domain}`);
    }
  }
});
