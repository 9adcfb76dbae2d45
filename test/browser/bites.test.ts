import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import sharp from 'sharp';
import { startPreviewSession } from './previewSession';

const NOW = '2027-05-14T10:00:00+01:00';

let session;
before(async () => (session = await startPreviewSession()));
after(() => session.close());

function countStoredValues(page, prefix) {
  return page.evaluate(
    (start) => Object.keys(localStorage).filter((key) => key.startsWith(start)).length,
    prefix,
  );
}

async function waitForStoredValues(page, prefix, count) {
  await page.waitForFunction(
    ([start, expected]) =>
      Object.keys(localStorage).filter((key) => key.startsWith(start)).length === expected,
    [prefix, count],
  );
}

test('a bite is logged, survives a reload, is checked from a reminder and is deleted', async () => {
  const { page, context, tap, openTab, errors } = await session.openApp({ now: NOW });
  await openTab('Bites');
  await tap('Add bite');
  const diagram = page.getByTestId('body-diagram-front');
  const { width, height } = await diagram.boundingBox();
  await diagram.click({ position: { x: width * 0.6, y: height * 0.75 } });
  const fileChooser = page.waitForEvent('filechooser');
  await tap('Choose photo');
  const buffer = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'tan' } })
    .png()
    .toBuffer();
  await (await fileChooser).setFiles({ name: 'bite.png', mimeType: 'image/png', buffer });
  await page.getByRole('img', { name: 'Photo of the bite' }).waitFor();
  await tap('Save');
  await waitForStoredValues(page, 'reminder/', 30);

  await page.reload();
  await page.getByRole('tab', { name: 'Bites' }).waitFor();
  await page.evaluate(() => dispatchEvent(new Event('reminderopen')));
  await page.getByRole('heading', { name: 'Me · Left leg' }).waitFor();
  await page.getByRole('img', { name: 'Photo of the bite' }).waitFor();
  await tap('Fever', 'checkbox');
  await page.getByText('Contact a doctor today').waitFor();

  await tap('Delete bite');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await page.getByText('No bites logged').waitFor();
  await waitForStoredValues(page, 'reminder/', 0);
  assert.equal(await countStoredValues(page, 'photo/'), 0);
  assert.deepEqual(errors, []);
  await context.close();
});

const smallGermanPhone = {
  scenario: 'family',
  now: NOW,
  locale: 'de-DE',
  timezoneId: 'Europe/Berlin',
  fontScale: 2,
  viewport: { width: 320, height: 640 },
};

async function assertIsWhollyVisible(locator) {
  const isWhole = await locator.evaluate((element) => {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    const centre = (left + right) / 2;
    const isUncovered = [top + 2, bottom - 2].every((y) =>
      element.contains(document.elementFromPoint(centre, y)),
    );
    return (
      isUncovered && left >= 0 && right <= innerWidth && element.scrollWidth <= element.clientWidth
    );
  });
  assert.ok(isWhole);
}

test('at 320 points and 200% text, Save is whole without scrolling', async () => {
  const { page, context, t, tap, openTab } = await session.openApp(smallGermanPhone);
  await openTab('Bites');

  await tap(t('bites:list.add'));

  await assertIsWhollyVisible(page.getByRole('button', { name: t('actions.save'), exact: true }));
  await context.close();
});

for (const [position, biteName] of [
  ['below', 'Right arm'],
  ['above', 'Mia'],
]) {
  test(`a tile stays under the finger when the seek-care card changes ${position} it`, async () => {
    const { page, context, tap, openTab } = await session.openApp({ scenario: 'family', now: NOW });
    await openTab('Bites');
    await tap(biteName);
    const tile = page.getByRole('checkbox', { name: 'Expanding redness' });
    await tile.scrollIntoViewIfNeeded();
    const { y } = await tile.boundingBox();

    await tile.click();

    await page.getByText('can be Lyme borreliosis').waitFor();
    await page.waitForFunction(
      ([element, expectedY]) => Math.abs(element.getBoundingClientRect().y - expectedY) < 1,
      [await tile.elementHandle(), y],
    );
    await context.close();
  });
}

test('at 320 points and 200% text, a symptom pins the advice, which leads to its card', async () => {
  const { page, context, t, tap, openTab } = await session.openApp(smallGermanPhone);
  await openTab('Bites');
  await tap(t('bites:limbs.arm.right'));

  await tap(t('bites:symptoms.fever'), 'checkbox');
  await assertIsWhollyVisible(page.getByRole('button', { name: t('bites:seekCare.doctor.today') }));
  await tap(t('bites:seekCare.doctor.today'));

  const heading = page.getByRole('heading', { name: t('bites:seekCare.doctor.today') });
  await page.waitForFunction(
    (element) => element.getBoundingClientRect().top < innerHeight / 2,
    await heading.elementHandle(),
  );
  await assertIsWhollyVisible(heading);
  const callButton = page.getByRole('button', { name: '116 117' });
  await callButton.scrollIntoViewIfNeeded();
  await assertIsWhollyVisible(callButton);
  await context.close();
});
