import { useStore } from 'zustand';

import { useBench } from './benchContext';
import { Drawer, Segments } from './controls';

const BEHAVIOURS = [
  ['fixed', 'Fixed text'],
  ['slow', 'Slow'],
  ['failing', 'Failing'],
  ['real', 'Real client'],
] as const;
const LOCAL_ADDRESS = 'http://localhost:8787';

export function EndpointDrawer() {
  const { app, options, remote } = useBench();
  const { behaviour, calls } = useStore(remote);
  const real = useStore(options, (state) => state.realEndpoint);
  const address = useStore(app.stores.settings, (settings) => settings.endpoint);

  function choose(choice: (typeof BEHAVIOURS)[number][0]) {
    options.setState({ realEndpoint: choice === 'real' });
    if (choice !== 'real') remote.setState({ behaviour: choice });
  }

  function hint(): string {
    if (!address) return 'The app sends nothing until its Settings hold an address.';
    if (real) return `Pictures really go to ${address}.`;
    return `A stand-in answers for ${address}. Pictures received: ${calls.length}.`;
  }

  return (
    <Drawer title="Endpoint" icon="cloud-outline" about="Online description and reading">
      <Segments
        label="Behaviour"
        options={BEHAVIOURS}
        value={real ? 'real' : behaviour}
        onChange={choose}
      />
      <div className="row">
        <p className="hint grow">{hint()}</p>
        {!address && (
          <button
            onClick={() =>
              app.stores.settings.change({ endpoint: LOCAL_ADDRESS, onlineDescribe: true })
            }
          >
            Set one and allow description
          </button>
        )}
      </div>
    </Drawer>
  );
}
