import { screen } from '@testing-library/react-native';
import { createTestServices } from '../createTestServices';
import { press, renderApp } from '../renderApp';

let isStackBroken;

beforeEach(async () => {
  // React logs every error that a boundary catches.
  console.error = jest.fn();
  isStackBroken = true;
  const services = await createTestServices();
  const StackView = (props) => {
    if (isStackBroken) throw new Error('Render failure');
    return <services.StackView {...props} />;
  };
  await renderApp({ ...services, StackView });
});

test('a render error shows the crash screen', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('restarting after a render error opens the Guide', async () => {
  isStackBroken = false;

  await press('Restart Bracken');

  expect(screen.getByRole('button', { name: 'Guide' })).toBeSelected();
});
