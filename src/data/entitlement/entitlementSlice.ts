import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Entitlement } from './entitlement';
import type { Product } from './entitlements';

/** `undecided` lasts from launch to the first store check, unless the cache already decides. */
export type Access = 'granted' | 'denied' | 'undecided';

interface EntitlementState {
  access: Access;
  /** Null until the store has answered once on this phone. */
  cached: Entitlement | null;
  hasPendingPurchase: boolean;
  /** Increases with each check and each answer, so that a slow check cannot overwrite a later one. */
  revision: number;
  products: Product[] | 'loading' | 'unavailable';
}

const initialState: EntitlementState = {
  access: 'undecided',
  cached: null,
  hasPendingPurchase: false,
  revision: 0,
  products: 'loading',
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementChanged(
      state,
      { payload }: PayloadAction<Pick<EntitlementState, 'access' | 'cached'>>,
    ) {
      Object.assign(state, payload);
    },
    checkStarted(state) {
      state.revision += 1;
    },
    storeAnswered(state, { payload }: PayloadAction<{ hasPendingPurchase: boolean }>) {
      state.hasPendingPurchase = payload.hasPendingPurchase;
      state.revision += 1;
    },
    productsChanged(state, { payload }: PayloadAction<EntitlementState['products']>) {
      state.products = payload;
    },
  },
  selectors: {
    selectAccess: (state) => state.access,
    selectEntitlementKind: (state) => state.cached?.kind ?? 'none',
    /** A subscription was active at the last check, which is older than the grace period. */
    selectIsCheckOverdue: (state) => state.access === 'denied' && state.cached?.active === true,
    selectHasPendingPurchase: (state) => state.hasPendingPurchase,
    selectProducts: (state) => state.products,
  },
});

export const { checkStarted, entitlementChanged, productsChanged, storeAnswered } =
  entitlementSlice.actions;
export const {
  selectAccess,
  selectEntitlementKind,
  selectHasPendingPurchase,
  selectIsCheckOverdue,
  selectProducts,
} = entitlementSlice.selectors;
