import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import type { DataServices } from '../services';
import { createNativeBiteServices } from './createNativeBiteServices';
import { createNativeEntitlementServices } from './createNativeEntitlementServices';
import { createNativeIdentificationServices } from './createNativeIdentificationServices';
import { createNativeSightingServices } from './createNativeSightingServices';
import { createNativeSummaryServices } from './createNativeSummaryServices';
import { nativeClock, nativeDevice } from './nativeDevice';
import { nativeLocation } from './nativeLocation';
import { nativePermissions } from './nativePermissions';

export function createNativeServices(): DataServices {
  return {
    clock: nativeClock,
    device: nativeDevice,
    storage: createAsyncStorage('bracken'),
    permissions: nativePermissions,
    location: nativeLocation,
    links: { openUrl: (url) => Linking.openURL(url) },
    ...createNativeBiteServices(),
    ...createNativeEntitlementServices(),
    ...createNativeIdentificationServices(),
    ...createNativeSightingServices(),
    ...createNativeSummaryServices(),
  };
}
