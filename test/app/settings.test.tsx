import { fireEvent, screen, within } from '@testing-library/react-native';
import { prepareScenario as prepareExpiredTrial } from '../../dev/scenarios/expired-trial';
import { prepareScenario as prepareFamily } from '../../dev/scenarios/family';
import { FAKE_STORE_KEY, updateFakeStore } from '../../dev/services/createFakeStore';
import { prepareStoreAccount } from '../../dev/storeAccount';
import { listBiteIds } from '../../src/data/bites/biteRecords';
import { ENTITLEMENT_KEY } from '../../src/data/entitlement/entitlementRecord';
import { PRODUCT_IDS } from '../../src/data/native/createStoreEntitlements';
import { SETTINGS_KEY } from '../../src/data/settings/settingsRecord';
import { createTestServices } from '../createTestServices';
import { advanceTimers, press, renderApp } from '../renderApp';

async function openSettings(scenario) {
  const services = await createTestServices({ scenario });
  await renderApp(services);
  await press('Settings');
  return services;
}

async function openYourData(scenario) {
  const services = await openSettings(scenario);
  await press(/^Your data/);
  return services;
}

/** The confirmation sheet's button repeats the label of the button that opens it. */
async function pressAndConfirm(name) {
  await press(name);
  fireEvent.press(within(screen.getAllByLabelText(`${name}?`)[0]).getByRole('button', { name }));
  await advanceTimers();
}

const prepareSubscriber = (services) => prepareStoreAccount(services, { ownedKind: 'monthly' });

test('a chosen language is saved and shown', async () => {
  const { storage } = await openSettings();

  await press(/^Language/);
  await press('Deutsch', 'radio');

  expect(JSON.parse(storage.values.get(SETTINGS_KEY)).language).toBe('de');
  expect(screen.getByRole('button', { name: /, Deutsch$/ })).toBeOnTheScreen();
});

test('a new reminder time moves the pending reminders', async () => {
  const { reminders, clock } = await openSettings(prepareFamily);

  await press(/^Reminder time/);
  await press('21:00', 'radio');

  const expected = clock.getNow().set({ hour: 21 }).toMillis();
  expect(reminders.getPending()[0].triggerTime).toBe(expected);
});

test('a reminder time that cannot be saved is reported and not selected', async () => {
  const { storage } = await openSettings();
  await press(/^Reminder time/);
  storage.setItem.mockRejectedValue(new Error('disk full'));

  await press('21:00', 'radio');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '19:00' })).toBeChecked();
});

test('a subscriber can open the subscription in the store', async () => {
  const { fakeStore } = await openSettings(prepareSubscriber);
  jest.spyOn(fakeStore, 'openSubscriptionManagement');

  await press('Manage subscription', 'link');

  expect(fakeStore.openSubscriptionManagement).toHaveBeenCalledWith(PRODUCT_IDS.monthly);
});

test('a failed restore keeps the subscription', async () => {
  const { storage } = await openSettings(prepareSubscriber);
  await updateFakeStore(storage, { isReachable: false });

  await press('Restore purchases');

  expect(screen.getByText(/^The store can’t be reached/)).toBeOnTheScreen();
  expect(screen.getByText('Monthly subscription')).toBeOnTheScreen();
});

test('a credited package opens its licence text', async () => {
  await openSettings();

  await press(/^Credits/);
  await press('@babel/runtime, MIT');

  expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
});

describe('Your data', () => {
  test('a bite opens its summary without premium', async () => {
    await openYourData(prepareExpiredTrial);

    await press('Me · Right arm, 6 May 2027');

    expect(screen.getByRole('button', { name: /^Share/ })).toBeOnTheScreen();
  });

  test('deleting one bite keeps the others', async () => {
    const { storage } = await openYourData(prepareFamily);

    await press(/^Delete Mia/);
    await press('Delete bite');

    expect(await listBiteIds(storage)).toHaveLength(4);
    expect(screen.queryAllByRole('button', { name: /^Mia/ })).toHaveLength(0);
  });

  test('cancelling deletes nothing', async () => {
    const { storage } = await openYourData(prepareFamily);

    await press('Delete all bites');
    await press('Cancel');

    expect(await listBiteIds(storage)).toHaveLength(5);
  });

  test('deleting all bites cancels their reminders', async () => {
    const { reminders } = await openYourData(prepareFamily);

    await pressAndConfirm('Delete all bites');

    expect(screen.getByText('No bites stored')).toBeOnTheScreen();
    expect(reminders.getPending()).toEqual([]);
  });

  test('deleting everything leaves only the purchase', async () => {
    const { storage, photoStorage } = await openYourData(prepareFamily);
    storage.values.set('reportQueue', '{}').set('mapCache', '{}');
    photoStorage.files.set('photo.jpg', '');

    await pressAndConfirm('Delete everything');

    expect([...storage.values.keys()].sort()).toEqual([FAKE_STORE_KEY, ENTITLEMENT_KEY]);
    expect(photoStorage.files.size).toBe(0);
    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });

  test('a failed deletion is reported', async () => {
    const { storage } = await openYourData(prepareFamily);
    storage.removeItem.mockRejectedValue(new Error('read-only'));

    await pressAndConfirm('Delete everything');

    expect(screen.getByText(/^Not everything could be deleted/)).toBeOnTheScreen();
  });
});
