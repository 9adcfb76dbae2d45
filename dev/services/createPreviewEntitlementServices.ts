import type { EntitlementServices } from '../../src/data/entitlement/entitlementServices';
import type { CoreServices } from '../../src/data/services';

export function createPreviewEntitlementServices(_core: CoreServices): EntitlementServices {
  return {};
}
