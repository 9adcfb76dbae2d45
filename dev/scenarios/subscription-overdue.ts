import type { DataServices } from '../../src/data/services';
import { cacheEntitlement, prepareStoreAccount } from '../storeAccount';

/** A subscriber has not reached the store for eight days. */
export async function prepareScenario(services: DataServices): Promise<void> {
  await prepareStoreAccount(services, { ownedKind: 'monthly', isReachable: false });
  await cacheEntitlement(services, 'monthly', 8);
}
