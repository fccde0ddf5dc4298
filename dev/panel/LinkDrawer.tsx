import { useStore } from 'zustand';

import { useBench } from './benchContext';
import { Choice, Drawer, Switch } from './controls';

const HARDWARE = [
  [2, '2'],
  [3, '3'],
  ['unsupported', 'Unsupported'],
  ['silent', 'Silent'],
] as const;
const SPEEDS = [
  ['full', 'Full USB speed'],
  [115200, 'True 115200 baud'],
] as const;
/** One more than the app puts up with before it reconnects. */
const BAD_FRAMES = 11;
const NOISE_BYTES = 2048;

export function LinkDrawer() {
  const { glasses } = useBench();
  const battery = useStore(glasses, (state) => state.battery);

  function sendNoise() {
    glasses.sendBytes(crypto.getRandomValues(new Uint8Array(NOISE_BYTES)));
  }

  return (
    <Drawer title="Glasses" icon="hardware-chip-outline" about="Hardware, battery, speed, faults">
      <Choice label="Hardware" store={glasses} field="hardware" options={HARDWARE} />
      <label className="row">
        <span className="grow">Battery</span>
        <span className="hint" aria-hidden>
          {battery}%
        </span>
        <input
          type="range"
          value={battery}
          onChange={({ target }) => glasses.battery(target.valueAsNumber)}
        />
      </label>
      <Choice label="Link speed" store={glasses} field="speed" options={SPEEDS} />
      <Switch label="The port will not open" store={glasses} field="stuck" />
      <Switch label="Corrupt a byte in every frame" store={glasses} field="corrupt" />
      <div className="actions">
        <button onClick={sendNoise}>Send line noise</button>
        <button onClick={() => glasses.sendDamaged(BAD_FRAMES)}>
          Send {BAD_FRAMES} bad frames
        </button>
      </div>
    </Drawer>
  );
}
