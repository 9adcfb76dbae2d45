import { updateFakeStore } from '../../../dev/services/createFakeStore';
import { createTestServices } from '../../../test/createTestServices';
import { flushPromises, launchStore } from '../../../test/launchStore';
import { resumeApp } from '../device/lifecycle';
import { ENTITLEMENT_KEY } from './entitlementRecord';
import { selectAccess } from './entitlementSlice';
import { purchaseProduct, refreshEntitlement } from './entitlementThunks';

async function launchWithAccount(ownedKind) {
  const services = await createTestServices({ scenario: null });
  await updateFakeStore(services.storage, { ownedKind });
  return { services, store: await launchStore(services) };
}

async function relaunchAfter(services, duration) {
  services.clock.advanceTime(duration);
  return selectAccess((await launchStore(services)).getState());
}

function failStoreChecks(services) {
  services.fakeStore.listPurchases = () => Promise.reject(new Error('store error'));
}

test.each([
  ['trial', 6, 'granted'],
  ['trial', 7, 'denied'],
  ['monthly', 6, 'granted'],
  ['monthly', 7, 'denied'],
  ['lifetime', 400, 'granted'],
  ['none', 0, 'denied'],
])('%s after %i days of store errors is %s', async (kind, days, expected) => {
  const { services } = await launchWithAccount(kind);
  failStoreChecks(services);

  expect(await relaunchAfter(services, { days })).toBe(expected);
});

test('a successful check restarts the grace period', async () => {
  const { services } = await launchWithAccount('monthly');
  await relaunchAfter(services, { days: 6 });
  failStoreChecks(services);

  expect(await relaunchAfter(services, { days: 6 })).toBe('granted');
});

test('setting the clock back between launches does not extend the grace period', async () => {
  const { services } = await launchWithAccount('monthly');
  failStoreChecks(services);
  await relaunchAfter(services, { days: 6 });
  await relaunchAfter(services, { days: -30 });

  expect(await relaunchAfter(services, { days: 1 })).toBe('denied');
});

test('the grace period also ends on resume', async () => {
  const { services, store } = await launchWithAccount('monthly');
  failStoreChecks(services);
  services.clock.advanceTime({ days: 7 });

  store.dispatch(resumeApp());
  await flushPromises();

  expect(selectAccess(store.getState())).toBe('denied');
});

test('a store answer without a connection keeps the cached subscription', async () => {
  const { services, store } = await launchWithAccount('monthly');
  services.connectivity.setOnline(false);

  await services.fakeStore.changeOwnedKind('none');
  await flushPromises();

  expect(selectAccess(store.getState())).toBe('granted');
});

test('a lifetime purchase that the store lists without a connection is granted', async () => {
  const { services, store } = await launchWithAccount('none');
  services.connectivity.setOnline(false);

  await services.fakeStore.changeOwnedKind('lifetime');
  await flushPromises();

  expect(selectAccess(store.getState())).toBe('granted');
});

test('reconnecting confirms an overdue subscription', async () => {
  const { services, store } = await launchWithAccount('monthly');
  services.connectivity.setOnline(false);
  services.clock.advanceTime({ days: 8 });
  await store.dispatch(refreshEntitlement());
  expect(selectAccess(store.getState())).toBe('denied');

  services.connectivity.setOnline(true);
  await flushPromises();

  expect(selectAccess(store.getState())).toBe('granted');
});

test('a refund while the app is open ends premium', async () => {
  const { services, store } = await launchWithAccount('lifetime');

  await services.fakeStore.changeOwnedKind('none');
  await flushPromises();

  expect(selectAccess(store.getState())).toBe('denied');
});

test('a slow check does not overwrite a later purchase', async () => {
  const { services, store } = await launchWithAccount('none');
  let resolveSlowCheck;
  jest
    .spyOn(services.fakeStore, 'listPurchases')
    .mockReturnValueOnce(new Promise((resolve) => (resolveSlowCheck = resolve)));
  const slowCheck = store.dispatch(refreshEntitlement());

  await store.dispatch(purchaseProduct('lifetime'));
  resolveSlowCheck([]);
  await slowCheck;

  expect(selectAccess(store.getState())).toBe('granted');
});

test('the store decides when the cache is unreadable', async () => {
  const { services } = await launchWithAccount('monthly');
  services.storage.values.set(ENTITLEMENT_KEY, '{"schemaVersion":');

  expect(await relaunchAfter(services, { days: 1 })).toBe('granted');
});

test('premium is granted when the cache cannot be written', async () => {
  const services = await createTestServices({ scenario: null });
  await updateFakeStore(services.storage, { ownedKind: 'monthly' });
  services.storage.setItem.mockRejectedValue(new Error('disk full'));

  expect(selectAccess((await launchStore(services)).getState())).toBe('granted');
});
