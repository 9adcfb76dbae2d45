import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { writeGlyphs } from './glyphs';
import { MAX_ZOOM, readLineFeatures, readWaterFeatures } from './layers';
import { readTownFeatures } from './towns';

const toolDirectory = fileURLToPath(new URL('..', import.meta.url));
const assetDirectory = join(toolDirectory, '../../assets');
const buildDirectory = join(toolDirectory, 'build');
/** The directory under which Debian's libmagics++-data and libgeonames-common are unpacked. */
const debianRoot = process.env.DEBIAN_ROOT ?? '/';

await writeGlyphs(join(assetDirectory, 'fonts'), join(assetDirectory, 'map'));

const features = [
  ...readWaterFeatures(),
  ...(await readLineFeatures(join(debianRoot, 'usr/share/magics/10m'))),
  ...readTownFeatures(join(debianRoot, 'usr/share/locale')),
];
mkdirSync(buildDirectory, { recursive: true });
writeFileSync(
  join(buildDirectory, 'features.geojsonl'),
  features.map((feature) => JSON.stringify(feature)).join('\n'),
);

// Relative paths, because tippecanoe copies its arguments into the archive's metadata.
execFileSync(
  'tippecanoe',
  [
    '--output=../../assets/map/basemap.pmtiles',
    '--force',
    '--name=Bracken basemap',
    '--attribution=© OpenStreetMap contributors · GeoNames · Natural Earth',
    `--maximum-zoom=${MAX_ZOOM}`,
    '--low-detail=11',
    '--simplification=3',
    '--simplification-at-maximum-zoom=3',
    '--drop-rate=1',
    '--no-tile-stats',
    '--no-progress-indicator',
    '--read-parallel',
    'build/features.geojsonl',
  ],
  { cwd: toolDirectory, stdio: 'inherit' },
);
