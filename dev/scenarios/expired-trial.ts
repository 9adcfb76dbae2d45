import type { DataServices } from '../../src/data/services';
import { createSampleBite, createSampleChecks, storeSampleBites } from '../samples/sampleBites';
import { cacheEntitlement, prepareStoreAccount } from '../storeAccount';

/** The trial ended during a watch. Restoring finds a lifetime purchase from another phone. */
export async function prepareScenario(services: DataServices): Promise<void> {
  await prepareStoreAccount(services, { isTrialEligible: false, restorableKind: 'lifetime' });
  await cacheEntitlement(services, 'trial', 8);
  const occurredAt = services.clock.getNow().minus({ days: 8 });
  await storeSampleBites(services, [
    createSampleBite(occurredAt, { checks: createSampleChecks(occurredAt, 8) }),
  ]);
}
