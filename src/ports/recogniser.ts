import type { Cancel } from './clock';

export interface RecogniserAbilities {
  /** Whether it can keep listening between phrases. */
  continuous: boolean;
  /** Full tags ("hi-IN") that it recognises with no sound leaving the phone. */
  onDevice: string[];
  /** Whether the phone has a recogniser that may upload sound. */
  online: boolean;
}

export interface ListenRequest {
  locale: string;
  /** False means that sound must stay on the phone. */
  online: boolean;
  continuous: boolean;
  /** Words to favour. */
  hints: string[];
}

/** `quiet` is a normal end; `busy` is worth another try after a wait. */
export type ListenEnd = 'quiet' | 'busy' | 'denied' | 'unsupported' | 'microphone-lost';

export type RecogniserEvent =
  | { type: 'voice-began' }
  /** One finished phrase, likeliest wording first. */
  | { type: 'heard'; alternatives: string[] }
  | { type: 'ended'; reason: ListenEnd };

export interface Recogniser {
  /** May hang on some phones. */
  abilities(): Promise<RecogniserAbilities>;
  /** Every start is followed by exactly one `ended`, also after `stop`. Start again only then. */
  start(request: ListenRequest): void;
  stop(): void;
  /** Asks the phone to fetch its on-device pack for a language. */
  download(locale: string): Promise<void>;
  onEvent(listener: (event: RecogniserEvent) => void): Cancel;
}
