import fc from 'fast-check';
import { LANGUAGES } from '../content/i18n/localeIndex';
import { formatWidthNumber, parseWidth, WIDTH_UNITS } from './width';

test.each([
  ['4.5', 'centimetres', 45],
  ['4,5', 'centimetres', 45],
  [' 4 ', 'centimetres', 40],
  [',5', 'centimetres', 5],
  ['4.', 'centimetres', 40],
  ['４．５', 'centimetres', 45],
  ['0.1', 'centimetres', 1],
  ['100', 'centimetres', 1000],
  ['2', 'inches', 50.8],
  ['1,25', 'inches', 31.75],
])('"%s" in %s is %d mm', (text, unit, millimetres) => {
  expect(parseWidth(text, unit)).toEqual({ millimetres });
});

test('blank text is no width', () => {
  expect(parseWidth('  ', 'inches')).toEqual({ millimetres: null });
});

test.each(['abc', '4 cm', '-2', '1e2', '0x10', '1,2,3', '1.2,3', '.', '4 5', '1½', 'Infinity'])(
  '"%s" is not a number',
  (text) => {
    expect(parseWidth(text, 'centimetres')).toEqual({ error: 'notANumber' });
  },
);

test.each([
  ['0', 'centimetres'],
  ['0.09', 'centimetres'],
  ['100.1', 'centimetres'],
  ['40', 'inches'],
])('"%s" in %s is out of range', (text, unit) => {
  expect(parseWidth(text, unit)).toEqual({ error: 'outOfRange' });
});

test('a formatted width parses back to itself in every language and unit', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1000 }),
      fc.constantFrom(...WIDTH_UNITS),
      fc.constantFrom(...LANGUAGES, 'de-CH', 'en-ZA'),
      (millimetres, unit, locale) => {
        const parsed = parseWidth(formatWidthNumber(millimetres, unit, locale), unit);

        expect(parsed.millimetres).toBeCloseTo(millimetres, 0);
      },
    ),
    { seed: 6, numRuns: 500 },
  );
});
