import { type Language, languageOf, localeOf } from '@/i18n/languages';
import type { RecogniserAbilities } from '@/ports/recogniser';

export interface ListeningPlan {
  locale: string;
  online: boolean;
}

/** The wearer's language on the phone; online only by their leave; else English or Hindi. */
export function planListening(
  abilities: RecogniserAbilities,
  language: Language,
  onlineAllowed: boolean,
): ListeningPlan | null {
  function onDevice(wanted: Language): ListeningPlan | null {
    const locale =
      abilities.onDevice.find((tag) => tag === localeOf(wanted)) ??
      abilities.onDevice.find((tag) => languageOf(tag) === wanted);
    return locale ? { locale, online: false } : null;
  }
  const online =
    onlineAllowed && abilities.online ? { locale: localeOf(language), online: true } : null;
  return onDevice(language) ?? online ?? onDevice('en') ?? onDevice('hi');
}
