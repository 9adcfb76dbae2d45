import modelUrl from '../../assets/models/tick-genus.tflite?url';
import type { IdentificationServices } from '../../src/data/identification/identificationServices';
import { MODEL_INPUT_SIZE, type RunModel } from '../../src/data/identification/pipeline/model';

async function loadModel(): Promise<RunModel> {
  const { getGlobalLiteRtPromise, loadAndCompile, loadLiteRt, Tensor } =
    await import('@litertjs/core');
  await (getGlobalLiteRtPromise() ?? loadLiteRt('/'));
  const model = await loadAndCompile(modelUrl, { accelerator: 'wasm' });

  return async (pixels) => {
    const input = new Tensor(new Uint8Array(pixels), [1, MODEL_INPUT_SIZE, MODEL_INPUT_SIZE, 3]);
    const outputs = await model.run([input]).finally(() => input.delete());
    const scores = Float32Array.from(await outputs[0]!.data());
    outputs.forEach((output) => output.delete());
    return scores;
  };
}

/** Runs the shipped model file through LiteRT's WebAssembly build. */
export function createPreviewIdentificationServices(): IdentificationServices {
  return { classifier: { loadModel } };
}
