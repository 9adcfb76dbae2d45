import { DateTime } from 'luxon';
import type { Clock, Device, LocationProvider } from '../../src/data/services';

const DEFAULT_FONT_SIZE = 16;

export const previewClock: Clock = { getNow: () => DateTime.now() };

export const previewDevice: Device = {
  getPreferences: () => ({
    localeTags: [...navigator.languages],
    uses24HourClock: !new Intl.DateTimeFormat(navigator.language, {
      hour: 'numeric',
    }).resolvedOptions().hour12,
    usesMetricSystem: !navigator.language.endsWith('-US'),
    // The browser's font size setting stands in for the phone's text size.
    fontScale: parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE,
  }),
};

export const previewLocation: LocationProvider = {
  getCoarsePosition: () =>
    new Promise((resolve, reject) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            latitude: coords.latitude,
            longitude: coords.longitude,
            accuracyMeters: coords.accuracy,
          }),
        reject,
      );
    }),
};
