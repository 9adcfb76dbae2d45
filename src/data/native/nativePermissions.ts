import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type { Permissions, PermissionStatus } from '../services';

const systemPermissions =
  Platform.OS === 'ios'
    ? { camera: PERMISSIONS.IOS.CAMERA, location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE }
    : { camera: PERMISSIONS.ANDROID.CAMERA, location: PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION };

/** The library's `denied` means "not granted, and may be requested". */
const statuses: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'denied',
  unavailable: 'denied',
};

export const nativePermissions: Permissions = {
  async checkPermission(kind) {
    const status =
      kind === 'notifications'
        ? (await checkNotifications()).status
        : await check(systemPermissions[kind]);
    return statuses[status];
  },
  async requestPermission(kind) {
    const status =
      kind === 'notifications'
        ? (await requestNotifications(['alert', 'sound'])).status
        : await request(systemPermissions[kind]);
    return statuses[status] === 'granted' ? 'granted' : 'denied';
  },
  openSettings: () => openSettings(),
};
