import type { Screen } from '@/navigation/screens';

import type { FlowParts } from './parts';

/** After a screen's title, says what a sighted person would see there at a glance. */
export function introduceScreens({ stores, speech, t, navigation }: FlowParts): void {
  function introduction(screen: Screen): (string | false)[] {
    switch (screen) {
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
    speech.dropTopic('list');
    speech.dropTopic('form');
    if (screen === 'history') void stores.history.flush();
    void speech.say(introduction(screen), { topic: screen === 'connect' ? 'link' : 'list' });
  });
}
