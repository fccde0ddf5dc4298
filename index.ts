import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import * as Speech from 'expo-speech';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { PermissionsAndroid, Platform } from 'react-native';

import type { Ports } from '@/ports';
import { createRoot } from '@/Root';
import { createPermissions } from '@/services/permissions';
import { createPulse } from '@/services/pulse';
import { createRecogniser } from '@/services/recogniser';
import { createSpeaker } from '@/services/speaker';
import { createScreenReader, watchFocus, watchLargeText, watchOnline } from '@/services/watches';
import { startMyna } from '@/start';

import { phone, screeningRole } from './modules/myna-phone';
import { serial } from './modules/myna-serial';
import { background, clock, vibrateAsAlarm } from './modules/myna-service';
import { createRemoteVision } from './modules/remote';
import { createLocalVision } from './modules/vision';
import { BUNDLED_MODELS } from './modules/vision/bundled';
import { createPhoneHost } from './modules/vision/phoneHost';

const apiLevel = Number(Platform.Version);

const models = {
  ...BUNDLED_MODELS,
  // Built by `npm run face-model`. Naming it here keeps an app without it from being bundled.
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro's form for an asset
  'faces-embedding': require('./assets/generated/faces-embedding.onnx'),
};

const ports: Ports = {
  clock,
  serial,
  speaker: createSpeaker(Speech),
  recogniser: createRecogniser(ExpoSpeechRecognitionModule, phone, apiLevel),
  phone,
  vision: createLocalVision(createPhoneHost(models)),
  remoteVision: createRemoteVision,
  storage: AsyncStorage,
  permissions: createPermissions({
    android: PermissionsAndroid,
    apiLevel,
    screeningRole,
    openSettings,
  }),
  background,
  screenReader: createScreenReader(clock),
  pulse: createPulse(vibrateAsAlarm),
  watchOnline,
  watchFocus,
  watchLargeText,
  newId: randomUUID,
};

registerRootComponent(createRoot(startMyna(ports)));
