import { Asset } from 'expo-asset';
import type * as Ort from 'onnxruntime-common';

import type { LocalVision } from '@/ports/vision';

import { createLocalVision } from '../../modules/vision';
import { BUNDLED_MODELS } from '../../modules/vision/bundled';
import type { VisionHost } from '../../modules/vision/host';
import { decodeJpeg } from './pictures';

/** Set by the runtime's script. */
declare const ort: typeof Ort;

/** Metro cannot bundle onnxruntime-web, so it is served as it ships. */
async function loadRuntime() {
  const folder = `${location.origin}/ort/`;
  await new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = `${folder}ort.wasm.min.js`;
    script.onload = resolve;
    script.onerror = () => reject(new Error(`${script.src} did not load`));
    document.head.append(script);
  });
  ort.env.wasm.wasmPaths = folder;
  // Models run in a worker, so that speech and obstacles never wait for one.
  ort.env.wasm.proxy = true;
}

async function fetchModel(model: string): Promise<ArrayBuffer | null> {
  const bundled = BUNDLED_MODELS[model];
  const response = await fetch(bundled ? Asset.fromModule(bundled).uri : `/models/${model}.onnx`);
  // The dev server answers an unknown address with the app's page.
  const found = response.ok && !response.headers.get('content-type')?.includes('html');
  return found ? response.arrayBuffer() : null;
}

/** The worker takes the buffers that it is given away from the page. */
function copyOf(feeds: Ort.InferenceSession.FeedsType): Ort.InferenceSession.FeedsType {
  return Object.fromEntries(
    Object.entries(feeds).map(([name, { type, data, dims }]) => [
      name,
      new ort.Tensor(type, data.slice(), dims),
    ]),
  );
}

const open: VisionHost['open'] = async (model) => {
  const bytes = await fetchModel(model);
  if (!bytes) return null;
  const session = await ort.InferenceSession.create(bytes, { logSeverityLevel: 3 });
  return { run: (feeds) => session.run(copyOf(feeds)), release: () => session.release() };
};

/** The app's real models on WebAssembly. */
export async function loadBrowserVision(): Promise<LocalVision> {
  await loadRuntime();
  return createLocalVision({ Tensor: ort.Tensor, open, decode: decodeJpeg });
}
