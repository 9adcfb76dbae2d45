import { createFakeStore } from '../../dev/services/createFakeStore';
import { createStoreEntitlements } from '../../src/data/native/createStoreEntitlements';

/** Set the store's account and behaviour with `updateFakeStore(services.storage, changes)`. */
export function createFakeEntitlementServices({ storage }) {
  const fakeStore = createFakeStore(storage);
  return { fakeStore, entitlements: createStoreEntitlements(fakeStore) };
}
