import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, test } from 'node:test';
import sharp from 'sharp';
import { installFailingWebcam } from './fakeWebcam';
import { allowCamera, choosePhoto, openCamera, photograph, waitForResult } from './identifySteps';
import { startPreviewSession } from './previewSession';

let session;
let app;

before(async () => (session = await startPreviewSession()));
after(() => session.close());
beforeEach(async () => (app = await session.openApp({ scenario: 'family' })));
afterEach(async () => {
  await app.context.close();
  assert.deepEqual(app.errors, []);
});

const waitForHeading = (name) => app.page.getByRole('heading', { name }).waitFor();

function countStoredPhotos() {
  return app.page.evaluate(
    () => Object.keys(localStorage).filter((key) => key.startsWith('photo/')).length,
  );
}

test('the model is first requested when the tab opens', async () => {
  const isModelUrl = (url) => /\.(tflite|wasm)$/.test(url);
  assert.deepEqual(app.requestUrls.filter(isModelUrl), []);

  await openCamera(app, 'ixodes');

  assert.ok(app.requestUrls.some(isModelUrl));
});

test('the webcam identifies a tick offline', async () => {
  await openCamera(app, 'ixodes');
  await app.context.setOffline(true);

  await app.tap('Identify the tick');

  await waitForHeading('Ixodes');
});

test('the still is stored only when it is attached', async () => {
  await photograph(app, 'ixodes');
  assert.equal(await countStoredPhotos(), 0);

  await app.tap('Attach to bite');
  await app.tap('Me · Right arm');
  await waitForHeading('Me · Right arm');

  assert.equal(await countStoredPhotos(), 1);
});

test('invert changes the preview and not the still', async () => {
  const getStillUri = () =>
    app.page.getByRole('img', { name: 'Your photo' }).last().getAttribute('src');
  await photograph(app, 'ixodes');
  const plainUri = await getStillUri();
  await app.tap('Try another photo');
  await app.page.waitForFunction(() => document.querySelector('video').srcObject.active);
  await app.page.locator('video').evaluate((video) => video.play());

  await app.tap('Invert', 'switch');
  assert.equal(await app.page.locator('video').evaluate(({ style }) => style.filter), 'invert(1)');
  await app.tap('Identify the tick');
  await waitForResult(app);

  assert.ok(plainUri.startsWith('data:image/jpeg') && plainUri === (await getStillUri()));
});

test('leaving the tab releases the webcam', async () => {
  await openCamera(app, 'ixodes');

  await app.openTab('Diseases');

  await app.page.waitForFunction(() =>
    window.webcamTracks.every(({ readyState }) => readyState === 'ended'),
  );
});

test('without a webcam, a rotated 48-megapixel file is identified', async () => {
  const buffer = await sharp('test/images/ixodes.jpg')
    .resize(8000, 6000)
    .withMetadata({ orientation: 6 })
    .toBuffer();
  await installFailingWebcam(app.page, 'NotFoundError');
  await allowCamera(app);
  await waitForHeading('No camera found');

  await choosePhoto(app, { name: 'tick.jpg', mimeType: 'image/jpeg', buffer });

  await waitForHeading('Ixodes');
});
