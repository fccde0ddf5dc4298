import type { Picture } from '@/ports/vision';
import type { Basics } from '@/speech';

import type { Remote } from '../remote';
import type { Run } from '../run';
import { listThings } from './sightings';

/** Describes a picture online where the wearer allows it; otherwise says why not, and lists it. */
export async function describe(
  { ports, stores, t, remote }: Basics & { remote: Remote },
  run: Run,
  picture: Picture,
): Promise<void> {
  let offer: string | null = null;

  function tell(reason: string | null, description: string): Promise<boolean> {
    run.record('object', description);
    return run.say([reason, description, offer], { topic: 'seen' });
  }

  let reason = t(remote.hindrance() === 'offline' ? 'describe.offline' : 'describe.off');
  if (stores.settings.getState().onlineDescribe) {
    if (!remote.hindrance()) void run.say(t('describe.asking'), { topic: 'seen' });
    const reply = await run.guard(
      remote.ask((vision) => vision.describe(picture.jpeg), run.signal),
    );
    if ('text' in reply) return void (await tell(null, reply.text));
    reason = t(reply.failure === 'offline' ? 'describe.offline' : `remote.${reply.failure}`);
    if (reply.failure === 'slow' || reply.failure === 'refused') offer = t('remote.tryAgain');
  }
  const things = listThings(await run.guard(ports.vision.findObjects(picture)), picture.width, t);
  await tell(reason, things.join(', ') || t('describe.nothing'));
}
