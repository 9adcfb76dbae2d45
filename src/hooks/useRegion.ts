import { useDeferredValue } from 'react';
import type { Region } from '../data/content/contentPack';
import { selectRegionId } from '../data/regions/regionSelectors';
import { useContentPack } from './useContentPack';
import { useAppSelector } from './useStore';

/** Returns the region that the guide shows, with its prose in the active language. */
export function useRegion(): Region {
  const contentPack = useContentPack();
  // A new region redraws several screens, which must not delay the tap that chose it.
  const regionId = useDeferredValue(useAppSelector(selectRegionId));
  return contentPack.getRegion(regionId);
}
