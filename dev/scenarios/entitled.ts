import type { DataServices } from '../../src/data/services';
import { cacheEntitlement, prepareStoreAccount } from '../storeAccount';

/** Past the first launch, with premium and an empty bite log. */
export async function prepareScenario(services: DataServices): Promise<void> {
  await prepareStoreAccount(services, { ownedKind: 'lifetime' });
  await cacheEntitlement(services, 'lifetime');
}
