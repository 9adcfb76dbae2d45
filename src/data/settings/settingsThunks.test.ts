import { createTestServices } from '../../../test/createTestServices';
import { launchStore } from '../../../test/launchStore';
import { acceptDisclaimer } from './acceptDisclaimer';
import { selectSettings } from './settingsSlice';
import { updateSettings } from './settingsThunks';

test('an acceptance that could not be stored survives the next change of a setting', async () => {
  const services = await createTestServices({ scenario: null });
  const store = await launchStore(services);
  services.storage.setItem.mockRejectedValueOnce(new Error('disk full'));
  await store.dispatch(acceptDisclaimer());

  await store.dispatch(updateSettings({ reminderHour: 8 }));

  expect(selectSettings(store.getState()).hasAcceptedDisclaimer).toBe(true);
});
