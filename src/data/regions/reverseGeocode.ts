import { iso1A2Code } from '@rapideditor/country-coder';
import { findCountryRegion } from './countryRegions';
import type { RegionId } from './regions';
import { getUsRegionAt } from './usRegions';

/** The borders give the two Spanish cities a reserved code of their own. */
const CEUTA_AND_MELILLA = 'EA';

interface GeocodeResult {
  /** An ISO 3166-1 alpha-2 code, also of a country that the guide does not cover. */
  country: string;
  regionId: RegionId | undefined;
}

/**
 * Looks a position up in bundled borders. Returns undefined on the high seas.
 * The borders are large and are indexed on evaluation, so load this module with `import()`.
 */
export function reverseGeocode(position: {
  latitude: number;
  longitude: number;
}): GeocodeResult | undefined {
  const point: [number, number] = [position.longitude, position.latitude];
  // The territory level keeps Réunion, Puerto Rico and the like apart from their mainland.
  const territory = iso1A2Code(point, { level: 'territory' });
  if (!territory) return undefined;
  const country = territory === CEUTA_AND_MELILLA ? 'ES' : territory;
  return {
    country,
    regionId: country === 'US' ? getUsRegionAt(point) : findCountryRegion(country),
  };
}
