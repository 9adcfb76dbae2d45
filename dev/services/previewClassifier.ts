import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';
import modelUrl from '../../assets/models/tick-genus.tflite?url';
import type { Classifier } from '../../src/data/identification/classifier';
import { compileLiteRtModel } from './compileLiteRtModel';

/** Runs the shipped model file through LiteRT's WebAssembly build. */
export const previewClassifier: Classifier = {
  async loadModel() {
    await (getGlobalLiteRtPromise() ?? loadLiteRt('/'));
    return compileLiteRtModel(modelUrl);
  },
};
