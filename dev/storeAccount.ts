import { createEntitlement, type EntitlementKind } from '../src/data/entitlement/entitlement';
import { ENTITLEMENT_KEY } from '../src/data/entitlement/entitlementRecord';
import type { DataServices } from '../src/data/services';
import { defaultSettings, SETTINGS_KEY } from '../src/data/settings/settingsRecord';
import { updateFakeStore, type FakeStoreState } from './services/createFakeStore';

/** Skips the welcome screen and sets the fake store's account. */
export async function prepareStoreAccount(
  { storage }: DataServices,
  storeState: Partial<FakeStoreState>,
): Promise<void> {
  const settings = { ...defaultSettings, hasAcceptedDisclaimer: true };
  await storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
  await updateFakeStore(storage, storeState);
}

export async function cacheEntitlement(
  { storage, clock }: DataServices,
  kind: EntitlementKind,
  ageInDays = 0,
): Promise<void> {
  const entitlement = createEntitlement(kind, clock.getNow().minus({ days: ageInDays }));
  await storage.setItem(ENTITLEMENT_KEY, JSON.stringify({ schemaVersion: 1, entitlement }));
}
