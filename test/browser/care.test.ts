import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { startPreviewSession } from './previewSession';

const NOTE = '<img src=x onerror=alert(1)> {{x}} $t(day) 👩‍👧 美亜';

let session;
before(async () => (session = await startPreviewSession()));
after(() => session.close());

test('a parent measures a growing mark and shares it with the doctor', async () => {
  const { page, errors, tap, openTab } = await session.openApp({
    scenario: 'family',
    now: '2027-05-14T10:00:00+02:00',
    timezoneId: 'Europe/Berlin',
  });
  const downloads = new Map();
  page.on('download', (download) => downloads.set(download.suggestedFilename(), download));

  async function saveMeasurement(width) {
    const fileChooser = page.waitForEvent('filechooser');
    await tap('Choose photo');
    await (await fileChooser).setFiles('test/images/skin.jpg');
    await page.getByRole('button', { name: 'Remove photo' }).waitFor();
    await page.getByRole('textbox', { name: 'Width of the mark' }).fill(width);
    await tap('Save');
  }

  await openTab('Bites');
  await tap('Mia');
  await tap('Add a photo or note');
  await saveMeasurement('2,5');
  await tap('Add a photo or note');
  await page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
  await saveMeasurement('6');
  await page.getByRole('heading', { name: 'Side by side' }).waitFor();
  await tap('Yes, it is expanding');

  await page.reload();
  await openTab('Bites');
  await tap('Mia');
  await tap('Summary for the doctor');
  await page.getByText(NOTE, { exact: true }).waitFor();
  await Promise.all([
    page.waitForEvent('download', () => downloads.size === 3),
    tap('Share with photos'),
  ]);

  assert.deepEqual([...downloads.keys()].sort(), [
    '1_2027-05-14.jpg',
    '2_2027-05-14.jpg',
    'summary.txt',
  ]);
  const text = await readFile(await downloads.get('summary.txt').path(), 'utf8');
  assert.ok(text.includes('14 May (Day 12): Fever, Expanding redness'), text);
  assert.ok(text.includes(`Width of the mark: 6 cm\nPhoto 2\n${NOTE}`), text);
  assert.deepEqual(errors, []);
});
