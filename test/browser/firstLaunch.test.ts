import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startPreviewSession } from './previewSession';

let session;
before(async () => (session = await startPreviewSession()));
after(() => session.close());

test('a first launch leads from the disclaimer through the trial to the Guide', async () => {
  const { page, t, tap, errors, requestUrls } = await session.openApp({ scenario: null });
  const guideHeading = page.getByText('A typical year');

  await page.getByText(t('legal:disclaimer.message')).waitFor();
  await tap(t('paywall:welcome.accept'));
  await page.getByText(t('paywall:offers.trial.terms', { price: '€1.99' })).waitFor();
  await tap(t('paywall:offers.trial.action'));
  await guideHeading.waitFor();

  await page.reload();
  await guideHeading.waitFor();
  await tap(t('settings:title'));
  await page.getByText(t('settings:premium.status.trial')).waitFor();

  assert.deepEqual(errors, []);
  assert.deepEqual(
    requestUrls.filter((url) => !url.startsWith(session.url)),
    [],
  );
});

test('the removal guide is on screen without scrolling on the smallest phone', async () => {
  const viewport = { width: 320, height: 568 };
  const { page, t } = await session.openApp({ scenario: 'expired-trial', viewport, fontScale: 2 });

  const box = await page
    .getByRole('button', { name: t('paywall:firstAid.shortcut') })
    .boundingBox();

  assert.ok(box.y + box.height < viewport.height / 2, `the shortcut is at y=${box.y}`);
});
