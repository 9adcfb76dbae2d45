import { FAKE_STORE_KEY } from '../../../dev/services/createFakeStore';

const firstLaunch = { scenario: null };
const expiredTrial = { scenario: 'expired-trial' };

const acceptDisclaimer = ({ t, tap }) => tap(t('paywall:welcome.accept'));

function setStoreState({ page }, storeState) {
  return page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [`bracken/${FAKE_STORE_KEY}`, JSON.stringify(storeState)],
  );
}

async function openPaywallWith(app, storeState) {
  await setStoreState(app, storeState);
  await acceptDisclaimer(app);
}

function createPurchaseState(purchaseOutcome) {
  return {
    name: `paywall-${purchaseOutcome}`,
    options: firstLaunch,
    async reach(app) {
      await openPaywallWith(app, { purchaseOutcome });
      await app.tap(app.t('paywall:offers.trial.action'));
    },
  };
}

/** Opens Settings and presses the controls with the given string keys, in order. */
function createSettingsState(name, labelKeys, options = {}) {
  return {
    name,
    options,
    async reach({ t, tap }) {
      for (const key of ['settings:title', ...labelKeys]) await tap(t(key));
    },
  };
}

export const screenStates = [
  { name: 'paywall-welcome', options: firstLaunch },
  {
    name: 'paywall-welcome-wide',
    options: { ...firstLaunch, viewport: { width: 1280, height: 800 } },
  },
  {
    name: 'paywall-welcome-removal',
    options: firstLaunch,
    reach: ({ t, tap }) => tap(t('paywall:firstAid.shortcut')),
  },
  {
    name: 'paywall-lifetime',
    options: firstLaunch,
    async reach(app) {
      await acceptDisclaimer(app);
      await app.tap(app.t('paywall:plans.lifetime'), 'radio');
    },
  },
  { name: 'paywall-trial', options: firstLaunch, reach: acceptDisclaimer },
  { name: 'paywall-expired-trial', options: expiredTrial },
  { name: 'paywall-overdue', options: { scenario: 'subscription-overdue' } },
  {
    name: 'paywall-unreachable',
    options: firstLaunch,
    reach: (app) => openPaywallWith(app, { isReachable: false }),
  },
  {
    name: 'paywall-loading',
    options: firstLaunch,
    reach: (app) => openPaywallWith(app, { isResponding: false }),
  },
  {
    name: 'paywall-purchasing',
    options: firstLaunch,
    async reach(app) {
      await acceptDisclaimer(app);
      await app.page.getByRole('radio').first().waitFor();
      await setStoreState(app, { isResponding: false });
      await app.tap(app.t('paywall:offers.trial.action'));
    },
  },
  ...['cancelled', 'failed', 'pending'].map(createPurchaseState),
  {
    name: 'paywall-nothing-to-restore',
    options: firstLaunch,
    async reach(app) {
      await acceptDisclaimer(app);
      await app.tap(app.t('paywall:restore'));
    },
  },
  {
    name: 'paywall-restored',
    options: expiredTrial,
    reach: ({ t, tap }) => tap(t('paywall:restore')),
  },
  createSettingsState('settings', []),
  createSettingsState('settings-not-entitled', [], expiredTrial),
  createSettingsState('settings-language', ['settings:language.title']),
  createSettingsState('settings-reminder', ['settings:reminder.title']),
  createSettingsState('settings-data', ['settings:data.title'], { scenario: 'family' }),
  createSettingsState('settings-data-empty', ['settings:data.title']),
  createSettingsState('settings-delete-everything', [
    'settings:data.title',
    'settings:data.deletions.everything.action',
  ]),
  createSettingsState('settings-privacy', ['legal:privacy.title']),
  createSettingsState('settings-terms', ['legal:terms.title']),
  createSettingsState('settings-credits', ['settings:credits.title']),
  {
    name: 'settings-license',
    async reach({ t, tap }) {
      for (const label of [t('settings:title'), t('settings:credits.title'), 'Fraunces'])
        await tap(label);
    },
  },
];
