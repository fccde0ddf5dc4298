import type { Core } from '@/flows/core';
import { ALL_SCREENS } from '@/navigation/screens';
import type { CallState } from '@/stores/call';

import type { Action } from './action';

export function createCallActions({ ports, stores, line, dialler, callPermissions }: Core) {
  const during = (phase: CallState['phase']) => () => stores.call.getState().phase === phase;
  const system = () => stores.system.getState();
  const on = ALL_SCREENS;

  return {
    answer: {
      label: 'actions.answer',
      icon: 'call',
      on,
      when: during('ringing'),
      means: ['answer'],
      run: line.answer,
    },
    reject: {
      label: 'actions.reject',
      icon: 'close',
      on,
      when: during('ringing'),
      means: ['reject', 'hang_up'],
      run: line.end,
    },
    hangUp: {
      label: 'actions.hangUp',
      icon: 'close',
      on,
      when: during('active'),
      means: ['hang_up'],
      run: line.end,
    },
    cancelCall: {
      label: 'actions.cancel',
      icon: 'close',
      on,
      when: dialler.isPending,
      means: ['cancel', 'no', 'hang_up', 'pause', 'stop'],
      run: dialler.callOff,
    },
    call: {
      label: 'actions.call',
      example: 'examples.call',
      icon: 'call',
      on,
      means: ['call'],
      run: dialler.callByName,
    },
    dial: {
      label: 'actions.emergency',
      icon: 'medkit',
      on,
      means: ['dial'],
      run: (digits) => dialler.callNumber(digits || '112'),
    },
    allowCalls: {
      label: 'actions.openSettings',
      icon: 'open',
      on: ['calls'],
      when: () => !system().callsAllowed,
      run: () => ports.permissions.openSettings(),
    },
    allowCallerId: {
      label: 'actions.allowCallerId',
      icon: 'megaphone',
      on: ['calls'],
      when: () => system().callsAllowed && !system().callerIdAllowed,
      run: () => callPermissions.request('callerId'),
    },
  } satisfies Record<string, Action>;
}
