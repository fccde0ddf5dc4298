import { join } from 'node:path';

import { ensureFaceModel } from './faceModel';
import { ROOT, runExpo } from './lib/expo';
import { createTool, messageOf } from './lib/tool';
import { addUnbundledFiles } from './lib/webBuild';

async function serve(expoOptions: string[]) {
  const faceModel = await ensureFaceModel().catch((error) => {
    console.error(`${messageOf(error)}\nUntil then, Faces counts people but cannot name them.\n`);
    return null;
  });
  await addUnbundledFiles(join(ROOT, 'dev/public'), faceModel);
  runExpo(['start', 'dev', '--web', '--localhost', ...expoOptions]);
}

const tool = createTool('dev');
tool
  .description('Serves the app beside the glasses panel.')
  .argument('[expo options...]', 'passed on to "expo start", such as --port 8090')
  .allowUnknownOption()
  .action(serve);
tool.run();
