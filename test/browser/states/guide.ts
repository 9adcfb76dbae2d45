const inMay = { now: new Date('2027-05-14T10:00:00Z') };
const inGermany = { ...inMay, locale: 'en-DE', timezoneId: 'Europe/Berlin' };

async function openRegionPicker({ t, tap }) {
  // The label's fixed part, because the region's name depends on the locale under test.
  const labelParts = t('guide:home.changeRegion', { region: '\n' }).split('\n');
  await tap(labelParts.sort((first, second) => second.length - first.length)[0].trim());
}

async function openCountryPicker(app) {
  await openRemovalGuide(app);
  await app.tap(app.t('guide:country.adviceFor', { country: app.t('countries:DE') }));
}

/** Makes the next render that formats a date throw. */
async function causeRenderError({ page, t, tap }) {
  await page.evaluate(() =>
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', { value: undefined }),
  );
  await tap(t('settings:title'));
  await page.getByText(t('crash.title')).waitFor();
}

async function chooseRegion(app, regionId) {
  await openRegionPicker(app);
  await app.tap(app.t(`regions:${regionId}.name`), 'radio');
}

async function openDisease({ t, tap, openTab }, diseaseId) {
  await openTab('Diseases');
  await tap(t(`diseases:${diseaseId}.name`));
}

const openRemovalGuide = ({ t, tap }) => tap(t('guide:home.foundTick'));
const openWarningSigns = ({ t, tap }) => tap(t('guide:home.warningSignsHint'));

export const screenStates = [
  { name: 'guide', options: inGermany },
  { name: 'guide-wide', options: { ...inGermany, viewport: { width: 1280, height: 800 } } },
  { name: 'guide-japan', options: inMay, reach: (app) => chooseRegion(app, 'japanKorea') },
  { name: 'guide-general', options: inMay, reach: (app) => chooseRegion(app, 'general') },
  {
    name: 'guide-location-denied',
    options: { scenario: 'location-denied', now: new Date('2027-09-14T10:00:00Z') },
  },
  { name: 'guide-region-picker', options: inGermany, reach: openRegionPicker },
  {
    name: 'guide-species',
    options: inMay,
    reach: async (app) => {
      await chooseRegion(app, 'usSouth');
      await app.tap(app.t('species:amblyomma-americanum.name'));
    },
  },
  { name: 'diseases', options: inGermany, reach: ({ openTab }) => openTab('Diseases') },
  { name: 'diseases-lyme', options: inGermany, reach: (app) => openDisease(app, 'lyme') },
  { name: 'diseases-emergency', options: inGermany, reach: (app) => openDisease(app, 'cchf') },
  { name: 'diseases-allergy', options: inGermany, reach: (app) => openDisease(app, 'alphaGal') },
  { name: 'removal', options: inGermany, reach: openRemovalGuide },
  { name: 'removal-freeze', options: { timezoneId: 'Australia/Sydney' }, reach: openRemovalGuide },
  { name: 'removal-clinic', options: { timezoneId: 'Asia/Seoul' }, reach: openRemovalGuide },
  { name: 'removal-hook', options: { timezoneId: 'Europe/Paris' }, reach: openRemovalGuide },
  { name: 'removal-country-picker', options: inGermany, reach: openCountryPicker },
  {
    name: 'removal-country-no-match',
    options: inGermany,
    reach: async (app) => {
      await openCountryPicker(app);
      await app.page.getByRole('textbox').fill('Atlantis');
    },
  },
  { name: 'warning-signs', reach: openWarningSigns },
  {
    name: 'warning-signs-no-number',
    options: { timezoneId: 'Asia/Bangkok' },
    reach: openWarningSigns,
  },
  { name: 'crash', reach: causeRenderError },
];
