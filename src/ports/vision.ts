/** One JPEG from the glasses. Its size is read from the header. */
export interface Picture {
  jpeg: Uint8Array;
  width: number;
  height: number;
}

/** In the picture's pixels. */
export type Box = [x: number, y: number, width: number, height: number];

/** ISO 15924 codes. */
export const SCRIPTS = [
  'Latn',
  'Deva',
  'Beng',
  'Gujr',
  'Guru',
  'Orya',
  'Taml',
  'Telu',
  'Knda',
  'Mlym',
  'Arab',
] as const;
export type Script = (typeof SCRIPTS)[number];

/** A side of the picture, as the wearer faces it. */
export type Edge = 'left' | 'right' | 'top' | 'bottom';

export interface TextLine {
  text: string;
  box: Box;
  /** The line as a whole may be misread. */
  doubtful: boolean;
  /** Numbers, as they stand in `text`, that may be misread. */
  unclearNumbers: string[];
}

/** A first look at a picture: enough to aim or to choose a reader, before any line is read out. */
export type TextSurvey =
  | { found: 'nothing' }
  | { found: 'unreadable'; reason: 'small' | 'blurred' | 'unknown-script'; boxes: Box[] }
  | {
      found: 'text';
      script: Script;
      boxes: Box[];
      /** Edges that the writing runs off. */
      cutOff: Edge[];
      /** Recognises the next line in reading order; null after the last. */
      nextLine(): Promise<TextLine | null>;
    };

export interface FoundObject {
  /** COCO's English name. */
  label: string;
  /** Calibrated: a label at 0.6 is right about 60% of the time. */
  confidence: number;
  box: Box;
}

export interface NoteView {
  /** The likeliest current rupee note, if any. */
  note: { value: number; confidence: number } | null;
  /** The chance that any banknote is in view, readable or not. */
  presence: number;
  box: Box | null;
}

export interface FoundFace {
  box: Box;
  /** 128 numbers of unit length; null when the embedding model is not installed. */
  embedding: Float32Array | null;
  /** Too small, blurred or grainy to tell who it is. */
  tooFar: boolean;
}

export type VisionJob = 'text' | 'things' | 'faces';

/** Every method rejects if the JPEG will not decode or a model will not load. */
export interface LocalVision {
  /** Embeddings compare only when one model made them. */
  readonly faceModel: string;
  /** Loads a job's models, and frees those of other jobs. */
  prepare(job: VisionJob): Promise<void>;
  isDark(picture: Picture): Promise<boolean>;
  surveyText(picture: Picture, script: Script | 'auto'): Promise<TextSurvey>;
  findObjects(picture: Picture): Promise<FoundObject[]>;
  findNote(picture: Picture): Promise<NoteView>;
  findFaces(picture: Picture): Promise<FoundFace[]>;
}

export interface RemoteVision {
  describe(jpeg: Uint8Array): Promise<string>;
  /** Lines are separated by newlines. */
  recognise(jpeg: Uint8Array, script: Script): Promise<string>;
}

export interface RemoteRequest {
  /** Normalised, with no trailing slash. */
  address: string;
  /** The wearer's language, as a bare code. */
  language: string;
  signal: AbortSignal;
}
