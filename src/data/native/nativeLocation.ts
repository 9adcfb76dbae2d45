import Geolocation from 'react-native-geolocation-service';
import { POSITION_TIMEOUT_MS } from '../device/requestPosition';
import type { LocationProvider } from '../services';

const MAXIMUM_AGE_MS = 5 * 60_000;

export const nativeLocation: LocationProvider = {
  getCoarsePosition: () =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            latitude: coords.latitude,
            longitude: coords.longitude,
            accuracyMeters: coords.accuracy,
          }),
        (error) => reject(new Error(`Location error ${error.code}: ${error.message}`)),
        {
          accuracy: { android: 'balanced', ios: 'kilometer' },
          timeout: POSITION_TIMEOUT_MS,
          maximumAge: MAXIMUM_AGE_MS,
          // Uses Android's own LocationManager in place of Google Play services.
          forceLocationManager: true,
        },
      );
    }),
};
