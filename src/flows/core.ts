import { createDialler } from '@/calls/dialler';
import { createLine } from '@/calls/line';
import { createCallPermissions } from '@/calls/permissions';
import { createForms } from '@/forms';
import { createCamera } from '@/glasses/camera';
import { createLink } from '@/glasses/link';
import { createI18n } from '@/i18n';
import { createFaces } from '@/modes/faces';
import { createRead } from '@/modes/read';
import { createPlayer } from '@/modes/read/player';
import { createRemote } from '@/modes/remote';
import { createSwitchboard } from '@/modes/switchboard';
import { createThings } from '@/modes/things';
import { createWalk } from '@/modes/walk';
import { createNavigation } from '@/navigation';
import type { Ports } from '@/ports';
import { createSpeech } from '@/speech';
import { createStores } from '@/stores';
import { createDialogue } from '@/voice/dialogue';
import { createListener } from '@/voice/listener';
import { createMicrophone } from '@/voice/microphone';

import { createContacts } from './contacts';
import { createHearingSetup } from './hearing';
import { createHistoryBrowser } from './history';
import { createPeople } from './people';
import { createPreferences } from './preferences';
import { createRegistration } from './registration';

export type Core = ReturnType<typeof createCore>;

/** Builds every layer on the one below. None of it needs a screen, and none of it has started. */
export function createCore(ports: Ports) {
  const i18n = createI18n();
  const stores = createStores(ports);
  const speech = createSpeech(ports, stores, i18n);
  const basics = { ports, stores, speech, t: speech.t };

  const link = createLink(ports, stores);
  const camera = createCamera(link, ports.clock);
  const navigation = createNavigation(basics);
  const microphone = createMicrophone(basics);
  const listener = createListener(basics, microphone);
  const dialogue = createDialogue(basics, listener);
  const lower = { ...basics, link, camera, navigation, microphone, listener, dialogue };

  const parts = {
    ...lower,
    line: createLine(lower),
    callPermissions: createCallPermissions(lower),
    forms: createForms(lower),
    switchboard: createSwitchboard(lower),
    player: createPlayer(lower),
    remote: createRemote(lower),
  };
  const faces = createFaces(parts, parts.switchboard);
  const hearing = createHearingSetup(parts);

  return {
    ...parts,
    i18n,
    faces,
    hearing,
    things: createThings(parts, parts.switchboard),
    read: createRead(parts, parts.switchboard),
    walk: createWalk(parts, parts.switchboard),
    dialler: createDialler(parts),
    registration: createRegistration(parts, hearing),
    preferences: createPreferences(parts, hearing),
    contacts: createContacts(parts),
    people: createPeople(parts, faces.start),
    history: createHistoryBrowser(parts),
  };
}
