import { v4 as createUuid } from 'uuid';
import { createServicesWithBites } from '../../../test/biteLog';
import { createTestServices } from '../../../test/createTestServices';
import { flushPromises, launchStore } from '../../../test/launchStore';
import { resumeApp } from '../device/lifecycle';
import { selectUnreadableKeys } from '../storage/storageSlice';
import { getBiteKey } from './biteRecords';
import { selectAllBites } from './biteSelectors';

const failure = new Error('The database is locked.');

describe.each([
  ['truncated', (text) => text.slice(0, 20)],
  ['empty', () => ''],
  ['under another bite’s key', (text) => JSON.stringify({ ...JSON.parse(text), id: createUuid() })],
  ['from a later release', (text) => text.replace('"schemaVersion":1', '"schemaVersion":2')],
])('a record that is %s', (_name, damageText) => {
  let services, bites, key, damagedText, store;
  beforeEach(async () => {
    ({ services, bites } = await createServicesWithBites([{ hasPhoto: true }, { daysAgo: 40 }]));
    await launchStore(services);
    key = getBiteKey(bites[0].id);
    damagedText = damageText(services.storage.values.get(key));
    services.storage.values.set(key, damagedText);
    store = await launchStore(services);
  });

  test('is reported, and the other bites load', () => {
    expect(selectUnreadableKeys(store.getState())).toEqual([key]);
    expect(selectAllBites(store.getState())).toEqual([bites[1]]);
  });

  test('keeps its text, its photo and its reminders', () => {
    expect(services.storage.values.get(key)).toBe(damagedText);
    expect(services.photoStorage.files.has(bites[0].photoFileName)).toBe(true);
    expect(services.reminders.getPending()).toHaveLength(27);
  });
});

test('one value that fails its batch hides no other bite', async () => {
  const { services, bites } = await createServicesWithBites([{}, {}]);
  services.storage.getMany.mockRejectedValue(failure);
  services.storage.getItem.mockImplementation(async (key) => {
    if (key === getBiteKey(bites[0].id)) throw failure;
    return services.storage.values.get(key) ?? null;
  });

  expect(selectAllBites((await launchStore(services)).getState())).toEqual([bites[1]]);
});

describe('when the keys cannot be listed', () => {
  let services, bites, store;
  beforeEach(async () => {
    ({ services, bites } = await createServicesWithBites([{ hasPhoto: true }]));
    await launchStore(services);
    services.storage.getAllKeys.mockRejectedValueOnce(failure);
    store = await launchStore(services);
  });

  test('no photo or reminder is removed', () => {
    expect(selectAllBites(store.getState())).toEqual([]);
    expect(services.photoStorage.files.size).toBe(1);
    expect(services.reminders.getPending()).toHaveLength(27);
  });

  test('the log loads at the next resume', async () => {
    store.dispatch(resumeApp());
    await flushPromises();

    expect(selectAllBites(store.getState())).toEqual(bites);
    expect(selectUnreadableKeys(store.getState())).toEqual([]);
  });
});

test('a launch deletes the picker’s leftover copies', async () => {
  const services = await createTestServices();

  await launchStore(services);

  expect(services.photoPicker.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});
