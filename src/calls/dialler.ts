import type { Basics } from '@/speech';
import { digitByDigit } from '@/speech/utterances';
import { isReadAloud } from '@/stores';
import type { Contact } from '@/stores/records';
import { unlessEnded, wait } from '@/time/waiting';
import type { Dialogue } from '@/voice/dialogue';
import type { Microphone } from '@/voice/microphone';
import { pickByName } from '@/voice/pickByName';

import type { Line } from './line';
import type { CallPermissions } from './permissions';
import { isEmergency, isHelpline, toE164 } from './phoneNumber';

/** A moment after the prompt in which "stop" still prevents the call. */
const SECOND_THOUGHTS_MS = 1200;
/** Further time for the recogniser, if the wearer has begun to speak by then. */
const PHRASE_MS = 2500;

interface Callee {
  name: string | null;
  number: string;
}

interface DiallerParts extends Basics {
  line: Line;
  dialogue: Dialogue;
  microphone: Microphone;
  callPermissions: CallPermissions;
}

export function createDialler({
  ports,
  stores,
  speech,
  t,
  line,
  dialogue,
  microphone,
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

  async function place(party: Callee): Promise<void> {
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
    if (microphone.isMidPhrase()) await unlessEnded(signal, wait(clock, PHRASE_MS));
    line.expect(party);
    const dialled = phone.dial(party.number);
    cancel();
    await dialled.catch(() => openDialler(party.number, t('calls.diallerOpen')));
  }

  /** Not while the phone rings, when it would replace the caller's name. */
  function sayNotCalled(): void {
    if (stores.call.getState().phase === 'idle') void tell(t('calls.cancelled'));
  }

  async function askAndPlace(party: Callee): Promise<void> {
    const name = line.spoken(party) ?? '';
    if (await dialogue.confirm((t) => t('calls.confirmNumber', { name }))) await place(party);
    else sayNotCalled();
  }

  // Never dial over a call that has just come in.
  stores.call.subscribe(cancel);

  return {
    callContact: ({ name, phone: number }: Contact) => place({ name, number }),
    /** Whether a call has been announced but not yet placed. */
    isPending: () => pending !== null,

    callOff(): void {
      cancel();
      sayNotCalled();
    },

    async callByName(heard: string): Promise<void> {
      if (!heard) return void tell(t('calls.sayName'));
      const contact = await pickByName(dialogue, heard, stores.contacts.all());
      if (contact === 'no-match') return void tell(t('calls.noMatch', { name: heard }));
      if (contact === 'declined') return sayNotCalled();
      // A screen reader says a name and "Call" for each row of the Calls tab.
      await (isReadAloud(stores) ? askAndPlace : place)({
        name: contact.name,
        number: contact.phone,
      });
    },

    async callNumber(digits: string): Promise<void> {
      // Android lets no ordinary app place an emergency call.
      if (isEmergency(digits))
        return void openDialler(digits, t('calls.emergency', { number: digitByDigit(digits) }));
      const number = isHelpline(digits)
        ? digits
        : toE164(digits, stores.settings.getState().region);
      if (!number) return void tell(t('form.numberInvalid'));
      await askAndPlace({ name: line.partyFor(number).name, number });
    },
  };
}
