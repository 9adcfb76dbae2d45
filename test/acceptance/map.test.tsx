import { screen } from '@testing-library/react-native';
import { createMapServices, FREIBURG_CELL, openMap, sendReport, setOnline } from '../mapSteps';
import { pickDateTime, press } from '../renderApp';

test('8. Report payload', async () => {
  const services = await createMapServices();
  await openMap(services);

  await sendReport(services, 'Ixodes');

  expect(services.server.listPostedBodies()).toStrictEqual([
    { ...FREIBURG_CELL, date: '2027-05-14', genus: 'Ixodes' },
  ]);
  expect(screen.getByText('Thank you')).toBeOnTheScreen();
});

test('9. Future date rejected', async () => {
  await openMap(await createMapServices());
  await press('Report a tick');

  await press('Another day', 'radio');
  await pickDateTime({ day: 15 });

  expect(screen.getByRole('button', { name: 'Use my location' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Choose on the map' })).toBeDisabled();
  expect(screen.getByText('Choose today or one of the last 14 days.')).toBeOnTheScreen();
});

test('10. Offline queue', async () => {
  const services = await createMapServices();
  services.connectivity.setOnline(false);
  await openMap(services);

  await sendReport(services);
  expect(screen.getByText('Saved for later')).toBeOnTheScreen();
  expect(services.server.fetch).not.toHaveBeenCalled();

  await setOnline(services, true);
  expect(await services.server.listStoredReports()).toHaveLength(1);
  expect(screen.getByText('Thank you')).toBeOnTheScreen();
});
