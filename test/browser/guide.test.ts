import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startPreviewSession } from './previewSession';

let session;

before(async () => {
  session = await startPreviewSession();
});
after(() => session.close());

test('the guide, a disease and the removal steps open offline', async () => {
  const { page, context, errors, tap, openTab } = await session.openApp();
  await context.setOffline(true);

  await tap('Castor bean tick');
  await page.getByText('Actual size').waitFor();
  await tap('Back');
  await tap('Found a tick?');
  await page.getByText('Grip it at the skin').waitFor();
  await openTab('Diseases');
  await tap('Lyme borreliosis');
  await page.getByText('3–90 days').waitFor();

  assert.deepEqual(errors, []);
});

test('a position in Australia changes the region and the removal steps, on the device alone', async () => {
  const { page, errors, requestUrls, tap } = await session.openApp({
    permissions: ['geolocation'],
    geolocation: { latitude: -33.87, longitude: 151.21 },
  });

  await tap('Region: Britain and Ireland');
  await tap('Automatic', 'radio');
  await page.getByRole('button', { name: 'Region: Australia' }).waitFor();
  await page.reload();
  await tap('Found a tick?');
  await page.getByText('Freeze it where it is').waitFor();

  const externalUrls = requestUrls.filter((url) => !url.startsWith(session.url));
  assert.deepEqual(externalUrls, []);
  assert.deepEqual(errors, []);
});

test('the removal card is above the tab bar on a small phone', async () => {
  const { page, t } = await session.openApp({ viewport: { width: 320, height: 568 } });

  const card = await page.getByRole('button', { name: t('guide:home.foundTick') }).boundingBox();
  const tabBar = await page.getByRole('tablist').boundingBox();

  assert.ok(card.y + card.height < tabBar.y, `the card is at y=${card.y}`);
});

test('the region picker closes only after the guide shows the chosen region', async () => {
  const { page, tap } = await session.openApp();
  await tap('Region: Britain and Ireland');
  const row = page.getByRole('radio', { name: 'Japan and Korea' });

  const regionLabel = await row.evaluate(
    (element) =>
      new Promise((resolve) => {
        new MutationObserver(() => {
          if (!element.isConnected)
            resolve(document.querySelector('[aria-label^=Region]').ariaLabel);
        }).observe(document, { subtree: true, childList: true });
        element.click();
      }),
  );

  assert.match(regionLabel, /Japan and Korea/);
});
