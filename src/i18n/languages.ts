import type { Script } from '@/ports/vision';

export const LANGUAGE_CODES = [
  'en',
  'hi',
  'bn',
  'mr',
  'te',
  'ta',
  'gu',
  'ur',
  'kn',
  'or',
  'ml',
  'pa',
] as const;
export type Language = (typeof LANGUAGE_CODES)[number];

interface LanguageFacts {
  /** Its name in its own tongue. */
  ownName: string;
  englishName: string;
  script: Script;
}

export const LANGUAGES: Record<Language, LanguageFacts> = {
  en: { ownName: 'English', englishName: 'English', script: 'Latn' },
  hi: { ownName: 'हिन्दी', englishName: 'Hindi', script: 'Deva' },
  bn: { ownName: 'বাংলা', englishName: 'Bengali', script: 'Beng' },
  mr: { ownName: 'मराठी', englishName: 'Marathi', script: 'Deva' },
  te: { ownName: 'తెలుగు', englishName: 'Telugu', script: 'Telu' },
  ta: { ownName: 'தமிழ்', englishName: 'Tamil', script: 'Taml' },
  gu: { ownName: 'ગુજરાતી', englishName: 'Gujarati', script: 'Gujr' },
  ur: { ownName: 'اردو', englishName: 'Urdu', script: 'Arab' },
  kn: { ownName: 'ಕನ್ನಡ', englishName: 'Kannada', script: 'Knda' },
  or: { ownName: 'ଓଡ଼ିଆ', englishName: 'Odia', script: 'Orya' },
  ml: { ownName: 'മലയാളം', englishName: 'Malayalam', script: 'Mlym' },
  pa: { ownName: 'ਪੰਜਾਬੀ', englishName: 'Punjabi', script: 'Guru' },
};

/** The BCP-47 tag that profiles store and recognisers take. */
export function localeOf(language: Language): string {
  return `${language}-IN`;
}

export function languageOf(tag: string): Language | undefined {
  const bare = tag.toLowerCase().split(/[-_]/)[0];
  return LANGUAGE_CODES.find((code) => code === bare);
}
