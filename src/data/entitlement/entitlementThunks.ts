import { selectIsOnline } from '../sightings/sightingsSlice';
import type { AppThunk } from '../store';
import { createEntitlement, isEntitled, observeClock, type Entitlement } from './entitlement';
import { entitlementRecord } from './entitlementRecord';
import type { ProductKind, StoreAccount } from './entitlements';
import {
  checkStarted,
  entitlementChanged,
  productsChanged,
  selectProducts,
  storeAnswered,
} from './entitlementSlice';

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'purchaseFailed';
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'restoreCancelled' | 'restoreFailed';

function applyEntitlement(entitlement: Entitlement | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const now = services.clock.getNow();
    const cached = entitlement && observeClock(entitlement, now);
    const access = cached && isEntitled(cached, now) ? 'granted' : 'denied';
    dispatch(entitlementChanged({ cached, access }));
    if (!cached) return;
    // The store holds the purchase, so a failed write costs only the cache until the next check.
    await dispatch(
      entitlementRecord.update((record) => ({ ...record, entitlement: cached })),
    ).catch(() => undefined);
  };
}

function applyAccount(account: StoreAccount): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services }) => {
    dispatch(storeAnswered(account));
    return dispatch(applyEntitlement(createEntitlement(account.kind, services.clock.getNow())));
  };
}

/** Asks the store. Offline or on a store error the cached value stays, subject to the grace period. */
export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    dispatch(checkStarted());
    const { revision } = getState().entitlement;
    const account = await services.entitlements.getCurrentEntitlement().catch(() => null);
    const state = getState().entitlement;
    if (state.revision !== revision) return;
    // Offline, the store answers from its own cache, which is reliable only for a lifetime purchase.
    const isConfirmed = account && (account.kind === 'lifetime' || selectIsOnline(getState()));
    await dispatch(isConfirmed ? applyAccount(account) : applyEntitlement(state.cached));
  };
}

export function loadProducts(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (selectProducts(getState()) === 'unavailable') dispatch(productsChanged('loading'));
    const products = await services.entitlements.listProducts().catch(() => null);
    dispatch(productsChanged(products ?? 'unavailable'));
  };
}

export function purchaseProduct(kind: ProductKind): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { services }) => {
    const account = await services.entitlements.purchaseProduct(kind).catch(() => null);
    if (!account) return 'purchaseFailed';
    if (account === 'cancelled') return 'cancelled';
    await dispatch(applyAccount(account));
    return account.kind === 'none' ? 'pending' : 'purchased';
  };
}

export function restorePurchases(): AppThunk<Promise<RestoreOutcome>> {
  return async (dispatch, _getState, { services }) => {
    const account = await services.entitlements.restorePurchases().catch(() => null);
    if (!account) return 'restoreFailed';
    if (account === 'cancelled') return 'restoreCancelled';
    await dispatch(applyAccount(account));
    return account.kind === 'none' ? 'nothingToRestore' : 'restored';
  };
}
