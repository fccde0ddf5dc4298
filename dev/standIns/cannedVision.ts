import { createStore } from 'zustand/vanilla';

import type { Clock } from '@/ports/clock';
import type {
  Box,
  Edge,
  FoundFace,
  FoundObject,
  LocalVision,
  NoteView,
  Script,
  TextLine,
  TextSurvey,
  VisionJob,
} from '@/ports/vision';

/** What the canned vision finds in every picture, whatever the picture shows. */
export interface CannedView {
  objects: FoundObject[];
  note: NoteView['note'];
  /** A banknote is in view even though `note` is null. */
  unclearNote: boolean;
  faces: FoundFace[];
  lines: (string | (Partial<TextLine> & { text: string }))[];
  script: Script;
  cutOff: Edge[];
  unreadable: Extract<TextSurvey, { found: 'unreadable' }>['reason'] | null;
  dark: boolean;
}

interface CannedState extends CannedView {
  /** How long each look, and each line of text, takes. */
  delayMs: number;
  /** Every call rejects, as when a model will not load. */
  failing: boolean;
  prepared: VisionJob | null;
}

const NOTHING: CannedView = {
  objects: [],
  note: null,
  unclearNote: false,
  faces: [],
  lines: [],
  script: 'Latn',
  cutOff: [],
  unreadable: null,
  dark: false,
};
const AHEAD: Box = [220, 140, 200, 200];
const EMBEDDING_LENGTH = 128;

export function cannedObject(label: string, confidence = 0.9, box = AHEAD): FoundObject {
  return { label, confidence, box };
}

/** The same number is the same person; different numbers look nothing alike. */
export function cannedFace(person: number, box = AHEAD): FoundFace {
  const embedding = new Float32Array(EMBEDDING_LENGTH);
  embedding[person % EMBEDDING_LENGTH] = person < EMBEDDING_LENGTH ? 1 : -1;
  return { box, embedding, tooFar: false };
}

function survey({ lines: given, script, cutOff, unreadable }: CannedView, pace: () => unknown) {
  const lines = given.map((line, row): TextLine => ({
    box: [72, 104 + row * 43, 480, 38],
    doubtful: false,
    unclearNumbers: [],
    ...(typeof line === 'string' ? { text: line } : line),
  }));
  const boxes = lines.map(({ box }) => box);

  async function nextLine() {
    await pace();
    return lines.shift() ?? null;
  }

  if (unreadable) return { found: 'unreadable', reason: unreadable, boxes } as const;
  if (lines.length === 0) return { found: 'nothing' } as const;
  return { found: 'text', script, boxes, cutOff, nextLine } as const;
}

export function createCannedVision(clock: Clock) {
  const store = createStore<CannedState>(() => ({
    ...NOTHING,
    delayMs: 0,
    failing: false,
    prepared: null,
  }));

  async function look(): Promise<CannedView> {
    const state = store.getState();
    if (state.delayMs > 0) await new Promise<void>((done) => clock.after(state.delayMs, done));
    if (state.failing) throw new Error('The model would not run');
    return state;
  }

  const port: LocalVision = {
    faceModel: 'canned',
    async prepare(job) {
      await look();
      store.setState({ prepared: job });
    },
    isDark: async () => (await look()).dark,
    surveyText: async () => survey(await look(), look),
    findObjects: async () => (await look()).objects,
    async findNote() {
      const { note, unclearNote } = await look();
      const inView = note !== null || unclearNote;
      return { note, presence: inView ? 1 : 0, box: inView ? AHEAD : null };
    },
    findFaces: async () => (await look()).faces,
  };

  return {
    ...store,
    port,
    /** Replaces the whole view: whatever is left out is no longer seen. */
    show: (view: Partial<CannedView>) => store.setState({ ...NOTHING, ...view }),
  };
}
