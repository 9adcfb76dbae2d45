import { DateTime } from 'luxon';
import { applyPickedFields, toLocalDate } from './wallClock';

const tokyoTime = DateTime.fromISO('2027-05-03T00:30', { zone: 'Asia/Tokyo' });

test('the picker receives the wall-clock fields of a value from another zone', () => {
  expect(toLocalDate(tokyoTime)).toEqual(new Date(2027, 4, 3, 0, 30));
});

test('a picked date keeps the time and the zone', () => {
  const picked = applyPickedFields(tokyoTime, new Date(2027, 3, 30, 15, 0), 'date');

  expect(picked.toISO()).toBe('2027-04-30T00:30:00.000+09:00');
});

test('a picked time keeps the date and the zone', () => {
  const picked = applyPickedFields(tokyoTime, new Date(2000, 0, 1, 15, 5), 'time');

  expect(picked.toISO()).toBe('2027-05-03T15:05:00.000+09:00');
});
