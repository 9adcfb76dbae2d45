import type { SightingServices } from '../../src/data/sightings/sightingServices';
import type { CoreServices } from '../../src/data/services';

export function createPreviewSightingServices(_core: CoreServices): SightingServices {
  return {};
}
