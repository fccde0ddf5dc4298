import { useStore } from 'zustand';

import { Mark } from '@/components/Mark';

import { allPermissions } from '../standIns/permissions';
import { saveTestProfile } from '../testProfile';
import { useBench } from './benchContext';

export function Masthead() {
  const { app, ports, permissions } = useBench();
  const registered = useStore(app.stores.profile, (profile) => profile !== null);

  async function loadTestProfile() {
    permissions.setState(allPermissions('granted'));
    await saveTestProfile(app.stores, ports);
    app.navigation.go(app.link.isConnected() ? 'modes' : 'connect');
    await Promise.all([app.microphone.refresh(), app.callPermissions.refresh()]);
  }

  return (
    <div className="masthead">
      <Mark size={44} />
      <div className="grow">
        <h1>Glasses panel</h1>
        <p className="hint">The app is real. You play the world around it.</p>
      </div>
      {!registered && <button onClick={loadTestProfile}>Load test profile</button>}
    </div>
  );
}
