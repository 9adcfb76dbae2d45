import type { DataServices } from '../../src/data/services';
import { createSampleBite, createSampleChecks, storeSampleBites } from '../samples/sampleBites';
import { prepareScenario as prepareEntitled } from './entitled';

/** Stores one running watch, and completed ones with every day checked up to `biteCount`. */
export async function prepareBiteLog(services: DataServices, biteCount: number): Promise<void> {
  await prepareEntitled(services);
  const now = services.clock.getNow();
  const completedBites = Array.from({ length: biteCount - 1 }, (_, index) => {
    const occurredAt = now.minus({ days: 31 + index * 3 });
    return createSampleBite(occurredAt, { checks: createSampleChecks(occurredAt, 30) });
  });
  await storeSampleBites(services, [createSampleBite(now.minus({ days: 3 })), ...completedBites]);
}

export function prepareScenario(services: DataServices): Promise<void> {
  return prepareBiteLog(services, 500);
}
