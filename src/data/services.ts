import type { DateTime } from 'luxon';
import type { Entitlements } from './entitlement/entitlements';
import type { Classifier } from './identification/classifier';
import type { PhotoPicker, PhotoStorage } from './photos/photoServices';
import type { Reminders } from './reminders/reminders';
import type { Basemap, Connectivity, SightingsApi } from './sightings/sightingServices';
import type { Sharing } from './summary/sharing';

export interface Clock {
  /** Returns the current time in the device's current time zone. */
  getNow(): DateTime<true>;
}

export interface DevicePreferences {
  /** Locale tags in order of preference, as the system spells them. */
  localeTags: string[];
  uses24HourClock: boolean;
  usesMetricSystem: boolean;
  fontScale: number;
}

export interface Device {
  getPreferences(): DevicePreferences;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  getAllKeys(): Promise<string[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type PermissionKind = 'camera' | 'location' | 'notifications';

/** `requestable` can still show the system prompt. `denied` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';

export interface Permissions {
  checkPermission(kind: PermissionKind): Promise<PermissionStatus>;
  requestPermission(kind: PermissionKind): Promise<'granted' | 'denied'>;
  openSettings(): Promise<void>;
}

export interface Position {
  latitude: number;
  longitude: number;
  accuracyMeters: number;
}

export interface LocationProvider {
  /** Needs the location permission, and may never settle. Call it through `requestPosition`. */
  getCoarsePosition(): Promise<Position>;
}

export interface Links {
  /** Opens an https: or tel: URL in another app. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
}

/** Everything outside JavaScript that the data layer uses. An entry point supplies it. */
export interface DataServices {
  clock: Clock;
  device: Device;
  storage: KeyValueStorage;
  permissions: Permissions;
  location: LocationProvider;
  links: Links;
  photoPicker: PhotoPicker;
  photoStorage: PhotoStorage;
  reminders: Reminders;
  sharing: Sharing;
  entitlements: Entitlements;
  classifier: Classifier;
  sightingsApi: SightingsApi;
  connectivity: Connectivity;
  basemap: Basemap;
}
