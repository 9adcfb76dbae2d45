import type { EntitlementKind } from './entitlement';

export type ProductKind = 'monthly' | 'lifetime';

export interface Product {
  kind: ProductKind;
  /** Formatted by the store, in the account's currency. */
  displayPrice: string;
  /** This account is eligible for the one-week trial. */
  hasFreeWeek: boolean;
  isFamilyShareable: boolean;
}

export interface StoreAccount {
  kind: EntitlementKind;
  hasPendingPurchase: boolean;
}

/** The app stores' billing. Every method rejects on a store error. */
export interface Entitlements {
  listProducts(): Promise<Product[]>;
  purchaseProduct(kind: ProductKind): Promise<StoreAccount | 'cancelled'>;
  restorePurchases(): Promise<StoreAccount | 'cancelled'>;
  getCurrentEntitlement(): Promise<StoreAccount>;
  openSubscriptionManagement(): Promise<void>;
  /**
   * Calls `listener` on a renewal, approval, refund or purchase outside the app. Replaces the
   * previous listener.
   */
  addUpdateListener(listener: () => void): void;
}
