import { ensureFaceModel } from './faceModel';
import { runExpo } from './lib/expo';
import { createTool } from './lib/tool';

createTool('android')
  .description('Builds the app and installs it on the attached phone. Needs the Android SDK.')
  .option('--debug', 'a development build, which loads its JavaScript from this computer')
  .action(async ({ debug }: { debug?: boolean }) => {
    await ensureFaceModel();
    // Left to itself, run:android would keep an android folder that app.json has outgrown.
    runExpo(['prebuild', '--platform', 'android', '--no-install']);
    runExpo(['run:android', ...(debug ? [] : ['--variant', 'release', '--no-bundler'])]);
  })
  .run();
