import type { Cancel, Clock } from '@/ports/clock';

export type LinkSpeed = 'full' | 115200;

/** The native module hands bytes over in batches this far apart. */
const BATCH_MS = 20;
/** A start bit, eight data bits and a stop bit. */
const BITS_PER_BYTE = 10;

/** Carries bytes in order, so that on a slow link an obstacle waits behind a picture. */
export function createWire(
  clock: Clock,
  speed: () => LinkSpeed,
  deliver: (bytes: Uint8Array) => void,
) {
  let waiting: Uint8Array[] = [];
  let cancel: Cancel | null = null;

  function carryNext() {
    if (cancel || waiting.length === 0) return;
    const baud = speed();
    const bytesPerMs = baud === 'full' ? Infinity : baud / BITS_PER_BYTE / 1000;
    const batch = Uint8Array.from(waiting[0].subarray(0, bytesPerMs * BATCH_MS));
    if (batch.length < waiting[0].length) waiting[0] = waiting[0].subarray(batch.length);
    else waiting.shift();

    cancel = clock.after(Math.round(batch.length / bytesPerMs), () => {
      cancel = null;
      carryNext();
      deliver(batch);
    });
  }

  return {
    send(bytes: Uint8Array) {
      waiting.push(bytes);
      carryNext();
    },
    /** Loses whatever has not arrived yet. */
    cut() {
      cancel?.();
      cancel = null;
      waiting = [];
    },
  };
}
