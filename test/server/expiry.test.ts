import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { InMemoryReportStore } from '../../dev/api/InMemoryReportStore';
import { EXPIRY_INTERVAL_MS, scheduleExpiry } from '../../server/expiry';
import { StoreUnavailableError } from '../../server/reportStore';
import { FREIBURG_REPORT, NOW } from './support/api';

function createStoreAtTime(context, isoTime) {
  context.mock.timers.enable({ apis: ['setInterval', 'Date'], now: new Date(isoTime) });
  return new InMemoryReportStore([
    { ...FREIBURG_REPORT, date: '2027-06-15', receivedAt: NOW.toISO() },
  ]);
}

test('deletes at startup the reports that expired while the server was stopped', (context) => {
  const store = createStoreAtTime(context, '2027-08-01T12:00:00Z');
  context.after(scheduleExpiry(store));
  assert.deepEqual(store.reports, []);
});

test('deletes a report within a minute of leaving the map window', (context) => {
  const store = createStoreAtTime(context, '2027-07-14T23:59:30Z');
  context.after(scheduleExpiry(store));
  assert.equal(store.reports.length, 1);
  context.mock.timers.tick(EXPIRY_INTERVAL_MS);
  assert.deepEqual(store.reports, []);
});

test('retries after the store was unavailable', async (context) => {
  const store = createStoreAtTime(context, '2027-08-01T12:00:00Z');
  context.mock.method(
    store,
    'deleteReportsBefore',
    () => Promise.reject(new StoreUnavailableError()),
    { times: 1 },
  );
  context.after(scheduleExpiry(store));
  await setImmediate();
  context.mock.timers.tick(EXPIRY_INTERVAL_MS);
  assert.deepEqual(store.reports, []);
});
