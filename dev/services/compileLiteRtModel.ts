import { loadAndCompile, Tensor } from '@litertjs/core';
import { MODEL_INPUT_SIZE, type RunModel } from '../../src/data/identification/pipeline/model';

/** `source` is the model's URL or its bytes. LiteRT must already be loaded. */
export async function compileLiteRtModel(source: string | Uint8Array): Promise<RunModel> {
  const model = await loadAndCompile(source, { accelerator: 'wasm' });

  return async (pixels) => {
    const input = new Tensor(new Uint8Array(pixels), [1, MODEL_INPUT_SIZE, MODEL_INPUT_SIZE, 3]);
    const outputs = await model.run([input]).finally(() => input.delete());
    const scores = Float32Array.from(await outputs[0]!.data());
    outputs.forEach((output) => output.delete());
    return scores;
  };
}
