import { createI18n } from '../src/data/content/i18n/createI18n';
import { launchApp } from '../src/data/device/lifecycle';
import { createAppStore } from '../src/data/store';

/** Resolves after every pending promise callback has run. */
export function flushPromises() {
  return new Promise(jest.requireActual('node:timers').setImmediate);
}

/** Launches the data layer without screens. */
export async function launchStore(services) {
  const store = createAppStore({ services, i18n: createI18n() });
  await store.dispatch(launchApp());
  await flushPromises();
  return store;
}
