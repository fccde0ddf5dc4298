import { languageOf } from '@/i18n/languages';
import type { HistoryItem } from '@/stores/records';

import type { FlowParts } from './parts';

export function firstLine({ content }: HistoryItem): string {
  return content.split('\n', 1)[0];
}

export function createHistoryBrowser({
  stores,
  speech,
  t,
  navigation,
  player,
  dialogue,
}: FlowParts) {
  const items = stores.history.all;
  const cursor = () => items().findIndex(({ id }) => id === stores.historyCursor.getState().id);
  const tell = (text: string) => void speech.say(text, { topic: 'list' });

  /** The item last moved to, else the newest. Says so when there is none. */
  function current(): HistoryItem | undefined {
    if (!items().length) tell(t('empty.history.title'));
    return items()[Math.max(0, cursor())];
  }

  navigation.events.on('arrived', (screen) => {
    if (screen !== 'history' && screen !== 'savedReading')
      stores.historyCursor.setState({ id: null });
  });

  return {
    move(by: 1 | -1): void {
      if (!current()) return;
      const item = items()[cursor() + by];
      if (!item) return tell(t(by > 0 ? 'history.oldest' : 'history.newest'));
      stores.historyCursor.setState({ id: item.id });
      void speech.say([t(`history.kinds.${item.kind}`), firstLine(item)], {
        topic: 'list',
        language: languageOf(item.lang),
      });
    },

    repeat(item = current()): void {
      if (!item) return;
      const language = languageOf(item.lang) ?? 'en';
      stores.historyCursor.setState({ id: item.id });
      if (item.kind !== 'text') return void speech.say(item.content, { topic: 'list', language });
      speech.dropTopic('list');
      navigation.go('savedReading');
      navigation.onLeaving(['savedReading'], player.close);
      player.open(language);
      player.add(
        ...item.content.split('\n').map((text, line) => ({ text, ...item.doubts?.[line] })),
      );
      player.finish();
    },

    async remove(item = current()): Promise<void> {
      if (!item) return;
      const agreed = await dialogue.confirm(
        (t) => t('roster.confirmDelete', { name: firstLine(item) }),
        { yes: 'actions.delete', destructive: true },
      );
      if (!agreed || !(await stores.history.remove(item.id))) return;
      tell(t('history.deleted'));
      navigation.go('history');
    },

    async clear(): Promise<void> {
      const agreed = await dialogue.confirm('history.confirmClear', {
        yes: 'actions.clearHistory',
        destructive: true,
      });
      if (agreed && (await stores.history.clear())) tell(t('history.cleared'));
    },
  };
}
