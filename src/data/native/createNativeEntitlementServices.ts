import type { EntitlementServices } from '../entitlement/entitlementServices';

export function createNativeEntitlementServices(): EntitlementServices {
  return {};
}
