import type { InferenceSession, Tensor, TensorConstructor } from 'onnxruntime-common';

import type { Pixels, Session, VisionHost } from './host';

/** Runs models by name, opening each when it is first needed. */
export interface Engine {
  Tensor: TensorConstructor;
  /** The picture as uint8 [1, height, width, 4], the input of every graph that reads pixels. */
  image(pixels: Pixels): Tensor;
  /** Opens a model, and says whether this build has it. */
  load(model: string): Promise<boolean>;
  run(model: string, feeds: InferenceSession.FeedsType): Promise<InferenceSession.ReturnType>;
  /** Frees the open models that match, each once its runs have ended. */
  free(matches: (model: string) => boolean): Promise<void>;
}

interface Slot {
  session: Promise<Session | null>;
  idle: Promise<unknown>;
}

export function createEngine(host: VisionHost): Engine {
  const slots = new Map<string, Slot>();

  function slotFor(model: string): Slot {
    const open = slots.get(model);
    if (open) return open;
    const session = host.open(model);
    // Forget a failed load, so that the next use tries again.
    const slot = { session, idle: session.catch(() => slots.delete(model)) };
    slots.set(model, slot);
    return slot;
  }

  return {
    Tensor: host.Tensor,
    image: ({ rgba, width, height }) => new host.Tensor('uint8', rgba, [1, height, width, 4]),
    load: async (model) => (await slotFor(model).session) !== null,

    run(model, feeds) {
      const slot = slotFor(model);
      const result = slot.idle.then(async () => {
        const session = await slot.session;
        if (!session) throw new Error(`The model ${model} is not installed`);
        return session.run(feeds);
      });
      slot.idle = result.then(
        () => undefined,
        () => undefined,
      );
      return result;
    },

    async free(matches) {
      const leaving = [...slots].filter(([model]) => matches(model));
      for (const [model] of leaving) slots.delete(model);
      for (const [, slot] of leaving) {
        await slot.idle;
        await (await slot.session.catch(() => null))?.release();
      }
    },
  };
}
