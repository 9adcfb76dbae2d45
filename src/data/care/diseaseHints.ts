import type { DiseaseId } from '../content/diseaseIds';
import type { CountryCode } from '../regions/countries';
import { REGIONS } from '../regions/regions';

export interface DiseaseHints {
  mainIds: DiseaseId[];
  rareIds: DiseaseId[];
}

/** A bite records no state, so a country with several regions gets the diseases of them all. */
export function getDiseaseHints(country: CountryCode | null): DiseaseHints {
  const countryRegions = Object.values(REGIONS).filter(
    ({ countries }) => country !== null && countries.includes(country),
  );
  const regions = countryRegions.length > 0 ? countryRegions : [REGIONS.general];
  const mainIds = [...new Set(regions.flatMap(({ diseaseIds }) => diseaseIds))];
  const rareIds = [...new Set(regions.flatMap(({ rareDiseaseIds }) => rareDiseaseIds))];
  return { mainIds, rareIds: rareIds.filter((id) => !mainIds.includes(id)) };
}
