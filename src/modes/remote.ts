import { MutationObserver, QueryClient } from '@tanstack/react-query';

import type { RemoteVision } from '@/ports/vision';
import type { Basics } from '@/speech';
import { within } from '@/time/waiting';

const TIMEOUT_MS = 8000;

export type RemoteFailure = 'offline' | 'unset' | 'slow' | 'refused';
export type Remote = ReturnType<typeof createRemote>;

/** The only way by which a picture leaves the phone. */
export function createRemote({ ports, stores, speech }: Basics) {
  // One attempt, now or never: by default react-query would send it on reconnection.
  const client = new QueryClient({
    defaultOptions: { mutations: { retry: 0, networkMode: 'always', gcTime: 0 } },
  });

  function hindrance(): RemoteFailure | null {
    if (!stores.system.getState().online) return 'offline';
    return stores.settings.getState().endpoint ? null : 'unset';
  }

  return {
    /** Why nothing can be sent just now, if so. */
    hindrance,

    async ask(
      call: (remote: RemoteVision) => Promise<string>,
      ended: AbortSignal,
    ): Promise<{ text: string } | { failure: RemoteFailure }> {
      const failure = hindrance();
      if (failure) return { failure };
      const request = new AbortController();
      const abort = () => request.abort();
      ended.addEventListener('abort', abort);
      const remote = ports.remoteVision({
        address: stores.settings.getState().endpoint,
        language: speech.language(),
        signal: request.signal,
      });
      const mutation = new MutationObserver(client, { mutationFn: () => call(remote) });
      try {
        const reply = await within(
          ports.clock,
          TIMEOUT_MS,
          mutation.mutate().then((text) => ({ text: text.trim() })),
        );
        if (reply === 'late') return { failure: 'slow' };
        return reply.text ? reply : { failure: 'refused' };
      } catch {
        return { failure: 'refused' };
      } finally {
        ended.removeEventListener('abort', abort);
        abort();
        // Its own clean-up runs on timers, which stop behind a locked screen.
        client.clear();
      }
    },
  };
}
