import { screen } from '@testing-library/react-native';
import { createI18n, initializeI18n } from '../../src/data/content/i18n/createI18n';
import { DISEASE_IDS } from '../../src/data/content/diseaseIds';
import diseases from '../../src/data/content/locales/en/diseases.json';
import { lightColors } from '../../src/data/theme/colors';
import { createTestServices } from '../createTestServices';
import { openTab, press, renderApp } from '../renderApp';

function findBackgroundColor(element) {
  const styles = [element.props.style].flat(Infinity).filter(Boolean);
  return (
    styles.findLast((style) => style.backgroundColor)?.backgroundColor ??
    findBackgroundColor(element.parent)
  );
}

test('Guide from locale', async () => {
  const i18n = createI18n();
  await initializeI18n(i18n, 'de-DE');
  const { t } = i18n;

  await renderApp(await createTestServices({ locale: 'de-DE', timeZone: 'Europe/Berlin' }));

  expect(screen.getByText(t('regions:germanSpeaking.name'))).toBeOnTheScreen();
  const riskArea = screen.getByText(t('regions:riskAreas.germany.name'));
  expect(findBackgroundColor(riskArea)).toBe(lightColors.warningContainer);
  expect(screen.getByRole('img', { name: /^Mai/ })).toHaveStyle({ borderColor: lightColors.text });
  expect(screen.getByRole('img', { name: /^Juni/ })).toHaveStyle({ borderColor: 'transparent' });
});

test('Offline guide and diseases', async () => {
  const services = await createTestServices();
  services.connectivity.setOnline(false);

  await renderApp(services);

  for (const text of ['High', 'Castor bean tick', 'Risk areas', 'Precautions', 'nhs.uk']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  await openTab('Diseases');
  for (const diseaseId of DISEASE_IDS) {
    const { name, summary, occurrence } = diseases[diseaseId];
    await press(`${name}, ${summary}`);
    expect(screen.getByText(occurrence)).toBeOnTheScreen();
    expect(screen.getByText('Call a doctor when')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
    await press('Back');
  }
});

test('Location denied', async () => {
  const services = await createTestServices();
  services.permissions.statuses.location = 'denied';
  await renderApp(services);

  await press(/^Region:/);
  await press(/^Automatic/, 'radio');

  expect(screen.getByText('Britain and Ireland')).toBeOnTheScreen();
  expect(screen.getByText(/^Location is off for Bracken/)).toBeOnTheScreen();
});
