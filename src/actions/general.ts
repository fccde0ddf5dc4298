import type { Core } from '@/flows/core';
import { linkSentences } from '@/flows/linkNews';
import {
  ALL_SCREENS,
  DICTATED_FORMS,
  FORM_SCREENS,
  OUTSIDE_FORMS,
  type Screen,
  SCREENS,
} from '@/navigation/screens';
import type { IconName } from '@/theme/icons';

import type { Action } from './action';

export function createGeneralActions(core: Core) {
  const { stores, speech, t, navigation, switchboard, forms, dialogue, link } = core;

  function opening(screen: Screen, icon: IconName, on: readonly Screen[] = OUTSIDE_FORMS): Action {
    return {
      label: `screens.${screen}`,
      icon,
      on,
      means: [`open:${screen}`],
      // Asked for where it already is, the screen still answers with its name.
      run: () =>
        navigation.isOn([screen])
          ? speech.say(t(`screens.${screen}`), { topic: 'title' })
          : navigation.go(screen),
    };
  }

  function endMode(): void {
    const mode = switchboard.active();
    const showing =
      navigation.isOn(['things', 'read', 'faces', 'walk', 'enrol']) || mode === 'enrol';
    switchboard.end();
    if (mode) void speech.say(t('modes.off', { mode: t(`screens.${mode}`) }));
    if (showing) navigation.go('modes');
  }

  /** Stops the innermost thing that is going on. */
  function stop(): void {
    speech.hush();
    if (core.dialler.isPending()) return core.dialler.callOff();
    if (stores.mode.getState().errand) return core.things.running()?.finishErrand();
    if (navigation.isOn(['savedReading'])) return core.player.pause();
    endMode();
  }

  function back(): void {
    const screen = navigation.current() ?? 'modes';
    if (stores.question.getState().open) return dialogue.dismiss();
    if (FORM_SCREENS.includes(screen)) return void forms.back();
    if (screen === 'enrol') return core.faces.start();
    if (screen === switchboard.active()) return endMode();
    navigation.go(SCREENS[screen].parent ?? 'modes');
  }

  function sayStatus(): void {
    const mode = switchboard.active();
    void speech.say(
      [
        ...linkSentences(stores.link.getState(), stores.settings.getState().baud, t),
        t(stores.system.getState().online ? 'status.online' : 'status.offline'),
        mode !== null && t('modes.on', { mode: t(`screens.${mode}`) }),
      ],
      { topic: 'list' },
    );
  }

  const isPaging = () =>
    navigation.isOn(['welcome']) &&
    stores.draft.getState().step < stores.draft.getState().fields.length - 1;

  return {
    stop: { label: 'actions.stop', icon: 'stop', on: ALL_SCREENS, means: ['stop'], run: stop },
    back: {
      label: 'actions.back',
      icon: 'arrow-back',
      on: ALL_SCREENS,
      means: ['back'],
      run: back,
    },
    cancel: {
      label: 'actions.cancel',
      icon: 'close',
      on: [...FORM_SCREENS, 'enrol'],
      means: ['cancel'],
      run: back,
    },
    status: {
      label: 'actions.status',
      icon: 'information-circle',
      on: ALL_SCREENS,
      means: ['status'],
      run: sayStatus,
    },
    modes: opening('modes', 'glasses'),
    calls: opening('calls', 'call'),
    history: opening('history', 'time'),
    settings: opening('settings', 'settings'),
    connect: opening('connect', 'link', ['modes', 'settings', 'connect']),
    people: opening('people', 'people'),
    about: opening('about', 'information-circle', ['settings']),
    reconnect: {
      label: 'actions.tryAgain',
      icon: 'refresh',
      on: ['connect'],
      when: () => !link.isConnected(),
      means: ['try_again'],
      run: () =>
        link
          .connect()
          .then(
            () =>
              stores.link.getState().state === 'none' &&
              speech.say([t('link.plugIn'), t('link.otg')], { topic: 'link' }),
          ),
    },
    withoutGlasses: {
      label: 'actions.withoutGlasses',
      icon: 'arrow-forward',
      on: ['connect'],
      means: ['skip', 'resume'],
      run: () => navigation.go('modes'),
    },
    nextStep: {
      label: 'actions.next',
      icon: 'arrow-forward',
      on: ['welcome'],
      when: isPaging,
      means: ['next_line', 'resume', 'save'],
      run: forms.submit,
    },
    save: {
      label: 'actions.save',
      icon: 'checkmark',
      on: FORM_SCREENS,
      when: () => !isPaging(),
      means: ['save'],
      run: forms.submit,
    },
    dictate: {
      label: 'actions.tryAgain',
      icon: 'mic',
      on: DICTATED_FORMS,
      means: ['try_again', 'resume'],
      run: forms.dictate,
    },
  } satisfies Record<string, Action>;
}
