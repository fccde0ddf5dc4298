import type { InferenceSession, TensorConstructor } from 'onnxruntime-common';

/** A decoded picture. `rgba` owns its whole buffer, because the phone's tensors ignore offsets. */
export interface Pixels {
  rgba: Uint8Array;
  width: number;
  height: number;
}

export type Session = Pick<InferenceSession, 'release'> & {
  /** Must leave the feeds usable afterwards. */
  run(feeds: InferenceSession.FeedsType): Promise<InferenceSession.ReturnType>;
};

/** What differs between the phone, the browser and Node. */
export interface VisionHost {
  Tensor: TensorConstructor;
  /** Opens a model by its file name, without ".onnx". Null if this build does not have it. */
  open(model: string): Promise<Session | null>;
  decode(jpeg: Uint8Array): Promise<Pixels>;
}
