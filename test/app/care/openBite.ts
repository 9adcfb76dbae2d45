import { createSampleBite, storeSampleBites } from '../../../dev/samples/sampleBites';
import { createSampleObservation } from '../../../dev/samples/sampleObservations';
import { getBiteKey } from '../../../src/data/bites/biteRecords';
import { createTestServices } from '../../createTestServices';
import { SAMPLE_JPEG_BASE64 } from '../../fakes/fakePhotos';
import { openTab, press, renderApp } from '../../renderApp';

/**
 * Stores one bite on `day` of its watch and opens it. Each of `observations` has the `day` that it
 * was made on, and a photo if it `hasPhoto`.
 */
export async function openBite({ day = 10, observations = [], ...fields } = {}) {
  const services = await createTestServices();
  const occurredAt = services.clock.getNow().minus({ days: day - 1 });
  const bite = createSampleBite(occurredAt, fields);
  for (const { day: observationDay, hasPhoto, ...observationFields } of observations) {
    const photoFileName = hasPhoto ? `${bite.id}_${observationDay}.jpg` : null;
    if (photoFileName) services.photoStorage.files.set(photoFileName, SAMPLE_JPEG_BASE64);
    const time = occurredAt.plus({ days: observationDay - 1 });
    bite.observations.push(createSampleObservation(time, { ...observationFields, photoFileName }));
  }
  await storeSampleBites(services, [bite]);
  await renderApp(services);
  await openTab('Bites');
  await press(/ · (Right arm|Leg), /);
  const getStoredBite = () => JSON.parse(services.storage.values.get(getBiteKey(bite.id)));
  return { services, getStoredBite };
}
