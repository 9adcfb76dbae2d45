import { isAnyOf } from '@reduxjs/toolkit';
import { selectLocale } from '../content/i18n/languageSelectors';
import { appLaunched, appResumed } from '../device/deviceSlice';
import { locateRegion } from '../regions/regionThunks';
import type { StartListening } from '../store';

export function addSettingsListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      state.device.isLaunched && selectLocale(state) !== selectLocale(previousState),
    effect: async (_action, { delay, extra, getState }) => {
      // A loaded language renders every screen at once, which must not hold up the picker's frame.
      await delay(0);
      await extra.i18n.changeLanguage(selectLocale(getState()));
    },
  });

  startListening({
    matcher: isAnyOf(appLaunched, appResumed),
    effect: (_action, { dispatch }) => dispatch(locateRegion({ canPrompt: false })),
  });
}
