import { getTextStyle } from './typography';

const largeText = { language: 'en', fontScale: 2 };

function getFontSize(variant, text, options = largeText) {
  return getTextStyle(variant, { ...options, fit: { text, width: 220 } }).fontSize;
}

test('a title of short words takes the full text size', () => {
  expect(getFontSize('bodyStrong', 'Rocky Mountain spotted fever')).toBe(34);
});

test('a title shrinks when one word is wider than the line', () => {
  expect(getFontSize('bodyStrong', 'Anaplasmosis')).toBeLessThan(32);
});

test('a word with a soft hyphen does not shrink its title', () => {
  expect(getFontSize('bodyStrong', 'Anaplas\u00ADmosis')).toBe(34);
});

test('Japanese does not shrink, because it wraps at any character', () => {
  expect(getFontSize('bodyStrong', '重症熱性血小板減少症候群')).toBe(34);
});

test('a title never shrinks below its default size', () => {
  expect(getFontSize('bodyStrong', 'm'.repeat(40))).toBe(17);
});

test('a display heading shrinks at the default text size too', () => {
  const options = { language: 'de', fontScale: 1 };

  expect(getFontSize('largeTitle', 'Rückfallfieber', options)).toBeLessThan(34);
});
