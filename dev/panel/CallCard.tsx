import { useState } from 'react';
import { useStore } from 'zustand';

import { useBench } from './benchContext';
import { Card } from './controls';

const STRANGERS = [
  { id: 'stranger', name: 'An unknown number', phone: '+919876543299' },
  { id: 'hidden', name: 'A hidden number', phone: null },
];

export function CallCard() {
  const { app, phone } = useBench();
  const { line, party, diallerOpened } = useStore(phone);
  const contacts = useStore(app.stores.contacts, (state) => state.items);
  const [callerId, setCallerId] = useState('');

  const callers = [...contacts, ...STRANGERS];
  const caller = callers.find(({ id }) => id === callerId) ?? callers[0];
  const who = party ?? 'a hidden number';
  const status = { idle: 'No call', ringing: `Ringing: ${who}`, offhook: `In a call: ${who}` };

  return (
    <Card
      title="Incoming call"
      icon="call-outline"
      aside={<span className="hint">{status[line]}</span>}
    >
      <div className="actions">
        <select aria-label="Caller" value={caller.id} onChange={(e) => setCallerId(e.target.value)}>
          {callers.map(({ id, name }) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </select>
        <button onClick={() => (line === 'idle' ? phone.ring(caller.phone) : phone.hangUp())}>
          {line === 'idle' ? 'Ring the phone' : 'They hang up'}
        </button>
      </div>
      {diallerOpened.length > 0 && (
        <p className="hint">The app last opened the dial pad with {diallerOpened.at(-1)}.</p>
      )}
    </Card>
  );
}
