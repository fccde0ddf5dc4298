import { toE164 } from '@/calls/phoneNumber';
import type { Phrase } from '@/i18n';
import type { Region } from '@/stores/records';

export type Checked = { value: string } | { error: Phrase };

const LONGEST_ADDRESS = 200;
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

export function checkName(text: string, longest: number): Checked {
  const value = text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200b\u200e\u200f\u202a-\u202e]+/gu, ' ')
    .trim();
  if (!/[\p{L}\p{N}]/u.test(value)) return { error: 'form.nameEmpty' };
  if ([...value].length > longest) return { error: (t) => t('form.nameLong', { longest }) };
  return { value };
}

export function findNamesake<T extends { name: string }>(name: string, among: T[]): T | undefined {
  return among.find((other) => other.name.toLowerCase() === name.toLowerCase());
}

/** Two alike could not be told apart by voice. */
export function checkNewName(text: string, longest: number, others: { name: string }[]): Checked {
  const checked = checkName(text, longest);
  const twin = 'value' in checked && findNamesake(checked.value, others);
  return twin ? { error: (t) => t('form.nameTaken', { name: twin.name }) } : checked;
}

export function checkPhone(
  text: string,
  region: Region,
  others: { name: string; phone: string }[] = [],
): Checked {
  const value = toE164(text, region);
  if (!value) return { error: 'form.numberInvalid' };
  const owner = others.find(({ phone }) => phone === value);
  return owner ? { error: (t) => t('form.numberTaken', { name: owner.name }) } : { value };
}

function parseAddress(text: string): URL | null {
  try {
    if (text.includes('://')) return new URL(text);
    const url = new URL(`https://${text}`);
    return LOOPBACK.test(url.hostname) ? new URL(`http://${text}`) : url;
  } catch {
    return null;
  }
}

/** Empty is valid: with no address, nothing is ever sent. */
export function checkAddress(text: string): Checked {
  const compact = text.replace(/[\s\p{Cf}]+/gu, '').replace(/^(https?)(:\/*|\/\/)/i, '$1://');
  if (!compact) return { value: '' };
  const url = compact.length <= LONGEST_ADDRESS ? parseAddress(compact) : null;
  if (!url || !/^(\[[\da-f:]+\]|[\w-]+(\.[\w-]+)+\.?|localhost)$/i.test(url.hostname))
    return { error: 'form.addressInvalid' };
  const secure =
    url.protocol === 'https:' || (url.protocol === 'http:' && LOOPBACK.test(url.hostname));
  if (!secure) return { error: 'form.addressInsecure' };
  if (url.username || url.password || url.search || url.hash)
    return { error: 'form.addressExtras' };
  return { value: `${url.protocol}//${url.host.toLowerCase()}${url.pathname.replace(/\/+$/, '')}` };
}
