import type { Cancel } from './clock';

export type LineState = 'idle' | 'ringing' | 'offhook';

/** Android may send each event twice, and the caller before or after the ringing. */
export type PhoneEvent =
  | { type: 'line'; state: LineState }
  /** As the network gave it; null when hidden. */
  | { type: 'caller'; number: string | null };

export interface Phone {
  /** Places the call. Rejects where the phone refuses to dial directly. */
  dial(number: string): Promise<void>;
  /** Opens the dial pad with the number filled in. */
  openDialler(number: string): Promise<void>;
  /** Only a line event proves that answering or ending worked. */
  answer(): Promise<void>;
  /** Rejects the ringing call if there is one, else ends the current call. */
  end(): Promise<void>;
  onEvent(listener: (event: PhoneEvent) => void): Cancel;
}
