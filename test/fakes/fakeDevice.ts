import { DateTime } from 'luxon';

export function createFakeClock(localTime, timeZone) {
  let now = DateTime.fromISO(localTime, { zone: timeZone });
  return {
    getNow: () => now,
    /** Sets the wall-clock time in the current zone. */
    setTime: (isoTime) => (now = DateTime.fromISO(isoTime, { zone: now.zone })),
    setTimeZone: (zone) => (now = now.setZone(zone)),
    advanceTime: (duration) => (now = now.plus(duration)),
  };
}

export function createFakeStorage() {
  const values = new Map();
  return {
    values,
    getItem: jest.fn(async (key) => values.get(key) ?? null),
    getMany: jest.fn(async (keys) =>
      Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    ),
    getAllKeys: jest.fn(async () => [...values.keys()]),
    setItem: jest.fn(async (key, value) => void values.set(key, value)),
    removeItem: jest.fn(async (key) => void values.delete(key)),
  };
}

/** A requestable permission is granted on request. Set `statuses[kind] = 'denied'` to refuse it. */
export function createFakePermissions() {
  const statuses = { camera: 'requestable', location: 'requestable', notifications: 'requestable' };
  return {
    statuses,
    checkPermission: jest.fn(async (kind) => statuses[kind]),
    requestPermission: jest.fn(async (kind) => {
      if (statuses[kind] === 'requestable') statuses[kind] = 'granted';
      return statuses[kind];
    }),
    openSettings: jest.fn(async () => {}),
  };
}

export function createFakeDevice(locale) {
  const preferences = {
    localeTags: [locale],
    uses24HourClock: true,
    usesMetricSystem: true,
    fontScale: 1,
  };
  return { preferences, getPreferences: () => ({ ...preferences }) };
}

/** The device is in Freiburg. */
export function createFakeLocation() {
  const position = { latitude: 47.9959, longitude: 7.85222, accuracyMeters: 2000 };
  return { getCoarsePosition: jest.fn(async () => position) };
}
