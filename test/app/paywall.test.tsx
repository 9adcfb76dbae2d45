import { act, fireEvent, screen } from '@testing-library/react-native';
import { prepareScenario as prepareExpiredTrial } from '../../dev/scenarios/expired-trial';
import { prepareScenario as prepareOverdue } from '../../dev/scenarios/subscription-overdue';
import { updateFakeStore } from '../../dev/services/createFakeStore';
import { cacheEntitlement, prepareStoreAccount } from '../../dev/storeAccount';
import { STORE_TIMEOUT_MILLISECONDS } from '../../src/data/native/createStoreEntitlements';
import { createTestServices } from '../createTestServices';
import { advanceTimers, press, relaunchApp, renderApp } from '../renderApp';

const neverSettle = () => new Promise(() => {});
const countText = (text) => screen.queryAllByText(text).length;
const isPaywallVisible = () => countText('A 30-day watch for every bite') > 0;
const isGuideVisible = () => countText('A typical year') > 0;

function createAccountServices(storeState = {}) {
  return createTestServices({ scenario: (services) => prepareStoreAccount(services, storeState) });
}

async function openPaywall(storeState) {
  const services = await createAccountServices(storeState);
  await renderApp(services);
  return services;
}

describe('first launch', () => {
  test('shows the disclaimer before the paywall', async () => {
    await renderApp(await createTestServices({ scenario: null }));
    expect(screen.getByText('A guide, not a diagnosis')).toBeOnTheScreen();
    expect(isPaywallVisible()).toBe(false);

    await press('I understand');

    expect(isPaywallVisible()).toBe(true);
  });

  test('opens the removal steps with one press, before the disclaimer is accepted', async () => {
    await renderApp(await createTestServices({ scenario: null }));

    await press('Remove a tick');

    expect(screen.getByText('Grip it at the skin')).toBeOnTheScreen();
  });

  test('asks for acceptance before the removal guide leads to a purchase', async () => {
    await renderApp(await createTestServices({ scenario: null }));
    await press('Remove a tick');

    await press('Log this bite');

    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
    expect(isPaywallVisible()).toBe(false);
  });

  test('has no tabs until the disclaimer is accepted', async () => {
    await renderApp(await createTestServices({ scenario: null }));

    expect(screen.queryByRole('button', { name: 'Guide' })).toBeNull();
  });

  test('asks for acceptance only once', async () => {
    const services = await createTestServices({ scenario: null });
    await renderApp(services);
    await press('I understand');

    await relaunchApp(services);

    expect(isPaywallVisible()).toBe(true);
  });

  test('continues when the acceptance cannot be saved', async () => {
    const services = await createTestServices({ scenario: null });
    services.storage.setItem.mockRejectedValue(new Error('disk full'));
    await renderApp(services);

    await press('I understand');

    expect(isPaywallVisible()).toBe(true);
  });
});

