import { createTestServices } from '../../../test/createTestServices';
import { flushPromises, launchStore } from '../../../test/launchStore';
import { deleteSightingData } from './deleteSightingData';
import { loadCells } from './map/loadCells';
import { submitReport } from './reports/reportThunks';

const query = { bbox: { south: 47, west: 7, north: 48, east: 8 }, gridLevel: 0 };

async function storeAndDelete() {
  const sightingsApi = { fetchCells: async () => [], sendReport: jest.fn() };
  const services = { ...(await createTestServices()), sightingsApi };
  const { dispatch } = await launchStore(services);
  await dispatch(loadCells(query));
  services.connectivity.setOnline(false);
  await dispatch(submitReport({ cellCentreLat: 0.005, cellCentreLon: 0.005, date: '2027-05-14' }));
  await dispatch(deleteSightingData());
  return services;
}

test('removes the queue and the cache from storage', async () => {
  const { storage } = await storeAndDelete();
  expect(await storage.getMany(['mapCache', 'reportQueue'])).toEqual({
    mapCache: null,
    reportQueue: null,
  });
});

test('a deleted report is not sent on reconnect', async () => {
  const { connectivity, sightingsApi } = await storeAndDelete();
  connectivity.setOnline(true);
  await flushPromises();
  expect(sightingsApi.sendReport).not.toHaveBeenCalled();
});

test('a reply that arrives after the deletion is not cached', async () => {
  let resolveRequest;
  const fetchCells = () => new Promise((resolve) => (resolveRequest = resolve));
  const services = { ...(await createTestServices()), sightingsApi: { fetchCells } };
  const { dispatch } = await launchStore(services);
  const request = dispatch(loadCells(query));
  await flushPromises();

  await dispatch(deleteSightingData());
  resolveRequest([]);
  await request;

  expect(await services.storage.getItem('mapCache')).toBeNull();
});
