import { screen } from '@testing-library/react-native';
import { prepareScenario as prepareExpiredTrial } from '../../dev/scenarios/expired-trial';
import { createTestServices } from '../createTestServices';
import { preloadShippedModel } from '../identifyTab';
import { openTab, press, renderApp } from '../renderApp';

const tabNames = ['Guide', 'Diseases', 'Map', 'Bites', 'Identify'];

beforeAll(preloadShippedModel);

test('Trial expiry', async () => {
  await renderApp(await createTestServices({ scenario: prepareExpiredTrial }));
  for (const tabName of tabNames) {
    await openTab(tabName);
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  }

  await press('Restore purchases');
  await press('Done');

  for (const tabName of tabNames) {
    await openTab(tabName);
    expect(screen.queryAllByRole('button', { name: 'Subscribe' })).toHaveLength(0);
  }
  await openTab('Guide');
  await press('Settings');
  expect(screen.getByText('Lifetime access')).toBeOnTheScreen();
});
