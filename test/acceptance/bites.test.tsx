import { screen } from '@testing-library/react-native';
import { createRange, createServicesWithBites, listRemindedDays } from '../biteLog';
import { chooseLocation, openBite, openBites, openNewBiteEditor } from '../biteScreens';
import { createTestServices } from '../createTestServices';
import { openTab, pickDateTime, press } from '../renderApp';

test('Empty bite log', async () => {
  await openBites(await createTestServices());

  expect(screen.getByText('No bites logged')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add bite' })).toBeVisible();
});

test('Reminder scheduling', async () => {
  const services = await createTestServices({ now: '2027-05-14T10:00' });
  await openNewBiteEditor(services);

  await chooseLocation('Left leg');
  await press(/^Bitten, Date/);
  await pickDateTime({ day: 11 });
  await press('Save');
  await openTab('Bites');

  expect(services.reminders.getPending()).toHaveLength(27);
  expect(listRemindedDays(services)).toEqual(createRange(4, 30));
  expect(screen.getByText(/Day 4 of 30/)).toBeVisible();
});

test('Reminder cancellation', async () => {
  const { services } = await createServicesWithBites([{ hasPhoto: true }]);
  await openBite(services);
  expect(services.reminders.getPending()).toHaveLength(27);
  expect(services.photoStorage.files.size).toBe(1);

  await press('Delete bite');
  await press('Delete');

  expect(services.reminders.getPending()).toEqual([]);
  expect(services.photoStorage.files.size).toBe(0);
  expect(screen.getByText('No bites logged')).toBeVisible();
});

test('Seek-care card', async () => {
  const { services } = await createServicesWithBites([{}]);
  await openBite(services);
  expect(screen.queryByText('Contact a doctor today')).toBeNull();

  await press('Fever', 'checkbox');

  expect(screen.getByText('Contact a doctor today')).toBeVisible();
});
