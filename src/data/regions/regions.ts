import type { DiseaseId } from '../content/diseaseIds';
import type { SpeciesId } from '../content/species';
import { GENERA, type Genus } from '../sightings/contract/genera';
import type { CountryCode } from './countries';

export const REGION_IDS = [
  'germanSpeaking',
  'france',
  'lowCountries',
  'britainIreland',
  'nordics',
  'baltics',
  'centralEurope',
  'italy',
  'iberia',
  'southeastEurope',
  'japanKorea',
  'usNortheast',
  'usSouth',
  'usWest',
  'canada',
  'centralAmerica',
  'southAmerica',
  'australia',
  'newZealand',
  'general',
] as const;

export type RegionId = (typeof REGION_IDS)[number];

/** Minimal, low, moderate or high, relative to the region's own peak. */
export type ActivityLevel = 0 | 1 | 2 | 3;

export type Continent = 'europe' | 'americas' | 'asiaPacific' | 'other';

export interface RegionFacts {
  continent: Continent;
  countries: CountryCode[];
  /** January to December. Null for `general`, which spans both hemispheres. */
  activity: ActivityLevel[] | null;
  speciesIds: SpeciesId[];
  /** The main diseases, most important first. */
  diseaseIds: DiseaseId[];
  /** Diseases that are rare in the region or confined to a part of it. */
  rareDiseaseIds: DiseaseId[];
  establishedGenera: Genus[];
  /** The map's initial view, in degrees. */
  bounds: [west: number, south: number, east: number, north: number];
}

