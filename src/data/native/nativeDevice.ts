import { DateTime } from 'luxon';
import { PixelRatio } from 'react-native';
import { getLocales, getTimeZone, uses24HourClock, usesMetricSystem } from 'react-native-localize';
import type { Clock, Device } from '../services';

export const nativeClock: Clock = {
  getNow() {
    // Hermes caches the local zone, so after travel only the system knows the current one.
    const now = DateTime.now().setZone(getTimeZone());
    // Android can name a zone that Intl does not know, such as GMT+05:30.
    return now.isValid ? now : DateTime.now();
  },
};

export const nativeDevice: Device = {
  getPreferences: () => ({
    localeTags: getLocales().map((locale) => locale.languageTag),
    uses24HourClock: uses24HourClock(),
    usesMetricSystem: usesMetricSystem(),
    fontScale: PixelRatio.getFontScale(),
  }),
};
