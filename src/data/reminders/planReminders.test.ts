import fc from 'fast-check';
import { DateTime } from 'luxon';
import { createSampleBite, createSampleCheck } from '../../../dev/samples/sampleBites';
import { dateTimeArbitrary, timeZoneArbitrary } from '../../../test/timeArbitraries';
import { planReminders } from './planReminders';

const parseBerlinTime = (time) => DateTime.fromISO(time, { zone: 'Europe/Berlin' });
const bite = createSampleBite(parseBerlinTime('2027-05-11T12:00'));

test.each([
  ['18:59', 27],
  ['19:00', 26],
  ['19:01', 26],
])('a bite of three days ago, planned at %s, has %i reminders', (time, expectedCount) => {
  expect(planReminders([bite], 19, parseBerlinTime(`2027-05-14T${time}`))).toHaveLength(
    expectedCount,
  );
});

test('a day that is already answered has no reminder', () => {
  const now = parseBerlinTime('2027-05-14T10:00');

  const [first] = planReminders([{ ...bite, checks: [createSampleCheck(now)] }], 19, now);

  expect(first.watchDays).toEqual([{ biteId: bite.id, day: 5 }]);
});

test('a closed watch has no reminder', () => {
  const closedBite = { ...bite, isClosed: true };

  expect(planReminders([closedBite], 19, parseBerlinTime('2027-05-14T10:00'))).toEqual([]);
});

test('a completed watch has no reminder', () => {
  expect(planReminders([bite], 19, parseBerlinTime('2027-06-10T00:00'))).toEqual([]);
});

test('an hour that daylight saving skips moves to the next one', () => {
  const now = parseBerlinTime('2027-03-27T12:00');

  const [first] = planReminders([createSampleBite(now)], 2, now);

  expect(first.triggerTime).toBe(parseBerlinTime('2027-03-28T03:00').toMillis());
});

describe('for any bites, hour and time zones', () => {
  const biteArbitrary = fc.record({ hours: fc.nat(40 * 24), zone: timeZoneArbitrary });
  function assertForAllPlans(checkPlan) {
    const property = fc.property(
      dateTimeArbitrary,
      fc.array(biteArbitrary),
      fc.nat(23),
      (now, descriptions, hour) => {
        const bites = descriptions.map(({ hours, zone }) =>
          createSampleBite(now.minus({ hours }).setZone(zone)),
        );
        checkPlan({ plan: planReminders(bites, hour, now), bites, hour, now });
      },
    );
    fc.assert(property, { seed: 20270514, numRuns: 100 });
  }

  test('the plan fits Android’s limit of 50, with unique ids', () => {
    assertForAllPlans(({ plan }) => {
      expect(plan.length).toBeLessThanOrEqual(50);
      expect(new Set(plan.map(({ notificationId }) => notificationId)).size).toBe(plan.length);
    });
  });

  test('every remaining watch day has one reminder, at the local hour of its date', () => {
    assertForAllPlans(({ plan, bites, hour, now }) => {
      for (const { id, occurredAt } of bites) {
        const firstDate = DateTime.fromISO(occurredAt.slice(0, 10), { zone: 'UTC' });
        const expected = Array.from({ length: 30 }, (_, days) => {
          const { year, month, day } = firstDate.plus({ days });
          return [
            days + 1,
            DateTime.fromObject({ year, month, day, hour }, { zone: now.zone }).toMillis(),
          ];
        }).filter(([, triggerTime]) => triggerTime > now.toMillis());
        const actual = plan.flatMap(({ watchDays, triggerTime }) =>
          watchDays.filter(({ biteId }) => biteId === id).map(({ day }) => [day, triggerTime]),
        );
        expect(actual).toEqual(expected);
      }
    });
  });
});
