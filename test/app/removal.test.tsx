import { fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../createTestServices';
import { press, relaunchApp, renderApp, resumeApp } from '../renderApp';

async function openScreen(name, options) {
  const services = await createTestServices(options);
  await renderApp(services);
  await press(name);
  return services;
}

async function chooseCountry(name) {
  await press(/^Advice for:/);
  await press(name, 'radio');
}

describe('the removal guide', () => {
  test('tells a British visitor to Australia to freeze the tick', async () => {
    await openScreen(/^Found a tick/, { timeZone: 'Australia/Sydney' });

    expect(
      screen.getByRole('heading', { name: 'Step 1: Freeze it where it is' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Grip it at the skin')).toBeNull();
  });

  test('warns against burning, oils and squeezing', async () => {
    await openScreen(/^Found a tick/);

    expect(screen.getAllByText(/^Don’t (burn it|cover it with oil|squeeze)/)).toHaveLength(3);
  });

  test('leads to the bite editor', async () => {
    await openScreen(/^Found a tick/);

    await press('Log this bite');

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  test('changes its steps with the country', async () => {
    await openScreen(/^Found a tick/);

    await chooseCountry('France');

    expect(screen.getByText('Hook it and turn')).toBeOnTheScreen();
  });

  test('finds a country without its accents', async () => {
    await openScreen(/^Found a tick/);
    await press(/^Advice for:/);

    fireEvent.changeText(screen.getByLabelText('Search countries'), ' TURK');

    const labels = screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(['Türkiye', 'Another country']);
  });
});

describe('the warning signs', () => {
  test('dial the ambulance number of the country that the user is in', async () => {
    const services = await openScreen(/^Warning signs/, { timeZone: 'Europe/Oslo' });

    await press('Call 113');

    expect(services.links.openUrl).toHaveBeenCalledWith('tel:113');
  });

  test('show no number in an uncovered country', async () => {
    await openScreen(/^Warning signs/, { timeZone: 'Asia/Bangkok' });

    expect(screen.getByText('Call your local emergency number')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
  });

  test('say what to dial when the device cannot call', async () => {
    const services = await openScreen(/^Warning signs/);
    services.links.openUrl.mockRejectedValue(new Error('No app handles the URL.'));

    await press('Call 999');

    expect(screen.getByText(/Dial 999 on a phone/)).toBeOnTheScreen();
  });

  test('drop a chosen country when the time zone changes', async () => {
    const services = await openScreen(/^Warning signs/);
    await chooseCountry('France');

    services.clock.setTimeZone('Asia/Seoul');
    await resumeApp();

    expect(screen.getByRole('button', { name: 'Call 119' })).toBeOnTheScreen();
  });

  test('drop a chosen country at the next launch', async () => {
    const services = await openScreen(/^Warning signs/);
    await chooseCountry('France');

    await relaunchApp(services);
    await press(/^Warning signs/);

    expect(screen.getByRole('button', { name: 'Call 999' })).toBeOnTheScreen();
  });
});
