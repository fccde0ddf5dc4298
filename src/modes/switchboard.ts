import type { Navigation } from '@/navigation';
import type { Screen } from '@/navigation/screens';
import { type ModeName, NO_MODE } from '@/stores/mode';

import { createRun, type Run, type RunParts } from './run';

/** A picture mode ends when its screens are left. Walk goes on behind any screen. */
const HOMES: Record<Exclude<ModeName, 'walk'>, Screen[]> = {
  things: ['things'],
  read: ['read'],
  faces: ['faces'],
  enrol: ['enrol', 'personName'],
};

export type Switchboard = ReturnType<typeof createSwitchboard>;

/** Lets one mode run at a time. */
export function createSwitchboard(parts: RunParts & { navigation: Navigation }) {
  const { stores, speech, t, link, camera, navigation } = parts;
  let ending: AbortController | null = null;

  function end(): void {
    ending?.abort();
    ending = null;
    camera.discard();
    link.setMode(null);
    stores.mode.setState(NO_MODE);
  }

  /** On a slow link a warning waits behind each picture, which matters to someone walking. */
  async function warnIfSlow(run: Run): Promise<void> {
    if (camera.isSlow() === null) await run.pause(700);
    if (camera.isSlow() !== false) await run.say(t('walk.delayed'), { priority: 'alarm' });
  }

  return {
    end,
    active: () => stores.mode.getState().active,

    setPaused(paused: boolean): void {
      stores.mode.setState({ paused });
      speech.dropTopic('seen');
      void speech.say(t(paused ? 'modes.paused' : 'modes.resumed'), {
        topic: 'pause',
        signal: ending?.signal,
      });
    },

    start(name: ModeName, body: (run: Run) => Promise<void>): void {
      if (!link.isConnected()) {
        navigation.go('connect');
        return void speech.say(t('link.needed'), { topic: 'link' });
      }
      const leftWalk = stores.mode.getState().active === 'walk' && name !== 'walk';
      end();
      const { signal } = (ending = new AbortController());
      const run = createRun(parts, signal);
      stores.mode.setState({ active: name });
      link.setMode(name === 'enrol' ? 'faces' : name);
      if (navigation.isOn([name])) void speech.say(t(`screens.${name}`), { topic: 'title' });
      navigation.go(name);
      if (name !== 'walk') signal.addEventListener('abort', navigation.onLeaving(HOMES[name], end));
      if (leftWalk) void warnIfSlow(run);
      body(run).catch(() => {
        if (signal.aborted) return;
        end();
        void speech.say(t('modes.broken', { mode: t(`screens.${name}`) }));
        navigation.go('modes');
      });
    },
  };
}
