export interface Speaker {
  /** Bare codes ("hi") of the languages that have a voice. Empty when the engine will not say. */
  languages(): Promise<string[]>;
  /** Speaks one utterance. Some engines never report the end, so this may never settle. */
  speak(
    text: string,
    voice: { language: string; rate: number },
  ): Promise<'done' | 'stopped' | 'failed'>;
  stop(): void;
}
