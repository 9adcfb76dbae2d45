import { createSampleBite, storeSampleBites } from '../dev/samples/sampleBites';
import { BITE_KEY_PREFIX } from '../src/data/bites/biteRecords';
import { createTestServices } from './createTestServices';
import { SAMPLE_JPEG_BASE64 } from './fakes/fakePhotos';

export const samplePhoto = { format: 'jpeg', base64: SAMPLE_JPEG_BASE64 };

/** Stores one bite for each of `descriptions`: its fields, with `daysAgo` and `hasPhoto`. */
export async function createServicesWithBites(descriptions, options = {}) {
  const services = await createTestServices(options);
  const bites = descriptions.map(({ daysAgo = 3, hasPhoto = false, ...fields }) => {
    const bite = createSampleBite(services.clock.getNow().minus({ days: daysAgo }), fields);
    if (!hasPhoto) return bite;
    const photoFileName = `${bite.id}_photo.jpg`;
    services.photoStorage.files.set(photoFileName, SAMPLE_JPEG_BASE64);
    return { ...bite, photoFileName };
  });
  await storeSampleBites(services, bites);
  return { services, bites };
}

export function listStoredBites({ storage }) {
  return [...storage.values]
    .filter(([key]) => key.startsWith(BITE_KEY_PREFIX))
    .map(([, text]) => JSON.parse(text));
}

export function getStoredBite(services, biteId) {
  return listStoredBites(services).find(({ id }) => id === biteId);
}

export function listRemindedDays({ reminders }) {
  return reminders.getPending().flatMap(({ watchDays }) => watchDays.map(({ day }) => day));
}

export function createRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Returns the argument of `saveBite` that leaves `bite` unchanged. */
export function getDetails(bite) {
  const { schemaVersion, photoFileName, isClosed, checks, observations, createdAt, ...details } =
    bite;
  return details;
}
