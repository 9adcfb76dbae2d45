import { createFormatters } from './formatters';

test.each([
  ['en-GB', '3 May'],
  ['en-US', 'May 3'],
  ['de-CH', '3. Mai'],
  ['ja-JP', '5月3日'],
])('a date follows the locale %s', (locale, expected) => {
  expect(createFormatters(locale, true).formatDate('2027-05-03')).toBe(expected);
});

test('a timestamp is shown in its own offset', () => {
  expect(createFormatters('en-GB', true).formatTime('2027-05-03T18:30:00.000+09:00')).toBe('18:30');
});

test('an hour follows the 12-hour preference', () => {
  expect(createFormatters('en-US', false).formatHour(19)).toMatch(/^7:00\sPM$/);
});
