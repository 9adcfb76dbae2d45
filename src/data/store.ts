import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { i18n } from 'i18next';
import { addBiteListeners } from './bites/biteListeners';
import { bitesSlice } from './bites/bitesSlice';
import { deviceSlice } from './device/deviceSlice';
import { addEntitlementListeners } from './entitlement/entitlementListeners';
import { entitlementSlice } from './entitlement/entitlementSlice';
import { regionSlice } from './regions/regionSlice';
import type { DataServices } from './services';
import { addSettingsListeners } from './settings/settingsListeners';
import { settingsSlice } from './settings/settingsSlice';
import { addSightingListeners } from './sightings/sightingListeners';
import { sightingsSlice } from './sightings/sightingsSlice';
import { storageSlice } from './storage/storageSlice';
import { addSummaryListeners } from './summary/summaryListeners';

const rootReducer = combineSlices(
  bitesSlice,
  deviceSlice,
  entitlementSlice,
  regionSlice,
  settingsSlice,
  sightingsSlice,
  storageSlice,
);

/** The third argument of every thunk, and `extra` in every listener. */
export interface ThunkDependencies {
  services: DataServices;
  i18n: i18n;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type StartListening = TypedStartListening<RootState, AppDispatch, ThunkDependencies>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(dependencies: ThunkDependencies): AppStore {
  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkDependencies>({
    extra: dependencies,
  });
  addBiteListeners(listeners.startListening);
  addEntitlementListeners(listeners.startListening);
  addSettingsListeners(listeners.startListening);
  addSightingListeners(listeners.startListening);
  addSummaryListeners(listeners.startListening);

  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      // Both checks walk every bite and map cell on each action. Immer already freezes the state.
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}
