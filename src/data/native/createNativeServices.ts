import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import type { DataServices } from '../services';
import { createSightingsApi } from '../sightings/createSightingsApi';
import { createNativeBasemap } from './createNativeBasemap';
import { createNativeConnectivity } from './createNativeConnectivity';
import { createNotifeeReminders } from './createNotifeeReminders';
import { createStoreEntitlements } from './createStoreEntitlements';
import { loadTfliteModel } from './loadTfliteModel';
import { nativeClock, nativeDevice } from './nativeDevice';
import { nativeLocation } from './nativeLocation';
import { nativePermissions } from './nativePermissions';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativePhotoStorage } from './nativePhotoStorage';
import { nativeSharing } from './nativeSharing';
import NativeStoreBilling from './specs/NativeStoreBilling';

/** babel.config.js replaces it with the build setting of the same name. */
declare const BRACKEN_API_URL: string;

export function createNativeServices(): DataServices {
  return {
    basemap: createNativeBasemap(),
    classifier: { loadModel: loadTfliteModel },
    clock: nativeClock,
    connectivity: createNativeConnectivity(),
    device: nativeDevice,
    entitlements: createStoreEntitlements(NativeStoreBilling),
    links: { openUrl: (url) => Linking.openURL(url) },
    location: nativeLocation,
    permissions: nativePermissions,
    photoPicker: nativePhotoPicker,
    photoStorage: nativePhotoStorage,
    reminders: createNotifeeReminders(),
    sharing: nativeSharing,
    sightingsApi: createSightingsApi(BRACKEN_API_URL),
    storage: createAsyncStorage('bracken'),
  };
}
