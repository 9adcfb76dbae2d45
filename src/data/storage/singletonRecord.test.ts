import fc from 'fast-check';
import { z } from 'zod';
import { createTestServices } from '../../../test/createTestServices';
import { launchStore } from '../../../test/launchStore';
import { defineSingletonRecord } from './singletonRecord';
import { selectUnreadableKeys } from './storageSlice';

const schema = z.object({ schemaVersion: z.literal(1), count: z.int() });
const record = defineSingletonRecord('counter', schema, { schemaVersion: 1, count: 0 });
const incrementCount = () => record.update((value) => ({ ...value, count: value.count + 1 }));

let storage;
let store;

beforeEach(async () => {
  const services = await createTestServices();
  storage = services.storage;
  store = await launchStore(services);
});

test('a missing value loads as the default', async () => {
  expect((await store.dispatch(record.load())).count).toBe(0);
});

test('concurrent updates are all applied', async () => {
  await Promise.all([1, 2, 3].map(() => store.dispatch(incrementCount())));

  expect((await store.dispatch(record.load())).count).toBe(3);
});

test('an unreadable value is reported', async () => {
  storage.values.set('counter', '{"schemaVersion":2}');

  await store.dispatch(record.load());

  expect(selectUnreadableKeys(store.getState())).toEqual(['counter']);
});

test('an update never overwrites an unreadable value', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.json()), async (storedText) => {
      storage.values.set('counter', storedText);
      await store.dispatch(incrementCount());
      expect(storage.values.get('counter')).toBe(storedText);
    }),
    { seed: 20270110 },
  );
});

test('an update beside an unreadable value is kept', async () => {
  storage.values.set('counter', 'truncated{');

  await store.dispatch(incrementCount());

  expect((await store.dispatch(record.load())).count).toBe(1);
});

test('an update after a failed load starts from the stored value', async () => {
  storage.values.set('counter', '{"schemaVersion":1,"count":7}');
  storage.getItem.mockRejectedValueOnce(new Error('I/O error'));
  await store.dispatch(record.load());

  expect((await store.dispatch(incrementCount())).count).toBe(8);
});

test('a value that fails the schema is not written', async () => {
  const update = store.dispatch(record.update((value) => ({ ...value, count: 0.5 })));

  await expect(update).rejects.toThrow();
  expect(storage.values.has('counter')).toBe(false);
});
