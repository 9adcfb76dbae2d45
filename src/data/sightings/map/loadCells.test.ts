import { createTestServices } from '../../../../test/createTestServices';
import { flushPromises, launchStore } from '../../../../test/launchStore';
import { loadCells } from './loadCells';

const query = { bbox: { south: 47, west: 7, north: 48, east: 8 }, gridLevel: 0 };
const createCells = (count) => [{ cellId: '4799_525', count, genera: [] }];

async function startTwoRequests() {
  const requests = [];
  const fetchCells = () => new Promise((resolve, reject) => requests.push({ resolve, reject }));
  const store = await launchStore({
    ...(await createTestServices()),
    sightingsApi: { fetchCells },
  });
  const calls = [store.dispatch(loadCells(query)), store.dispatch(loadCells(query))];
  await flushPromises();
  requests[1].resolve(createCells(2));
  await calls[1];
  return { store, olderRequest: requests[0] };
}

test('a late reply does not replace a newer one', async () => {
  const { store, olderRequest } = await startTwoRequests();
  olderRequest.resolve(createCells(1));
  await flushPromises();
  expect(store.getState().sightings.snapshots).toMatchObject([{ cells: createCells(2) }]);
});

test('a late failure does not replace a newer reply', async () => {
  const { store, olderRequest } = await startTwoRequests();
  olderRequest.reject(new Error('timeout'));
  await flushPromises();
  expect(store.getState().sightings.cellsStatus).toBe('ready');
});

test.each([
  ['an unreadable cache', (storage) => storage.values.set('mapCache', '{')],
  ['a failed cache write', (storage) => storage.setItem.mockRejectedValue(new Error('disk full'))],
])('%s does not hide the reply', async (_name, breakStorage) => {
  const services = await createTestServices();
  const store = await launchStore({
    ...services,
    sightingsApi: { fetchCells: async () => createCells(1) },
  });
  breakStorage(services.storage);
  await store.dispatch(loadCells(query));
  expect(store.getState().sightings.snapshots).toMatchObject([{ cells: createCells(1) }]);
});
