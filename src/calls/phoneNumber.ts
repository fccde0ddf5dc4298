import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

import type { Region } from '@/stores/records';
import { asciiDigits } from '@/voice/spokenDigits';

const EMERGENCY_NUMBERS = ['112', '100', '101', '102', '108', '911', '999'];
const LONGEST_TEXT = 64;

function parse(text: string, region: Region) {
  // Numbers copied from a contacts app come wrapped in invisible direction marks.
  const plain = asciiDigits(text.replace(/\p{Cf}/gu, ''))
    .trim()
    .replace(/^\((\+\d+)\)/, '$1');
  return plain.length <= LONGEST_TEXT
    ? parsePhoneNumberFromString(plain, { defaultCountry: region, extract: false })
    : undefined;
}

/** A number as people write it, in E.164; null when it is not valid for the region. */
export function toE164(text: string, region: Region): string | null {
  const number = parse(text, region);
  // E.164 has no room for an extension, which would be dropped without a word.
  return number?.isValid() && !number.ext ? number.number : null;
}

/** Grouped for the eye. The mark keeps the groups in order on a right-to-left screen. */
export function formatNumber(e164: string): string {
  return `\u200e${parsePhoneNumberFromString(e164)?.formatInternational() ?? e164}`;
}

/** As it would be said at home: without the region's own country code. */
export function localDigits(e164: string, region: Region): string {
  const number = parsePhoneNumberFromString(e164);
  return number?.country === region ? number.nationalNumber : e164;
}

/** India's helplines, such as 139, 181 and 14567. */
export function isHelpline(digits: string): boolean {
  return /^1\d{2,5}$/.test(digits);
}

export function isEmergency(digits: string): boolean {
  return EMERGENCY_NUMBERS.includes(digits);
}
