import { act, screen } from '@testing-library/react-native';
import { prepareScenario as prepareExpiredTrial } from '../../dev/scenarios/expired-trial';
import { getBiteKey } from '../../src/data/bites/biteRecords';
import { createServicesWithBites, getStoredBite, listStoredBites } from '../biteLog';
import { openBite, openBites } from '../biteScreens';
import { advanceTimers, openTab, press, relaunchApp, renderApp, resumeApp } from '../renderApp';

const bruno = { subject: { kind: 'pet', name: 'Bruno' }, bodyArea: 'ear' };

async function tapReminder(services) {
  await act(async () => services.reminders.openReminder());
  await advanceTimers();
}

describe('the daily check', () => {
  test('one tap in the list answers every bite of one person', async () => {
    const { services, bites } = await createServicesWithBites([{}, { bodyArea: 'leg' }, bruno]);
    await openBites(services);

    await press('No symptoms, Me');

    const checkCounts = bites.map(({ id }) => getStoredBite(services, id).checks.length);
    expect(checkCounts).toEqual([1, 1, 0]);
  });

  test('is saved to the new day after a resume the next morning', async () => {
    const { services } = await createServicesWithBites([{}], { now: '2027-05-14T23:00' });
    await openBite(services);

    services.clock.setTime('2027-05-15T08:00');
    await resumeApp();
    await press('Fever', 'checkbox');

    expect(screen.getByText('Day 5 of 30')).toBeVisible();
    expect(listStoredBites(services)[0].checks).toMatchObject([
      { date: '2027-05-15', symptoms: ['fever'] },
    ]);
  });

  test('can be filled in for a missed day', async () => {
    const { services } = await createServicesWithBites([{}]);
    await openBite(services);

    await press(/Day by day/);
    await press(/^Day 2 .*Not answered/);
    await press('No symptoms');

    expect(screen.getByRole('button', { name: /^Day 2 .*No symptoms/ })).toBeVisible();
  });

  test('shows an error and no tick after a failed write', async () => {
    const { services } = await createServicesWithBites([{}]);
    await openBite(services);
    services.storage.setItem.mockRejectedValueOnce(new Error('The disk is full.'));

    await press('Fever', 'checkbox');

    expect(screen.getByText(/could not be saved/)).toBeVisible();
    expect(screen.getByRole('checkbox', { name: 'Fever' })).not.toBeChecked();
  });

  test('asks only about the skin once another bite has the general answer', async () => {
    const { services } = await createServicesWithBites([{}, { bodyArea: 'leg' }]);
    await openBite(services);
    await press('Fever', 'checkbox');

    await press('Back');
    await press(/^Me · Right leg/);

    expect(screen.getByRole('checkbox', { name: 'Fever' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Nothing on the skin here' })).toBeVisible();
  });
});

describe('the seek-care card', () => {
  const listHeadings = () =>
    screen
      .getAllByRole('heading')
      .map(({ props }) => props.children)
      .filter((text) => /today/.test(text));

  test('follows the tiles when an answer brings it up', async () => {
    await openBite((await createServicesWithBites([{}])).services);

    await press('Fever', 'checkbox');

    expect(listHeadings()).toEqual(['How are you today?', 'Contact a doctor today']);
  });

  test('leads the screen when the watch is opened again', async () => {
    await openBite((await createServicesWithBites([{}])).services);
    await press('Fever', 'checkbox');

    await press('Back');
    await press(/^Me · Right arm/);

    expect(listHeadings()).toEqual(['Contact a doctor today', 'How are you today?']);
  });

  test('moves its bite to the top of the list', async () => {
    const { services } = await createServicesWithBites([{ daysAgo: 1 }, { ...bruno, daysAgo: 9 }]);
    await openBite(services, /^Bruno/);

    await press('Limping', 'checkbox');
    await press('Back');

    expect(screen.getAllByText(/^(Me|Bruno) · /)[0]).toHaveTextContent('Bruno · Ear');
  });

  test('names Lyme borreliosis for expanding redness', async () => {
    await openBite((await createServicesWithBites([{}])).services);

    await press('Expanding redness', 'checkbox');

    expect(screen.getByText(/Expanding redness can be Lyme borreliosis/)).toBeVisible();
  });

  test('takes diseases from the bite’s country and the number from the current one', async () => {
    const options = { timeZone: 'Europe/Berlin' };
    await openBite((await createServicesWithBites([{ country: 'JP' }], options)).services);

    await press('Fever', 'checkbox');

    expect(screen.getByText(/can be SFTS/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Call 116 117' })).toBeVisible();
  });

  test('sends a pet to a vet, with no phone number', async () => {
    await openBite((await createServicesWithBites([bruno])).services, /^Bruno/);

    await press('Limping', 'checkbox');

    expect(screen.getByText('Contact a vet today')).toBeVisible();
    expect(screen.queryByText(/doctor|^Call/)).toBeNull();
  });

  test('stays on the following day', async () => {
    const { services } = await createServicesWithBites([{}]);
    await openBite(services);
    await press('Fever', 'checkbox');

    services.clock.advanceTime({ days: 1 });
    await resumeApp();

    expect(screen.getByText('14 May · Fever')).toBeVisible();
  });
});

describe('the end of a watch', () => {
  test('day 31 completes it and says what can still begin', async () => {
    await openBite((await createServicesWithBites([{ daysAgo: 30 }])).services);

    expect(screen.getByText('Completed')).toBeVisible();
    expect(screen.getByRole('button', { name: /Lyme borreliosis, Up to 90 days/ })).toBeVisible();
  });

  test('closing cancels its reminders, and reopening restores them', async () => {
    const { services } = await createServicesWithBites([{}]);
    await openBite(services);

    await press('Close the watch');
    await press('Stop watching');
    expect(services.reminders.getPending()).toEqual([]);
    await press('Reopen the watch');

    expect(services.reminders.getPending()).toHaveLength(27);
  });
});

describe('reminders', () => {
  test('the tap that launches the app opens the check', async () => {
    const { services } = await createServicesWithBites([{}]);
    services.reminders.openReminder();
    await renderApp(services);

    await press('No symptoms');

    expect(listStoredBites(services)[0].checks).toHaveLength(1);
  });

  test('a tap opens the list when several checks are due', async () => {
    const { services } = await createServicesWithBites([{}, bruno]);
    await renderApp(services);

    await tapReminder(services);

    expect(screen.getAllByRole('button', { name: /^No symptoms/ })).toHaveLength(2);
  });

  test('a tap opens a usable check without premium', async () => {
    const { services } = await createServicesWithBites([{}], { scenario: prepareExpiredTrial });
    await renderApp(services);

    await tapReminder(services);
    await press('Fever', 'checkbox');

    expect(screen.getByText('Contact a doctor today')).toBeVisible();
  });

  test('without premium, an answered check leads to the next one that is due', async () => {
    const { services, bites } = await createServicesWithBites([{}, { ...bruno, daysAgo: 5 }], {
      scenario: prepareExpiredTrial,
    });
    await renderApp(services);
    await tapReminder(services);
    await press('No symptoms');

    await press('Next check, Me · Right arm');
    await press('Nothing on the skin here');
    await press('Next check, Bruno · Ear');
    await press('No symptoms');

    expect(getStoredBite(services, bites[1].id).checks).toHaveLength(1);
  });

  test('the banner for a denied permission goes once it is granted in the settings', async () => {
    const { services } = await createServicesWithBites([{}]);
    services.permissions.statuses.notifications = 'denied';
    await openBites(services);
    expect(screen.getByText('Reminders are off')).toBeVisible();

    services.permissions.statuses.notifications = 'granted';
    await resumeApp();

    expect(screen.queryByText('Reminders are off')).toBeNull();
    expect(services.reminders.getPending()).toHaveLength(27);
  });

  test('a scheduling failure is shown and can be retried', async () => {
    const { services } = await createServicesWithBites([{}]);
    services.reminders.scheduleReminder.mockRejectedValueOnce(new Error('The scheduler failed.'));
    await openBites(services);

    await press('Try again');

    expect(services.reminders.getPending()).toHaveLength(27);
  });
});

test('a bite logged at 00:30 in Tokyo keeps its date and checks in Berlin', async () => {
  const options = { now: '2027-05-14T00:30', timeZone: 'Asia/Tokyo' };
  const { services } = await createServicesWithBites([{ daysAgo: 0 }], options);
  await openBite(services);
  await press('No symptoms');

  services.clock.setTimeZone('Europe/Berlin');
  await resumeApp();

  expect(screen.getByText(/^14 May 2027.* 0?0:30$/)).toBeVisible();
  expect(screen.getByText('Day 1 of 30')).toBeVisible();
  expect(screen.getByRole('checkbox', { name: 'No symptoms' })).toBeChecked();
});

test('a photo still shows after the documents directory has moved', async () => {
  const { services, bites } = await createServicesWithBites([{ hasPhoto: true }]);
  await renderApp(services);

  services.photoStorage.directory = '/moved';
  await relaunchApp(services);
  await openTab('Bites');
  await press(/^Me · Right arm/);

  expect(screen.getByTestId('bite-photo').props.source).toEqual({
    uri: `file:///moved/${bites[0].photoFileName}`,
  });
});

test('an unreadable bite is reported beside the others', async () => {
  const { services, bites } = await createServicesWithBites([{}, bruno]);
  services.storage.values.set(getBiteKey(bites[1].id), '{"schemaVersion":');

  await openBites(services);

  expect(screen.getByText('Some saved data could not be opened')).toBeVisible();
  expect(screen.getByText('Me · Right arm')).toBeVisible();
});

test('a long log renders only the first rows', async () => {
  const descriptions = Array.from({ length: 500 }, (_, index) => ({ daysAgo: 31 + index }));
  await openBites((await createServicesWithBites(descriptions)).services);

  expect(screen.getAllByText('Me · Right arm').length).toBeLessThan(30);
});
