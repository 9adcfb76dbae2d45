import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';
import modelUrl from '../../assets/models/tick-genus.tflite?url';
import type { IdentificationServices } from '../../src/data/identification/identificationServices';
import type { RunModel } from '../../src/data/identification/pipeline/model';
import { compileLiteRtModel } from './compileLiteRtModel';

async function loadModel(): Promise<RunModel> {
  await (getGlobalLiteRtPromise() ?? loadLiteRt('/'));
  return compileLiteRtModel(modelUrl);
}

/** Runs the shipped model file through LiteRT's WebAssembly build. */
export function createPreviewIdentificationServices(): IdentificationServices {
  return { classifier: { loadModel } };
}
