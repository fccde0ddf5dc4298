import { ensureFaceModel } from './faceModel';
import { createTool } from './lib/tool';

createTool('face-model')
  .description("Builds the face embedding model from dlib's weights, in MYNA_MODELS or downloaded.")
  .action(async () => console.error(`${await ensureFaceModel()} is up to date.`))
  .run();
