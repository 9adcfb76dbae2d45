import type { DataServices } from '../../src/data/services';
import { defaultSettings, SETTINGS_KEY } from '../../src/data/settings/settingsRecord';

/** Past the first launch, with premium and an empty bite log. */
export async function prepareScenario({ storage }: DataServices): Promise<void> {
  const settings = { ...defaultSettings, hasAcceptedDisclaimer: true };
  await storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
