import { isCountryCode, type CountryCode } from './countries';
import { REGION_IDS, REGIONS, type RegionId } from './regions';

/** Returns the first region that lists `country`. The US has three: see usRegions.ts. */
export function findCountryRegion(country: string): RegionId | undefined {
  if (!isCountryCode(country)) return undefined;
  return REGION_IDS.find((regionId) => REGIONS[regionId].countries.includes(country));
}

/** Returns the countries whose health service a region links to: the user's own if it has that one. */
export function listLinkedCountries(
  regionId: RegionId,
  country: CountryCode | null,
): CountryCode[] {
  const { countries } = REGIONS[regionId];
  return country && (countries.includes(country) || regionId === 'general') ? [country] : countries;
}