export const REGIONS: Record<RegionId, RegionFacts> = {
  germanSpeaking: {
    continent: 'europe',
    countries: ['DE', 'AT', 'CH', 'LI'],
    activity: [0, 1, 2, 3, 3, 3, 3, 2, 2, 2, 1, 0],
    speciesIds: ['ixodes-ricinus', 'dermacentor-reticulatus'],
    diseaseIds: ['lyme', 'tbe'],
    rareDiseaseIds: ['anaplasmosis', 'tularaemia', 'babesiosis', 'alphaGal'],
    establishedGenera: ['Ixodes', 'Dermacentor', 'Haemaphysalis'],
    bounds: [5.8, 45.8, 17.2, 55.1],
  },
  france: {
    continent: 'europe',
    countries: ['FR', 'MC'],
    activity: [1, 1, 2, 3, 3, 3, 3, 2, 2, 2, 1, 1],
    speciesIds: [
      'ixodes-ricinus',
      'dermacentor-reticulatus',
      'dermacentor-marginatus',
      'rhipicephalus-sanguineus',
      'hyalomma-marginatum',
    ],
    diseaseIds: ['lyme'],
    rareDiseaseIds: ['tbe', 'mediterraneanSpottedFever', 'tularaemia'],
    establishedGenera: ['Ixodes', 'Dermacentor', 'Rhipicephalus', 'Haemaphysalis', 'Hyalomma'],
    bounds: [-5.2, 41.3, 9.6, 51.1],
  },
  lowCountries: {
    continent: 'europe',
    countries: ['NL', 'BE', 'LU'],
    activity: [0, 0, 1, 2, 3, 3, 3, 2, 2, 2, 1, 0],
    speciesIds: ['ixodes-ricinus'],
    diseaseIds: ['lyme'],
    rareDiseaseIds: ['tbe'],
    establishedGenera: ['Ixodes', 'Dermacentor', 'Haemaphysalis'],
    bounds: [2.5, 49.4, 7.3, 53.6],
  },
  britainIreland: {
    continent: 'europe',
    countries: ['GB', 'IE'],
    activity: [1, 1, 2, 3, 3, 3, 3, 2, 2, 2, 1, 1],
    speciesIds: ['ixodes-ricinus', 'ixodes-hexagonus'],
    diseaseIds: ['lyme'],
    rareDiseaseIds: ['tbe', 'babesiosis'],
    establishedGenera: ['Ixodes', 'Dermacentor', 'Haemaphysalis'],
    bounds: [-10.7, 49.8, 1.8, 59.5],
  },
  nordics: {
    continent: 'europe',
    countries: ['SE', 'FI', 'AX', 'NO', 'DK', 'IS'],
    activity: [0, 0, 1, 2, 3, 3, 3, 3, 2, 2, 1, 0],
    speciesIds: ['ixodes-ricinus', 'ixodes-persulcatus'],
    diseaseIds: ['lyme', 'tbe'],
    rareDiseaseIds: ['anaplasmosis', 'tularaemia', 'alphaGal'],
    establishedGenera: ['Ixodes'],
    bounds: [4.5, 54.5, 31.6, 68],
  },
  baltics: {
    continent: 'europe',
    countries: ['EE', 'LV', 'LT'],
    activity: [0, 0, 1, 2, 3, 3, 3, 3, 2, 2, 1, 0],
    speciesIds: ['ixodes-ricinus', 'ixodes-persulcatus', 'dermacentor-reticulatus'],
    diseaseIds: ['tbe', 'lyme'],
    rareDiseaseIds: [],
    establishedGenera: ['Ixodes', 'Dermacentor'],
    bounds: [20.9, 53.8, 28.3, 59.7],
  },
  centralEurope: {
    continent: 'europe',
    countries: ['PL', 'CZ', 'SK', 'HU', 'SI'],
    activity: [0, 1, 2, 3, 3, 3, 3, 2, 2, 2, 1, 0],
    speciesIds: ['ixodes-ricinus', 'dermacentor-reticulatus'],
    diseaseIds: ['lyme', 'tbe'],
    rareDiseaseIds: ['anaplasmosis', 'tularaemia'],
    establishedGenera: ['Ixodes', 'Dermacentor', 'Haemaphysalis'],
    bounds: [12, 45.4, 24.2, 54.9],
  },
  italy: {
    continent: 'europe',
    countries: ['IT', 'SM', 'VA', 'MT'],
    activity: [1, 1, 2, 3, 3, 3, 3, 3, 2, 2, 1, 1],
    speciesIds: [
      'ixodes-ricinus',
      'rhipicephalus-sanguineus',
      'hyalomma-marginatum',
      'dermacentor-marginatus',
    ],
    diseaseIds: ['mediterraneanSpottedFever', 'lyme', 'tbe'],
    rareDiseaseIds: [],
    establishedGenera: ['Ixodes', 'Dermacentor', 'Rhipicephalus', 'Haemaphysalis', 'Hyalomma'],
    bounds: [6.6, 35.7, 18.6, 47.1],
  },
  iberia: {
    continent: 'europe',
    countries: ['ES', 'PT', 'AD'],
    activity: [1, 1, 2, 3, 3, 3, 3, 3, 2, 2, 1, 1],
    speciesIds: [
      'rhipicephalus-sanguineus',
      'hyalomma-lusitanicum',
      'hyalomma-marginatum',
      'dermacentor-marginatus',
      'ixodes-ricinus',
    ],
    diseaseIds: ['mediterraneanSpottedFever', 'lyme'],
    rareDiseaseIds: ['cchf', 'relapsingFever'],
    establishedGenera: ['Ixodes', 'Dermacentor', 'Rhipicephalus', 'Haemaphysalis', 'Hyalomma'],
    bounds: [-9.6, 35.9, 4.4, 43.8],
  },
  southeastEurope: {
    continent: 'europe',
    countries: ['HR', 'BA', 'RS', 'ME', 'XK', 'MK', 'AL', 'BG', 'RO', 'GR', 'CY', 'TR'],
    activity: [0, 1, 2, 3, 3, 3, 3, 3, 2, 2, 1, 0],
    speciesIds: [
      'hyalomma-marginatum',
      'rhipicephalus-sanguineus',
      'ixodes-ricinus',
      'dermacentor-marginatus',
    ],
    diseaseIds: ['cchf', 'lyme', 'mediterraneanSpottedFever'],
    rareDiseaseIds: ['tbe'],
    establishedGenera: ['Ixodes', 'Dermacentor', 'Rhipicephalus', 'Haemaphysalis', 'Hyalomma'],
    bounds: [13.4, 34.5, 44.9, 48.3],
  },
  japanKorea: {
    continent: 'asiaPacific',
    countries: ['JP', 'KR'],
    activity: [1, 1, 2, 3, 3, 3, 3, 3, 3, 3, 2, 1],
    speciesIds: [
      'haemaphysalis-longicornis',
      'haemaphysalis-flava',
      'amblyomma-testudinarium',
      'ixodes-persulcatus',
      'ixodes-ovatus',
      'ixodes-nipponensis',
    ],
    diseaseIds: ['sfts', 'japaneseSpottedFever'],
    rareDiseaseIds: ['lyme', 'tbe', 'anaplasmosis', 'alphaGal'],
    establishedGenera: ['Ixodes', 'Dermacentor', 'Amblyomma', 'Rhipicephalus', 'Haemaphysalis'],
    bounds: [125, 30, 146, 45.6],
  },
  usNortheast: {
    continent: 'americas',
    countries: ['US'],
    activity: [1, 1, 1, 2, 3, 3, 3, 2, 2, 2, 2, 1],
    speciesIds: [
      'ixodes-scapularis',
      'dermacentor-variabilis',
      'amblyomma-americanum',
      'haemaphysalis-longicornis',
    ],
    diseaseIds: ['lyme', 'anaplasmosis', 'babesiosis'],
    rareDiseaseIds: ['powassan', 'relapsingFever', 'ehrlichiosis', 'rmsf', 'alphaGal'],
    establishedGenera: ['Ixodes', 'Dermacentor', 'Amblyomma', 'Rhipicephalus', 'Haemaphysalis'],
    bounds: [-104.1, 36, -66.9, 49.4],
  },
  usSouth: {
    continent: 'americas',
    countries: ['US'],
    activity: [1, 1, 2, 3, 3, 3, 3, 3, 2, 2, 1, 1],
    speciesIds: [
      'amblyomma-americanum',
      'dermacentor-variabilis',
      'amblyomma-maculatum',
      'rhipicephalus-sanguineus',
    ],
    diseaseIds: ['rmsf', 'ehrlichiosis', 'alphaGal', 'tularaemia'],
    rareDiseaseIds: ['lyme'],
    establishedGenera: ['Ixodes', 'Dermacentor', 'Amblyomma', 'Rhipicephalus', 'Haemaphysalis'],
    bounds: [-106.7, 24.5, -75.2, 40.7],
  },
  usWest: {
    continent: 'americas',
    countries: ['US'],
    activity: [2, 2, 3, 3, 3, 3, 2, 1, 1, 1, 2, 2],
    speciesIds: [
      'ixodes-pacificus',
      'dermacentor-occidentalis',
      'dermacentor-andersoni',
      'rhipicephalus-sanguineus',
    ],
    diseaseIds: ['lyme', 'rmsf', 'relapsingFever'],
    rareDiseaseIds: ['anaplasmosis', 'tularaemia', 'tickParalysis'],
    establishedGenera: ['Ixodes', 'Dermacentor', 'Rhipicephalus'],
    bounds: [-124.8, 31.3, -102, 49],
  },
  canada: {
    continent: 'americas',
    countries: ['CA'],
    activity: [0, 0, 1, 2, 3, 3, 3, 2, 2, 2, 2, 1],
    speciesIds: [
      'ixodes-scapularis',
      'ixodes-pacificus',
      'dermacentor-variabilis',
      'dermacentor-andersoni',
    ],
    diseaseIds: ['lyme', 'anaplasmosis'],
    rareDiseaseIds: ['babesiosis', 'powassan', 'tickParalysis'],
    establishedGenera: ['Ixodes', 'Dermacentor'],
    bounds: [-130, 41.6, -52.6, 58],
  },
  centralAmerica: {
    continent: 'americas',
    countries: ['MX', 'GT', 'HN', 'SV', 'NI', 'CR', 'PA', 'CO', 'VE', 'EC'],
    activity: [2, 2, 2, 3, 3, 3, 3, 3, 3, 3, 2, 2],
    speciesIds: ['rhipicephalus-sanguineus', 'amblyomma-mixtum'],
    diseaseIds: ['rmsf'],
    rareDiseaseIds: ['relapsingFever'],
    establishedGenera: ['Ixodes', 'Dermacentor', 'Amblyomma', 'Rhipicephalus'],
    bounds: [-117.2, -5, -59.8, 32.8],
  },
  southAmerica: {
    continent: 'americas',
    countries: ['BR', 'AR', 'UY', 'PY', 'BO', 'PE', 'CL'],
    activity: [2, 2, 2, 2, 2, 3, 3, 3, 3, 3, 3, 2],
    speciesIds: [
      'amblyomma-sculptum',
      'amblyomma-aureolatum',
      'amblyomma-ovale',
      'rhipicephalus-sanguineus',
    ],
    diseaseIds: ['rmsf'],
    rareDiseaseIds: [],
    establishedGenera: ['Ixodes', 'Amblyomma', 'Rhipicephalus'],
    bounds: [-81.4, -45, -34.7, 5.3],
  },
  australia: {
    continent: 'asiaPacific',
    countries: ['AU'],
    activity: [2, 2, 2, 2, 2, 2, 2, 3, 3, 3, 3, 3],
    speciesIds: ['ixodes-holocyclus', 'amblyomma-triguttatum'],
    diseaseIds: ['alphaGal', 'tickParalysis'],
    rareDiseaseIds: [],
    establishedGenera: ['Ixodes', 'Amblyomma', 'Rhipicephalus', 'Haemaphysalis'],
    bounds: [112.9, -43.7, 153.7, -10.6],
  },
  newZealand: {
    continent: 'asiaPacific',
    countries: ['NZ'],
    activity: [2, 2, 2, 1, 1, 1, 1, 1, 1, 1, 2, 2],
    speciesIds: ['haemaphysalis-longicornis'],
    diseaseIds: [],
    rareDiseaseIds: [],
    establishedGenera: ['Haemaphysalis'],
    bounds: [166.4, -47.3, 178.6, -34.3],
  },
  general: {
    continent: 'other',
    countries: [],
    activity: null,
    speciesIds: [
      'ixodes-ricinus',
      'dermacentor-variabilis',
      'amblyomma-americanum',
      'rhipicephalus-sanguineus',
      'haemaphysalis-longicornis',
      'hyalomma-marginatum',
    ],
    diseaseIds: [],
    rareDiseaseIds: [],
    establishedGenera: [...GENERA],
    bounds: [-130, -45, 155, 65],
  },
};
