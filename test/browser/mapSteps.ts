export const freiburgOptions = {
  locale: 'en-DE',
  timezoneId: 'Europe/Berlin',
  permissions: ['geolocation'],
  geolocation: { latitude: 47.9959, longitude: 7.85222 },
};

/** Waits until the topmost map has drawn everything. */
export async function waitForMap({ page }) {
  await page.locator('.maplibregl-map').last().and(page.locator('[data-idle]')).waitFor();
}

export async function openMap(app) {
  await app.openTab('Map');
  await app.page.getByRole('button', { name: app.t('map:list.open') }).waitFor();
  await waitForMap(app);
}

export async function startReport(app) {
  await app.tap(app.t('map:report.title'));
  await app.page.getByRole('dialog').waitFor();
  await app.tap('Ixodes', 'radio');
}

export async function openReportPreview(app) {
  await startReport(app);
  await app.tap(app.t('map:report.useLocation'));
  await app.page.getByRole('dialog').locator('.maplibregl-map').waitFor();
  await waitForMap(app);
}
