import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createRoot } from '@/Root';

import { startBench } from './bench';
import { Workbench } from './panel/Workbench';

const bench = startBench();
const App = createRoot(bench.app);
window.myna = bench;

function DevEntry() {
  return (
    <Workbench bench={bench}>
      <App />
    </Workbench>
  );
}

registerRootComponent(DevEntry);
