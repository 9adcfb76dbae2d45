import { createTestServices } from '../../../test/createTestServices';
import { launchStore } from '../../../test/launchStore';
import { resumeApp } from '../device/lifecycle';
import { submitReport } from './reports/reportThunks';

const report = { cellCentreLat: 47.995, cellCentreLon: 7.852713, date: '2027-05-14' };
const createResponder = (status, headers) => async () => new Response(null, { status, headers });

beforeEach(() => jest.useFakeTimers());

async function launchWithServer(respond) {
  const services = await createTestServices();
  services.server.fetch.mockImplementation(respond);
  const store = await launchStore(services);
  async function advanceTime(milliseconds = 0) {
    services.clock.advanceTime({ milliseconds });
    await jest.advanceTimersByTimeAsync(milliseconds);
  }
  async function queueReport() {
    await store.dispatch(submitReport(report));
    await advanceTime();
  }
  async function resumeStore() {
    store.dispatch(resumeApp());
    await advanceTime();
  }
  const getQueue = () => store.getState().sightings.queue;
  return {
    services,
    fetch: services.server.fetch,
    advanceTime,
    queueReport,
    resumeStore,
    getQueue,
  };
}

test.each([429, 500, 503])('status %i keeps the report queued', async (status) => {
  const { queueReport, getQueue } = await launchWithServer(createResponder(status));
  await queueReport();
  expect(getQueue().pending).toHaveLength(1);
});

test('the retry delay doubles', async () => {
  const { queueReport, advanceTime, fetch } = await launchWithServer(createResponder(503));
  await queueReport();
  const attemptCounts = [];
  for (const milliseconds of [14_999, 1, 29_999, 1]) {
    await advanceTime(milliseconds);
    attemptCounts.push(fetch.mock.calls.length);
  }
  expect(attemptCounts).toEqual([1, 2, 2, 3]);
});

test('a resume retries at once', async () => {
  const { queueReport, resumeStore, fetch, getQueue } = await launchWithServer(
    createResponder(503),
  );
  await queueReport();
  fetch.mockImplementation(createResponder(204));
  await resumeStore();
  expect(getQueue().pending).toEqual([]);
});

test('Retry-After is honoured, also across a resume', async () => {
  const { queueReport, resumeStore, advanceTime, fetch } = await launchWithServer(
    createResponder(429, { 'Retry-After': '600' }),
  );
  await queueReport();
  await resumeStore();
  await advanceTime(599_000);
  expect(fetch).toHaveBeenCalledTimes(1);
  await advanceTime(1000);
  expect(fetch).toHaveBeenCalledTimes(2);
});

test('a clock that is set back does not prolong Retry-After', async () => {
  const { services, queueReport, advanceTime, fetch } = await launchWithServer(
    createResponder(429, { 'Retry-After': '600' }),
  );
  await queueReport();
  services.clock.advanceTime({ days: -3 });
  await advanceTime(600_000);
  expect(fetch).toHaveBeenCalledTimes(2);
});

test('a queue that could not be read at launch is sent on resume', async () => {
  const { services, queueReport, fetch } = await launchWithServer(createResponder(204));
  services.connectivity.setOnline(false);
  await queueReport();
  const getItem = services.storage.getItem.getMockImplementation();
  services.storage.getItem.mockRejectedValue(new Error('The database is locked.'));
  const store = await launchStore(services);
  services.storage.getItem.mockImplementation(getItem);
  services.connectivity.setOnline(true);

  store.dispatch(resumeApp());
  await jest.advanceTimersByTimeAsync(0);

  expect(fetch).toHaveBeenCalledTimes(1);
});

test('a second store in the same process does not cause a second delivery', async () => {
  const { services, queueReport, advanceTime, fetch } = await launchWithServer(
    createResponder(503),
  );
  await queueReport();
  fetch.mockImplementation(createResponder(204));

  // Android can recreate the activity, and with it the store, while the first one awaits its retry.
  await launchStore(services);
  await advanceTime(60_000);

  expect(fetch).toHaveBeenCalledTimes(2);
});

test('a resume during a slow request does not send the report twice', async () => {
  const { queueReport, resumeStore, advanceTime, fetch } = await launchWithServer(
    () => new Promise((resolve) => setTimeout(() => resolve(createResponder(204)()), 5000)),
  );
  await queueReport();
  await resumeStore();
  await advanceTime(60_000);
  expect(fetch).toHaveBeenCalledTimes(1);
});

test('an accepted report is not sent again when its removal fails', async () => {
  const { services, queueReport, advanceTime, fetch } = await launchWithServer(async () => {
    services.storage.setItem.mockRejectedValue(new Error('disk full'));
    return createResponder(204)();
  });
  await queueReport();
  await advanceTime(60_000);
  expect(fetch).toHaveBeenCalledTimes(1);
});

test('a rejected report does not hold up the next one', async () => {
  const { services, queueReport, advanceTime, fetch, getQueue } = await launchWithServer(
    createResponder(204),
  );
  services.connectivity.setOnline(false);
  await queueReport();
  await queueReport();
  fetch.mockImplementationOnce(createResponder(422));
  services.connectivity.setOnline(true);
  await advanceTime();
  expect(getQueue()).toMatchObject({ pending: [], dropped: [{ reason: 'rejected' }] });
});

test.each([
  [14, 1],
  [15, 0],
])('after %i days offline, %i report is queued', async (days, expectedCount) => {
  const { services, queueReport, resumeStore, getQueue } = await launchWithServer(
    createResponder(204),
  );
  services.connectivity.setOnline(false);
  await queueReport();
  services.clock.advanceTime({ days });
  await resumeStore();
  expect(getQueue().pending).toHaveLength(expectedCount);
});

test('the daily limit refuses a sixth report until the next day', async () => {
  const { services, queueReport, fetch } = await launchWithServer(createResponder(204));
  for (let reportCount = 0; reportCount < 5; reportCount++) await queueReport();
  await expect(queueReport()).rejects.toThrow('already has 5 reports');
  services.clock.advanceTime({ days: 1 });
  await queueReport();
  expect(fetch).toHaveBeenCalledTimes(6);
});
