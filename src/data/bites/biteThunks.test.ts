import fc from 'fast-check';
import {
  createServicesWithBites,
  getDetails,
  getStoredBite,
  listStoredBites,
  samplePhoto,
} from '../../../test/biteLog';
import { flushPromises, launchStore } from '../../../test/launchStore';
import { selectUnreadableKeys } from '../storage/storageSlice';
import { getPhotoFileNames } from './bite';
import { getBiteKey } from './biteRecords';
import { selectAllBites } from './biteSelectors';
import { attachIdentifiedTick, deleteAllBites, saveBite } from './biteThunks';

const tick = { photo: samplePhoto, genus: 'Ixodes', genusConfidence: 0.8 };

test('replacing a photo deletes the old file', async () => {
  const { services, bites } = await createServicesWithBites([{ hasPhoto: true }]);
  const store = await launchStore(services);

  await store.dispatch(saveBite(getDetails(bites[0]), samplePhoto));

  const { photoFileName } = getStoredBite(services, bites[0].id);
  expect(photoFileName).not.toBe(bites[0].photoFileName);
  expect([...services.photoStorage.files.keys()]).toEqual([photoFileName]);
});

test('an identified tick is added to a bite without replacing its photo', async () => {
  const { services, bites } = await createServicesWithBites([{ hasPhoto: true }]);
  const store = await launchStore(services);

  await store.dispatch(attachIdentifiedTick(bites[0].id, tick));

  const stored = getStoredBite(services, bites[0].id);
  expect(stored).toMatchObject({ genus: 'Ixodes', photoFileName: bites[0].photoFileName });
  expect([...services.photoStorage.files.keys()]).toEqual(getPhotoFileNames(stored));
  expect(services.photoStorage.files.size).toBe(2);
});

test('a photo without a genus keeps the genus that the bite has', async () => {
  const { services, bites } = await createServicesWithBites([{ genus: 'Hyalomma' }]);
  const store = await launchStore(services);

  await store.dispatch(
    attachIdentifiedTick(bites[0].id, { photo: samplePhoto, genus: null, genusConfidence: null }),
  );

  expect(getStoredBite(services, bites[0].id).genus).toBe('Hyalomma');
});

test('notes over 500 characters are refused', async () => {
  const { services, bites } = await createServicesWithBites([{}]);
  const store = await launchStore(services);

  const saving = store.dispatch(saveBite({ ...getDetails(bites[0]), notes: 'a'.repeat(501) }));

  await expect(saving).rejects.toThrow();
  expect(listStoredBites(services)).toEqual(bites);
});

test('deleting all bites also removes unreadable ones, their photos and their reminders', async () => {
  const { services, bites } = await createServicesWithBites([
    { hasPhoto: true },
    { hasPhoto: true },
  ]);
  await launchStore(services);
  services.storage.values.set(getBiteKey(bites[0].id), 'damaged');
  const store = await launchStore(services);

  await store.dispatch(deleteAllBites());
  await flushPromises();

  expect(listStoredBites(services)).toEqual([]);
  expect(services.photoStorage.files.size).toBe(0);
  expect(services.reminders.getPending()).toEqual([]);
  expect(selectUnreadableKeys(store.getState())).toEqual([]);
});

test('any name and notes are unchanged after a relaunch', async () => {
  const createText = (maxLength) => fc.string({ unit: 'binary', maxLength });
  const property = fc.asyncProperty(createText(20), createText(250), async (name, notes) => {
    const { services, bites } = await createServicesWithBites([{ daysAgo: 40 }]);
    const details = { ...getDetails(bites[0]), subject: { kind: 'person', name }, notes };
    await (await launchStore(services)).dispatch(saveBite(details));

    expect(selectAllBites((await launchStore(services)).getState())).toMatchObject([details]);
  });
  await fc.assert(property, { seed: 20270514, numRuns: 25 });
});
