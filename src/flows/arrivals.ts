import { CHOICE_PAGES, type Screen } from '@/navigation/screens';
import { isReadAloud } from '@/stores';

import type { FlowParts } from './parts';

/** After a screen's title, says what a sighted person would see there at a glance. */
export function introduceScreens({ stores, speech, t, navigation, dialogue }: FlowParts): void {
  function introduction(screen: Screen): (string | false)[] {
    const page = CHOICE_PAGES.find((choice) => choice === screen);
    if (page) return [!isReadAloud(stores) && t(`settings.notes.${page}`)];
    switch (screen) {
      case 'about':
        return [!isReadAloud(stores) && t('about.limits')];
      case 'connect':
        return [stores.link.getState().state === 'none' && t('link.plugIn')];
      case 'calls':
        if (!stores.system.getState().callsAllowed) return [t('calls.denied')];
        return [!stores.contacts.all().length && t('empty.calls.title')];
      case 'people':
        return [!stores.people.all().length && t('empty.people.title')];
      case 'history':
        return [stores.history.isEmpty() && t('empty.history.title')];
      default:
        return [];
    }
  }

  navigation.events.on('arrived', (screen) => {
    dialogue.dismiss();
    speech.dropTopic('list');
    speech.dropTopic('form');
    if (screen === 'history') void stores.history.flush();
    void speech.say(introduction(screen), { topic: screen === 'connect' ? 'link' : 'list' });
  });
}
