import { createStore } from 'zustand/vanilla';

import type { Clock } from '@/ports/clock';
import type { RemoteRequest, RemoteVision, Script } from '@/ports/vision';

import { appended } from './log';

interface RemoteCall extends RemoteRequest {
  method: keyof RemoteVision;
  bytes: number;
  script?: Script;
}

interface RemoteState {
  behaviour: 'fixed' | 'slow' | 'failing';
  description: string;
  /** What `recognise` answers; lines are separated by newlines. */
  text: string;
  calls: RemoteCall[];
}

const USUAL_MS = 300;
/** Well past the app's 8 s limit. It still answers, so that a late reply is seen to be dropped. */
const SLOW_MS = 12_000;

export function createRemoteStandIn(clock: Clock) {
  const store = createStore<RemoteState>(() => ({
    behaviour: 'fixed',
    description: 'A bright room with a table ahead and an open door on the left.',
    text: 'வணக்கம்\nஇன்று நூலகம் திறந்திருக்கும்.',
    calls: [],
  }));

  async function answer(call: RemoteCall): Promise<string> {
    const { behaviour, description, text, calls } = store.getState();
    store.setState({ calls: appended(calls, call) });
    await new Promise<void>((done) => clock.after(behaviour === 'slow' ? SLOW_MS : USUAL_MS, done));
    if (behaviour === 'failing') throw new Error('The endpoint refused the request');
    return call.method === 'describe' ? description : text;
  }

  function port(request: RemoteRequest): RemoteVision {
    return {
      describe: (jpeg) => answer({ ...request, method: 'describe', bytes: jpeg.length }),
      recognise: (jpeg, script) =>
        answer({ ...request, method: 'recognise', bytes: jpeg.length, script }),
    };
  }

  return { ...store, port };
}
