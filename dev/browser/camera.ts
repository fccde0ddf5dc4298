import { Asset } from 'expo-asset';
import { createStore } from 'zustand/vanilla';

import { type SampleName, SAMPLES } from '../scenes/samples';
import type { StandIns } from '../standIns';
import type { CannedView } from '../standIns/cannedVision';
import { FRAME_SIZE, toGlassesJpeg } from './pictures';

const MOST_MEGABYTES = 25;
const sampleFiles = require.context('../scenes', false, /\.jpg$/);

interface CameraState {
  source: SampleName | 'file' | 'webcam';
  /** The dropped picture, as the glasses send it. */
  file: { name: string; address: string } | null;
  webcam: MediaStream | null;
  problem: string | null;
}

export function sampleAddress(name: SampleName): string {
  return Asset.fromModule(sampleFiles<number>(`./${name}.jpg`)).uri;
}

/** Chooses what the stand-in glasses see. A source that fails leaves the last one in place. */
export function createCamera({ glasses, vision }: StandIns) {
  const store = createStore<CameraState>(() => ({
    source: 'english-page',
    file: null,
    webcam: null,
    problem: null,
  }));

  function aim(
    state: Partial<CameraState>,
    capture: () => Promise<Pick<Blob, 'arrayBuffer'>>,
    canned: Partial<CannedView> = {},
  ) {
    const { file, webcam } = store.getState();
    if (file) URL.revokeObjectURL(file.address);
    for (const track of webcam?.getTracks() ?? []) track.stop();
    vision.show(canned);
    glasses.setState({ scene: async () => new Uint8Array(await (await capture()).arrayBuffer()) });
    store.setState({ file: null, webcam: null, problem: null, ...state });
  }

  function refuse(problem: string) {
    store.setState({ problem });
  }

  function showSample(name: SampleName) {
    aim({ source: name }, () => fetch(sampleAddress(name)), SAMPLES[name].canned);
  }

  async function showFile(file: File) {
    if (file.size > MOST_MEGABYTES * 1e6) {
      return refuse(`${file.name} is over ${MOST_MEGABYTES} MB. Choose a smaller picture.`);
    }
    const jpeg = await toGlassesJpeg(file).catch(() => null);
    if (!jpeg) {
      return refuse(`${file.name} could not be opened as a picture. Choose a JPEG, PNG or WebP.`);
    }
    aim(
      { source: 'file', file: { name: file.name, address: URL.createObjectURL(jpeg) } },
      async () => jpeg,
    );
  }

  async function showWebcam() {
    try {
      const webcam = await navigator.mediaDevices.getUserMedia({ video: FRAME_SIZE });
      const video = Object.assign(document.createElement('video'), {
        srcObject: webcam,
        muted: true,
      });
      await video.play();
      aim({ source: 'webcam', webcam }, () => toGlassesJpeg(video));
    } catch (error) {
      refuse(`The webcam did not start: ${(error as Error).message}.`);
    }
  }

  showSample('english-page');
  return { ...store, showSample, showFile, showWebcam };
}
