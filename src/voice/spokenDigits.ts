import type { Language } from '@/i18n/languages';

import { digitsIn } from './grammar/digits';
import { fit, pattern } from './grammar/pattern';
import { readSentence } from './grammar/sentence';

export { asciiDigits } from './grammar/text';

/** "My mobile number is", "है". */
const AROUND_A_NUMBER = pattern(
  [],
  [
    'my',
    'their',
    'this',
    'phone',
    'contact',
    'number',
    'is',
    'new',
    'yes',
    'okay',
    'next',
    'save',
    'do',
  ],
);

/** Every digit of a spoken number or of a piece of one, or null if anything else was said. */
export function spokenDigits(text: string, language: Language): string | null {
  const sentence = readSentence(text, language);
  const { length } = sentence.words;
  for (let start = 0; start < length; start++) {
    if (!fit(AROUND_A_NUMBER, sentence, 0, start)) continue;
    for (let end = length; end > start; end--) {
      const digits = fit(AROUND_A_NUMBER, sentence, end) && digitsIn(sentence, start, end);
      if (digits) return digits;
    }
  }
  return null;
}
