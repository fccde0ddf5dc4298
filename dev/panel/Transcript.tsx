import { useStore } from 'zustand';

import { languageOf, LANGUAGES } from '@/i18n/languages';

import type { TranscriptEntry } from '../standIns/speaker';
import { useBench } from './benchContext';
import { Card, Icon, Switch } from './controls';

const REMARKS = { speaking: 'Speaking', spoken: '', 'cut-off': 'Cut off', lost: 'Never sounded' };

function AppLine({ entry: { kind, text, language, rate } }: { entry: TranscriptEntry }) {
  if (kind === 'vibrated') {
    return (
      <li className="vibrated">
        <Icon name="pulse" /> Vibrated
      </li>
    );
  }
  const code = languageOf(language);
  const remarks = [
    REMARKS[kind],
    code && code !== 'en' && LANGUAGES[code].englishName,
    rate !== 1 && `${rate}×`,
  ].filter(Boolean);

  return (
    <li className={`bubble ${kind}`}>
      <p lang={language} dir="auto">
        {text}
      </p>
      {remarks.length > 0 && <small>{remarks.join(' · ')}</small>}
    </li>
  );
}

export function Transcript() {
  const { options, speaker, wearer } = useBench();
  const spoken = useStore(speaker, (state) => state.transcript);
  const heard = useStore(wearer, (state) => state.heard);
  const aloud = useStore(options, (state) => state.aloud);
  const lines = [...heard, ...spoken].sort((a, b) => a.at - b.at);

  function clear() {
    speaker.clear();
    wearer.setState({ heard: [] });
  }

  return (
    <Card
      title="Transcript"
      icon="volume-high-outline"
      aside={
        <button className="plain" onClick={clear}>
          Clear
        </button>
      }
    >
      <div
        className="transcript"
        role="log"
        aria-label="Transcript"
        aria-live={aloud ? 'off' : 'polite'}
        tabIndex={0}
      >
        {lines.length === 0 && <p className="hint">What Myna says or vibrates will show here.</p>}
        <ol>
          {lines.map((line) =>
            'kind' in line ? (
              <AppLine key={line.id} entry={line} />
            ) : (
              <li key={`heard ${line.at}`} className="bubble wearer">
                <p dir="auto">{line.phrase}</p>
                <small>Wearer</small>
              </li>
            ),
          )}
        </ol>
      </div>
      <Switch label="Play aloud, if the browser has voices" store={options} field="aloud" />
    </Card>
  );
}