describe('offers', () => {
  test('an eligible account sees the trial and the price that follows it', async () => {
    await openPaywall();

    expect(screen.getByText(/^Free for 7 days, then €1.99 a month/)).toBeOnTheScreen();
  });

  test('an ineligible account is not offered the trial', async () => {
    await openPaywall({ isTrialEligible: false });

    expect(countText(/free week|week free|Free for/)).toBe(0);
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  test.each([
    [true, 2],
    [false, 0],
  ])('isFamilyShareable=%s marks %i plans as shareable', async (isFamilyShareable, expected) => {
    await openPaywall({ isFamilyShareable });

    expect(countText(/Family Sharing/)).toBe(expected);
  });

  test('prices are shown as loading until the store answers', async () => {
    const services = await createAccountServices();
    await cacheEntitlement(services, 'none');
    services.fakeStore.listProducts = neverSettle;

    await renderApp(services);

    expect(screen.getByRole('progressbar', { name: 'Loading prices' })).toBeOnTheScreen();
  });

  test('an unreachable store can be retried', async () => {
    const services = await openPaywall({ isReachable: false });
    expect(screen.getByText('The store can’t be reached')).toBeOnTheScreen();
    await updateFakeStore(services.storage, { isReachable: true });

    await press('Try again');

    expect(screen.getByRole('button', { name: 'Start free week' })).toBeOnTheScreen();
  });

  test('an overdue subscriber is asked to connect', async () => {
    await renderApp(await createTestServices({ scenario: prepareOverdue }));

    expect(screen.getByText('Connect to confirm your subscription')).toBeOnTheScreen();
  });
});

describe('purchases', () => {
  test('starting the trial opens the Guide', async () => {
    await openPaywall();

    await press('Start free week');

    expect(isGuideVisible()).toBe(true);
  });

  test('the selected plan is the one that is purchased', async () => {
    const { entitlements } = await openPaywall();

    await press(/^Lifetime/, 'radio');
    await press('Buy lifetime access');

    expect((await entitlements.getCurrentEntitlement()).kind).toBe('lifetime');
  });

  test('a double tap starts one purchase', async () => {
    const { fakeStore } = await openPaywall();
    fakeStore.purchaseProduct = jest.fn(neverSettle);
    const button = screen.getByRole('button', { name: 'Start free week' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTimers();

    expect(fakeStore.purchaseProduct).toHaveBeenCalledTimes(1);
    expect(button).toBeBusy();
  });

  test.each([
    ['cancelled', /^Purchase cancelled/],
    ['failed', /^The purchase could not be completed/],
    ['pending', 'Waiting for approval'],
  ])('a %s purchase is explained on the paywall', async (purchaseOutcome, expected) => {
    await openPaywall({ purchaseOutcome });

    await press('Start free week');

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(isPaywallVisible()).toBe(true);
  });

  test('an approval outside the app opens the Guide', async () => {
    const { fakeStore } = await openPaywall({ purchaseOutcome: 'pending' });
    await press('Start free week');

    await act(() => fakeStore.changeOwnedKind('trial'));
    await advanceTimers();

    expect(isGuideVisible()).toBe(true);
  });

  test.each([
    ['no purchase', {}, /^No active purchase was found/],
    ['no connection', { isReachable: false }, /^The store can’t be reached\. Check/],
    ['a subscription', { restorableKind: 'monthly' }, /^Your purchase is restored/],
  ])('restoring with %s reports the outcome', async (_description, storeState, expected) => {
    await openPaywall(storeState);

    await press('Restore purchases');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('launch while the store is slow', () => {
  async function launchSubscriber(cacheAgeInDays) {
    const services = await createAccountServices({ ownedKind: 'monthly' });
    await cacheEntitlement(services, 'monthly', cacheAgeInDays);
    services.fakeStore.listPurchases = neverSettle;
    await renderApp(services);
  }

  test('a recent check opens the Guide without waiting', async () => {
    await launchSubscriber(6);

    expect(isGuideVisible()).toBe(true);
  });

  test('an old check shows first aid and no paywall', async () => {
    await launchSubscriber(20);

    expect(isPaywallVisible()).toBe(false);
    expect(screen.getByRole('button', { name: /^Tick attached right now/ })).toBeOnTheScreen();
  });

  test('an old check shows the paywall after the timeout', async () => {
    await launchSubscriber(20);

    await advanceTimers(STORE_TIMEOUT_MILLISECONDS);

    expect(isPaywallVisible()).toBe(true);
  });
});

test.each([
  [/^Tick attached right now/, 'Remove a tick'],
  [/^Feeling unwell/, 'Warning signs'],
  ['Settings', 'Settings'],
  ['Terms', 'Terms of use'],
  ['Privacy', 'Privacy policy'],
])('%s opens without premium or a store', async (buttonName, expectedHeading) => {
  await openPaywall({ isReachable: false });

  await press(buttonName);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  expect(isPaywallVisible()).toBe(false);
});

test('a running watch takes its daily check after the trial has ended', async () => {
  await renderApp(await createTestServices({ scenario: prepareExpiredTrial }));

  await press(/^Me · Right arm/);
  await press('Fever', 'checkbox');

  expect(screen.getByText(/^Contact a doctor/)).toBeOnTheScreen();
});

test('editing a bite needs premium, and the paywall leads back', async () => {
  await renderApp(await createTestServices({ scenario: prepareExpiredTrial }));
  await press(/^Me · Right arm/);

  await press(/^Edit/);
  expect(isPaywallVisible()).toBe(true);
  await press('Back');

  expect(screen.getByRole('checkbox', { name: 'Fever' })).toBeOnTheScreen();
});
