import { installFailingWebcam, installFakeWebcam } from '../fakeWebcam';
import { allowCamera, choosePhoto, openCamera, photograph } from '../identifySteps';

const MODEL_URL = '**/*.tflite';

const waitForText = ({ page, t }, key) => page.getByText(t(`identify:${key}`)).waitFor();

async function answerKey({ t, tap }, features) {
  await tap(t('identify:actions.compare'));
  for (const feature of features) {
    await tap(t(feature ? `identify:key.features.${feature}` : 'identify:key.cannotTell'));
  }
}

async function openWithoutWebcam(app, errorName) {
  await installFailingWebcam(app.page, errorName);
  await allowCamera(app);
  await waitForModel(app);
}

function waitForModel({ page, t }) {
  const name = t('identify:actions.choosePhoto');
  return page.getByRole('button', { name, disabled: false }).waitFor();
}

export const screenStates = [
  {
    name: 'identify-permission',
    async reach(app) {
      await app.openTab('Identify');
      await waitForModel(app);
    },
  },
  {
    name: 'identify-denied',
    async reach(app) {
      await app.page.evaluate(() => localStorage.setItem('permission/camera', 'denied'));
      await app.openTab('Identify');
      await waitForModel(app);
    },
  },
  { name: 'identify-no-camera', reach: (app) => openWithoutWebcam(app, 'NotFoundError') },
  { name: 'identify-camera-failed', reach: (app) => openWithoutWebcam(app, 'NotReadableError') },
  {
    name: 'identify-photo-unreadable',
    async reach(app) {
      await openWithoutWebcam(app, 'NotFoundError');
      await choosePhoto(app, { name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('a') });
      await waitForText(app, 'problems.unreadable.title');
    },
  },
  {
    name: 'identify-model-loading',
    async reach(app) {
      await app.context.route(MODEL_URL, () => {});
      await installFakeWebcam(app.page, 'ixodes');
      await allowCamera(app);
      await app.page.getByRole('switch', { name: app.t('identify:camera.torch') }).waitFor();
    },
  },
  {
    name: 'identify-model-failed',
    async reach(app) {
      await app.context.route(MODEL_URL, (route) => route.abort());
      await app.openTab('Identify');
      await waitForText(app, 'unavailable.modelFailed.title');
    },
  },
  { name: 'identify-camera', reach: (app) => openCamera(app, 'ixodes') },
  {
    name: 'identify-inverted',
    async reach(app) {
      await openCamera(app, 'ixodes');
      await app.tap(app.t('identify:camera.invert'), 'switch');
    },
  },
  {
    name: 'identify-too-dark',
    async reach(app) {
      await openCamera(app, 'ixodes', 'brightness(0.1)');
      await app.tap(app.t('identify:camera.capture'));
      await waitForText(app, 'problems.tooDark.title');
    },
  },
  { name: 'identify-result', reach: (app) => photograph(app, 'ixodes') },
  { name: 'identify-result-non-tick', reach: (app) => photograph(app, 'skin') },
  {
    name: 'identify-attach',
    options: { scenario: 'family' },
    async reach(app) {
      await photograph(app, 'dermacentor');
      await app.tap(app.t('identify:actions.attach'));
    },
  },
  {
    name: 'identify-key',
    async reach(app) {
      await app.openTab('Identify');
      await answerKey(app, []);
    },
  },
  {
    name: 'identify-key-with-photo',
    async reach(app) {
      await photograph(app, 'ixodes');
      await answerKey(app, ['shieldPlain']);
    },
  },
  {
    name: 'identify-key-matches',
    async reach(app) {
      await photograph(app, 'ixodes');
      await answerKey(app, ['shieldPlain', 'mouthpartsLong', null, null]);
    },
  },
  {
    name: 'identify-key-closest',
    async reach(app) {
      await app.openTab('Identify');
      await answerKey(app, ['shieldSpot', 'mouthpartsFlared', 'legsBanded', 'sizeLarge']);
    },
  },
];
