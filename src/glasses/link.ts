import { createNanoEvents } from 'nanoevents';

import type { Ports } from '@/ports';
import type { Stores } from '@/stores';
import { type DeviceLink, type LinkFault, NO_LINK } from '@/stores/link';
import { createAlarm } from '@/time/alarm';

import { encodeFrame, encodeJsonFrame, FRAME, type Frame, jsonOf } from './frames';
import {
  batterySchema,
  type Hello,
  helloSchema,
  type ObstacleReport,
  obstacleSchema,
} from './messages';
import { createReceiver, type Receiver } from './receiver';

const PING_MS = 500;
const HANDSHAKE_MS = 5000;
const LOOK_AGAIN_MS = 1500;
const CRC_RULE = { limit: 10, windowMs: 10_000 };
const RECONNECT_RULE = { limit: 3, windowMs: 90_000 };

type WireMode = 'things' | 'read' | 'faces' | 'walk';

interface LinkEvents {
  /** `resumed` after a reconnect, through which the mode goes on. */
  connected(resumed: boolean): void;
  reconnecting(): void;
  unplugged(): void;
  failed(fault: LinkFault): void;
  /** Any valid frame after the handshake. `greeting` if it was HELLO, the answer to PING. */
  alive(greeting: boolean): void;
  obstacle(report: ObstacleReport): void;
  /** Null when an image failed its CRC. */
  image(jpeg: Uint8Array | null): void;
}

export type Link = ReturnType<typeof createLink>;

export function createLink({ serial, clock }: Ports, stores: Stores) {
  const events = createNanoEvents<LinkEvents>();
  const pings = createAlarm(clock);
  const deadline = createAlarm(clock);
  const update = (change: Partial<DeviceLink>) => stores.link.setState(change);
  const state = () => stores.link.getState().state;
  let receiver: Receiver | undefined;
  /** Rises with each attempt, so that an overtaken one stops at its next step. */
  let attempt = 0;
  let resuming = false;
  let mode: WireMode | null = null;
  let crcFailures: number[] = [];
  let reconnects: number[] = [];

  function withNow(times: number[], windowMs: number): number[] {
    return [...times.filter((time) => clock.now() - time < windowMs), clock.now()];
  }

  function send(bytes: Uint8Array): void {
    // A lost write shows as a missing answer, and every request has a deadline for that.
    if (receiver) serial.write(bytes).catch(() => undefined);
  }

  const ping = () => send(encodeFrame(FRAME.ping));

  function sendMode(): void {
    if (mode && state() === 'connected') send(encodeJsonFrame(FRAME.mode, { mode }));
  }

  function shut(): Promise<void> {
    attempt++;
    pings.clear();
    deadline.clear();
    receiver?.close();
    receiver = undefined;
    crcFailures = [];
    return serial.close().catch(() => undefined);
  }

  function fail(fault: LinkFault): void {
    // Silent glasses may only be slow to boot, so their port stays open for a late HELLO.
    if (fault === 'silent') pings.clear();
    else void shut();
    resuming = false;
    reconnects = [];
    update({ ...NO_LINK, state: fault === 'denied' ? 'permission' : 'error', fault });
    events.emit('failed', fault);
  }

  function unplugged(): void {
    void shut();
    if (state() === 'none') return;
    resuming = false;
    reconnects = [];
    update(NO_LINK);
    events.emit('unplugged');
  }

  async function connect(): Promise<void> {
    resuming ||= state() === 'connected';
    if (resuming) update({ state: 'connecting' });
    const closing = shut();
    const mine = attempt;
    try {
      await closing;
      const found = await serial.probe();
      if (mine !== attempt) return;
      if (found === 'absent') return unplugged();
      if (found === 'needs-permission') {
        update({ state: 'permission', fault: null });
        const granted = await serial.requestPermission();
        if (mine !== attempt) return;
        if (!granted) return fail('denied');
      }
      update({ state: 'connecting', fault: null });
      const { baud } = stores.settings.getState();
      receiver = createReceiver({
        clock,
        baud,
        onFrame,
        onFailure,
        wantsImages: () => mode !== 'walk',
      });
      deadline.set(HANDSHAKE_MS, () => fail('port'));
      await serial.open(baud);
      if (mine !== attempt || state() !== 'connecting') return;
      deadline.set(HANDSHAKE_MS, () => fail('silent'));
      pings.repeat(PING_MS, ping);
      ping();
    } catch {
      if (mine === attempt) fail('port');
    }
  }

  async function connectIfAllowed(): Promise<void> {
    const found = await serial.probe().catch(() => 'absent');
    const waiting = state() === 'none' || stores.link.getState().fault === 'denied';
    if (found === 'ready' && waiting) await connect();
  }

  function reconnect(): void {
    reconnects = withNow(reconnects, RECONNECT_RULE.windowMs);
    if (reconnects.length > RECONNECT_RULE.limit) return fail('unstable');
    void connect();
    events.emit('reconnecting');
  }

  function onHello({ hw, fw, bat }: Hello): void {
    if (hw !== 2 && hw !== 3) return fail('unsupported');
    if (state() === 'connected') return update(bat === null ? {} : { batteryPct: bat });
    pings.clear();
    deadline.clear();
    const resumed = resuming;
    resuming = false;
    update({ state: 'connected', fault: null, hwVersion: hw, firmware: fw, batteryPct: bat });
    sendMode();
    events.emit('connected', resumed);
  }

  function onFrame(frame: Frame): void {
    const connected = state() === 'connected';
    const json = jsonOf(frame);
    if (frame.type === FRAME.hello) {
      const { data } = helloSchema.safeParse(json);
      if (data) onHello(data);
    } else if (frame.type === FRAME.obstacle && (connected || resuming)) {
      const { data } = obstacleSchema.safeParse(json);
      if (data) events.emit('obstacle', data);
    } else if (frame.type === FRAME.battery && connected) {
      const { data } = batterySchema.safeParse(json);
      if (data) update({ batteryPct: data.bat });
    } else if (frame.type === FRAME.image && connected) {
      events.emit('image', frame.payload);
    }
    update({ lastSeenAt: clock.date() });
    if (connected) events.emit('alive', frame.type === FRAME.hello);
  }

  function onFailure(type: number): void {
    crcFailures = withNow(crcFailures, CRC_RULE.windowMs);
    if (crcFailures.length > CRC_RULE.limit && state() !== 'error') reconnect();
    else if (type === FRAME.image) events.emit('image', null);
  }

  return {
    events,
    connect,
    reconnect,
    ping,
    capture: () => send(encodeJsonFrame(FRAME.capture, {})),
    isConnected: () => state() === 'connected',
    isMidImage: () => receiver?.isMidImage() ?? false,

    setMode(next: WireMode | null): void {
      mode = next;
      sendMode();
    },

    start(): Promise<void> {
      serial.onData((bytes) => receiver?.push(bytes));
      serial.onDetach(() => {
        unplugged();
        // A port can break with the cable still in, and no attach event follows that.
        clock.after(LOOK_AGAIN_MS, connectIfAllowed);
      });
      // Attach events repeat, and must never bring the prompt back after a refusal.
      serial.onAttach(() => (state() === 'none' ? connect() : connectIfAllowed()));
      return connect();
    },
  };
}
