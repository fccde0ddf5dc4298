import { useStore } from 'zustand';

import type { GlassesState } from '../standIns/glasses';
import { useBench } from './benchContext';
import { Icon } from './controls';

function describe({ plugged, baud, mode }: GlassesState): string {
  if (!plugged) return 'Plug it in, then start a mode on the phone.';
  if (baud === null) return 'The port is closed.';
  return `The port is open at ${baud} baud.${mode ? ` Mode: ${mode}.` : ''}`;
}

export function CableCard() {
  const { glasses } = useBench();
  const plugged = useStore(glasses, (state) => state.plugged);
  const detail = useStore(glasses, describe);

  return (
    <section className="card cable" data-plugged={plugged}>
      <Icon name="glasses-outline" size={26} />
      <div className="grow">
        <h2>{plugged ? 'The cable is in' : 'The cable is out'}</h2>
        <p className="hint">{detail}</p>
      </div>
      <button
        className={plugged ? undefined : 'filled'}
        onClick={plugged ? glasses.unplug : glasses.plugIn}
      >
        {plugged ? 'Pull out the cable' : 'Plug in the cable'}
      </button>
    </section>
  );
}
