import type { KeyValueStorage } from '../../src/data/services';

/** Keeps the app's keys apart from those that the stand-ins keep for themselves. */
const PREFIX = 'bracken/';

export const previewStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(PREFIX + key),
  getMany: async (keys) =>
    Object.fromEntries(keys.map((key) => [key, localStorage.getItem(PREFIX + key)])),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(PREFIX))
      .map((key) => key.slice(PREFIX.length)),
  setItem: async (key, value) => localStorage.setItem(PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(PREFIX + key),
};
