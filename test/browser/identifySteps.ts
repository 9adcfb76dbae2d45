import { installFakeWebcam } from './fakeWebcam';

export async function allowCamera({ t, tap, openTab }) {
  await openTab('Identify');
  await tap(t('identify:actions.allowCamera'));
}

export async function openCamera(app, imageName, filter) {
  await installFakeWebcam(app.page, imageName, filter);
  await allowCamera(app);
  await app.page
    .getByRole('button', { name: app.t('identify:camera.capture'), disabled: false })
    .waitFor();
}

export function waitForResult({ page, t }) {
  return page.getByText(t('identify:result.mayBeWrong')).waitFor();
}

export async function photograph(app, imageName, filter) {
  await openCamera(app, imageName, filter);
  await app.tap(app.t('identify:camera.capture'));
  await waitForResult(app);
}

/** `file` is a path, or Playwright's `{ name, mimeType, buffer }`. */
export async function choosePhoto({ page, t, tap }, file) {
  const chooser = page.waitForEvent('filechooser');
  await tap(t('identify:actions.choosePhoto'));
  await (await chooser).setFiles(file);
}
