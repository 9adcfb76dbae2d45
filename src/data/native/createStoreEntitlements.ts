import { Duration } from 'luxon';
import type { EventSubscription } from 'react-native';
import type { EntitlementKind } from '../entitlement/entitlement';
import type { Entitlements, Product, ProductKind, StoreAccount } from '../entitlement/entitlements';
import type { Spec, StorePurchase } from './specs/NativeStoreBilling';

/** The same identifiers are registered in App Store Connect and in Play Console. */
export const PRODUCT_IDS: Record<ProductKind, string> = {
  monthly: 'app.bracken.premium.monthly',
  lifetime: 'app.bracken.premium.lifetime',
};

export const STORE_TIMEOUT_MILLISECONDS = 10_000;

const productKinds: ProductKind[] = ['monthly', 'lifetime'];

function getEntitlementKind(purchases: StorePurchase[]): EntitlementKind {
  const paidPurchases = purchases.filter(({ isVerified, isPending }) => isVerified && !isPending);
  if (paidPurchases.some(({ productId }) => productId === PRODUCT_IDS.lifetime)) return 'lifetime';
  const subscription = paidPurchases.find(({ productId }) => productId === PRODUCT_IDS.monthly);
  if (!subscription) return 'none';
  return subscription.isTrial ? 'trial' : 'monthly';
}

function rejectOnTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`The store did not respond in ${STORE_TIMEOUT_MILLISECONDS} ms.`)),
      STORE_TIMEOUT_MILLISECONDS,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Implements `Entitlements` on the native module, which reports facts and decides nothing. */
export function createStoreEntitlements(billing: Spec): Entitlements {
  let updateSubscription: EventSubscription | undefined;

  async function listProducts(): Promise<Product[]> {
    const storeProducts = await rejectOnTimeout(
      billing.listProducts(PRODUCT_IDS.monthly, PRODUCT_IDS.lifetime),
    );
    const products = productKinds.flatMap((kind) => {
      const product = storeProducts.find(({ productId }) => productId === PRODUCT_IDS[kind]);
      if (!product) return [];
      const { displayPrice, freeTrialPeriod, isFamilyShareable } = product;
      const hasFreeWeek = Duration.fromISO(freeTrialPeriod).as('days') === 7;
      return { kind, displayPrice, hasFreeWeek, isFamilyShareable };
    });
    if (products.length === 0) {
      throw new Error(`The store returned none of ${Object.values(PRODUCT_IDS).join(', ')}.`);
    }
    return products;
  }

  async function readAccount(): Promise<StoreAccount> {
    const purchases = await rejectOnTimeout(billing.listPurchases());
    return {
      kind: getEntitlementKind(purchases),
      hasPendingPurchase: purchases.some(({ isPending }) => isPending),
    };
  }

  async function getCurrentEntitlement(): Promise<StoreAccount> {
    const account = await readAccount();
    // Offline, both stores answer from a cache that can lack a renewal or an expiry. A product
    // request rejects in that case, so the cached answer does not count as a check.
    if (account.kind !== 'lifetime') await listProducts();
    return account;
  }

  return {
    listProducts,
    getCurrentEntitlement,
    async purchaseProduct(kind) {
      const outcome = await billing.purchaseProduct(PRODUCT_IDS[kind], kind === 'monthly');
      if (outcome === 'cancelled') return 'cancelled';
      const account = await readAccount();
      if (outcome === 'pending') return { ...account, hasPendingPurchase: true };
      if (account.kind === 'none' && !account.hasPendingPurchase) {
        throw new Error(`The store lists no verified purchase of ${PRODUCT_IDS[kind]}.`);
      }
      return account;
    },
    async restorePurchases() {
      return (await billing.syncPurchases()) ? getCurrentEntitlement() : 'cancelled';
    },
    openSubscriptionManagement: () => billing.openSubscriptionManagement(PRODUCT_IDS.monthly),
    addUpdateListener(listener) {
      updateSubscription?.remove();
      updateSubscription = billing.onPurchaseUpdated(listener);
    },
  };
}
