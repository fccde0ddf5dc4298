const files = require.context('../../assets/models', false, /\.onnx$/);

/** Metro's asset for each committed model, by its file name without ".onnx". */
export const BUNDLED_MODELS: Record<string, number> = Object.fromEntries(
  files.keys().map((path) => [path.slice('./'.length, -'.onnx'.length), files<number>(path)]),
);
