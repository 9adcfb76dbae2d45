import type { EntitlementKind } from '../../src/data/entitlement/entitlement';
import { PRODUCT_IDS } from '../../src/data/native/createStoreEntitlements';
import type { Spec, StorePurchase } from '../../src/data/native/specs/NativeStoreBilling';
import type { KeyValueStorage } from '../../src/data/services';

export interface FakeStoreState {
  ownedKind: EntitlementKind;
  /** A purchase that this phone learns of only through a restore. */
  restorableKind: EntitlementKind;
  isTrialEligible: boolean;
  isFamilyShareable: boolean;
  isReachable: boolean;
  /** False leaves every request that needs the network pending. */
  isResponding: boolean;
  purchaseOutcome: 'purchased' | 'pending' | 'cancelled' | 'failed';
}

const newAccountState: FakeStoreState = {
  ownedKind: 'none',
  restorableKind: 'none',
  isTrialEligible: true,
  isFamilyShareable: true,
  isReachable: true,
  isResponding: true,
  purchaseOutcome: 'purchased',
};

export const FAKE_STORE_KEY = 'dev.store';

async function readState(storage: KeyValueStorage): Promise<FakeStoreState> {
  return { ...newAccountState, ...JSON.parse((await storage.getItem(FAKE_STORE_KEY)) ?? '{}') };
}

/** The account is kept in `storage`, so that a purchase survives a relaunch. */
export async function updateFakeStore(
  storage: KeyValueStorage,
  changes: Partial<FakeStoreState>,
): Promise<void> {
  await storage.setItem(
    FAKE_STORE_KEY,
    JSON.stringify({ ...(await readState(storage)), ...changes }),
  );
}

export interface FakeStore extends Spec {
  /** Simulates a renewal, approval or refund outside the app. */
  changeOwnedKind(ownedKind: EntitlementKind): Promise<void>;
}

function listOwnedPurchases({ ownedKind }: FakeStoreState): StorePurchase[] {
  if (ownedKind === 'none') return [];
  const productId = PRODUCT_IDS[ownedKind === 'lifetime' ? 'lifetime' : 'monthly'];
  return [{ productId, isPending: false, isVerified: true, isTrial: ownedKind === 'trial' }];
}

/** Stands in for the native billing module, so that the app's real adapter runs on top of it. */
export function createFakeStore(storage: KeyValueStorage): FakeStore {
  const listeners = new Set<(productId: string) => void>();

  async function readStateOnline(): Promise<FakeStoreState> {
    const state = await readState(storage);
    if (!state.isReachable) throw new Error('The fake store has isReachable=false.');
    return state.isResponding ? state : new Promise(() => {});
  }

  return {
    async listProducts(subscriptionId, oneTimeProductId) {
      const { isTrialEligible, isFamilyShareable } = await readStateOnline();
      const freeTrialPeriod = isTrialEligible ? 'P1W' : '';
      return [
        { productId: subscriptionId, displayPrice: '€1.99', freeTrialPeriod, isFamilyShareable },
        {
          productId: oneTimeProductId,
          displayPrice: '€14.99',
          freeTrialPeriod: '',
          isFamilyShareable,
        },
      ];
    },
    listPurchases: async () => listOwnedPurchases(await readState(storage)),
    async purchaseProduct(_productId, isSubscription) {
      const { purchaseOutcome, isTrialEligible } = await readStateOnline();
      if (purchaseOutcome === 'failed') throw new Error('The fake store declined the payment.');
      if (purchaseOutcome === 'purchased') {
        const subscriptionKind = isTrialEligible ? 'trial' : 'monthly';
        await updateFakeStore(storage, {
          ownedKind: isSubscription ? subscriptionKind : 'lifetime',
          isTrialEligible: false,
        });
      }
      return purchaseOutcome;
    },
    async syncPurchases() {
      const { restorableKind } = await readStateOnline();
      if (restorableKind !== 'none') await updateFakeStore(storage, { ownedKind: restorableKind });
      return true;
    },
    async openSubscriptionManagement() {
      await readStateOnline();
    },
    onPurchaseUpdated(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) } as unknown as ReturnType<
        Spec['onPurchaseUpdated']
      >;
    },
    async changeOwnedKind(ownedKind) {
      await updateFakeStore(storage, { ownedKind });
      listeners.forEach((listener) => listener(PRODUCT_IDS.monthly));
    },
  };
}
