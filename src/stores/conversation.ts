import type { Phrase } from '@/i18n';

import type { Region } from './records';

export interface Hearing {
  /** `ready` waits for the Listen button; `always` hears commands by itself. */
  status: 'denied' | 'unavailable' | 'lost' | 'ready' | 'always';
  /** Waiting for the wearer to speak right now. */
  attentive: boolean;
}

export interface Question {
  text: Phrase;
  yes: Phrase;
  destructive: boolean;
  answer(agreed: boolean | null): void;
}

export type FieldId = 'language' | 'name' | 'phone' | 'address';

/** What has been typed or dictated into the open form. */
export interface Draft {
  fields: FieldId[];
  step: number;
  values: Partial<Record<FieldId, string>>;
  errors: Partial<Record<FieldId, Phrase>>;
  region: Region;
  /** The wearer has taken, or been offered, the keyboard. */
  typing: boolean;
  /** The saved record that the form changes. */
  recordId: string | null;
}

export const NO_DRAFT: Draft = {
  fields: [],
  step: 0,
  values: {},
  errors: {},
  region: 'IN',
  typing: false,
  recordId: null,
};
