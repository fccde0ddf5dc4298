import type { Core } from '@/flows/core';
import { ALL_SCREENS } from '@/navigation/screens';

import type { Action } from './action';
import { createCallActions } from './calls';
import { createChoices } from './choices';
import { createCommands } from './commands';
import { createGeneralActions } from './general';
import { createModeActions } from './modes';
import { createRecordActions } from './records';
import { createSettingsActions } from './settings';

export type Doors = ReturnType<typeof createActions>;

export function createActions(core: Core) {
  const { stores, speech } = core;
  const commands = createCommands(core, () => everyAction);
  const choices = createChoices(core);

  // Where two actions share a word, the earlier one wins.
  const actions = {
    ...createCallActions(core),
    ...createModeActions(core),
    ...createRecordActions(core),
    ...createGeneralActions(core),
    ...createSettingsActions(core),
    sayAgain: {
      label: 'actions.repeat',
      icon: 'repeat',
      on: ALL_SCREENS,
      means: ['repeat'],
      run: () => speech.say(stores.caption.getState().sentences, { topic: 'list' }),
    },
    help: {
      label: 'actions.help',
      icon: 'help',
      on: ALL_SCREENS,
      means: ['help'],
      run: commands.help,
    },
  } satisfies Record<string, Action>;

  const everyAction: Action[] = [
    ...Object.values(actions),
    ...Object.values(choices).flatMap(({ open, options }) => [open, ...options]),
  ];

  return {
    actions: actions as Record<keyof typeof actions, Action>,
    choices,
    listen: commands.listen,
  };
}
