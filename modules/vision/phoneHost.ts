import { Asset } from 'expo-asset';
import { Tensor } from 'onnxruntime-common';
import { NativeModules } from 'react-native';

import { decodeJpeg } from '../myna-jpeg';
import type { VisionHost } from './host';

/** A cheap phone has two fast cores; the rest are left to speech and the link. */
const THREADS = 2;

async function loadRuntime() {
  // The package throws on import if it cannot install itself, and Metro makes that fatal.
  if (!('OrtApi' in globalThis) && !NativeModules.Onnxruntime?.install()) {
    throw new Error('ONNX Runtime would not load');
  }
  return import('onnxruntime-react-native');
}

/** The runtime rejects with bare strings. */
function rethrow(reason: unknown): never {
  throw reason instanceof Error ? reason : new Error(String(reason));
}

/** `models` holds Metro's asset for each model's name. Nothing is loaded until one is opened. */
export function createPhoneHost(models: Record<string, number>): VisionHost {
  return {
    Tensor,
    decode: decodeJpeg,
    async open(model) {
      if (!(model in models)) return null;
      const { InferenceSession } = await loadRuntime();
      // Copies the model out of the APK, since the runtime drops its options when given bytes.
      const { localUri } = await Asset.fromModule(models[model]).downloadAsync();
      if (!localUri) throw new Error(`The model ${model} could not be unpacked`);
      const session = await InferenceSession.create(localUri, {
        intraOpNumThreads: THREADS,
      }).catch(rethrow);
      return {
        run: (feeds) => session.run(feeds).catch(rethrow),
        release: () => session.release(),
      };
    },
  };
}
