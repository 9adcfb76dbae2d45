import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type StoreProduct = {
  productId: string;
  /** The recurring or one-time price, formatted by the store in the account's currency. */
  displayPrice: string;
  /** ISO 8601 duration of the free trial that this account is eligible for; empty if none. */
  freeTrialPeriod: string;
  isFamilyShareable: boolean;
};

export type StorePurchase = {
  productId: string;
  /** Payment or approval is outstanding. Always false on iOS, which lists no pending purchases. */
  isPending: boolean;
  /** The store's signature on the purchase is valid. */
  isVerified: boolean;
  /** Always false on Android, where the phase of a subscription is known only to a server. */
  isTrial: boolean;
};

export interface Spec extends TurboModule {
  /** Rejects if the store is unreachable. Omits identifiers that the store does not know. */
  listProducts(subscriptionId: string, oneTimeProductId: string): Promise<StoreProduct[]>;
  /** Lists unexpired, unrefunded purchases from the store's on-device cache. */
  listPurchases(): Promise<StorePurchase[]>;
  /** Resolves with "purchased", "pending" or "cancelled". Rejects on any other result. */
  purchaseProduct(productId: string, isSubscription: boolean): Promise<string>;
  /** Updates the store's on-device cache. Resolves with false if the user cancels the sign-in. */
  syncPurchases(): Promise<boolean>;
  openSubscriptionManagement(subscriptionId: string): Promise<void>;
  /** Emits the product identifier on a renewal, approval, refund or purchase outside the app. */
  readonly onPurchaseUpdated: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
