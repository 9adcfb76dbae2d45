import { isAnyOf } from '@reduxjs/toolkit';
import { appLaunched, appResumed } from '../device/deviceSlice';
import { connectivityChanged, selectIsOnline } from '../sightings/sightingsSlice';
import type { StartListening } from '../store';
import { selectProducts } from './entitlementSlice';
import { loadProducts, refreshEntitlement } from './entitlementThunks';

export function addEntitlementListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appLaunched,
    effect: (_action, { dispatch, extra }) => {
      extra.services.entitlements.addUpdateListener(() => void dispatch(refreshEntitlement()));
    },
  });
  startListening({
    predicate: (action, _state, previousState) =>
      isAnyOf(appLaunched, appResumed)(action) ||
      (connectivityChanged.match(action) && action.payload && !selectIsOnline(previousState)),
    effect: async (_action, { dispatch, getState }) => {
      if (selectProducts(getState()) === 'unavailable') void dispatch(loadProducts());
      await dispatch(refreshEntitlement());
    },
  });
}
