import type { EntitlementServices } from '../../src/data/entitlement/entitlementServices';
import { createStoreEntitlements } from '../../src/data/native/createStoreEntitlements';
import type { CoreServices } from '../../src/data/services';
import { createFakeStore } from './createFakeStore';

export function createPreviewEntitlementServices({ storage }: CoreServices): EntitlementServices {
  return { entitlements: createStoreEntitlements(createFakeStore(storage)) };
}
