import type { LocalVision, Picture, VisionJob } from '@/ports/vision';

import { createEngine, type Engine } from './engine';
import { FACE_MODEL, findFaces, loadFaces } from './faces';
import type { Pixels, VisionHost } from './host';
import { isDark } from './light';
import { loadText, surveyText } from './text';
import { findNote, findObjects, loadThings } from './things';

const LOADERS: Record<VisionJob, (engine: Engine) => Promise<void>> = {
  text: loadText,
  things: loadThings,
  faces: loadFaces,
};

export function createLocalVision(host: VisionHost): LocalVision {
  const engine = createEngine(host);
  let last: { picture: Picture; pixels: Promise<Pixels> } | undefined;

  // Several models look at one picture in turn; it is decoded once.
  function pixelsOf(picture: Picture): Promise<Pixels> {
    if (last?.picture !== picture) last = { picture, pixels: host.decode(picture.jpeg) };
    return last.pixels;
  }

  return {
    faceModel: FACE_MODEL,
    async prepare(job) {
      last = undefined;
      // A model's name starts with its job.
      await engine.free((model) => !model.startsWith(`${job}-`));
      await LOADERS[job](engine);
    },
    isDark: async (picture) => isDark(await pixelsOf(picture)),
    surveyText: async (picture, script) => surveyText(engine, await pixelsOf(picture), script),
    findObjects: async (picture) => findObjects(engine, await pixelsOf(picture)),
    findNote: async (picture) => findNote(engine, await pixelsOf(picture)),
    findFaces: async (picture) => findFaces(engine, await pixelsOf(picture)),
  };
}
