import { initializeI18n } from '../content/i18n/createI18n';
import { selectLocale } from '../content/i18n/languageSelectors';
import { loadCachedEntitlement } from '../entitlement/loadCachedEntitlement';
import { loadSettings } from '../settings/settingsThunks';
import type { AppThunk } from '../store';
import { appLaunched, appResumed, deviceRead } from './deviceSlice';

function readDevice(): AppThunk {
  return (dispatch, _getState, { services }) => {
    const now = services.clock.getNow();
    const preferences = services.device.getPreferences();
    dispatch(deviceRead({ ...preferences, today: now.toISODate(), timeZone: now.zoneName }));
  };
}

/** Loads only what the first screen needs. Features load the rest on `appLaunched`. */
export function launchApp(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { i18n }) => {
    dispatch(readDevice());
    await Promise.all([dispatch(loadSettings()), dispatch(loadCachedEntitlement())]);
    await initializeI18n(i18n, selectLocale(getState()));
    dispatch(appLaunched());
  };
}

export function resumeApp(): AppThunk {
  return (dispatch) => {
    dispatch(readDevice());
    dispatch(appResumed());
  };
}
