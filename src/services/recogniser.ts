import type { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { createNanoEvents } from 'nanoevents';

import type { Phone } from '@/ports/phone';
import type { ListenEnd, ListenRequest, Recogniser, RecogniserEvent } from '@/ports/recogniser';

import { ANDROID_13 } from './apiLevels';

/** Any other error may pass, and counts as busy. */
const ENDINGS: Record<string, ListenEnd | undefined> = {
  'no-speech': 'quiet',
  'speech-timeout': 'quiet',
  'not-allowed': 'denied',
  'service-not-allowed': 'denied',
  'language-not-supported': 'unsupported',
};

/** The code of errors that the library raises itself, in place of opening the microphone. */
const FAILED_TO_START = -1;

interface Attempt {
  /** Until then, events are stragglers: the engine may end one attempt several times. */
  begun: boolean;
  heard: boolean;
  /** The first cause wins, since cancelling raises errors of its own. */
  ending?: ListenEnd;
}

export function createRecogniser(
  engine: typeof ExpoSpeechRecognitionModule,
  phone: Pick<Phone, 'onEvent'>,
  apiLevel: number,
): Recogniser {
  const events = createNanoEvents<{ event(event: RecogniserEvent): void }>();
  const emit = (event: RecogniserEvent) => events.emit('event', event);
  let attempt: Attempt | null = null;
  let offHook = false;

  // Below Android 13 the library only prefers to stay offline, and sound may still be uploaded.
  function worksOnDevice(): boolean {
    return apiLevel >= ANDROID_13 && engine.supportsOnDeviceRecognition();
  }

  function refusal({ online, continuous }: ListenRequest): ListenEnd | null {
    if (!(online ? engine.isRecognitionAvailable() : worksOnDevice())) return 'unsupported';
    // One press of Listen may still try during a call.
    return offHook && continuous ? 'microphone-lost' : null;
  }

  function abort(ending: ListenEnd) {
    if (!attempt || attempt.ending) return;
    attempt.ending = ending;
    engine.abort();
  }

  engine.addListener('audiostart', () => {
    if (attempt) attempt.begun = true;
  });

  engine.addListener('speechstart', () => {
    if (attempt?.begun && !attempt.ending) emit({ type: 'voice-began' });
  });

  engine.addListener('result', ({ isFinal, results }) => {
    const alternatives = results.map(({ transcript }) => transcript.trim()).filter(Boolean);
    if (!attempt?.begun || attempt.ending || !isFinal || alternatives.length === 0) return;
    attempt.heard = true;
    emit({ type: 'heard', alternatives });
  });

  engine.addListener('error', ({ error, code }) => {
    if (!attempt || error === 'aborted') return;
    if (code === FAILED_TO_START) attempt.begun = true;
    if (attempt.begun) attempt.ending ??= ENDINGS[error] ?? 'busy';
  });

  engine.addListener('end', () => {
    if (!attempt?.begun) return;
    const { heard, ending = 'quiet' } = attempt;
    attempt = null;
    // During a call Android records silence, which looks like a wearer who said nothing.
    const lost = offHook && !heard && (ending === 'quiet' || ending === 'busy');
    emit({ type: 'ended', reason: lost ? 'microphone-lost' : ending });
  });

  phone.onEvent((event) => {
    if (event.type !== 'line' || offHook === (event.state === 'offhook')) return;
    offHook = !offHook;
    // A listening app has been reported to mute the call.
    if (offHook) abort('microphone-lost');
  });

  return {
    async abilities() {
      const locales = worksOnDevice()
        ? await engine.getSupportedLocales({}).catch(() => null)
        : null;
      return {
        continuous: apiLevel >= ANDROID_13,
        onDevice: locales?.installedLocales ?? [],
        online: engine.isRecognitionAvailable(),
      };
    },

    start(request) {
      const reason = refusal(request);
      if (reason) {
        void Promise.resolve().then(() => emit({ type: 'ended', reason }));
        return;
      }
      attempt = { begun: false, heard: false };
      engine.start({
        lang: request.locale,
        requiresOnDeviceRecognition: !request.online,
        continuous: request.continuous,
        contextualStrings: request.hints,
        interimResults: false,
        // The dictation model often returns nothing for a single word.
        androidIntentOptions: { EXTRA_LANGUAGE_MODEL: 'web_search' },
      });
    },

    stop: () => abort('quiet'),

    async download(locale) {
      // The library would crash the app on its main thread, not reject.
      if (!worksOnDevice()) throw new Error('This phone has no on-device speech recognition');
      await engine.androidTriggerOfflineModelDownload({ locale });
    },

    onEvent: (listener) => events.on('event', listener),
  };
}
