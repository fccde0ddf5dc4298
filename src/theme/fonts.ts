import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { NotoSansArabic_500Medium } from '@expo-google-fonts/noto-sans-arabic/500Medium';
import { NotoSansArabic_700Bold } from '@expo-google-fonts/noto-sans-arabic/700Bold';
import { NotoSansBengali_500Medium } from '@expo-google-fonts/noto-sans-bengali/500Medium';
import { NotoSansBengali_700Bold } from '@expo-google-fonts/noto-sans-bengali/700Bold';
import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { NotoSansGujarati_500Medium } from '@expo-google-fonts/noto-sans-gujarati/500Medium';
import { NotoSansGujarati_700Bold } from '@expo-google-fonts/noto-sans-gujarati/700Bold';
import { NotoSansGurmukhi_500Medium } from '@expo-google-fonts/noto-sans-gurmukhi/500Medium';
import { NotoSansGurmukhi_700Bold } from '@expo-google-fonts/noto-sans-gurmukhi/700Bold';
import { NotoSansKannada_500Medium } from '@expo-google-fonts/noto-sans-kannada/500Medium';
import { NotoSansKannada_700Bold } from '@expo-google-fonts/noto-sans-kannada/700Bold';
import { NotoSansMalayalam_500Medium } from '@expo-google-fonts/noto-sans-malayalam/500Medium';
import { NotoSansMalayalam_700Bold } from '@expo-google-fonts/noto-sans-malayalam/700Bold';
import { NotoSansOriya_500Medium } from '@expo-google-fonts/noto-sans-oriya/500Medium';
import { NotoSansOriya_700Bold } from '@expo-google-fonts/noto-sans-oriya/700Bold';
import { NotoSansTamil_500Medium } from '@expo-google-fonts/noto-sans-tamil/500Medium';
import { NotoSansTamil_700Bold } from '@expo-google-fonts/noto-sans-tamil/700Bold';
import { NotoSansTelugu_500Medium } from '@expo-google-fonts/noto-sans-telugu/500Medium';
import { NotoSansTelugu_700Bold } from '@expo-google-fonts/noto-sans-telugu/700Bold';

import type { Script } from '@/ports/vision';

export type Face = 'plain' | 'bold' | 'mono';

export const FONT_FILES = {
  'Latn-mono': JetBrainsMono_500Medium,
  'Latn-plain': Inter_500Medium,
  'Latn-bold': Inter_700Bold,
  'Deva-plain': NotoSansDevanagari_500Medium,
  'Deva-bold': NotoSansDevanagari_700Bold,
  'Beng-plain': NotoSansBengali_500Medium,
  'Beng-bold': NotoSansBengali_700Bold,
  'Gujr-plain': NotoSansGujarati_500Medium,
  'Gujr-bold': NotoSansGujarati_700Bold,
  'Guru-plain': NotoSansGurmukhi_500Medium,
  'Guru-bold': NotoSansGurmukhi_700Bold,
  'Orya-plain': NotoSansOriya_500Medium,
  'Orya-bold': NotoSansOriya_700Bold,
  'Taml-plain': NotoSansTamil_500Medium,
  'Taml-bold': NotoSansTamil_700Bold,
  'Telu-plain': NotoSansTelugu_500Medium,
  'Telu-bold': NotoSansTelugu_700Bold,
  'Knda-plain': NotoSansKannada_500Medium,
  'Knda-bold': NotoSansKannada_700Bold,
  'Mlym-plain': NotoSansMalayalam_500Medium,
  'Mlym-bold': NotoSansMalayalam_700Bold,
  'Arab-plain': NotoSansArabic_500Medium,
  'Arab-bold': NotoSansArabic_700Bold,
};

/** Noto draws these two scripts far larger than the others at the same size. */
export function opticalScale(script: Script | null): number {
  return script === 'Taml' || script === 'Mlym' ? 0.875 : 1;
}

export function fontFor(script: Script | null, face: Face): keyof typeof FONT_FILES {
  if (!script || script === 'Latn') return `Latn-${face}`;
  return `${script}-${face === 'bold' ? 'bold' : 'plain'}`;
}
