import type { Ports } from '@/ports';
import type { Clock } from '@/ports/clock';
import type { Storage } from '@/ports/system';

import { createBackground } from './background';
import { createCannedVision } from './cannedVision';
import { createGlasses } from './glasses';
import { createPermissions } from './permissions';
import { createPhone } from './phone';
import { createRecogniser } from './recogniser';
import { createRemoteStandIn } from './remoteVision';
import { createSpeaker } from './speaker';
import { createMemoryStorage, createStorage } from './storage';
import { createWatches } from './watches';

/**
 * A stand-in for every port. Each is a zustand store, so `setState` adjusts it and `getState`
 * shows what the app did to it. Hand the same `disk` in twice to restart an app with its data.
 */
export function createStandIns(clock: Clock, disk: Storage = createMemoryStorage()) {
  const permissions = createPermissions();
  const phone = createPhone(permissions);
  const glasses = createGlasses(clock);
  const speaker = createSpeaker(clock);
  const recogniser = createRecogniser(clock, permissions, phone);
  const vision = createCannedVision(clock);
  const remote = createRemoteStandIn(clock);
  const storage = createStorage(disk);
  const background = createBackground();
  const watches = createWatches();

  const ports: Ports = {
    clock,
    serial: glasses.port,
    speaker: speaker.port,
    recogniser: recogniser.port,
    phone: phone.port,
    vision: vision.port,
    remoteVision: remote.port,
    storage: storage.port,
    permissions: permissions.port,
    background: background.port,
    screenReader: { watch: watches.watch('screenReader'), focus: watches.moveReader },
    pulse: speaker.pulse,
    watchOnline: watches.watch('online'),
    watchFocus: watches.watch('focus'),
    watchLargeText: watches.watch('largeText'),
    newId: () => crypto.randomUUID(),
  };

  return {
    ports,
    glasses,
    speaker,
    recogniser,
    phone,
    vision,
    remote,
    storage,
    permissions,
    background,
    watches,
  };
}

export type StandIns = ReturnType<typeof createStandIns>;
