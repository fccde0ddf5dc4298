import { checkBundle } from './android/bundle';
import { checkLinking } from './android/linking';
import { checkProject } from './android/project';
import { createTool } from './lib/tool';

createTool('check:android')
  .description('Checks as much of the Android app as can be checked without the SDK.')
  .option('--no-bundle', 'skip the JavaScript bundle, which takes most of the time')
  .action(async ({ bundle }: { bundle: boolean }) => {
    const libraries = checkLinking();
    console.log(`ok: ${libraries.length} native libraries are linked`);
    await checkProject(libraries);
    console.log('ok: the generated project has the expected manifest and settings');
    if (bundle) console.log(`ok: the Hermes bundle holds ${await checkBundle()} models`);
  })
  .run();
