import { isCountryCode } from './countries';
import { REGION_IDS, REGIONS, type RegionId } from './regions';

/** Returns the first region that lists `country`. The US has three: see usRegions.ts. */
export function findCountryRegion(country: string): RegionId | undefined {
  if (!isCountryCode(country)) return undefined;
  return REGION_IDS.find((regionId) => REGIONS[regionId].countries.includes(country));
}
