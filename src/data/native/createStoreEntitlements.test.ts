import {
  createStoreEntitlements,
  PRODUCT_IDS,
  STORE_TIMEOUT_MILLISECONDS,
} from './createStoreEntitlements';

const monthlyProduct = {
  productId: PRODUCT_IDS.monthly,
  displayPrice: '¥300',
  freeTrialPeriod: '',
  isFamilyShareable: false,
};

function createPurchase(kind, overrides = {}) {
  const defaults = { isPending: false, isVerified: true, isTrial: false };
  return { productId: PRODUCT_IDS[kind], ...defaults, ...overrides };
}

function createEntitlements({ purchases = [], ...overrides }) {
  return createStoreEntitlements({
    listProducts: async () => [monthlyProduct],
    listPurchases: async () => purchases,
    purchaseProduct: async () => 'purchased',
    syncPurchases: async () => true,
    ...overrides,
  });
}

const rejectOffline = () => Promise.reject(new Error('offline'));

test.each([
  ['no purchase', 'none', []],
  ['a subscription', 'monthly', [createPurchase('monthly')]],
  ['a subscription in its trial', 'trial', [createPurchase('monthly', { isTrial: true })]],
  ['both products', 'lifetime', [createPurchase('monthly'), createPurchase('lifetime')]],
  ['an unverified purchase', 'none', [createPurchase('lifetime', { isVerified: false })]],
  ['a pending purchase', 'none', [createPurchase('lifetime', { isPending: true })]],
  ['an unknown product', 'none', [createPurchase('lifetime', { productId: 'other' })]],
])('an account with %s has the kind %s', async (_description, expected, purchases) => {
  expect((await createEntitlements({ purchases }).getCurrentEntitlement()).kind).toBe(expected);
});

test.each([
  ['P1W', true],
  ['P7D', true],
  ['P3D', false],
  ['', false],
])('freeTrialPeriod "%s" gives hasFreeWeek %s', async (freeTrialPeriod, expected) => {
  const listProducts = async () => [{ ...monthlyProduct, freeTrialPeriod }];
  const [product] = await createEntitlements({ listProducts }).listProducts();
  expect(product.hasFreeWeek).toBe(expected);
});

test('an empty product list is a store error', async () => {
  const entitlements = createEntitlements({ listProducts: async () => [] });
  await expect(entitlements.listProducts()).rejects.toThrow('returned none');
});

test.each([
  ['an empty cache', []],
  ['a cached subscription', [createPurchase('monthly')]],
])('%s is no answer while the store is unreachable', async (_description, purchases) => {
  const entitlements = createEntitlements({ purchases, listProducts: rejectOffline });
  await expect(entitlements.getCurrentEntitlement()).rejects.toThrow('offline');
});

test('a cached lifetime purchase counts while the store is unreachable', async () => {
  const purchases = [createPurchase('lifetime')];
  const entitlements = createEntitlements({ purchases, listProducts: rejectOffline });
  expect((await entitlements.getCurrentEntitlement()).kind).toBe('lifetime');
});

test('a purchase that fails verification rejects', async () => {
  const purchases = [createPurchase('lifetime', { isVerified: false })];
  const purchase = createEntitlements({ purchases }).purchaseProduct('lifetime');
  await expect(purchase).rejects.toThrow('no verified purchase');
});

test('a purchase that awaits approval is pending although the store does not list it', async () => {
  const entitlements = createEntitlements({ purchaseProduct: async () => 'pending' });
  const expected = { kind: 'none', hasPendingPurchase: true };
  expect(await entitlements.purchaseProduct('monthly')).toEqual(expected);
});

test('cancelling the sign-in cancels the restore', async () => {
  const entitlements = createEntitlements({ syncPurchases: async () => false });
  expect(await entitlements.restorePurchases()).toBe('cancelled');
});

test('a check that the store never answers times out', async () => {
  jest.useFakeTimers();
  const entitlements = createEntitlements({ listPurchases: () => new Promise(() => {}) });
  const check = entitlements.getCurrentEntitlement();
  jest.advanceTimersByTime(STORE_TIMEOUT_MILLISECONDS);
  jest.useRealTimers();
  await expect(check).rejects.toThrow('did not respond');
});
