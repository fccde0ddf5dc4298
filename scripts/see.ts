import { readFile } from 'node:fs/promises';

import { Argument, InvalidArgumentError, Option } from 'commander';

import { toPicture } from '@/glasses/picture';
import { type LocalVision, type Picture, type Script, SCRIPTS } from '@/ports/vision';

import { createLocalVision } from '../modules/vision';
import { createNodeHost } from '../modules/vision/nodeHost';
import { createTool, messageOf, printLine } from './lib/tool';

type Look = (vision: LocalVision, picture: Picture, script: Script | 'auto') => Promise<object>;

const LOOKS = {
  async text(vision, picture, script) {
    const start = performance.now();
    const survey = await vision.surveyText(picture, script);
    if (survey.found !== 'text') {
      const problem = survey.found === 'unreadable' ? survey.reason : undefined;
      return { script: script === 'auto' ? null : script, firstLineMs: null, lines: [], problem };
    }
    let line = await survey.nextLine();
    const firstLineMs = performance.now() - start;
    const lines = [];
    for (; line; line = await survey.nextLine()) lines.push(line);
    return {
      script: survey.script,
      firstLineMs,
      lines: lines.map(({ text }) => text),
      doubtfulLines: lines.flatMap(({ doubtful }, index) => (doubtful ? [index] : [])),
      unclearNumbers: lines.flatMap(({ unclearNumbers }) => unclearNumbers),
      cutOff: survey.cutOff,
    };
  },
  objects: async (vision, picture) => ({ objects: await vision.findObjects(picture) }),
  notes: (vision, picture) => vision.findNote(picture),
  async faces(vision, picture) {
    const faces = await vision.findFaces(picture);
    return { faces: faces.map((face) => ({ ...face, embedding: [...(face.embedding ?? [])] })) };
  },
} satisfies Record<string, Look>;

const JOBS = { text: 'text', objects: 'things', notes: 'things', faces: 'faces' } as const;

function threadCount(text: string): number {
  if (!/^[1-9]\d?$/.test(text)) throw new InvalidArgumentError('Give a whole number from 1 to 99.');
  return Number(text);
}

async function see(
  kind: keyof typeof LOOKS,
  files: string[],
  options: { script: Script | 'auto'; threads: number },
) {
  if (kind === 'faces') await (await import('./faceModel')).ensureFaceModel();
  const vision = createLocalVision(createNodeHost({ threads: options.threads }));
  await vision.prepare(JOBS[kind]);
  for (const file of files) {
    try {
      const jpeg = await readFile(file);
      const start = performance.now();
      const seen = await LOOKS[kind](vision, toPicture(jpeg), options.script);
      printLine({ file, ms: performance.now() - start, ...seen });
    } catch (error) {
      printLine({ file, error: messageOf(error) });
    }
  }
}

createTool('see')
  .addArgument(new Argument('<kind>').choices(Object.keys(LOOKS)))
  .argument('<file...>')
  .usage('text|objects|notes|faces [--script Deva|auto] [--threads N] FILE...')
  .addOption(new Option('--script <code>').choices([...SCRIPTS, 'auto']).default('auto'))
  .option('--threads <count>', 'threads for the models', threadCount, 1)
  .action(see)
  .run();
