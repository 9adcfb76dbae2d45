import fc from 'fast-check';
import { DateTime } from 'luxon';
import { addDays, countDaysBetween, getCalendarDate } from './calendarDate';

const seed = 20270110;
const calendarDates = fc
  .integer({ min: 0, max: 20_000 })
  .map((dayCount) => DateTime.utc(2000).plus({ days: dayCount }).toISODate());
const dayCounts = fc.integer({ min: -1000, max: 1000 });

test('addDays agrees with the calendar', () => {
  fc.assert(
    fc.property(calendarDates, dayCounts, (date, days) => {
      expect(addDays(date, days)).toBe(DateTime.fromISO(date).plus({ days }).toISODate());
    }),
    { seed },
  );
});

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(calendarDates, dayCounts, (date, days) => {
      expect(countDaysBetween(date, addDays(date, days))).toBe(days);
    }),
    { seed },
  );
});

test('getCalendarDate returns the local date, not the UTC date', () => {
  expect(getCalendarDate('2027-05-03T00:30:00.000+09:00')).toBe('2027-05-03');
});
