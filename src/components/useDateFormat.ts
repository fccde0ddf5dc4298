import { localeOf } from '@/i18n/languages';

import { useLive } from './context';

const FORMATS = {
  day: { day: 'numeric', month: 'short', year: 'numeric' },
  moment: { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' },
} as const;

export function useDateFormat(format: keyof typeof FORMATS): (iso: string) => string {
  const formatter = new Intl.DateTimeFormat(localeOf(useLive('language').chosen), FORMATS[format]);
  return (iso) => formatter.format(new Date(iso)).replace(/ (?=[ap]m$)/i, '\u00a0');
}
