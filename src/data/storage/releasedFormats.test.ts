// Phones hold data in these formats. Never edit a released fixture: add one when a format changes.
import { createSampleBite } from '../../../dev/samples/sampleBites';
import { FAKE_STORE_KEY } from '../../../dev/services/createFakeStore';
import { getDetails } from '../../../test/biteLog';
import { createTestServices } from '../../../test/createTestServices';
import { SAMPLE_JPEG_BASE64 } from '../../../test/fakes/fakePhotos';
import fixture from '../../../test/fixtures/storage-1.0.0.json';
import { flushPromises, launchStore } from '../../../test/launchStore';
import { BITE_KEY_PREFIX } from '../bites/biteRecords';
import { selectAllBites } from '../bites/biteSelectors';
import { saveBite } from '../bites/biteThunks';
import { selectAccess, selectEntitlementKind } from '../entitlement/entitlementSlice';
import { selectSettings } from '../settings/settingsSlice';
import { loadCells } from '../sightings/map/loadCells';
import { submitReport } from '../sightings/reports/reportThunks';
import { selectReportQueue, selectSnapshots } from '../sightings/sightingsSlice';
import { selectUnreadableKeys } from './storageSlice';

const { records, photoFileNames } = fixture;
const { query } = records.mapCache.snapshots[0];

describe('an offline launch on the data of version 1.0.0', () => {
  let services, state;
  beforeEach(async () => {
    services = await createTestServices({ scenario: null, timeZone: 'Europe/Berlin' });
    for (const [key, record] of Object.entries(records)) {
      services.storage.values.set(key, JSON.stringify(record));
    }
    photoFileNames.forEach((name) => services.photoStorage.files.set(name, SAMPLE_JPEG_BASE64));
    services.permissions.statuses.location = 'granted';
    services.permissions.statuses.notifications = 'granted';
    services.connectivity.setOnline(false);
    const store = await launchStore(services);
    await store.dispatch(loadCells(query));
    state = store.getState();
  });

  test('reads every record', () => {
    expect(selectUnreadableKeys(state)).toEqual([]);
  });

  test('finds the bites with their checks and observations', () => {
    const expected = Object.entries(records)
      .filter(([key]) => key.startsWith(BITE_KEY_PREFIX))
      .map(([, bite]) => bite);
    expect(selectAllBites(state)).toMatchObject(expected);
  });

  test('keeps the photos', () => {
    expect([...services.photoStorage.files.keys()]).toEqual(photoFileNames);
  });

  test('schedules the reminders for days 13 to 30 of the running watch', () => {
    expect(services.reminders.getPending()).toHaveLength(18);
  });

  test('finds the settings', () => {
    expect(selectSettings(state)).toMatchObject(records.settings);
  });

  test('grants the cached subscription', () => {
    expect([selectAccess(state), selectEntitlementKind(state)]).toEqual(['granted', 'monthly']);
  });

  test('finds the report queue', () => {
    expect(selectReportQueue(state)).toMatchObject(records.reportQueue);
  });

  test('finds the map cache', () => {
    expect(selectSnapshots(state)).toMatchObject(records.mapCache.snapshots);
  });
});

test('the fixture has every kind of record that the app writes', async () => {
  const listKinds = (keys) => new Set(keys.map((key) => key.split('/')[0]));
  const services = await createTestServices();
  const { dispatch } = await launchStore(services);

  await dispatch(saveBite(getDetails(createSampleBite(services.clock.getNow()))));
  await dispatch(loadCells(query));
  await dispatch(submitReport(records.reportQueue.pending[0].report));
  await flushPromises();

  const storedKeys = [...services.storage.values.keys()].filter((key) => key !== FAKE_STORE_KEY);
  expect(listKinds(storedKeys)).toEqual(listKinds(Object.keys(records)));
});
