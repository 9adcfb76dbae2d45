import type { DataServices } from '../../src/data/services';
import { SETTINGS_KEY } from '../../src/data/settings/settingsRecord';
import { setPreviewPermission } from '../services/previewPermissions';
import { prepareScenario as prepareEntitled } from './entitled';

/** The automatic region, without the location permission. */
export async function prepareScenario(services: DataServices): Promise<void> {
  await prepareEntitled(services);
  const settings = JSON.parse((await services.storage.getItem(SETTINGS_KEY)) ?? '{}');
  await services.storage.setItem(SETTINGS_KEY, JSON.stringify({ ...settings, regionMode: 'auto' }));
  setPreviewPermission('location', 'denied');
}
