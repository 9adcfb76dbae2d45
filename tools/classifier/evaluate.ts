import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { identifyTick } from '../../src/data/identification/pipeline/identifyTick';
import { LABELS } from '../../src/data/identification/pipeline/model';
import { loadModel } from './loadModel';
import { computeMetrics, formatMetrics, type Prediction } from './metrics';
import { parseArguments, reportError } from './parseArguments';
import { readImage } from './readImage';

function listImagePaths(directory: string): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory)
    .filter((name) => !name.startsWith('.'))
    .map((name) => join(directory, name));
}

/** Scores the shipped model on the files in `<dataset_directory>/images/<label>/`. */
async function main(): Promise<void> {
  const { paths, establishedGenera } = parseArguments(process.argv.slice(2));
  const [datasetDirectory] = paths;
  if (datasetDirectory === undefined || paths.length > 1) {
    throw new Error('Usage: npm run classifier:evaluate -- [--region <id>] <dataset_directory>');
  }

  const runModel = await loadModel();
  const predictions: Prediction[] = [];
  for (const expectedLabel of LABELS) {
    for (const path of listImagePaths(join(datasetDirectory, 'images', expectedLabel))) {
      const identification = await identifyTick(await readImage(path), runModel, establishedGenera);
      predictions.push({ ...identification, expectedLabel });
    }
  }
  if (predictions.length === 0) {
    throw new Error(`No images in ${join(datasetDirectory, 'images', '<label>')}`);
  }
  console.log(formatMetrics(computeMetrics(predictions)));
}

main().catch(reportError);
