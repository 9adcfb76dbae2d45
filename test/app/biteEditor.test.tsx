import { fireEvent, screen } from '@testing-library/react-native';
import { DateTime } from 'luxon';
import { createSampleCheck } from '../../dev/samples/sampleBites';
import {
  createRange,
  createServicesWithBites,
  listRemindedDays,
  listStoredBites,
} from '../biteLog';
import { chooseLocation, openBite, openNewBiteEditor } from '../biteScreens';
import { createTestServices } from '../createTestServices';
import { advanceTimers, pickDateTime, press, resumeApp } from '../renderApp';

describe('a new bite', () => {
  let services;
  beforeEach(async () => {
    services = await createTestServices();
    await openNewBiteEditor(services);
  });

  test('is saved with only a body area, as the user’s own, here and now', async () => {
    await chooseLocation('Left leg');
    await press('Save');

    expect(listStoredBites(services)).toMatchObject([
      {
        subject: { kind: 'self' },
        bodyArea: 'leg',
        bodySide: 'left',
        country: 'GB',
        occurredAt: '2027-05-14T10:00:00.000+01:00',
        removedAt: '2027-05-14T10:00:00.000+01:00',
      },
    ]);
  });

  test('is refused without a body area', async () => {
    await press('Save');

    expect(screen.getByText('Choose where on the body the bite is.')).toBeVisible();
    expect(listStoredBites(services)).toEqual([]);
  });

  test('is refused with a time in the future', async () => {
    await chooseLocation('Head');
    await press(/^Bitten, Time/);
    await pickDateTime({ hour: 11 });
    await press('Save');

    expect(screen.getByText(/This time is in the future/)).toBeVisible();
    expect(listStoredBites(services)).toEqual([]);
  });

  test('is saved once after a double tap', async () => {
    await chooseLocation('Head');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTimers();

    expect(listStoredBites(services)).toHaveLength(1);
  });

  test('keeps its form after a failed write, and is saved on the next try', async () => {
    await chooseLocation('Head');
    await press('Choose photo');
    services.storage.setItem.mockRejectedValueOnce(new Error('The disk is full.'));

    await press('Save');
    expect(screen.getByText(/could not be saved/)).toBeVisible();
    await press('Save');

    const [bite] = listStoredBites(services);
    expect(bite.bodyArea).toBe('head');
    expect([...services.photoStorage.files.keys()]).toEqual([bite.photoFileName]);
  });

  test('is closed without a prompt while it is untouched', async () => {
    await press('Back');

    expect(screen.getByText('No bites logged')).toBeVisible();
  });

  test('keeps its edits when the user declines to discard them', async () => {
    await chooseLocation('Left foot');

    await press('Back');
    await press('Keep editing');

    expect(screen.getByText('Left foot')).toBeVisible();
  });

  test('leaves no file when it is discarded', async () => {
    await press('Take photo');

    await press('Back');
    await press('Discard');

    expect(screen.getByText('No bites logged')).toBeVisible();
    expect(services.photoStorage.files.size).toBe(0);
  });

  test('explains a file that is not a photo', async () => {
    services.photoPicker.pickImage.mockResolvedValueOnce(btoa('GIF89a'));

    await press('Choose photo');

    expect(screen.getByText(/That photo could not be used/)).toBeVisible();
  });

  test('stops explaining the denied camera once it is allowed in the settings', async () => {
    services.permissions.statuses.camera = 'denied';
    await press('Take photo');
    expect(screen.getByText(/Camera access is off/)).toBeVisible();

    services.permissions.statuses.camera = 'granted';
    await resumeApp();

    expect(screen.queryByText(/Camera access is off/)).toBeNull();
  });
});

test('a name is offered again for the next bite', async () => {
  const mia = { kind: 'person', name: 'Mia' };
  const { services } = await createServicesWithBites([{ subject: mia }]);
  await openNewBiteEditor(services);

  await press('Someone else', 'radio');
  await press('Mia', 'radio');
  await chooseLocation('Neck');
  await press('Save');

  expect(listStoredBites(services).map(({ subject }) => subject)).toEqual([mia, mia]);
});

test('"Add another bite" keeps the person, the time and the country', async () => {
  const { services, bites } = await createServicesWithBites([
    { subject: { kind: 'person', name: 'Mia' } },
  ]);
  const { subject, occurredAt, country } = bites[0];
  await openBite(services, /^Mia/);

  await press('Add another bite');
  await chooseLocation('Neck');
  await press('Save');

  expect(listStoredBites(services)[1]).toMatchObject({
    subject,
    occurredAt,
    country,
    bodyArea: 'neck',
  });
});

test('an attached genus can be cleared', async () => {
  const { services } = await createServicesWithBites([{ genus: 'Ixodes', genusConfidence: 0.8 }]);
  await openBite(services);
  await press('Edit');

  fireEvent.press(screen.getAllByRole('radio', { name: 'Not sure' }).at(-1));
  await press('Save');

  expect(listStoredBites(services)).toMatchObject([{ genus: null, genusConfidence: null }]);
});

test('deleting from the editor asks nothing about unsaved edits', async () => {
  const { services } = await createServicesWithBites([{}]);
  await openBite(services);
  await press('Edit');
  await chooseLocation('Neck');

  await press('Delete bite');
  await press('Delete');

  expect(screen.getByText('No bites logged')).toBeVisible();
});

describe('moving a bite to a later date', () => {
  let services;
  beforeEach(async () => {
    const checks = [createSampleCheck(DateTime.fromISO('2027-05-11T19:00'), ['headache'])];
    ({ services } = await createServicesWithBites([{ checks }]));
    await openBite(services);
    await press('Edit');
    await press(/^Bitten, Date/);
    await pickDateTime({ day: 13 });
  });

  test('says before saving that a check will fall outside the watch', () => {
    expect(screen.getByText(/^1 check will fall outside the watch/)).toBeVisible();
  });

  test('keeps that check on its own date', async () => {
    await press('Save');
    await press(/Day by day/);

    expect(screen.getByRole('button', { name: /11 May, Headache/ })).toBeVisible();
  });

  test('reschedules the reminders', async () => {
    await press('Save');

    expect(listRemindedDays(services)).toEqual(createRange(2, 30));
  });
});
