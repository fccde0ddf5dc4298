import { createNanoEvents } from 'nanoevents';
import { createStore } from 'zustand/vanilla';

import { CRC_BYTES, encodeFrame, encodeJsonFrame, FRAME, HEADER_BYTES } from '@/glasses/frames';
import type { Clock } from '@/ports/clock';
import type { SerialPort } from '@/ports/serial';

import { appended } from './log';
import type { Grant } from './permissions';
import { createWire, type LinkSpeed } from './wire';

/** What the camera sees, as a JPEG. Null leaves a CAPTURE unanswered. */
export type Scene = () => Promise<Uint8Array | null>;

export interface GlassesState {
  /** Change it with `plugIn` and `unplug`. */
  plugged: boolean;
  usb: Grant;
  hardware: 2 | 3 | 'unsupported' | 'silent';
  battery: number;
  speed: LinkSpeed;
  /** Every frame that the glasses send fails its checksum. */
  corrupt: boolean;
  /** The port will not open. */
  stuck: boolean;
  scene: Scene;
  /** The rate that the app opened the port at; null while it is closed. */
  baud: number | null;
  timesOpened: number;
  /** What the app's last MODE frame said. */
  mode: string | null;
  /** Frames from the app, with their payloads as text. */
  received: { at: number; type: number; payload: string }[];
}

const EXPOSURE_MS = 100;
const UNSUPPORTED_HARDWARE = 1;

/** The header of a 640×480 JPEG with no pixels: enough for the canned vision. */
const BLANK_JPEG = Uint8Array.from([
  0xff, 0xd8, 0xff, 0xc0, 0, 11, 8, 0x01, 0xe0, 0x02, 0x80, 1, 1, 0x11, 0, 0xff, 0xd9,
]);

export function createGlasses(clock: Clock) {
  const events = createNanoEvents<{
    data(bytes: Uint8Array): void;
    attach(): void;
    detach(): void;
  }>();
  const store = createStore<GlassesState>(() => ({
    plugged: false,
    usb: 'when-asked',
    hardware: 3,
    battery: 82,
    speed: 'full',
    corrupt: false,
    stuck: false,
    scene: async () => BLANK_JPEG,
    baud: null,
    timesOpened: 0,
    mode: null,
    received: [],
  }));
  const { getState: get, setState: set } = store;
  const wire = createWire(
    clock,
    () => get().speed,
    (bytes) => events.emit('data', bytes),
  );
  // Android forgets the answer to its USB prompt when the cable comes out.
  let asked = false;

  function allowed() {
    const { plugged, usb } = get();
    return plugged && (usb === 'granted' || (usb === 'when-asked' && asked));
  }

  function sendBytes(bytes: Uint8Array) {
    const { baud, speed, hardware } = get();
    // Native USB ignores the baud rate; a serial bridge is mute at the wrong one.
    const understood = speed === 'full' ? baud !== null : baud === speed;
    if (understood && hardware !== 'silent') wire.send(bytes);
  }

  function sendFrame(frame: Uint8Array, corrupt = get().corrupt) {
    if (corrupt) frame[frame.length - CRC_BYTES - 1] ^= 0x01;
    sendBytes(frame);
  }

  function sendHello() {
    const { hardware, battery } = get();
    const hw = typeof hardware === 'number' ? hardware : UNSUPPORTED_HARDWARE;
    sendFrame(encodeJsonFrame(FRAME.hello, { hw, fw: `${hw}.0.0`, bat: battery }));
  }

  async function sendPicture() {
    const jpeg = await get().scene();
    if (jpeg) sendFrame(encodeFrame(FRAME.image, jpeg));
  }

  function close() {
    wire.cut();
    set({ baud: null, mode: null });
  }

  const port: SerialPort = {
    probe: async () => (!get().plugged ? 'absent' : allowed() ? 'ready' : 'needs-permission'),
    async requestPermission() {
      asked = get().plugged && get().usb !== 'denied';
      return allowed();
    },
    async open(baud) {
      if (!allowed() || get().stuck) throw new Error('The port would not open');
      set({ baud, timesOpened: get().timesOpened + 1 });
    },
    async write(frame) {
      if (get().baud === null) throw new Error('The port is closed');
      const type = frame[0];
      const payload = new TextDecoder().decode(frame.subarray(HEADER_BYTES, -CRC_BYTES));
      set({ received: appended(get().received, { at: clock.now(), type, payload }) });
      if (type === FRAME.ping) sendHello();
      if (type === FRAME.capture) clock.after(EXPOSURE_MS, sendPicture);
      if (type === FRAME.mode) set({ mode: JSON.parse(payload).mode });
    },
    close: async () => close(),
    onData: (listener) => events.on('data', listener),
    onAttach: (listener) => events.on('attach', listener),
    onDetach: (listener) => events.on('detach', listener),
  };

  return {
    ...store,
    port,
    sendBytes,
    plugIn() {
      set({ plugged: true });
      events.emit('attach');
    },
    unplug() {
      asked = false;
      close();
      set({ plugged: false });
      events.emit('detach');
    },
    obstacle(type: string, cm: number) {
      sendFrame(encodeJsonFrame(FRAME.obstacle, { type, cm }));
    },
    /** Sets the level and reports it. */
    battery(percent: number) {
      set({ battery: percent });
      sendFrame(encodeJsonFrame(FRAME.battery, { bat: percent }));
    },
    /** Sends frames that look plausible and fail their checksum. */
    sendDamaged(count: number) {
      for (let sent = 0; sent < count; sent++) {
        sendFrame(encodeJsonFrame(FRAME.battery, { bat: get().battery }), true);
      }
    },
  };
}
