import type { Core } from '@/flows/core';
import { render, type Translate } from '@/i18n';
import { DICTATED_FORMS, OUTSIDE_FORMS } from '@/navigation/screens';
import type { Command } from '@/voice/intents';
import { sameWordsAs } from '@/voice/sameWords';

import type { Action } from './action';

const isEverywhere = ({ on, when }: Action) => on.length >= OUTSIDE_FORMS.length && !when;

/** The voice's door to the actions: running them by name or meaning, and listing them. */
export function createCommands(core: Core, all: () => Action[]) {
  const { stores, speech, t, i18n, navigation, listener, dialogue, hearing, forms } = core;
  const isOffered = (action: Action) => navigation.isOn(action.on) && action.when?.() !== false;

  function byLabel(heard: string): Action | undefined {
    const wasSaid = sameWordsAs(heard);
    const translators = [...new Set([stores.language.getState().chosen, 'en'])].map(
      (code) => i18n.getFixedT(code) as Translate,
    );
    return all()
      .filter(isOffered)
      .find(({ label }) => translators.some((t) => wasSaid(render(label, t))));
  }

  function byMeaning({ intent, arg }: Command): Action | undefined {
    return all().find(
      (action) =>
        action.means?.some((meaning) => meaning === intent || meaning === `${intent}:${arg}`) &&
        (isOffered(action) || navigation.isOn(action.alsoOn ?? [])),
    );
  }

  /** `addressed` when the wearer pressed Listen first, so the words were surely meant for Myna. */
  function obey(alternatives: string[], addressed: boolean): void {
    // An unlikelier wording is worth trying only when there surely was a command.
    for (const heard of addressed ? alternatives : alternatives.slice(0, 1)) {
      const command = listener.meaningOf(heard);
      // While a list is read out, "stop" is about the list, not the mode.
      if ((command.intent === 'stop' || command.intent === 'pause') && speech.dropTopic('list'))
        return;
      const named = byLabel(heard);
      const action = named ?? byMeaning(command);
      if (action) {
        // Someone who turns a form's page by voice will answer its next question by voice.
        stores.draft.setState({ typing: false });
        return void action.run(named ? '' : (command.arg ?? ''));
      }
      if (
        !['none', 'yes', 'no'].includes(command.intent) &&
        (addressed || listener.state() === 'idle')
      ) {
        return void speech.say(t('voice.notHere'), { topic: 'list' });
      }
    }
    if (addressed) void speech.say(t('voice.notUnderstood'), { topic: 'list' });
  }

  listener.events.on('phrase', (alternatives) => obey(alternatives, false));

  return {
    help(): void {
      const offered = all().filter(isOffered);
      const list = (actions: Action[]) =>
        [...new Set(actions.map(({ example, label }) => render(example ?? label, t)))].join(', ');
      const here = list(offered.filter((action) => !isEverywhere(action)));
      const anywhere = list(offered.filter(isEverywhere));
      void speech.say(
        [
          here !== '' && t('voice.helpHere', { commands: here }),
          t('voice.helpAnywhere', { commands: anywhere }),
        ],
        { topic: 'list' },
      );
    },

    /** The Listen button: hushes the app and takes one phrase. */
    async listen(): Promise<void> {
      speech.hush();
      // Cutting a question short already makes it listen.
      if (dialogue.isActive()) return;
      if (stores.hearing.getState().attentive) return listener.cancel();
      if (!listener.canHear() && !(await hearing.repair())) return;
      if (navigation.isOn(DICTATED_FORMS) && listener.state() === 'idle') return forms.dictate();
      const heard = await listener.next();
      if (Array.isArray(heard)) obey(heard, true);
      else if (heard === 'silence') void speech.say(t('dialogue.unheard'));
    },
  };
}
