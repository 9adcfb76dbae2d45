import { CachesDirectoryPath, copyFileRes, unlink } from '@dr.pogodin/react-native-fs';
import { Image } from 'react-native';
import { loadTensorflowModel, type TensorflowModel } from 'react-native-fast-tflite';
import { MODEL_INPUT_SIZE, type RunModel } from '../identification/pipeline/model';
import { CHANNEL_COUNT } from '../identification/pipeline/rgbImage';

const INPUT_BYTE_COUNT = MODEL_INPUT_SIZE ** 2 * CHANNEL_COUNT;

async function loadBundledModel(): Promise<TensorflowModel> {
  const { uri } = Image.resolveAssetSource(require('../../../assets/models/tick-genus.tflite'));
  if (uri.includes('://')) return loadTensorflowModel({ url: uri }, []);

  // In an Android release build `uri` is a raw resource name, and fast-tflite reads only URLs.
  const copyPath = `${CachesDirectoryPath}/${uri}.tflite`;
  await copyFileRes(`${uri}.tflite`, copyPath);
  return loadTensorflowModel({ url: `file://${copyPath}` }, []).finally(() => unlink(copyPath));
}

export async function loadTfliteModel(): Promise<RunModel> {
  const model = await loadBundledModel();
  return async (input) => {
    // fast-tflite ignores an input of the wrong size, and classifies the previous one again.
    if (input.length !== INPUT_BYTE_COUNT) {
      throw new RangeError(`input.length is ${input.length}, expected ${INPUT_BYTE_COUNT}.`);
    }
    const [output] = await model.run([new Uint8Array(input).buffer]);
    // The next inference overwrites `output`.
    return new Float32Array(output!).slice();
  };
}
