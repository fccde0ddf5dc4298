import type { Picture, Script } from '@/ports/vision';
import type { Basics } from '@/speech';
import type { Dialogue } from '@/voice/dialogue';

import type { Remote, RemoteFailure } from '../remote';
import type { Run } from '../run';

export function isAlwaysOnPhone(script: Script): boolean {
  return script === 'Latn' || script === 'Deva';
}

/**
 * Decides who reads a script other than Latin and Devanagari: the endpoint, whose text is
 * returned, the phone, or nobody. A picture is sent only for a script chosen or confirmed.
 */
export async function readOtherScript(
  { stores, t, remote, dialogue }: Basics & { remote: Remote; dialogue: Dialogue },
  run: Run,
  picture: Picture,
  script: Script,
  wasChosen: boolean,
): Promise<{ text: string } | 'phone' | 'nobody'> {
  const settings = () => stores.settings.getState();
  const ask = (key: 'read.sendQuestion' | 'read.phoneQuestion') =>
    run.guard(
      dialogue.confirm((t) => t(key, { script: t(`scripts.${script}`) }), { signal: run.signal }),
    );

  let failure: RemoteFailure | null = remote.hindrance();
  if (!failure) {
    const maySend = wasChosen || (await ask('read.sendQuestion'));
    if (maySend === null) return 'nobody';
    if (maySend) {
      void run.say(t('read.sending'));
      const reply = await run.guard(
        remote.ask((vision) => vision.recognise(picture.jpeg, script), run.signal),
      );
      if ('text' in reply) return reply;
      failure = reply.failure;
    }
  }
  if (settings().phoneScripts.includes(script)) return 'phone';
  if (failure)
    await run.say([t('read.needsInternet'), failure !== 'offline' && t(`remote.${failure}`)]);
  if (!(await ask('read.phoneQuestion'))) return 'nobody';
  void stores.settings.change({ phoneScripts: [...settings().phoneScripts, script] });
  return 'phone';
}
