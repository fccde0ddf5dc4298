import { createTool } from './lib/tool';
import { buildWeb } from './lib/webBuild';

const tool = createTool('build:web');
tool.description('Exports the dev entry for the Chromium tests.').action(buildWeb);
tool.run();
