import type { LineState } from '@/ports/phone';
import type { Basics } from '@/speech';
import { digitByDigit } from '@/speech/utterances';
import { NO_CALL, type Party, UNKNOWN_PARTY } from '@/stores/call';
import { createAlarm } from '@/time/alarm';

import { localDigits, toE164 } from './phoneNumber';

/** The number may come just after the ringing, or a little before it. */
const CALLER_WAIT_MS = 600;
const CALLER_FRESH_MS = 8000;
const REMIND_MS = 12_000;
const PROOF_MS = 4000;

export type Line = ReturnType<typeof createLine>;

/** Follows the phone line from Android's repeated, unordered events, and says what happens on it. */
export function createLine({ ports: { phone, clock }, stores, speech, t }: Basics) {
  const announcement = createAlarm(clock);
  const proof = createAlarm(clock);
  let line: LineState = 'idle';
  let early: { party: Party; at: number } | null = null;
  /** The call under way while a second one rings. */
  let underWay: Party | null = null;
  let chosen: 'answer' | 'end' | null = null;
  let releaseMode: (() => void) | undefined;

  const tell = (sentences: string | (string | false)[]) =>
    speech.say(sentences, { priority: 'call', topic: 'call' });

  function partyFor(raw: string | null): Party {
    if (!raw || !/\d{3}/.test(raw)) return UNKNOWN_PARTY;
    const number = toE164(raw, stores.settings.getState().region) ?? raw;
    return {
      number,
      name: stores.contacts.all().find((contact) => contact.phone === number)?.name ?? null,
    };
  }

  function spoken({ name, number }: Party): string | null {
    return name ?? (number && digitByDigit(localDigits(number, stores.settings.getState().region)));
  }

  function announce(): void {
    const caller = spoken(stores.call.getState().party);
    void tell(caller ? t('calls.incomingFrom', { caller }) : t('calls.incoming'));
    announcement.set(REMIND_MS, announce);
  }

  function takeEarly(): Party | null {
    const party = early && clock.now() - early.at < CALLER_FRESH_MS ? early.party : null;
    early = null;
    return party;
  }

  function expect(party: Party): void {
    early = { party, at: clock.now() };
  }

  function onCaller(number: string | null): void {
    const party = partyFor(number);
    if (!party.number || party.number === stores.call.getState().party.number) return;
    if (line !== 'ringing') return expect(party);
    stores.call.setState({ party });
    announce();
  }

  function onLine(next: LineState): void {
    if (next === line) return;
    const { phase, party } = stores.call.getState();
    const choice = chosen;
    line = next;
    chosen = null;
    announcement.clear();
    proof.clear();
    if (next !== 'idle') releaseMode ??= speech.holdMode();

    if (next === 'ringing') {
      underWay = phase === 'active' ? party : null;
      const caller = takeEarly();
      stores.call.setState({ phase: 'ringing', party: caller ?? UNKNOWN_PARTY });
      if (caller) announce();
      else announcement.set(CALLER_WAIT_MS, announce);
    } else if (next === 'offhook') {
      const talkingTo =
        phase === 'idle' ? takeEarly() : choice === 'answer' ? party : (underWay ?? party);
      stores.call.setState({ phase: 'active', party: talkingTo ?? UNKNOWN_PARTY });
      if (choice) void tell(t(choice === 'answer' ? 'calls.connected' : 'calls.rejected'));
      else speech.dropTopic('call');
    } else {
      early = null;
      stores.call.setState(NO_CALL);
      void tell(
        t(
          phase === 'active' ? 'calls.ended' : choice === 'end' ? 'calls.rejected' : 'calls.missed',
        ),
      );
      releaseMode?.();
      releaseMode = undefined;
    }
  }

  /** Android reports no result, so only a change on the line shows that it worked. */
  function act(choice: 'answer' | 'end'): void {
    function failed(): void {
      proof.clear();
      chosen = null;
      void tell(t(choice === 'answer' ? 'calls.cannotAnswer' : 'calls.cannotEnd'));
    }
    chosen = choice;
    proof.set(PROOF_MS, failed);
    phone[choice]().catch(failed);
  }

  stores.hearing.subscribe(({ status }, before) => {
    if (status === 'lost' && before.status !== 'lost' && line === 'offhook') {
      void speech.say(t('calls.microphoneLost'), { priority: 'call', freshMs: REMIND_MS });
    }
  });

  return {
    start: () =>
      phone.onEvent((event) =>
        event.type === 'line' ? onLine(event.state) : onCaller(event.number),
      ),
    answer: () => act('answer'),
    end: () => act('end'),
    /** Names the call that is about to be placed. */
    expect,
    spoken,
    partyFor,
  };
}
