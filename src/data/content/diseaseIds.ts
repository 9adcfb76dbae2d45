export const DISEASE_IDS = [
  'lyme',
  'tbe',
  'anaplasmosis',
  'babesiosis',
  'rmsf',
  'relapsingFever',
  'sfts',
  'japaneseSpottedFever',
  'cchf',
  'mediterraneanSpottedFever',
  'ehrlichiosis',
  'powassan',
  'tularaemia',
  'alphaGal',
  'tickParalysis',
] as const;

export type DiseaseId = (typeof DISEASE_IDS)[number];
