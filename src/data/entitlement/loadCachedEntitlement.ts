import type { AppThunk } from '../store';
import { isEntitled } from './entitlement';
import { entitlementRecord } from './entitlementRecord';
import { entitlementChanged } from './entitlementSlice';

export function loadCachedEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const { entitlement: cached } = await dispatch(entitlementRecord.load());
    if (!cached) return;
    if (isEntitled(cached, services.clock.getNow())) {
      dispatch(entitlementChanged({ cached, access: 'granted' }));
    } else {
      // A subscriber who has not opened the app for a week waits for the store, not at the paywall.
      dispatch(entitlementChanged({ cached, access: cached.active ? 'undecided' : 'denied' }));
    }
  };
}
