import { identifyTick } from '../../src/data/identification/pipeline/identifyTick';
import { loadModel } from './loadModel';
import { parseArguments, reportError } from './parseArguments';
import { readImage } from './readImage';

/** Prints one JSON line for each image. An unreadable image gets a line with `error`. */
async function main(): Promise<void> {
  const { paths, establishedGenera } = parseArguments(process.argv.slice(2));
  if (paths.length === 0) {
    throw new Error('Usage: npm run classifier:predict -- [--region <id>] <image>...');
  }

  const runModel = await loadModel();
  for (const path of paths) {
    try {
      const image = await readImage(path);
      const { topLabel, outcome, scores } = await identifyTick(image, runModel, establishedGenera);
      console.log(JSON.stringify({ path, topLabel, outcome, scores }));
    } catch (error) {
      console.log(JSON.stringify({ path, error: (error as Error).message }));
      process.exitCode = 1;
    }
  }
}

main().catch(reportError);
