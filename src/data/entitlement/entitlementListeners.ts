import { isAnyOf } from '@reduxjs/toolkit';
import { appLaunched, appResumed } from '../device/deviceSlice';
import type { StartListening } from '../store';
import { refreshEntitlement } from './entitlementThunks';

export function addEntitlementListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appLaunched,
    effect: (_action, { dispatch, extra }) => {
      extra.services.entitlements.addUpdateListener(() => void dispatch(refreshEntitlement()));
    },
  });
  startListening({
    matcher: isAnyOf(appLaunched, appResumed),
    effect: (_action, { dispatch }) => dispatch(refreshEntitlement()),
  });
}
