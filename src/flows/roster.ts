import type { SavedList } from '@/stores/saved';
import { pickByName } from '@/voice/pickByName';

import type { FlowParts } from './parts';

const MOST_LISTED = 50;

/** What contacts and enrolled people share: being listed, picked by name and deleted. */
export function createRoster<T extends { id: string; name: string }>(
  { stores, speech, t, dialogue, navigation, forms }: FlowParts,
  list: SavedList<T>,
  screen: 'calls' | 'people',
) {
  return {
    readOut(): void {
      const names = list.all().map(({ name }) => name);
      const more = names.length - MOST_LISTED;
      const sentences = [
        names.slice(0, MOST_LISTED).join(', ') || t(`empty.${screen}.title`),
        more > 0 && t('roster.more', { more }),
      ];
      void speech.say(sentences, { topic: 'list' });
    },

    /** Acts on the one named, or with no name, on the one whose form is open. */
    async withNamed(heard: string, act: (entry: T) => unknown): Promise<void> {
      const open = list.all().find(({ id }) => id === stores.draft.getState().recordId);
      const entry = heard ? await pickByName(dialogue, heard, list.all()) : open;
      if (typeof entry === 'object') return void act(entry);
      const key = !entry
        ? 'roster.sayName'
        : entry === 'no-match'
          ? 'roster.noMatch'
          : 'dialogue.lapsed';
      void speech.say(t(key, { name: heard }));
    },

    async remove({ id, name }: T): Promise<void> {
      forms.stopDictation();
      const agreed = await dialogue.confirm((t) => t('roster.confirmDelete', { name }), {
        yes: 'actions.delete',
        destructive: true,
      });
      if (!agreed || !(await list.remove(id))) return;
      void speech.say(t('roster.deleted', { name }));
      navigation.go(screen);
    },
  };
}
