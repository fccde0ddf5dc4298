import { languageOf } from '@/i18n/languages';

import type { PlayAloud } from '../standIns/speaker';

function merit({ localService, lang }: SpeechSynthesisVoice): number {
  return (localService ? 2 : 0) + (lang.endsWith('IN') ? 1 : 0);
}

export const playInBrowser: PlayAloud = (text, { language, rate }, ended) => {
  const [voice] = speechSynthesis
    .getVoices()
    .filter(({ lang }) => languageOf(lang) === language)
    .sort((a, b) => merit(b) - merit(a));
  // A browser refuses to speak until the page has been clicked.
  if (!voice || !navigator.userActivation.hasBeenActive) return null;

  const utterance = new SpeechSynthesisUtterance(text);
  Object.assign(utterance, { voice, lang: voice.lang, rate, onend: ended, onerror: ended });
  speechSynthesis.speak(utterance);
  return () => {
    Object.assign(utterance, { onend: null, onerror: null });
    speechSynthesis.cancel();
  };
};
