import { getBiteKey, writeBite } from '../../src/data/bites/biteRecords';
import type { DataServices } from '../../src/data/services';
import { createSampleBite } from '../samples/sampleBites';
import { prepareScenario as prepareEntitled } from './entitled';

/** Two bites from one walk without the notification permission, and one damaged record. */
export async function prepareScenario(services: DataServices): Promise<void> {
  await prepareEntitled(services);
  const yesterday = services.clock.getNow().minus({ days: 1 });
  await writeBite(services.storage, createSampleBite(yesterday));
  await writeBite(services.storage, createSampleBite(yesterday, { bodyArea: 'leg' }));
  await services.storage.setItem(getBiteKey('damaged'), '{"schemaVersion":1,');
}
