import { type Language, localeOf } from '@/i18n/languages';
import { RATE, type Settings } from '@/stores/records';

import type { HearingSetup } from './hearing';
import type { FlowParts } from './parts';

/** Changes settings. Each takes effect at once, and is confirmed aloud only once it is stored. */
export function createPreferences(
  { stores, speech, t, dialogue, link }: FlowParts,
  hearing: HearingSetup,
) {
  const confirm = (text: string) => void speech.say(text, { topic: 'setting' });

  async function set(change: Partial<Settings>, confirmation: string): Promise<void> {
    if (await stores.settings.change(change)) confirm(confirmation);
  }

  function switched(name: 'onlineDescribe' | 'onlineSpeech', on: boolean): string {
    return t(on ? 'settings.nowOn' : 'settings.nowOff', { name: t(`actions.${name}`) });
  }

  stores.settings.subscribe(({ baud }, before) => {
    const { state } = stores.link.getState();
    if (baud !== before.baud && state !== 'none' && state !== 'permission') void link.connect();
  });

  return {
    set,

    async stepRate(direction: 1 | -1): Promise<void> {
      const stepped = (rate: number) =>
        Math.min(RATE.max, Math.max(RATE.min, rate + direction * RATE.step));
      if (
        !(await stores.settings.save((current) => ({
          ...current,
          speechRate: stepped(current.speechRate),
        })))
      )
        return;
      const rate = stores.settings.getState().speechRate;
      confirm(
        t(
          rate === RATE.max
            ? 'settings.fastest'
            : rate === RATE.min
              ? 'settings.slowest'
              : 'settings.speed',
          { rate },
        ),
      );
    },

    async setLanguage(language: Language): Promise<void> {
      const profile = stores.profile.getState();
      if (
        !profile ||
        !(await stores.profile.save(() => ({ ...profile, speechLang: localeOf(language) })))
      )
        return;
      confirm(t(`languages.${language}`));
      void speech.checkVoices();
      await hearing.checkLanguage();
    },

    async setOnlineDescribe(on: boolean): Promise<void> {
      if (on && !(await dialogue.confirm('describe.consent', { yes: 'actions.allow' }))) return;
      await set({ onlineDescribe: on }, switched('onlineDescribe', on));
      if (on && !stores.settings.getState().endpoint) void speech.say(t('remote.unset'));
    },

    async setOnlineSpeech(on: boolean): Promise<void> {
      if (!on) await set({ onlineSpeech: false }, switched('onlineSpeech', false));
      else if (await hearing.allowOnline()) confirm(switched('onlineSpeech', true));
    },
  };
}
