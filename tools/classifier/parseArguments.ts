import { parseArgs } from 'node:util';
import { REGION_IDS, REGIONS } from '../../src/data/regions/regions';
import type { Genus } from '../../src/data/sightings/contract/genera';

interface Arguments {
  paths: string[];
  /** Undefined without `--region`. */
  establishedGenera?: Genus[];
}

export function parseArguments(args: string[]): Arguments {
  const { values, positionals } = parseArgs({
    args,
    options: { region: { type: 'string' } },
    allowPositionals: true,
  });
  if (values.region === undefined) return { paths: positionals };

  const regionId = REGION_IDS.find((id) => id === values.region);
  if (!regionId) {
    throw new Error(`--region "${values.region}" is not one of: ${REGION_IDS.join(', ')}`);
  }
  return { paths: positionals, establishedGenera: REGIONS[regionId].establishedGenera };
}

/** Prints the message of `error` and makes the process exit with a failure status. */
export function reportError(error: Error): void {
  console.error(error.message);
  process.exitCode = 1;
}
