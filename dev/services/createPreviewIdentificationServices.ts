import type { IdentificationServices } from '../../src/data/identification/identificationServices';
import type { CoreServices } from '../../src/data/services';

export function createPreviewIdentificationServices(_core: CoreServices): IdentificationServices {
  return {};
}
