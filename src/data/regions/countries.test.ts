import { getHealthServiceUrl, getPhoneUrl } from './countries';

test('the health service link follows the language', () => {
  expect(getHealthServiceUrl('CA', 'fr')).toContain('canada.ca/fr/');
});

test('a language that the health service lacks gets the default page', () => {
  expect(getHealthServiceUrl('CA', 'ja')).toContain('canada.ca/en/');
});

test.each([
  ['116 117', 'tel:116117'],
  ['000', 'tel:000'],
  ['#7119', 'tel:%237119'],
])('%s dials %s', (phoneNumber, expected) => {
  expect(getPhoneUrl(phoneNumber)).toBe(expected);
});
