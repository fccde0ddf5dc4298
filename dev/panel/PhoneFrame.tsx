import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useBench } from './benchContext';
import { Icon } from './controls';

function LockScreen() {
  const { background, watches } = useBench();
  const notice = useStore(background, (state) => state.notice);

  return (
    <div className="lock-screen">
      <Icon name="lock-closed" size={32} />
      <p>The screen is locked.</p>
      {notice && (
        <div className="card">
          <h2>{notice.title}</h2>
          <p className="hint">{notice.text}</p>
          <div className="actions">
            <button onClick={() => background.press('stop')}>{notice.stopLabel}</button>
            {notice.hangUpLabel && (
              <button onClick={() => background.press('hang_up')}>{notice.hangUpLabel}</button>
            )}
          </div>
        </div>
      )}
      <button onClick={() => watches.setState({ focus: true })}>Unlock</button>
    </div>
  );
}

export function PhoneFrame({ children }: { children: ReactNode }) {
  const { options, speaker, watches } = useBench();
  const width = useStore(options, (state) => state.phoneWidth);
  const locked = useStore(watches, (state) => !state.focus);
  const largeText = useStore(watches, (state) => state.largeText);
  const pulse = useStore(speaker, ({ transcript }) =>
    transcript.filter(({ kind }) => kind === 'vibrated').at(-1),
  );

  return (
    <main className="phone" aria-label="Phone" data-width={width} data-large-text={largeText}>
      <div className="phone-screen" inert={locked}>
        {children}
      </div>
      {locked && <LockScreen />}
      {pulse && <div className="buzz" key={pulse.id} />}
    </main>
  );
}
