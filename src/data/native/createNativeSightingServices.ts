import { createSightingsApi } from '../sightings/createSightingsApi';
import type { SightingServices } from '../sightings/sightingServices';
import { createNativeBasemap } from './createNativeBasemap';
import { createNativeConnectivity } from './createNativeConnectivity';

/** babel.config.js replaces it with the build setting of the same name. */
declare const BRACKEN_API_URL: string;

export function createNativeSightingServices(): SightingServices {
  return {
    sightingsApi: createSightingsApi(BRACKEN_API_URL),
    connectivity: createNativeConnectivity(),
    basemap: createNativeBasemap(),
  };
}
