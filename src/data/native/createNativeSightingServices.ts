import type { SightingServices } from '../sightings/sightingServices';

export function createNativeSightingServices(): SightingServices {
  return {};
}
