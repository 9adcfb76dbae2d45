import type { DataServices } from '../../src/data/services';
import { cacheEntitlement, prepareStoreAccount } from '../storeAccount';

/** The trial has ended. Restoring finds a lifetime purchase from another phone. */
export async function prepareScenario(services: DataServices): Promise<void> {
  await prepareStoreAccount(services, { isTrialEligible: false, restorableKind: 'lifetime' });
  await cacheEntitlement(services, 'trial', 8);
}
