import { readFileSync } from 'node:fs';

export interface LicensedWork {
  name: string;
  license: string;
  text: string;
}

const readText = (path: string): string => readFileSync(path, 'utf8');
const apacheLicense = {
  license: 'Apache-2.0',
  text: readText('tools/release/licenses/Apache-2.0.txt'),
};

/** The data and fonts under assets/, which have no package metadata. */
export const dataCredits: LicensedWork[] = [
  {
    name: 'OpenStreetMap',
    license: 'ODbL-1.0',
    text: 'The map’s coasts and water are derived from data © OpenStreetMap contributors, under the Open Database License.\n\nhttps://www.openstreetmap.org/copyright',
  },
  {
    name: 'GeoNames',
    license: 'CC-BY-4.0',
    text: 'The map’s towns are selected from GeoNames (https://www.geonames.org), under Creative Commons Attribution 4.0.\n\nhttps://creativecommons.org/licenses/by/4.0/',
  },
  {
    name: 'Natural Earth',
    license: 'Public domain',
    text: 'The map uses Natural Earth data, which is in the public domain.\n\nhttps://www.naturalearthdata.com',
  },
  {
    name: 'EfficientNet-Lite',
    license: apacheLicense.license,
    text: `The tick identifier is fine-tuned from EfficientNet-Lite0 by the TensorFlow Authors.\n\n${apacheLicense.text}`,
  },
  {
    name: 'Tick identifier training photos',
    license: 'Various',
    text: 'The tick identifier was trained on photos from Wikimedia Commons contributors (Creative Commons licences and public domain), PAD-UFES-20 by Pacheco et al. (CC BY 4.0), PlantDoc (CC BY 4.0), Alexey Grigorev’s clothing dataset (CC0), Caltech 101, BugBot and other public repositories. The app contains none of the photos.',
  },
  { name: 'Fraunces', license: 'OFL-1.1', text: readText('assets/fonts/Fraunces-OFL.txt') },
  { name: 'Inter', license: 'OFL-1.1', text: readText('assets/fonts/Inter-OFL.txt') },
  { name: 'Material Design Icons', ...apacheLicense },
];

/** The main libraries that Gradle and CocoaPods fetch, which npm does not describe. */
export const nativeLibraryCredits: LicensedWork[] = [
  { name: 'AndroidX', ...apacheLicense },
  { name: 'Folly', ...apacheLicense },
  { name: 'Hermes', license: 'MIT', text: readText('node_modules/react-native/LICENSE') },
  { name: 'Kotlin', ...apacheLicense },
  { name: 'LiteRT', ...apacheLicense },
  {
    name: 'MapLibre Native',
    license: 'BSD-2-Clause',
    text: readText('tools/release/licenses/maplibre-native.txt'),
  },
  { name: 'OkHttp', ...apacheLicense },
];
