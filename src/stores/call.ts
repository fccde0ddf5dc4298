export interface Party {
  name: string | null;
  number: string | null;
}

export interface CallState {
  phase: 'idle' | 'ringing' | 'active';
  party: Party;
}

export const UNKNOWN_PARTY: Party = { name: null, number: null };
export const NO_CALL: CallState = { phase: 'idle', party: UNKNOWN_PARTY };
