import fc from 'fast-check';
import { DateTime } from 'luxon';
import { createSampleBite, createSampleCheck } from '../../../dev/samples/sampleBites';
import { dateTimeArbitrary } from '../../../test/timeArbitraries';
import {
  getCurrentCheckDate,
  getWatchDay,
  getWatchStatus,
  listChecksOutsideWatch,
  listWatchDays,
} from './watch';

const SEED = 20270514;
const occurredAt = DateTime.fromISO('2027-05-01T23:30', { zone: 'Europe/Berlin' });
const bite = createSampleBite(occurredAt);

test.each([
  ['2027-04-30', 1, 'active'],
  ['2027-05-01', 1, 'active'],
  ['2027-05-02', 2, 'active'],
  ['2027-05-30', 30, 'active'],
  ['2027-05-31', 30, 'completed'],
])('on %s a bite of 1 May is on day %i and %s', (today, day, status) => {
  expect([getWatchDay(bite, today), getWatchStatus(bite, today)]).toEqual([day, status]);
});

test('a 23-hour day counts as one day', () => {
  const springBite = createSampleBite(
    DateTime.fromISO('2027-03-28T00:30', { zone: 'Europe/Berlin' }),
  );

  expect(getWatchDay(springBite, '2027-03-29')).toBe(2);
});

test('a date before the bite answers day 1', () => {
  expect(getCurrentCheckDate(bite, '2027-04-30')).toBe('2027-05-01');
});

test('each day has the status of its check', () => {
  const checks = [
    createSampleCheck(occurredAt),
    createSampleCheck(occurredAt.plus({ days: 1 }), ['rash']),
    { ...createSampleCheck(occurredAt.plus({ days: 2 })), isSkinChecked: false },
  ];

  const statuses = listWatchDays({ ...bite, checks }, '2027-05-04').map(({ status }) => status);

  expect(statuses.slice(0, 5)).toEqual([
    'noSymptoms',
    'symptoms',
    'unanswered',
    'unanswered',
    'upcoming',
  ]);
});

test('the watch day counts calendar days in every time zone', () => {
  const property = fc.property(dateTimeArbitrary, fc.nat(60), (time, days) => {
    const today = time.set({ hour: 12 }).plus({ days }).toISODate();
    expect(getWatchDay(createSampleBite(time), today)).toBe(Math.min(days + 1, 30));
  });
  fc.assert(property, { seed: SEED, numRuns: 500 });
});

test('every check is listed exactly once, wherever the bite’s date moves', () => {
  const dayOffsets = fc.uniqueArray(fc.nat(29));
  const property = fc.property(
    dateTimeArbitrary,
    dayOffsets,
    fc.integer({ min: -40, max: 40 }),
    (time, offsets, shift) => {
      const checks = offsets.map((days) =>
        createSampleCheck(time.set({ hour: 12 }).plus({ days })),
      );
      const moved = createSampleBite(time.plus({ days: shift }), { checks });
      const inside = listWatchDays(moved, time.toISODate()).flatMap(({ check }) => check ?? []);
      const listedDates = [...inside, ...listChecksOutsideWatch(moved)].map(({ date }) => date);
      expect(listedDates.sort()).toEqual(checks.map(({ date }) => date).sort());
    },
  );
  fc.assert(property, { seed: SEED });
});
