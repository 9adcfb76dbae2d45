import type { EntitlementServices } from '../entitlement/entitlementServices';
import { createStoreEntitlements } from './createStoreEntitlements';
import NativeStoreBilling from './specs/NativeStoreBilling';

export function createNativeEntitlementServices(): EntitlementServices {
  return { entitlements: createStoreEntitlements(NativeStoreBilling) };
}
