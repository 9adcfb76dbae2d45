import type { BiteServices } from '../../src/data/bites/biteServices';
import type { CoreServices } from '../../src/data/services';

export function createPreviewBiteServices(_core: CoreServices): BiteServices {
  return {};
}
