import { createActions } from '@/actions';
import { introduceScreens } from '@/flows/arrivals';
import { type Core, createCore } from '@/flows/core';
import { keepAwake } from '@/flows/keepAwake';
import { reportLink } from '@/flows/linkNews';
import { languageOf } from '@/i18n/languages';
import { warnOfObstacles } from '@/modes/walk/obstacles';
import type { Ports } from '@/ports';
import { warmUp } from '@/voice/understand';

/** What the wearer may have changed in Android's settings while the app was away. */
function recheck({ speech, microphone, callPermissions }: Core): Promise<unknown> {
  void speech.checkVoices();
  return Promise.all([microphone.refresh(), callPermissions.refresh()]);
}

function followSystem(core: Core): void {
  const { ports, stores, i18n } = core;
  ports.watchOnline((online) => stores.system.setState({ online }));
  ports.screenReader.watch((screenReader) => stores.system.setState({ screenReader }));
  ports.watchLargeText((largeText) => stores.layout.setState({ largeText }));
  ports.watchFocus((focused) => stores.system.setState({ focused }));
  stores.system.subscribe((now, before) => now.focused && !before.focused && recheck(core));
  stores.profile.subscribe((profile) =>
    stores.language.setState({ chosen: languageOf(profile?.speechLang ?? '') ?? 'en' }),
  );
  stores.language.subscribe(
    ({ chosen }, before) => chosen !== before.chosen && i18n.changeLanguage(chosen),
  );
}

async function open(core: Core): Promise<void> {
  const { stores, link, line, navigation, registration, hearing } = core;
  // The first word waits for these two records only, however much else is stored.
  await Promise.all([stores.settings.load(), stores.profile.load()]);
  const registered = stores.profile.getState() !== null;
  if (registered) navigation.go('connect');
  else void registration.start();
  void link.start();
  await Promise.all([stores.contacts.load(), stores.people.load(), stores.history.load()]);
  line.start();
  await recheck(core);
  if (registered) hearing.reportDenied();
  warmUp(stores.language.getState().chosen);
}

/** Starts the whole app on the given ports. It runs with or without a screen. */
export function startMyna(ports: Ports) {
  const core = createCore(ports);
  const doors = createActions(core);

  followSystem(core);
  reportLink(core);
  warnOfObstacles(core);
  introduceScreens(core);
  keepAwake(core);
  ports.background.onAction((action) =>
    doors.actions[action === 'stop' ? 'stop' : 'hangUp'].run(''),
  );
  core.stores.vault.events.on(
    'trouble',
    (kind) => void core.speech.say(core.t(`storage.${kind}`), { topic: kind }),
  );

  return { ...core, ...doors, ready: open(core) };
}
