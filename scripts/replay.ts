import { createReadStream } from 'node:fs';

import { createDecoder } from '@/glasses/decoder';
import { jsonOf } from '@/glasses/frames';

import { createTool, printLine } from './lib/tool';

async function replay(file: string): Promise<void> {
  const decoder = createDecoder({
    onFrame: (frame) =>
      printLine({ type: frame.type, length: frame.payload.length, json: jsonOf(frame) }),
  });
  for await (const chunk of createReadStream(file)) decoder.push(chunk);
  decoder.flush();
}

createTool('replay').argument('<file>').usage('FILE').action(replay).run();
