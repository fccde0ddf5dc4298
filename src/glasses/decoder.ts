import { checksum, CRC_BYTES, FRAME, type Frame, HEADER_BYTES } from './frames';

const JSON_LIMIT = 512;
const IMAGE_LIMIT = 512 * 1024;
const OPEN_BRACE = 0x7b;
/** The shortest frame, and enough of a longer one to see how its payload starts. */
const LOOKAHEAD = HEADER_BYTES + CRC_BYTES;
/** Summing every one of a run of overlapping false images would take quadratic time. */
const WASTED_BYTES_LIMIT = 8 * IMAGE_LIMIT;

const KNOWN_TYPES = new Uint8Array(256);
for (const type of Object.values(FRAME)) KNOWN_TYPES[type] = 1;

interface DecoderHandlers {
  onFrame(frame: Frame): void;
  /** A plausible frame failed its CRC. Skipped bytes are not reported. */
  onFailure?(type: number): void;
  /** While false, image headers are scanned past, so a damaged one cannot hold up a warning. */
  wantsImages?(): boolean;
}

interface PartFrame {
  type: number;
  size: number;
  /** Where it starts in the whole stream. */
  position: number;
}

/** The wire has no sync byte, so a frame is found by its plausible header and proved by its CRC. */
export function createDecoder({ onFrame, onFailure, wantsImages = () => true }: DecoderHandlers) {
  let buffer = new Uint8Array(4096);
  let view = new DataView(buffer.buffer);
  let start = 0;
  let end = 0;
  let discarded = 0;
  let falseImages = { bytes: 0, until: 0 };
  let summed = { position: -1, length: 0, sum: 0 };

  /** The size of the frame at `start`, or 0 if none can begin there. */
  function plausibleSize(): number {
    const type = buffer[start];
    const length = view.getUint32(start + 1, true);
    const body = start + HEADER_BYTES;
    const plausible =
      type === FRAME.image
        ? length >= 2 && length <= IMAGE_LIMIT && view.getUint16(body) === 0xffd8 && wantsImages()
        : length === 0
          ? type === FRAME.ping
          : length <= JSON_LIMIT && buffer[body] === OPEN_BRACE;
    return plausible ? length + LOOKAHEAD : 0;
  }

  /** Goes on from the last call, so that a large picture's sum does not delay a warning. */
  function sumUpTo(stop: number): number {
    const position = discarded + start;
    const earlier = summed.position === position ? summed : undefined;
    const sum = checksum(buffer.subarray(start + (earlier?.length ?? 0), stop), earlier?.sum);
    summed = { position, length: stop - start, sum };
    return sum;
  }

  function isSuspect(): boolean {
    if (discarded + start >= falseImages.until) falseImages.bytes = 0;
    return buffer[start] === FRAME.image && falseImages.bytes > WASTED_BYTES_LIMIT;
  }

  function isIntact(crcAt: number): boolean {
    if (isSuspect() && view.getUint16(crcAt - 2) !== 0xffd9) return false;
    return sumUpTo(crcAt) === view.getUint16(crcAt, true);
  }

  function scan(streamEnded: boolean): void {
    while (end - start >= LOOKAHEAD) {
      const type = buffer[start];
      const size = KNOWN_TYPES[type] && plausibleSize();
      const unfinished = size > end - start;
      if (unfinished && !streamEnded) {
        if (!isSuspect()) sumUpTo(Math.min(end, start + size - CRC_BYTES));
        return;
      }
      if (size === 0 || unfinished) {
        start++;
      } else if (isIntact(start + size - CRC_BYTES)) {
        const payload = buffer.slice(start + HEADER_BYTES, start + size - CRC_BYTES);
        start += size;
        onFrame({ type, payload });
      } else {
        if (type === FRAME.image) {
          const until = Math.max(falseImages.until, discarded + start + size);
          falseImages = { bytes: falseImages.bytes + size, until };
        }
        start++;
        onFailure?.(type);
      }
    }
  }

  function makeRoom(extra: number): void {
    if (end + extra <= buffer.length) return;
    const kept = buffer.subarray(start, end);
    buffer = new Uint8Array(Math.max(4096, (kept.length + extra) * 2));
    view = new DataView(buffer.buffer);
    buffer.set(kept);
    discarded += start;
    start = 0;
    end = kept.length;
  }

  return {
    push(bytes: Uint8Array): void {
      makeRoom(bytes.length);
      buffer.set(bytes, end);
      end += bytes.length;
      scan(false);
    },

    /** The frame whose remaining bytes are awaited. */
    awaited(): PartFrame | null {
      if (end - start < LOOKAHEAD) return null;
      return { type: buffer[start], size: plausibleSize(), position: discarded + start };
    },

    /** Gives up on the awaited frame, and looks for good ones among its bytes. */
    abandon(): void {
      if (start < end) start++;
      scan(false);
    },

    /** Delivers every whole frame still held, when no more bytes are coming. */
    flush(): void {
      scan(true);
    },
  };
}
