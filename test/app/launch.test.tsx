import { screen } from '@testing-library/react-native';
import { createTestServices } from '../createTestServices';
import { openTab, renderApp } from '../renderApp';

test('the app opens on the Guide tab', async () => {
  await renderApp(await createTestServices());

  expect(screen.getByRole('button', { name: 'Guide' })).toBeSelected();
});

test('pressing a tab selects it', async () => {
  await renderApp(await createTestServices());

  await openTab('Bites');

  expect(screen.getByRole('button', { name: 'Bites' })).toBeSelected();
});
