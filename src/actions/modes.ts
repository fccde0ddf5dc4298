import type { Core } from '@/flows/core';
import { OUTSIDE_FORMS } from '@/navigation/screens';

import type { Action } from './action';

const READERS = ['read', 'savedReading'] as const;

export function createModeActions({
  stores,
  speech,
  t,
  things,
  read,
  faces,
  walk,
  people,
  player,
  switchboard,
}: Core) {
  const mode = () => stores.mode.getState();
  const reading = () => stores.reading.getState();
  const hasLines = () => reading().lines.length > 0;
  const isCounting = () => mode().errand?.kind === 'count';
  const on = OUTSIDE_FORMS;

  function describe(): void {
    const active = switchboard.active();
    if (active === 'faces' || active === 'enrol') void speech.say(t('describe.notInFaces'));
    else things.open()?.describe();
  }

  return {
    things: {
      label: 'screens.things',
      icon: 'cube',
      on,
      means: ['mode:things'],
      run: things.start,
    },
    read: { label: 'screens.read', icon: 'book', on, means: ['mode:read'], run: read.start },
    faces: { label: 'screens.faces', icon: 'happy', on, means: ['mode:faces'], run: faces.start },
    walk: { label: 'screens.walk', icon: 'walk', on, means: ['mode:walk'], run: walk.start },

    describe: {
      label: 'actions.describe',
      icon: 'chatbubble-ellipses',
      on,
      means: ['describe'],
      run: describe,
    },
    describeAgain: {
      label: 'actions.tryAgain',
      icon: 'refresh',
      on: ['things'],
      means: ['try_again'],
      run: describe,
    },
    countMoney: {
      label: 'actions.countMoney',
      icon: 'cash',
      on,
      when: () => !isCounting(),
      means: ['count_money'],
      run: () => things.open()?.count(),
    },
    total: {
      label: 'actions.total',
      icon: 'calculator',
      on: ['things'],
      when: isCounting,
      means: ['total', 'count_money'],
      run: () => things.running()?.money.sayTotal(),
    },
    undo: {
      label: 'actions.undo',
      icon: 'arrow-undo',
      on: ['things'],
      when: isCounting,
      means: ['undo'],
      run: () => things.running()?.money.undo(),
    },
    finishErrand: {
      label: 'actions.done',
      icon: 'checkmark',
      on: ['things'],
      when: () => mode().errand !== null,
      means: ['save', 'cancel'],
      run: () => things.running()?.finishErrand(),
    },
    find: {
      label: 'actions.find',
      example: 'examples.find',
      icon: 'search',
      on,
      means: ['find'],
      run: (label) => (label ? things.open()?.find(label) : speech.say(t('things.sayWhat'))),
    },
    pauseLooking: {
      label: 'actions.pause',
      icon: 'pause',
      on: ['things', 'faces'],
      when: () => !mode().paused,
      means: ['pause'],
      run: () => switchboard.setPaused(true),
    },
    resumeLooking: {
      label: 'actions.resume',
      icon: 'play',
      on: ['things', 'faces'],
      when: () => mode().paused,
      means: ['resume'],
      run: () => switchboard.setPaused(false),
    },

    pauseReading: {
      label: 'actions.pause',
      icon: 'pause',
      on: READERS,
      when: () => hasLines() && reading().status === 'playing',
      means: ['pause'],
      run: player.pause,
    },
    resumeReading: {
      label: 'actions.resume',
      icon: 'play',
      on: READERS,
      when: hasLines,
      means: ['resume'],
      run: player.resume,
    },
    repeatLine: {
      label: 'actions.repeat',
      icon: 'repeat',
      on: READERS,
      when: hasLines,
      means: ['repeat'],
      run: player.repeat,
    },
    nextLine: {
      label: 'actions.nextLine',
      icon: 'play-skip-forward',
      on: READERS,
      when: hasLines,
      means: ['next_line', 'skip'],
      run: player.next,
    },
    previousLine: {
      label: 'actions.previousLine',
      icon: 'play-skip-back',
      on: READERS,
      when: hasLines,
      means: ['previous_line'],
      run: player.previous,
    },
    readAgain: {
      label: 'actions.newPage',
      icon: 'scan',
      on: ['read'],
      means: ['try_again'],
      run: read.start,
    },

    enrol: {
      label: 'actions.enrol',
      icon: 'person-add',
      on: ['modes', 'faces', 'people'],
      means: ['enrol'],
      run: people.enrol,
    },
  } satisfies Record<string, Action>;
}
