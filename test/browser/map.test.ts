import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { freiburgOptions, openMap, openReportPreview, waitForMap } from './mapSteps';
import { startPreviewSession } from './previewSession';

let session;
before(async () => (session = await startPreviewSession()));
after(() => session.close());

async function openApp(testContext) {
  const app = await session.openApp(freiburgOptions);
  testContext.after(() => app.context.close());
  return app;
}

test('the basemap is not loaded before the Map tab opens', async (testContext) => {
  const app = await openApp(testContext);
  const countArchiveRequests = () =>
    app.requestUrls.filter((url) => url.endsWith('.pmtiles')).length;
  assert.equal(countArchiveRequests(), 0);
  await openMap(app);
  assert.equal(countArchiveRequests(), 1);
});

test('the map draws without an error or a request to another origin', async (testContext) => {
  const app = await openApp(testContext);
  await openMap(app);
  const foreignUrls = app.requestUrls.filter(
    (url) => !url.replace('blob:', '').startsWith(session.url),
  );
  assert.deepEqual({ errors: app.errors, foreignUrls }, { errors: [], foreignUrls: [] });
});

test("the list names cells after the basemap's towns", async (testContext) => {
  const app = await openApp(testContext);
  await openMap(app);
  await app.tap('Show reports as a list');
  await app.page
    .getByRole('button', { name: /^Near Stuttgart, \d+ reports/ })
    .first()
    .waitFor();
});

test('a report made offline is moved, queued and sent on reconnect', async (testContext) => {
  const app = await openApp(testContext);
  const { page, context, tap } = app;
  await openMap(app);
  await context.setOffline(true);
  await openReportPreview(app);
  await page.getByText('47.995°, 7.853°').waitFor();

  const picker = page.getByRole('img', { name: 'Map for choosing the area' });
  const { width, height } = await picker.boundingBox();
  // A cell is 22 points high at the preview's zoom level.
  await picker.click({ position: { x: width / 2, y: height / 2 - 22 } });
  await waitForMap(app);
  await tap('Send report');
  await page.getByText('Saved for later').waitFor();

  const responsePromise = page.waitForResponse('**/api/reports');
  await context.setOffline(false);
  const response = await responsePromise;
  assert.equal(response.status(), 204);
  assert.equal(response.request().postDataJSON().cellCentreLat, 48.005);
  await page.getByText('Thank you').waitFor();
});

test('taps on "Send report" until the outcome shows send one report', async (testContext) => {
  const app = await openApp(testContext);
  await openMap(app);
  await openReportPreview(app);

  await app.page.getByRole('button', { name: 'Send report' }).evaluate(async (button) => {
    while (button.isConnected) {
      button.click();
      await new Promise((resolve) => setTimeout(resolve));
    }
  });
  await app.page.getByText('Thank you').waitFor();

  assert.equal(app.requestUrls.filter((url) => url.endsWith('/api/reports')).length, 1);
});

test('the map follows a change of the window size', async (testContext) => {
  const app = await openApp(testContext);
  await openMap(app);

  await app.page.setViewportSize({ width: 600, height: 844 });

  await app.page.locator('canvas[width="600"]').waitFor();
});
