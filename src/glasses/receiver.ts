import type { Clock } from '@/ports/clock';
import { createAlarm } from '@/time/alarm';

import { createDecoder } from './decoder';
import { FRAME, type Frame } from './frames';

const SILENCE_MS = 500;
const GRACE_MS = 1000;
const BITS_PER_BYTE = 10;

interface ReceiverOptions {
  clock: Clock;
  baud: number;
  onFrame(frame: Frame): void;
  onFailure(type: number): void;
  wantsImages(): boolean;
}

export type Receiver = ReturnType<typeof createReceiver>;

/** Decodes one connection's bytes, with deadlines so that a corrupt length cannot stall it. */
export function createReceiver({ clock, baud, onFrame, onFailure, wantsImages }: ReceiverOptions) {
  const silence = createAlarm(clock);
  const overdue = createAlarm(clock);
  let open = true;
  let timedPosition: number | undefined;

  const decoder = createDecoder({
    onFrame: (frame) => open && onFrame(frame),
    onFailure: (type) => open && onFailure(type),
    wantsImages,
  });

  function step(decode: () => void): void {
    decode();
    const awaited = open ? decoder.awaited() : null;
    if (!awaited) return stopWaiting();
    silence.set(SILENCE_MS, () => step(decoder.flush));
    if (awaited.position === timedPosition) return;
    timedPosition = awaited.position;
    const transferMs = (awaited.size * BITS_PER_BYTE * 1000) / baud;
    overdue.set(transferMs + GRACE_MS, () => step(decoder.abandon));
  }

  function stopWaiting(): void {
    silence.clear();
    overdue.clear();
  }

  return {
    push: (bytes: Uint8Array) => step(() => decoder.push(bytes)),
    isMidImage: () => decoder.awaited()?.type === FRAME.image,
    close(): void {
      open = false;
      stopWaiting();
    },
  };
}
