import { prepareScenario as prepareEntitled } from '../dev/scenarios/entitled';
import { createFakeStore } from '../dev/services/createFakeStore';
import { NativeStackView } from '../src/components/native/NativeStackView';
import { createStoreEntitlements } from '../src/data/native/createStoreEntitlements';
import { createSightingsApi } from '../src/data/sightings/createSightingsApi';
import { createFakeCamera } from './fakes/fakeCamera';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';
import {
  createFakeClock,
  createFakeDevice,
  createFakeLocation,
  createFakePermissions,
  createFakeStorage,
} from './fakes/fakeDevice';
import { FakeMapView } from './fakes/FakeMapView';
import { createFakeConnectivity, createFakeServer } from './fakes/fakeNetwork';
import { createFakePhotoPicker, createFakePhotoStorage } from './fakes/fakePhotos';
import { createFakeReminders } from './fakes/fakeReminders';
import { loadShippedModel } from './loadShippedModel';

/**
 * `scenario` prepares the stored data, and null is a first launch. Besides the app's services, the
 * result has `camera`, `fakeStore` and `server`, through which a test controls them.
 */
export async function createTestServices({
  scenario = prepareEntitled,
  locale = 'en-GB',
  now = '2027-05-14T10:00',
  timeZone = 'Europe/London',
} = {}) {
  const clock = createFakeClock(now, timeZone);
  const storage = createFakeStorage();
  const fakeStore = createFakeStore(storage);
  const server = createFakeServer(clock);
  const { camera, CameraView } = createFakeCamera();
  const services = {
    clock,
    device: createFakeDevice(locale),
    storage,
    permissions: createFakePermissions(),
    location: createFakeLocation(),
    links: { openUrl: jest.fn(async () => {}) },
    photoPicker: createFakePhotoPicker(),
    photoStorage: createFakePhotoStorage(),
    reminders: createFakeReminders(clock),
    sharing: {
      openShareSheet: jest.fn(async () => {}),
      removeTemporaryFiles: jest.fn(async () => {}),
    },
    entitlements: createStoreEntitlements(fakeStore),
    classifier: { loadModel: jest.fn(loadShippedModel) },
    sightingsApi: createSightingsApi('https://api.test', server.fetch),
    connectivity: createFakeConnectivity(),
    basemap: { prepareFiles: jest.fn(async () => 'file:///map') },
    StackView: NativeStackView,
    DateTimePicker: FakeDateTimePicker,
    CameraView,
    MapView: FakeMapView,
    camera,
    fakeStore,
    server,
  };
  await scenario?.(services);
  return services;
}
