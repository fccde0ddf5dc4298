import { warmUp } from '@/voice/understand';

import type { FlowParts } from './parts';

export type HearingSetup = ReturnType<typeof createHearingSetup>;

/** Gets voice commands working as far as the phone and the wearer allow, and says how far. */
export function createHearingSetup({
  ports,
  stores,
  speech,
  t,
  microphone,
  dialogue,
  listener,
}: FlowParts) {
  const status = () => stores.hearing.getState().status;

  async function offerOnline(
    question: 'voice.onlineNeeded' | 'voice.onlineConsent',
  ): Promise<boolean> {
    return (
      (await dialogue.confirm(question, { yes: 'actions.allow' })) === true &&
      stores.settings.change({ onlineSpeech: true })
    );
  }

  function reportDenied(): void {
    if (status() === 'denied')
      void speech.say([t('voice.useButtons'), t('voice.denied')], { topic: 'hearing' });
  }

  async function requestMicrophone(): Promise<void> {
    if (!(await ports.permissions.granted('microphone'))) {
      await speech.say(t('permissions.microphone'), { topic: 'hearing' });
      await ports.permissions.request('microphone').catch(() => false);
    }
    await microphone.refresh();
    reportDenied();
  }

  async function checkLanguage(): Promise<void> {
    const { chosen } = stores.language.getState();
    warmUp(chosen);
    if (status() === 'denied' || microphone.heardLanguage() === chosen) return;
    if (microphone.couldGoOnline() && (await offerOnline('voice.onlineNeeded'))) return;
    void microphone.fetchLanguagePack();
    const fallback = microphone.heardLanguage();
    if (fallback)
      return void speech.say(t('voice.fallback', { language: t(`languages.${fallback}`) }));
    void speech.say([t('voice.useButtons'), t('voice.unavailable')], { topic: 'hearing' });
  }

  return {
    requestMicrophone,
    checkLanguage,
    reportDenied,
    allowOnline: () => offerOnline('voice.onlineConsent'),

    /** For a wearer who presses Listen while commands are off. */
    async repair(): Promise<boolean> {
      await requestMicrophone();
      if (!listener.canHear()) await checkLanguage();
      return listener.canHear();
    },
  };
}
