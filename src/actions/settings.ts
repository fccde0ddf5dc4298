import type { Core } from '@/flows/core';
import { editEndpoint } from '@/flows/endpoint';
import { eraseEverything } from '@/flows/erase';
import { ALL_SCREENS } from '@/navigation/screens';

import type { Action } from './action';

export function createSettingsActions(core: Core) {
  const { stores, preferences, registration } = core;
  const on = ['settings'] as const;
  /** A command says on or off; a button, or the bare name, flips it. */
  const wanted = (name: 'onlineDescribe' | 'onlineSpeech', arg: string) =>
    arg ? arg === 'on' : !stores.settings.getState()[name];

  return {
    faster: {
      label: 'actions.faster',
      icon: 'add',
      on: ALL_SCREENS,
      means: ['faster'],
      run: () => preferences.stepRate(1),
    },
    slower: {
      label: 'actions.slower',
      icon: 'remove',
      on: ALL_SCREENS,
      means: ['slower'],
      run: () => preferences.stepRate(-1),
    },
    onlineDescribe: {
      label: 'actions.onlineDescribe',
      icon: 'cloud-upload',
      on,
      means: ['online_describe'],
      run: (arg) => preferences.setOnlineDescribe(wanted('onlineDescribe', arg)),
    },
    onlineSpeech: {
      label: 'actions.onlineSpeech',
      icon: 'mic',
      on,
      means: ['online_speech'],
      run: (arg) => preferences.setOnlineSpeech(wanted('onlineSpeech', arg)),
    },
    endpoint: { label: 'screens.endpoint', icon: 'server', on, run: () => editEndpoint(core) },
    register: {
      label: 'actions.register',
      icon: 'person',
      on,
      means: ['register'],
      run: registration.start,
    },
    deleteAll: {
      label: 'actions.deleteAll',
      icon: 'trash',
      on,
      means: ['delete_all'],
      run: () => eraseEverything(core, registration),
    },
  } satisfies Record<string, Action>;
}
