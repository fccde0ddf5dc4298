import type { Picture } from '@/ports/vision';
import type { Outline } from '@/stores/mode';

import type { Remote } from '../remote';
import type { Run, RunParts } from '../run';
import type { Switchboard } from '../switchboard';
import { describe } from './describe';
import { createLabeller } from './labels';
import { createMoney } from './money';
import { isSure, toSightings } from './sightings';

type Parts = RunParts & { remote: Remote };

function createSession(parts: Parts, run: Run) {
  const { ports, stores, speech, t } = parts;
  const money = createMoney(parts, run);
  const announce = createLabeller(parts, run);
  let describeWanted = false;

  async function study(picture: Picture): Promise<void> {
    if (describeWanted) {
      describeWanted = false;
      announce([]);
      run.show(picture);
      await describe(parts, run, picture);
      return parts.camera.discard();
    }
    const errand = stores.mode.getState().errand?.kind;
    const outlines: Outline[] = [];
    let awaitsSecondFrame = false;
    if (errand !== 'find') {
      const view = await run.guard(ports.vision.findNote(picture));
      if (stores.mode.getState().paused) return;
      awaitsSecondFrame = money.see(view);
      const { note, box } = view;
      if (note && box && isSure(note)) outlines.push({ box, label: () => `₹${note.value}` });
    }
    // Objects take far longer than notes, and must not hold up a note's confirmation.
    const objects =
      errand === 'count' || awaitsSecondFrame
        ? []
        : await run.guard(ports.vision.findObjects(picture));
    for (const { box, label } of objects.filter(isSure))
      outlines.push({ box, label: `things:${label}.name` });
    announce(toSightings(objects, picture.width));
    run.show(picture, outlines);
  }

  function quieten(): void {
    describeWanted = false;
    announce([]);
    speech.dropTopic('seen');
  }

  return {
    money,
    // A request to describe is about this moment, so a later picture must not be sent for it.
    watch: () => run.watch(study, () => (describeWanted = false)),

    describe(): void {
      describeWanted = true;
      run.mentionDarkAgain();
    },

    count(): void {
      quieten();
      money.startCount();
    },

    find(label: string): void {
      quieten();
      stores.mode.setState({ errand: { kind: 'find', label } });
      void run.say(t('things.finding', { thing: t(`things:${label}.name`) }), {
        priority: 'reply',
      });
    },

    finishErrand(): void {
      if (stores.mode.getState().errand?.kind === 'count') money.sayTotal();
      stores.mode.setState({ errand: null });
      void run.say(t('things.everything'), { priority: 'reply' });
    },
  };
}

type Session = ReturnType<typeof createSession>;

export function createThings(parts: Parts, switchboard: Switchboard) {
  let session: Session | null = null;

  function start(): void {
    switchboard.start('things', async (run) => {
      const { watch } = (session = createSession(parts, run));
      run.signal.addEventListener('abort', () => (session = null));
      await run.prepare('things');
      await watch();
    });
  }

  return {
    start,
    running: () => session,

    /** The running session, started or resumed first if need be. Null without glasses. */
    open(): Session | null {
      if (session) parts.stores.mode.setState({ paused: false });
      else start();
      return session;
    },
  };
}
