import type { Clock } from '@/ports/clock';
import type { Picture } from '@/ports/vision';
import { createAlarm } from '@/time/alarm';

import type { Link } from './link';
import { toPicture } from './picture';

const CAPTURE_MS = 3000;
const FAILURES_BEFORE_RECONNECT = 3;
const SLOW_MS = 500;

export type Camera = ReturnType<typeof createCamera>;

/** Asks for pictures, one CAPTURE at a time, and keeps only the newest. */
export function createCamera(link: Link, clock: Clock) {
  const expiry = createAlarm(clock);
  /** `stale` when it was asked for by a mode that has ended. */
  let outstanding: { askedAt: number; stale: boolean } | null = null;
  let newest: Picture | null = null;
  let waiter: ((picture: Picture | null) => void) | null = null;
  let failures = 0;
  let slow: boolean | null = null;

  function request(): void {
    if (outstanding || !link.isConnected()) return;
    outstanding = { askedAt: clock.now(), stale: false };
    expiry.repeat(CAPTURE_MS, () => link.isMidImage() || settle(null));
    link.capture();
  }

  function forgetRequest(): void {
    outstanding = null;
    expiry.clear();
  }

  function settle(picture: Picture | null): void {
    const asked = outstanding;
    forgetRequest();
    if (asked && picture) slow = clock.now() - asked.askedAt > SLOW_MS;
    if (asked?.stale) return waiter ? request() : undefined;

    const deliver = waiter;
    waiter = null;
    if (deliver) deliver(picture);
    else newest = picture ?? newest;

    if (picture) failures = 0;
    else if (asked && ++failures >= FAILURES_BEFORE_RECONNECT) link.reconnect();
  }

  function checked(jpeg: Uint8Array | null): Picture | null {
    try {
      return jpeg && toPicture(jpeg);
    } catch {
      return null;
    }
  }

  link.events.on('image', (jpeg) => settle(checked(jpeg)));
  link.events.on('unplugged', forgetRequest);
  link.events.on('failed', forgetRequest);
  link.events.on('reconnecting', forgetRequest);
  link.events.on('connected', () => {
    forgetRequest();
    failures = 0;
    slow = null;
    if (waiter) request();
  });

  return {
    /** Asks ahead, so that the next picture travels while the last is studied. */
    request,

    /** The newest unseen picture, or the next to arrive. Null when the capture fails. */
    next(): Promise<Picture | null> {
      const ready = newest;
      newest = null;
      if (ready) return Promise.resolve(ready);
      return new Promise((resolve) => {
        waiter = resolve;
        request();
      });
    },

    /** Drops what was taken or asked for until now. */
    discard(): void {
      newest = null;
      waiter = null;
      if (outstanding) outstanding.stale = true;
    },

    /** Whether a picture holds the link long enough to delay a warning; null before the first. */
    isSlow: () => slow,
  };
}
