const inBerlin = { now: '2027-05-14T10:00:00+02:00', timezoneId: 'Europe/Berlin' };
const inToronto = { now: '2027-05-14T10:00:00-04:00', timezoneId: 'America/Toronto' };
const family = { ...inBerlin, scenario: 'family' };
const spreading = { ...inBerlin, scenario: 'spreading' };

async function openBiteLink({ t, tap, openTab }, labelKey, biteName = t('bites:limbs.arm.right')) {
  await openTab('Bites');
  await tap(biteName);
  await tap(t(`care:${labelKey}`));
}

async function logBite({ page, t, tap, tapElement, openTab }, isPet = false) {
  await openTab('Bites');
  await tap(t('bites:list.add'));
  if (isPet) await tap(t('bites:subjects.pet'), 'radio');
  await tapElement(page.getByTestId(isPet ? 'pet-diagram' : 'body-diagram-front'));
  await tap(t('actions.save'));
  await page.getByText(t('care:aftercare.saved'), { exact: true }).waitFor();
}

async function openLatestEntry(app) {
  await openBiteLink(app, 'timeline.title');
  await app.tap('Flat, and no longer itchy.');
}

async function openLanguages(app) {
  await openBiteLink(app, 'summary.personTitle', 'Mia');
  await app.tap(app.t('languageName'));
}

export const screenStates = [
  { name: 'care-saved', options: inBerlin, reach: (app) => logBite(app) },
  { name: 'care-saved-prophylaxis', options: inToronto, reach: (app) => logBite(app) },
  { name: 'care-saved-pet', options: inBerlin, reach: (app) => logBite(app, true) },
  {
    name: 'care-aftercare',
    options: family,
    reach: (app) => openBiteLink(app, 'aftercare.title', 'Mia'),
  },
  {
    name: 'care-timeline',
    options: spreading,
    reach: (app) => openBiteLink(app, 'timeline.title'),
  },
  {
    name: 'care-timeline-confirmed',
    options: spreading,
    async reach(app) {
      await openBiteLink(app, 'timeline.title');
      await app.tap(app.t('care:spreading.yes'));
    },
  },
  {
    name: 'care-timeline-photos',
    options: spreading,
    async reach(app) {
      await openBiteLink(app, 'timeline.title');
      await app.tapElement(app.page.getByTestId('comparison-pane').first());
    },
  },
  {
    name: 'care-timeline-empty',
    options: family,
    async reach(app) {
      await openBiteLink(app, 'timeline.add');
      await app.page
        .getByRole('textbox', { name: app.t('care:entry.note'), exact: true })
        .fill('Draft');
      await app.tap(app.t('actions.save'));
      await app.tap('Draft');
      await app.tap(app.t('care:entry.delete'));
      await app.page.getByRole('dialog').waitFor();
      await app.tap(app.t('actions.delete'));
      await app.page.getByText(app.t('care:timeline.emptyTitle')).waitFor();
    },
  },
  {
    name: 'care-entry-error',
    options: family,
    async reach(app) {
      await openBiteLink(app, 'timeline.add');
      await app.page
        .getByRole('textbox', { name: app.t('care:entry.width'), exact: true })
        .fill('250');
      await app.tap(app.t('actions.save'));
    },
  },
  { name: 'care-entry', options: spreading, reach: openLatestEntry },
  {
    name: 'care-entry-delete',
    options: spreading,
    async reach(app) {
      await openLatestEntry(app);
      await app.tap(app.t('care:entry.delete'));
    },
  },
  {
    name: 'care-rash-guide',
    options: family,
    reach: (app) => openBiteLink(app, 'rashGuide.title'),
  },
  {
    name: 'care-summary',
    options: family,
    reach: (app) => openBiteLink(app, 'summary.personTitle', 'Mia'),
  },
  {
    name: 'care-summary-photos',
    options: spreading,
    reach: (app) => openBiteLink(app, 'summary.personTitle'),
  },
  {
    name: 'care-summary-pet',
    options: family,
    reach: (app) => openBiteLink(app, 'summary.petTitle', 'Bruno'),
  },
  { name: 'care-summary-languages', options: family, reach: openLanguages },
  {
    name: 'care-summary-japanese',
    options: family,
    async reach(app) {
      await openLanguages(app);
      await app.tap('日本語', 'radio');
    },
  },
];
