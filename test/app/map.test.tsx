import { screen } from '@testing-library/react-native';
import { REGIONS } from '../../src/data/regions/regions';
import { REQUEST_TIMEOUT_MS } from '../../src/data/sightings/createSightingsApi';
import {
  createMapServices,
  fireMapEvent,
  FREIBURG_CELL,
  getMapView,
  openMap,
  settleRequests,
} from '../mapSteps';
import { advanceTimers, openTab, press, relaunchApp, renderApp, resumeApp } from '../renderApp';

const FREIBURG = { latitude: 47.995, longitude: 7.853 };
const freiburgTown = {
  geometry: { type: 'Point', coordinates: [FREIBURG.longitude, FREIBURG.latitude] },
  properties: { name: 'Freiburg' },
};

async function createServicesWithReports() {
  const services = await createMapServices();
  for (const genus of ['Ixodes', 'Ixodes', 'Dermacentor']) {
    await services.sightingsApi.sendReport({ ...FREIBURG_CELL, date: '2027-05-13', genus });
  }
  return services;
}

function hangUntilAborted(_url, { signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

test('launch touches neither the basemap nor the server', async () => {
  const services = await createMapServices();
  await renderApp(services);
  expect(services.basemap.prepareFiles).not.toHaveBeenCalled();
  expect(services.server.fetch).not.toHaveBeenCalled();
});

test("the map opens on the user's region without a permission", async () => {
  const services = await createMapServices();
  await openMap(services);
  expect(getMapView().props.camera).toEqual({ bounds: REGIONS.germanSpeaking.bounds });
  expect(services.permissions.requestPermission).not.toHaveBeenCalled();
});

test('an empty map says that ticks can still be active', async () => {
  await openMap(await createMapServices());
  expect(screen.getByText('No reports here')).toBeOnTheScreen();
  expect(screen.getByText(/Ticks can be active/)).toBeOnTheScreen();
});

test('tapping a cell shows its count and genera', async () => {
  await openMap(await createServicesWithReports());
  await fireMapEvent('mapPress', FREIBURG);
  expect(screen.getByText('3 reports')).toBeOnTheScreen();
  expect(screen.getByText(/^Area about/)).toBeOnTheScreen();
  // The filter has the other one.
  expect(screen.getAllByText('Dermacentor')).toHaveLength(2);
});

test('the species filter counts one genus', async () => {
  const services = await createServicesWithReports();
  await openMap(services);
  await press('Ixodes', 'radio');
  await settleRequests(services);
  expect(screen.getByText('2 reports')).toBeOnTheScreen();
});

test('the list names each visible cell by its nearest town', async () => {
  await openMap(await createServicesWithReports());
  await fireMapEvent('idle', [freiburgTown]);
  await press('Show reports as a list');
  const name = 'Near Freiburg, 3 reports · Ixodes · Dermacentor';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a cell far from every town is named by its distance', async () => {
  await openMap(await createServicesWithReports());
  const geometry = { type: 'Point', coordinates: [9.177, 48.782] };
  await fireMapEvent('idle', [{ geometry, properties: { name: 'Stuttgart' } }]);
  await fireMapEvent('mapPress', FREIBURG);
  expect(screen.getByText('130 km from Stuttgart')).toBeOnTheScreen();
});

test('a pan within the same blocks sends no request', async () => {
  const services = await createMapServices();
  await openMap(services);
  await fireMapEvent('pan', { center: [7.85, 48.05], zoom: 11 });
  services.server.fetch.mockClear();
  await fireMapEvent('pan', { center: [7.851, 48.051], zoom: 11 });
  expect(services.server.fetch).not.toHaveBeenCalled();
});

test('an offline launch shows the cached cells with their timestamp', async () => {
  const services = await createServicesWithReports();
  await openMap(services);
  services.connectivity.isOnline = false;
  services.clock.advanceTime({ days: 1 });
  await relaunchApp(services);
  await openTab('Map');
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  expect(screen.getByText(/saved on 14 May.*10:00/)).toBeOnTheScreen();
  expect(screen.getByText('3 reports')).toBeOnTheScreen();
});

test('a request that times out shows the banner over the cached cells', async () => {
  const services = await createServicesWithReports();
  await openMap(services);
  services.server.fetch.mockImplementation(hangUntilAborted);
  await resumeApp();
  await advanceTimers(REQUEST_TIMEOUT_MS);
  expect(screen.getByText('Reports could not be loaded')).toBeOnTheScreen();
  expect(screen.getByText('3 reports')).toBeOnTheScreen();
});

test('a failure without a cache does not claim that there are no reports', async () => {
  const services = await createMapServices();
  services.server.fetch.mockResolvedValue(new Response(null, { status: 503 }));
  await openMap(services);
  expect(screen.getByText(/Nothing is saved for this view/)).toBeOnTheScreen();
  expect(screen.queryAllByText('No reports here')).toHaveLength(0);
});

test('Try again reloads the cells', async () => {
  const services = await createServicesWithReports();
  services.server.fetch.mockResolvedValueOnce(new Response(null, { status: 503 }));
  await openMap(services);
  await press('Try again');
  await settleRequests(services);
  expect(screen.getByText('3 reports')).toBeOnTheScreen();
});

test('a basemap that cannot be prepared can be retried', async () => {
  const services = await createMapServices();
  services.basemap.prepareFiles.mockRejectedValueOnce(new Error('disk full'));
  await openMap(services);
  expect(screen.getByText(/The map could not be opened/)).toBeOnTheScreen();
  await press('Try again');
  expect(screen.getByTestId('map-view')).toBeOnTheScreen();
});

test('a basemap that cannot be prepared leaves no loading state', async () => {
  const services = await createMapServices();
  services.basemap.prepareFiles.mockRejectedValueOnce(new Error('disk full'));
  await openMap(services);
  expect(screen.queryByText('Loading reports…')).toBeNull();
});
