import type { Basics } from '@/speech';
import { digitByDigit } from '@/speech/utterances';
import type { Contact } from '@/stores/records';
import { unlessEnded, wait } from '@/time/waiting';
import type { Dialogue } from '@/voice/dialogue';
import { pickByName } from '@/voice/pickByName';

import type { Line } from './line';
import type { CallPermissions } from './permissions';
import { isEmergency, toE164 } from './phoneNumber';

/** A moment after the prompt in which "stop" still prevents the call. */
const SECOND_THOUGHTS_MS = 1200;

interface DiallerParts extends Basics {
  line: Line;
  dialogue: Dialogue;
  callPermissions: CallPermissions;
}

export function createDialler({
  ports,
  stores,
  speech,
  t,
  line,
  dialogue,
  callPermissions,
}: DiallerParts) {
  const { phone, clock } = ports;
  const tell = (text: string, signal?: AbortSignal) =>
    speech.say(text, { priority: 'call', topic: 'call', signal });
  let pending: AbortController | null = null;

  function cancel(): void {
    pending?.abort();
    pending = null;
    stores.dialling.setState({ party: null });
  }

  function openDialler(number: string, explanation: string): Promise<unknown> {
    return phone.openDialler(number).then(
      () => tell(explanation),
      () => tell(t('calls.cannotDial')),
    );
  }

  async function place(party: { name: string | null; number: string }): Promise<void> {
    if (stores.call.getState().phase !== 'idle') return void tell(t('calls.busy'));
    cancel();
    const { signal } = (pending = new AbortController());
    signal.addEventListener('abort', speech.holdMode());
    if (!(await unlessEnded(signal, callPermissions.request('calls')))) {
      cancel();
      return void tell(t('calls.denied'));
    }
    stores.dialling.setState({ party });
    await unlessEnded(signal, tell(t('calls.calling', { name: line.spoken(party) ?? '' }), signal));
    await unlessEnded(signal, wait(clock, SECOND_THOUGHTS_MS));
    line.expect(party);
    const dialled = phone.dial(party.number);
    cancel();
    await dialled.catch(() => openDialler(party.number, t('calls.diallerOpen')));
  }

  const callContact = ({ name, phone: number }: Contact) => place({ name, number });

  // Never dial over a call that has just come in.
  stores.call.subscribe(cancel);

  return {
    callContact,
    /** Whether a call has been announced but not yet placed. */
    isPending: () => pending !== null,

    callOff(): void {
      cancel();
      void tell(t('calls.cancelled'));
    },

    async callByName(heard: string): Promise<void> {
      if (!heard) return void tell(t('calls.sayName'));
      const contact = await pickByName(dialogue, heard, stores.contacts.all());
      if (typeof contact !== 'string') return callContact(contact);
      void tell(
        contact === 'no-match' ? t('calls.noMatch', { name: heard }) : t('calls.cancelled'),
      );
    },

    async callNumber(digits: string): Promise<void> {
      // Android lets no ordinary app place an emergency call.
      if (isEmergency(digits))
        return void openDialler(digits, t('calls.emergency', { number: digitByDigit(digits) }));
      const number = toE164(digits, stores.settings.getState().region);
      if (!number) return void tell(t('form.numberInvalid'));
      const party = { name: line.partyFor(number).name, number };
      if (
        await dialogue.confirm((t) => t('calls.confirmNumber', { name: line.spoken(party) ?? '' }))
      )
        await place(party);
      else void tell(t('calls.cancelled'));
    },
  };
}
