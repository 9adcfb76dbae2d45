import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import { createTestServices } from '../createTestServices';
import { advanceTimers, openTab, press, renderApp } from '../renderApp';

const queryBackButton = () => screen.queryByRole('button', { name: 'Back' });

beforeEach(async () => {
  await renderApp(await createTestServices());
  await press('Settings');
});

test('Back returns to the previous screen', async () => {
  await press('Back');

  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('a tab keeps its stack while another tab is in front', async () => {
  await openTab('Diseases');
  await openTab('Guide');

  expect(queryBackButton()).toBeOnTheScreen();
});

test('a second press on a tab returns to its first screen', async () => {
  await openTab('Guide');

  expect(queryBackButton()).not.toBeOnTheScreen();
});

test('the native back swipe removes the top screen', async () => {
  const topScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);

  await act(async () => fireEvent(topScreen, 'dismissed', { nativeEvent: { dismissCount: 1 } }));
  await advanceTimers();

  expect(queryBackButton()).not.toBeOnTheScreen();
});
