import { Option } from 'commander';

import { createTool } from '../scripts/lib/tool';
import { startServer } from '.';
import { checkSettings, type GivenSettings } from './settings';

const usual = checkSettings({});
const OPTIONS = [
  new Option('--host <address>', 'where to listen').default(usual.host),
  new Option('--port <number>', '0 takes any free port').default(usual.port),
  new Option('--threads <count>', 'threads for the models').default(usual.threads),
  new Option('--timeout <seconds>', 'longest wait before a 503').default(usual.timeout),
  new Option('--chat-url <url>', 'a chat-completions server, such as http://127.0.0.1:8080/v1'),
  new Option('--chat-model <name>', 'its model, which must take pictures'),
  new Option('--chat-timeout <seconds>', 'longest wait for that server').default(usual.chatTimeout),
];

async function serve(settings: GivenSettings) {
  const { address, close } = await startServer(settings);
  console.log(`Listening on ${address}`);
  console.log(`Describing with ${settings.chatModel || "the app's own models"}`);
  process.once('SIGTERM', close);
}

const tool = createTool('server');
for (const option of OPTIONS)
  tool.addOption(option.env(`MYNA_${option.name().replace('-', '_').toUpperCase()}`));
tool.description('Describes and reads the pictures that the app sends.').action(serve).run();
