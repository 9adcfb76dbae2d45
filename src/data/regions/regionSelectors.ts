import { createSelector } from '@reduxjs/toolkit';
import { selectLocaleTags, selectTimeZone } from '../device/deviceSlice';
import { selectSettings } from '../settings/settingsSlice';
import { selectCountryChoice } from './regionSlice';
import { resolveCurrentCountry, resolveRegion } from './resolveRegion';

const selectDeviceLocale = createSelector(
  [selectLocaleTags, selectTimeZone],
  (localeTags, timeZone) => ({ localeTags, timeZone }),
);

export const selectRegionId = createSelector([selectSettings, selectDeviceLocale], resolveRegion);

/** The country that the user is in, or null for one that the guide does not cover. */
export const selectCurrentCountry = createSelector(
  [selectSettings, selectDeviceLocale, selectCountryChoice],
  (settings, locale, choice) =>
    choice?.timeZone === locale.timeZone ? choice.country : resolveCurrentCountry(settings, locale),
);
