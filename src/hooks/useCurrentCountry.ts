import type { CountryCode } from '../data/regions/countries';
import { selectCurrentCountry } from '../data/regions/regionSelectors';
import { useAppSelector } from './useStore';

/** Returns the country that the user is in, or null for one that the guide does not cover. */
export function useCurrentCountry(): CountryCode | null {
  return useAppSelector(selectCurrentCountry);
}
