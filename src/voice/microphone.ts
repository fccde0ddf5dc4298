import { createNanoEvents } from 'nanoevents';

import { languageOf, localeOf } from '@/i18n/languages';
import type { ListenEnd, RecogniserAbilities } from '@/ports/recogniser';
import type { Basics } from '@/speech';
import type { Hearing } from '@/stores/conversation';
import { createAlarm } from '@/time/alarm';
import { within } from '@/time/waiting';

import { type ListeningPlan, planListening } from './listeningPlan';

const ABILITIES_MS = 3000;
const RESTART = { firstMs: 100, longestMs: 15_000, reportAfter: 5 };
const UNKNOWN_ABILITIES: RecogniserAbilities = { continuous: false, onDevice: [], online: true };

export type Microphone = ReturnType<typeof createMicrophone>;

/** Keeps the recogniser running whenever it should be, and only in a way the wearer allows. */
export function createMicrophone({ ports, stores, speech, t }: Basics) {
  const { recogniser, permissions, clock } = ports;
  const events = createNanoEvents<{
    began(): void;
    heard(alternatives: string[], beganAt: number): void;
  }>();
  const rest = createAlarm(clock);
  let abilities = UNKNOWN_ABILITIES;
  let allowed = false;
  let lost = false;
  let failures = 0;
  let running: ListeningPlan | 'stopping' | null = null;
  let beganAt: number | null = null;

  const language = () => stores.language.getState().chosen;
  const plan = () => planListening(abilities, language(), stores.settings.getState().onlineSpeech);

  function status(): Hearing['status'] {
    if (!allowed) return 'denied';
    if (!plan()) return 'unavailable';
    if (lost) return 'lost';
    return abilities.continuous ? 'always' : 'ready';
  }

  function stop(): void {
    if (!running || running === 'stopping') return;
    running = 'stopping';
    recogniser.stop();
  }

  function sync(): void {
    stores.hearing.setState({ status: status() });
    const expected =
      stores.hearing.getState().attentive ||
      stores.call.getState().phase === 'ringing' ||
      stores.dialling.getState().party;
    const wanted = allowed && (expected || status() === 'always') ? plan() : null;
    if (running === 'stopping') return;
    if (running) {
      if (running.locale !== wanted?.locale || running.online !== wanted.online) stop();
    } else if (wanted && !rest.isSet()) {
      running = wanted;
      // Names would leave the phone with an online recogniser's request.
      const hints = wanted.online
        ? []
        : stores.contacts
            .all()
            .slice(0, 100)
            .map(({ name }) => name);
      recogniser.start({ ...wanted, continuous: abilities.continuous, hints });
    }
  }

  function onEnded(reason: ListenEnd): void {
    const ended = running;
    running = null;
    beganAt = null;
    lost = reason === 'microphone-lost';
    failures = reason === 'busy' ? failures + 1 : 0;
    if (failures === RESTART.reportAfter) void speech.say(t('voice.failing'));
    if (reason === 'denied') {
      allowed = false;
      void speech.say([t('voice.useButtons'), t('voice.denied')]);
    }
    if (reason === 'unsupported' && ended && ended !== 'stopping') {
      abilities = ended.online
        ? { ...abilities, online: false }
        : { ...abilities, onDevice: abilities.onDevice.filter((tag) => tag !== ended.locale) };
      if (!plan()) void speech.say([t('voice.useButtons'), t('voice.unavailable')]);
    }
    if (ended !== 'stopping')
      rest.set(Math.min(RESTART.firstMs * 3 ** failures, RESTART.longestMs), sync);
    sync();
  }

  recogniser.onEvent((event) => {
    if (event.type === 'ended') return onEnded(event.reason);
    if (event.type === 'voice-began') {
      beganAt = clock.now();
      return events.emit('began');
    }
    const since = beganAt ?? clock.now();
    beganAt = null;
    const alternatives = event.alternatives.filter((text) => text.trim());
    if (alternatives.length) events.emit('heard', alternatives, since);
  });
  stores.language.subscribe(sync);
  stores.settings.subscribe(sync);
  stores.dialling.subscribe(sync);
  stores.call.subscribe(({ phase }) => {
    lost &&= phase !== 'idle';
    sync();
  });

  return {
    events,

    /** Checks the permission and what the phone can recognise. */
    async refresh(): Promise<void> {
      const found = within(clock, ABILITIES_MS, recogniser.abilities()).catch(
        () => 'late' as const,
      );
      const [granted, able] = await Promise.all([permissions.granted('microphone'), found]);
      allowed = granted;
      if (able !== 'late') abilities = able;
      lost = false;
      sync();
    },

    setAttentive(attentive: boolean): void {
      stores.hearing.setState({ attentive });
      // A phrase that began during the prompt would swallow the answer.
      if (attentive && beganAt !== null) stop();
      sync();
    },

    isMidPhrase: () => beganAt !== null,

    /** The language that commands are recognised in. */
    heardLanguage: () => languageOf(plan()?.locale ?? ''),
    couldGoOnline: () => abilities.online && !stores.settings.getState().onlineSpeech,
    fetchLanguagePack: () => recogniser.download(localeOf(language())).catch(() => undefined),
  };
}
