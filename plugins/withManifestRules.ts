import { cp } from 'node:fs/promises';
import { join } from 'node:path';

import {
  AndroidConfig,
  type AndroidManifest,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

const ATTACHED = 'android.hardware.usb.action.USB_DEVICE_ATTACHED';

type Activity = AndroidConfig.Manifest.ManifestActivity & {
  'meta-data'?: AndroidConfig.Manifest.ManifestMetaData[];
};

/** Only with this filter does Android open the app on plugging in, and remember the permission. */
export function openOnAttach(manifest: AndroidManifest): void {
  const activity: Activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
  const metaData = (activity['meta-data'] ??= []);
  if (metaData.some(({ $ }) => $['android:name'] === ATTACHED)) return;
  metaData.push({ $: { 'android:name': ATTACHED, 'android:resource': '@xml/usb_glasses' } });
  (activity['intent-filter'] ??= []).push({ action: [{ $: { 'android:name': ATTACHED } }] });
}

/** Since Android 12, turning backup off still allows a transfer from phone to phone. */
export function forbidTransfer(manifest: AndroidManifest): void {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  application.$['android:dataExtractionRules'] = '@xml/no_transfer';
}

const withManifestRules: ConfigPlugin = (config) => {
  const withRules = withAndroidManifest(config, (mod) => {
    openOnAttach(mod.modResults);
    forbidTransfer(mod.modResults);
    return mod;
  });
  return withDangerousMod(withRules, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const resources = join(platformProjectRoot, 'app/src/main/res/xml');
      await cp(join(projectRoot, 'plugins/xml'), resources, { recursive: true });
      return mod;
    },
  ]);
};

export default withManifestRules;
