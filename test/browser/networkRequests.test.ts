import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { after, before, test } from 'node:test';
import { photograph } from './identifySteps';
import { freiburgOptions, openMap, openReportPreview } from './mapSteps';
import { startPreviewSession } from './previewSession';

let session;
before(async () => (session = await startPreviewSession()));
after(() => session.close());

async function runEveryFeature(app) {
  const { page, t, tap, openTab } = app;
  await tap(t('paywall:welcome.accept'));
  await tap(t('paywall:offers.trial.action'));
  await page.getByRole('button', { name: t('settings:title') }).waitFor();
  await openTab('Diseases');

  await openMap(app);
  await openReportPreview(app);
  await tap('Send report');
  await page.getByText('Thank you').waitFor();
  await tap('Done');

  await openTab('Bites');
  await tap('Add bite');
  await tap('Choose from a list');
  await tap('Left leg', 'radio');
  await tap('Save');
  await page.getByRole('heading', { name: t('care:aftercare.title') }).waitFor();

  await photograph(app, 'ixodes');

  await openTab('Guide');
  await tap(t('settings:title'));
}

/** On a phone, the files of the build are inside the app. */
function listBundledUrls() {
  const paths = readdirSync('build/preview', { recursive: true });
  return [session.url, ...paths.map((path) => session.url + path)];
}

test('a full run requests nothing but the two API routes', async () => {
  const app = await session.openApp({ ...freiburgOptions, scenario: null });
  const socketUrls = [];
  app.page.on('websocket', (socket) => socketUrls.push(socket.url()));
  // Launches again, because the listener missed the first launch.
  await app.page.reload();

  await runEveryFeature(app);

  const bundledUrls = listBundledUrls();
  const routes = app.requestUrls
    .filter((url) => !/^(blob|data):/.test(url) && !bundledUrls.includes(url))
    .map((url) => url.split('?')[0]);
  assert.deepEqual(
    new Set(routes),
    new Set([`${session.url}api/cells`, `${session.url}api/reports`]),
  );
  assert.deepEqual(socketUrls, []);
});
