import { screen } from '@testing-library/react-native';
import { createI18n, initializeI18n } from '../../src/data/content/i18n/createI18n';
import { POSITION_TIMEOUT_MS } from '../../src/data/device/requestPosition';
import { createTestServices } from '../createTestServices';
import { advanceTimers, press, relaunchApp, renderApp, resumeApp } from '../renderApp';

const bangkok = { latitude: 13.75, longitude: 100.5, accuracyMeters: 2000 };
const stockholm = { latitude: 59.33, longitude: 18.07, accuracyMeters: 2000 };

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function chooseRegion(name) {
  await press(/^Region:/);
  await press(name, 'radio');
}

function expectRegion(name) {
  expect(screen.getByRole('button', { name: `Region: ${name}. Change` })).toBeOnTheScreen();
}

describe('a manual region', () => {
  test('is kept across a relaunch', async () => {
    await renderApp(services);

    await chooseRegion('Australia');
    await relaunchApp(services);

    expectRegion('Australia');
  });

  test('never uses the location', async () => {
    services.permissions.statuses.location = 'granted';

    await renderApp(services);
    await resumeApp();

    expect(services.location.getCoarsePosition).not.toHaveBeenCalled();
  });

  test('that cannot be saved shows an error and stays unselected', async () => {
    await renderApp(services);
    services.storage.setItem.mockRejectedValue(new Error('The disk is full.'));

    await chooseRegion('Australia');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Australia' })).not.toBeChecked();
  });
});

describe('the automatic region', () => {
  test('follows the position', async () => {
    await renderApp(services);

    await chooseRegion(/^Automatic/);

    expectRegion('German-speaking countries');
  });

  test('stores no coordinates', async () => {
    await renderApp(services);

    await chooseRegion(/^Automatic/);

    expect([...services.storage.values.values()].join()).not.toMatch(/47\.9|7\.85/);
  });

  test('is updated on resume', async () => {
    await renderApp(services);
    await chooseRegion(/^Automatic/);

    services.location.getCoarsePosition.mockResolvedValue(stockholm);
    await resumeApp();

    expectRegion('Nordic countries');
  });

  test('shows no permission prompt at launch', async () => {
    await renderApp(services);
    await chooseRegion(/^Automatic/);
    services.permissions.statuses.location = 'requestable';
    services.permissions.requestPermission.mockClear();

    await relaunchApp(services);

    expect(services.permissions.requestPermission).not.toHaveBeenCalled();
  });

  test('recovers when the permission is granted in the system settings', async () => {
    services.permissions.statuses.location = 'denied';
    await renderApp(services);
    await chooseRegion(/^Automatic/);

    services.permissions.statuses.location = 'granted';
    await resumeApp();

    expectRegion('German-speaking countries');
    expect(screen.queryByText(/^Location is off/)).toBeNull();
  });

  test('times out with a notice when no position arrives', async () => {
    services.location.getCoarsePosition.mockReturnValue(new Promise(() => {}));
    await renderApp(services);
    await chooseRegion(/^Automatic/);
    expect(screen.getByText('Finding your region…')).toBeOnTheScreen();

    await advanceTimers(POSITION_TIMEOUT_MS);

    expectRegion('Britain and Ireland');
    expect(screen.getByText(/^Your location could not be found/)).toBeOnTheScreen();
    expect(services.server.fetch).not.toHaveBeenCalled();
  });

  test('keeps the last region, with a notice, when an update fails', async () => {
    await renderApp(services);
    await chooseRegion(/^Automatic/);

    services.location.getCoarsePosition.mockRejectedValue(new Error('No provider.'));
    await resumeApp();

    expectRegion('German-speaking countries');
    expect(screen.getByText(/^Your location could not be updated/)).toBeOnTheScreen();
  });

  test('falls back to the locale, with a notice, in an uncovered country', async () => {
    services.location.getCoarsePosition.mockResolvedValue(bangkok);
    await renderApp(services);

    await chooseRegion(/^Automatic/);

    expectRegion('Britain and Ireland');
    expect(screen.getByText(/^There are no local notes for where you are/)).toBeOnTheScreen();
  });

  test('does not replace a region chosen while it was pending', async () => {
    let resolvePosition;
    services.location.getCoarsePosition.mockReturnValue(
      new Promise((resolve) => (resolvePosition = resolve)),
    );
    await renderApp(services);
    await chooseRegion(/^Automatic/);
    await chooseRegion('Canada');

    resolvePosition(stockholm);
    await advanceTimers();

    expectRegion('Canada');
  });
});

test.each([
  ['nb-NO', 'en', 'nordics'],
  ['no', 'en', 'nordics'],
  ['zh_Hans', 'en', 'general'],
  ['de_CH', 'de', 'germanSpeaking'],
  ['en-DE', 'en', 'germanSpeaking'],
  ['sv', 'sv', 'nordics'],
])('the locale %s opens in %s on the region %s', async (locale, language, regionId) => {
  const i18n = createI18n();
  await initializeI18n(i18n, language);

  await renderApp(await createTestServices({ locale, timeZone: 'UTC' }));

  expect(screen.getByText(i18n.t(`regions:${regionId}.name`))).toBeOnTheScreen();
});

test('the current month follows the local date on resume', async () => {
  services = await createTestServices({ now: '2027-03-31T23:30' });
  await renderApp(services);

  services.clock.setTime('2027-04-01T00:30');
  await resumeApp();

  expect(screen.getByRole('img', { name: 'April, this month: High' })).toBeOnTheScreen();
});

describe('the health service link', () => {
  test('opens the page of the country that the user is in', async () => {
    await renderApp(services);

    await press(/^United Kingdom/, 'link');

    expect(services.links.openUrl).toHaveBeenCalledWith(
      'https://www.nhs.uk/conditions/lyme-disease/',
    );
  });

  test('offers every country of a region that the user is not in', async () => {
    await renderApp(services);

    await chooseRegion('Baltic states');

    expect(screen.getAllByRole('link', { name: /^(Estonia|Latvia|Lithuania)/ })).toHaveLength(3);
  });

  test('shows the address when no browser opens', async () => {
    services.links.openUrl.mockRejectedValue(new Error('No app handles the URL.'));
    await renderApp(services);

    await press(/^United Kingdom/, 'link');

    expect(screen.getByText(/could not be opened.*www\.nhs\.uk/)).toBeOnTheScreen();
  });
});
