import { checkName, checkPhone } from '@/forms/checks';
import { type Language, languageOf, localeOf } from '@/i18n/languages';
import type { FieldId } from '@/stores/conversation';

import type { HearingSetup } from './hearing';
import type { FlowParts } from './parts';

const LONGEST_NAME = 60;

export type Registration = ReturnType<typeof createRegistration>;

export function createRegistration(parts: FlowParts, hearing: HearingSetup) {
  const { ports, stores, speech, t, forms, navigation, link, callPermissions } = parts;
  const savedLanguage = () => languageOf(stores.profile.getState()?.speechLang ?? '') ?? 'en';

  async function save({ name, phone }: Record<FieldId, string>): Promise<void> {
    const isFirst = !stores.profile.getState();
    const speechLang = localeOf(stores.language.getState().chosen);
    const { region } = stores.draft.getState();
    const fresh = { id: ports.newId(), createdAt: ports.clock.date().toISOString() };
    if (!(await stores.settings.change({ region }))) return;
    if (
      !(await stores.profile.save((current) => ({
        ...(current ?? fresh),
        name,
        phone,
        speechLang,
      })))
    )
      return;
    void speech.say(t('welcome.saved', { name }));
    navigation.go(link.isConnected() ? 'modes' : 'connect');
    if (isFirst) void callPermissions.requestAll();
  }

  function leave(): void {
    stores.language.setState({ chosen: savedLanguage() });
    navigation.go('settings');
  }

  async function adoptLanguage(code: string): Promise<void> {
    stores.language.setState({ chosen: languageOf(code) ?? 'en' });
    void speech.checkVoices();
    await hearing.checkLanguage();
  }

  return {
    async start(): Promise<void> {
      const profile = stores.profile.getState();
      const values = { language: savedLanguage(), name: profile?.name, phone: profile?.phone };
      forms.open({
        screen: 'welcome',
        paged: true,
        values,
        fields: [
          {
            id: 'language',
            question: 'welcome.language',
            check: (value) => ({ value }),
            onAccepted: adoptLanguage,
          },
          { id: 'name', question: 'welcome.name', check: (text) => checkName(text, LONGEST_NAME) },
          {
            id: 'phone',
            question: 'welcome.phone',
            check: (text) => checkPhone(text, stores.draft.getState().region),
          },
        ],
        save,
        leave: profile ? leave : undefined,
      });
      const opened = stores.draft.getState();
      await hearing.requestMicrophone();
      // A helper may have begun by touch while the permission was explained.
      if (stores.draft.getState() === opened) await forms.dictate();
    },

    /** A touch on a language shows and speaks it at once, as a sample. */
    previewLanguage(language: Language): void {
      forms.stopDictation();
      forms.setValue('language', language);
      stores.language.setState({ chosen: language });
      void speech.say(t(`languages.${language}`), { topic: 'form' });
    },
  };
}
