import { DateTime } from 'luxon';
import { EMPTY_QUEUE, MAX_REPORTS_PER_DAY } from '../../../src/data/sightings/reports/reportQueue';
import { freiburgOptions, openMap, openReportPreview, startReport, waitForMap } from '../mapSteps';

async function openAreaList(app) {
  await openMap(app);
  await app.tap(app.t('map:list.open'));
}

async function selectBusiestArea(app) {
  await openAreaList(app);
  await app.tapElement(app.page.getByRole('dialog').getByRole('button').nth(1));
  await app.page.getByRole('dialog').waitFor({ state: 'hidden' });
  await waitForMap(app);
}

async function openMapOffline(app) {
  await openMap(app);
  await app.context.setOffline(true);
}

async function queueReport(app) {
  await openMapOffline(app);
  await openReportPreview(app);
  await app.tap(app.t('map:report.send'));
  await app.page.getByText(app.t('map:report.waitingTitle')).waitFor();
}

async function openMapWithReply(app, handleRoute, expectedKey) {
  await app.page.route('**/api/cells*', handleRoute);
  await app.openTab('Map');
  await app.page.getByText(app.t(expectedKey)).waitFor();
  await waitForMap(app);
}

/** Relaunches with a stored report queue that has `fields`, and opens the map. */
async function openMapWithQueue(app, fields) {
  await app.page.evaluate(
    (value) => localStorage.setItem('bracken/reportQueue', value),
    JSON.stringify({ ...EMPTY_QUEUE, ...fields }),
  );
  await app.page.reload();
  await openMap(app);
}

const today = DateTime.now().setZone(freiburgOptions.timezoneId).toISODate();

const reachers = {
  'map-region': openMap,
  'map-list': openAreaList,
  'map-area': selectBusiestArea,
  'map-close': async (app) => {
    await selectBusiestArea(app);
    for (let zoomCount = 0; zoomCount < 5; zoomCount++) {
      await app.tap(app.t('map:zoomIn'));
      await waitForMap(app);
    }
  },
  'map-loading': (app) => openMapWithReply(app, () => {}, 'map:summary.loading'),
  'map-empty': (app) =>
    openMapWithReply(
      app,
      (route) => route.fulfill({ json: { cells: [] } }),
      'map:summary.emptyTitle',
    ),
  'map-failed': (app) =>
    openMapWithReply(app, (route) => route.fulfill({ status: 503 }), 'map:banner.failedTitle'),
  'map-basemap-failed': async ({ page, t, openTab }) => {
    await page.route('**/*.pmtiles', (route) => route.abort());
    await openTab('Map');
    await page.getByText(t('map:basemapFailed')).waitFor();
  },
  'map-offline': async (app) => {
    await queueReport(app);
    await app.tap(app.t('actions.done'));
  },
  'map-waiting-list': async (app) => {
    await queueReport(app);
    await app.tap(app.t('actions.done'));
    await app.tap(app.t('map:queue.waiting', { count: 1 }));
  },
  'map-report-details': async (app) => {
    await openMap(app);
    await startReport(app);
  },
  'map-report-preview': async (app) => {
    await openMap(app);
    await openReportPreview(app);
  },
  'map-report-denied': async (app) => {
    await app.page.evaluate(() => localStorage.setItem('permission/location', 'denied'));
    await openMap(app);
    await openReportPreview(app);
  },
  'map-report-sent': async (app) => {
    await openMap(app);
    await openReportPreview(app);
    await app.tap(app.t('map:report.send'));
    await app.page.getByText(app.t('map:report.sentTitle')).waitFor();
  },
  'map-report-queued': queueReport,
  'map-report-dropped': (app) =>
    openMapWithQueue(app, { dropped: [{ id: 'dropped', date: today, reason: 'rejected' }] }),
  'map-report-limit': async (app) => {
    await openMapWithQueue(app, { dailyCount: { date: today, count: MAX_REPORTS_PER_DAY } });
    await app.tap(app.t('map:report.title'));
  },
};

export const screenStates = Object.entries(reachers).map(([name, reach]) => ({
  name,
  options: freiburgOptions,
  reach,
}));
