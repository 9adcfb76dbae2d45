import { DateTime } from 'luxon';
import { createServicesWithBites } from '../../../test/biteLog';
import { flushPromises, launchStore } from '../../../test/launchStore';
import { answerCheck } from '../bites/checkThunks';
import { resumeApp } from '../device/lifecycle';
import { updateSettings } from '../settings/settingsThunks';

function getLocalTimes({ reminders, clock }) {
  const { zone } = clock.getNow();
  return new Set(
    reminders
      .getPending()
      .map(({ triggerTime }) => DateTime.fromMillis(triggerTime, { zone }).toFormat('HH:mm')),
  );
}

test('three bites of one day share 30 notifications', async () => {
  const { services } = await createServicesWithBites(Array(3).fill({ daysAgo: 0 }));

  await launchStore(services);

  expect(services.reminders.getPending().map(({ watchDays }) => watchDays.length)).toEqual(
    Array(30).fill(3),
  );
});

test('a relaunch restores reminders that the system has lost', async () => {
  const { services } = await createServicesWithBites([{}]);
  await launchStore(services);
  const expected = services.reminders.getPending();

  services.reminders.clearPending();
  await launchStore(services);

  expect(services.reminders.getPending()).toEqual(expected);
});

test('reminders stay at 19:00 across daylight saving and travel', async () => {
  const options = { now: '2027-03-20T10:00', timeZone: 'Europe/Berlin' };
  const { services } = await createServicesWithBites([{ daysAgo: 0 }], options);
  const store = await launchStore(services);
  expect(getLocalTimes(services)).toEqual(new Set(['19:00']));

  services.clock.setTimeZone('America/New_York');
  store.dispatch(resumeApp());
  await flushPromises();

  expect(getLocalTimes(services)).toEqual(new Set(['19:00']));
});

test('a new reminder hour moves every reminder', async () => {
  const { services } = await createServicesWithBites([{}]);
  const store = await launchStore(services);

  await store.dispatch(updateSettings({ reminderHour: 8 }));
  await flushPromises();

  expect(getLocalTimes(services)).toEqual(new Set(['08:00']));
});

test('a new language rewrites the texts and the channel name', async () => {
  const { services } = await createServicesWithBites([{}]);
  const store = await launchStore(services);
  const i18n = store.dispatch((_dispatch, _getState, dependencies) => dependencies.i18n);
  await i18n.loadLanguages('de');
  i18n.addResourceBundle(
    'de',
    'bites',
    { reminders: { body: 'Text', channelName: 'Kanal' } },
    true,
    true,
  );

  await store.dispatch(updateSettings({ language: 'de' }));
  await flushPromises();

  expect(services.reminders.getPending()).toMatchObject(
    Array(27).fill({ body: 'Text', channelName: 'Kanal' }),
  );
});

test('a check cancels today’s reminder and touches no other', async () => {
  const { services, bites } = await createServicesWithBites([{}]);
  const store = await launchStore(services);
  services.reminders.scheduleReminder.mockClear();

  await store.dispatch(answerCheck(bites[0].id, '2027-05-14', { type: 'noSymptoms' }));
  await flushPromises();

  expect(services.reminders.cancelReminder.mock.calls).toEqual([['watch-2027-05-14']]);
  expect(services.reminders.scheduleReminder).not.toHaveBeenCalled();
});

test('a notification names no person and no symptom', async () => {
  const { services } = await createServicesWithBites([
    { subject: { kind: 'person', name: 'Mia' } },
  ]);

  await launchStore(services);

  const [{ title, body }] = services.reminders.getPending();
  expect(`${title} ${body}`).not.toMatch(/Mia|rash|fever|headache|fatigue|pain|redness/i);
});
