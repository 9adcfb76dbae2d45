import fc from 'fast-check';
import { DateTime } from 'luxon';
import { createEntitlement, isEntitled, observeClock } from './entitlement';

const checkedAt = DateTime.fromISO('2027-03-25T12:00', { zone: 'Europe/Berlin' });
const addHoursToCheck = (hours) => checkedAt.plus({ hours });
const boundary = addHoursToCheck(7 * 24);
const times = {
  'at the check': checkedAt,
  '1 ms before 7 days': boundary.minus(1),
  'at 7 days': boundary,
  '1 ms after 7 days': boundary.plus(1),
};

test.each([
  ['trial', 'at the check', true],
  ['trial', '1 ms before 7 days', true],
  ['trial', 'at 7 days', false],
  ['trial', '1 ms after 7 days', false],
  ['monthly', 'at the check', true],
  ['monthly', '1 ms before 7 days', true],
  ['monthly', 'at 7 days', false],
  ['monthly', '1 ms after 7 days', false],
  ['lifetime', 'at the check', true],
  ['lifetime', '1 ms before 7 days', true],
  ['lifetime', 'at 7 days', true],
  ['lifetime', '1 ms after 7 days', true],
  ['none', 'at the check', false],
  ['none', '1 ms before 7 days', false],
  ['none', 'at 7 days', false],
  ['none', '1 ms after 7 days', false],
])('%s, %s: isEntitled is %s', (kind, time, expected) => {
  expect(isEntitled(createEntitlement(kind, checkedAt), times[time])).toBe(expected);
});

test('the time zone does not move the boundary', () => {
  const entitlement = createEntitlement('monthly', checkedAt);
  expect(isEntitled(entitlement, boundary.minus(1).setZone('Pacific/Auckland'))).toBe(true);
  expect(isEntitled(entitlement, boundary.setZone('Pacific/Honolulu'))).toBe(false);
});

test('setting the clock back does not revive an expired check', () => {
  const expired = observeClock(createEntitlement('monthly', checkedAt), boundary);
  expect(isEntitled(expired, addHoursToCheck(1))).toBe(false);
});

test('setting the clock back leaves only the remaining grace period', () => {
  const sixDaysOld = observeClock(createEntitlement('trial', checkedAt), addHoursToCheck(6 * 24));
  const rolledBack = observeClock(sixDaysOld, addHoursToCheck(-1000));
  expect(isEntitled(rolledBack, addHoursToCheck(-1000 + 23))).toBe(true);
  expect(isEntitled(rolledBack, addHoursToCheck(-1000 + 24))).toBe(false);
});

test('only forward clock movement counts, for any sequence of readings', () => {
  const property = fc.property(fc.array(fc.integer({ min: -100, max: 100 })), (hourSteps) => {
    let now = checkedAt;
    let entitlement = createEntitlement('monthly', now);
    for (const hours of hourSteps) {
      now = now.plus({ hours });
      entitlement = observeClock(entitlement, now);
    }
    const forwardHours = hourSteps.reduce((sum, hours) => sum + Math.max(0, hours), 0);
    expect(isEntitled(entitlement, now)).toBe(forwardHours < 7 * 24);
  });
  fc.assert(property, { seed: 7 });
});
