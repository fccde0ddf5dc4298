import { type SyntheticEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useBench } from './benchContext';
import { Card, Problem, Switch } from './controls';

export function WearerCard() {
  const { microphone, recogniser, wearer } = useBench();
  const listening = useStore(recogniser, (state) => state.listening !== null);
  const waiting = useStore(wearer, (state) => state.waiting);
  const { on, problem } = useStore(microphone);
  const [typed, setTyped] = useState('');
  const [missed, setMissed] = useState<string | null>(null);

  async function submit(event: SyntheticEvent) {
    event.preventDefault();
    const phrase = typed.trim();
    if (!phrase) return;
    setTyped('');
    setMissed(null);
    if ((await wearer.say(phrase)) !== 'not-listening') return;
    setMissed(phrase);
    setTyped((since) => since || phrase);
  }

  return (
    <Card
      title="The wearer says"
      icon="mic-outline"
      aside={
        <span className="hint lamp" data-on={listening}>
          {listening ? 'Listening' : 'Not listening'}
        </span>
      }
    >
      <form className="actions" onSubmit={submit}>
        <input
          type="text"
          aria-label="What the wearer says"
          placeholder="help, read, call Ravi…"
          autoComplete="off"
          dir="auto"
          value={typed}
          onChange={({ target }) => setTyped(target.value)}
        />
        <button className="filled">Say it</button>
      </form>
      <p className="hint" role="status">
        {waiting
          ? `Holding “${waiting}” until Myna is quiet…`
          : 'A phrase waits for Myna to finish; “stop” cuts in.'}
      </p>
      <Problem>
        {missed &&
          `Myna was not listening, and missed “${missed}”. Press Listen on the phone, or check the microphone permission.`}
      </Problem>
      {microphone.available && (
        <Switch label="Use the browser’s microphone" store={microphone} field="on" />
      )}
      {on && <p className="hint">The browser may send the sound to its maker.</p>}
      <Problem>{problem}</Problem>
    </Card>
  );
}
