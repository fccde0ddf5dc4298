import crc16ccitt from 'crc/calculators/crc16ccitt';

export const FRAME = {
  hello: 0x01,
  image: 0x02,
  obstacle: 0x03,
  battery: 0x04,
  mode: 0x10,
  capture: 0x11,
  ping: 0x12,
} as const;

export interface Frame {
  type: number;
  payload: Uint8Array;
}

export const HEADER_BYTES = 5;
export const CRC_BYTES = 2;

/** The protocol says only "CRC16". CCITT-FALSE over type, length and payload is our assumption. */
export function checksum(bytes: Uint8Array, ofEarlierBytes?: number): number {
  return crc16ccitt(bytes, ofEarlierBytes);
}

export function encodeFrame(type: number, payload: Uint8Array = new Uint8Array()): Uint8Array {
  const crcAt = HEADER_BYTES + payload.length;
  const bytes = new Uint8Array(crcAt + CRC_BYTES);
  const view = new DataView(bytes.buffer);
  view.setUint8(0, type);
  view.setUint32(1, payload.length, true);
  bytes.set(payload, HEADER_BYTES);
  view.setUint16(crcAt, checksum(bytes.subarray(0, crcAt)), true);
  return bytes;
}

export function encodeJsonFrame(type: number, value: object): Uint8Array {
  return encodeFrame(type, new TextEncoder().encode(JSON.stringify(value)));
}

/** Undefined when the payload is not JSON. */
export function jsonOf({ type, payload }: Frame): unknown {
  if (type === FRAME.image) return undefined;
  try {
    return JSON.parse(new TextDecoder().decode(payload));
  } catch {
    return undefined;
  }
}
