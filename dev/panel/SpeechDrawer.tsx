import { useStore } from 'zustand';

import { LANGUAGE_CODES, localeOf } from '@/i18n/languages';

import { useBench } from './benchContext';
import { Drawer, Segments, Switch } from './controls';

/** How many of the app's languages the phone has. English and Hindi come first. */
const SETS: [number, string][] = [
  [LANGUAGE_CODES.length, 'All'],
  [2, 'English, Hindi'],
  [1, 'English'],
  [0, 'None'],
];

export function SpeechDrawer() {
  const { recogniser, speaker } = useBench();
  const voices = useStore(speaker, (state) => state.voices.length);
  const packs = useStore(recogniser, (state) => state.onDevice.length);

  return (
    <Drawer title="Speech engines" icon="language-outline" about="Voices, recognition, faults">
      <Segments
        label="Voices listed"
        options={SETS}
        value={voices}
        onChange={(count) => speaker.setState({ voices: LANGUAGE_CODES.slice(0, count) })}
      />
      <Switch label="The voice hangs" store={speaker} field="mute" />
      <Segments
        label="Recognised on the phone"
        options={SETS}
        value={packs}
        onChange={(count) =>
          recogniser.setState({ onDevice: LANGUAGE_CODES.slice(0, count).map(localeOf) })
        }
      />
      <Switch label="Has an online recogniser" store={recogniser} field="online" />
      <Switch label="Keeps listening (Android 13 on)" store={recogniser} field="continuous" />
      <Switch label="Deaf during calls, as on Android" store={recogniser} field="deafInCalls" />
    </Drawer>
  );
}
