const NOW = '2027-05-14T10:00:00+02:00';
const device = { now: NOW, timezoneId: 'Europe/Berlin' };
const family = { ...device, scenario: 'family' };

async function openEditor({ openTab, tap, t }) {
  await openTab('Bites');
  await tap(t('bites:list.add'));
}

async function openBite({ openTab, tap }, name) {
  await openTab('Bites');
  await tap(name);
}

function openOwnBite(app) {
  return openBite(app, app.t('bites:limbs.arm.right'));
}

async function openDays(app) {
  await openBite(app, 'Mia');
  await app.tap(app.t('bites:watch.allDays'));
}

export const screenStates = [
  { name: 'bites-empty', reach: ({ openTab }) => openTab('Bites') },
  { name: 'bites-list', options: family, reach: ({ openTab }) => openTab('Bites') },
  {
    name: 'bites-list-answered',
    options: family,
    async reach({ openTab, tap, t }) {
      await openTab('Bites');
      await tap(t('bites:check.noSymptoms'));
    },
  },
  {
    name: 'bites-list-problems',
    options: { ...device, scenario: 'bite-log-problems' },
    reach: ({ openTab }) => openTab('Bites'),
  },
  { name: 'bites-editor', options: device, reach: openEditor },
  {
    name: 'bites-editor-error',
    options: device,
    async reach(app) {
      await openEditor(app);
      await app.tap(app.t('actions.save'));
    },
  },
  {
    name: 'bites-editor-locations',
    options: device,
    async reach(app) {
      await openEditor(app);
      await app.tap(app.t('bites:editor.chooseFromList'));
    },
  },
  {
    name: 'bites-editor-pet',
    options: family,
    async reach(app) {
      await openEditor(app);
      await app.tap(app.t('bites:subjects.pet'), 'radio');
      await app.tapElement(app.page.getByTestId('pet-diagram'));
    },
  },
  {
    name: 'bites-editor-existing',
    options: family,
    async reach(app) {
      await openBite(app, 'Mia');
      await app.tap(app.t('actions.edit'));
    },
  },
  {
    name: 'bites-editor-camera-denied',
    options: device,
    async reach(app) {
      await app.page.evaluate(() => localStorage.setItem('permission/camera', 'denied'));
      await openEditor(app);
      await app.tap(app.t('bites:photo.take'));
    },
  },
  {
    name: 'bites-editor-discard',
    options: device,
    async reach(app) {
      await openEditor(app);
      await app.tapElement(app.page.getByTestId('body-diagram-back'));
      await app.tap(app.t('actions.back'));
    },
  },
  { name: 'bites-watch-due', options: family, reach: openOwnBite },
  {
    name: 'bites-watch-answered',
    options: family,
    async reach(app) {
      await openOwnBite(app);
      await app.tap(app.t('bites:check.noSymptoms'));
    },
  },
  {
    name: 'bites-watch-redness',
    options: family,
    async reach(app) {
      await openOwnBite(app);
      await app.tap(app.t('bites:symptoms.expandingRedness'), 'checkbox');
    },
  },
  {
    name: 'bites-watch-next-due',
    options: { ...device, scenario: 'bite-log-problems' },
    async reach(app) {
      await openOwnBite(app);
      await app.tap(app.t('bites:check.noSymptoms'));
    },
  },
  {
    name: 'bites-watch-skin-only',
    options: { ...device, scenario: 'bite-log-problems' },
    async reach(app) {
      await openOwnBite(app);
      await app.tap(app.t('bites:check.noSymptoms'));
      await app.tap(app.t('bites:check.next'));
    },
  },
  {
    name: 'bites-watch-save-failed',
    options: family,
    async reach(app) {
      await openOwnBite(app);
      await app.page.evaluate(
        `Storage.prototype.setItem = () => { throw new Error('The storage is full.'); }; undefined`,
      );
      await app.tap(app.t('bites:check.noSymptoms'));
    },
  },
  {
    name: 'bites-watch-close',
    options: family,
    async reach(app) {
      await openOwnBite(app);
      await app.tap(app.t('bites:watch.close'));
    },
  },
  {
    name: 'bites-watch-closed',
    options: family,
    reach: (app) => openBite(app, app.t('bites:watch.closed')),
  },
  { name: 'bites-watch-fever', options: family, reach: (app) => openBite(app, 'Mia') },
  {
    name: 'bites-watch-pet',
    options: family,
    async reach(app) {
      await openBite(app, 'Bruno');
      await app.tap(app.t('bites:symptoms.limping'), 'checkbox');
    },
  },
  {
    name: 'bites-watch-completed',
    options: family,
    reach: (app) => openBite(app, app.t('bites:limbs.foot.left')),
  },
  {
    name: 'bites-delete',
    options: family,
    async reach(app) {
      await openOwnBite(app);
      await app.tap(app.t('bites:delete.action'));
    },
  },
  { name: 'bites-days', options: family, reach: openDays },
  {
    name: 'bites-day-check',
    options: family,
    async reach(app) {
      await openDays(app);
      await app.tap(app.t('bites:watch.unanswered'));
    },
  },
  {
    name: 'bites-day-check-symptom',
    options: family,
    async reach(app) {
      await openDays(app);
      await app.tap(app.t('bites:watch.unanswered'));
      await app.tap(app.t('bites:symptoms.headache'), 'checkbox');
    },
  },
];
