import { reverseGeocode } from './reverseGeocode';

test.each([
  ['Munich', 48.14, 11.58, 'DE', 'germanSpeaking'],
  ['Salzburg', 47.8, 13.05, 'AT', 'germanSpeaking'],
  ['Mariehamn', 60.1, 19.94, 'AX', 'nordics'],
  ['Corsica', 42.3, 9.15, 'FR', 'france'],
  ['Tenerife', 28.29, -16.63, 'ES', 'iberia'],
  ['Melilla', 35.29, -2.94, 'ES', 'iberia'],
  ['Madeira', 32.75, -16.96, 'PT', 'iberia'],
  ['Sydney', -33.87, 151.21, 'AU', 'australia'],
  ['Réunion', -21.1, 55.5, 'RE', undefined],
  ['Bangkok', 13.75, 100.5, 'TH', undefined],
])('finds %s', (_name, latitude, longitude, country, regionId) => {
  expect(reverseGeocode({ latitude, longitude })).toEqual({ country, regionId });
});

test.each([
  ['Boston', 42.36, -71.06, 'usNortheast'],
  ['Baltimore', 39.29, -76.61, 'usNortheast'],
  ['Pittsburgh', 40.44, -80, 'usNortheast'],
  ['Cincinnati', 39.14, -84.5, 'usNortheast'],
  ['Minneapolis', 44.98, -93.27, 'usNortheast'],
  ['Wichita', 37.69, -97.34, 'usNortheast'],
  ['Richmond', 37.54, -77.44, 'usSouth'],
  ['Louisville', 38.22, -85.74, 'usSouth'],
  ['St. Louis', 38.63, -90.25, 'usSouth'],
  ['El Paso', 31.8, -106.42, 'usSouth'],
  ['Key West', 24.56, -81.78, 'usSouth'],
  ['Las Cruces', 32.31, -106.78, 'usWest'],
  ['Denver', 39.74, -104.99, 'usWest'],
  ['Seattle', 47.61, -122.33, 'usWest'],
  ['Juneau', 58.3, -134.42, 'general'],
  ['Honolulu', 21.31, -157.86, 'general'],
])('picks the US region of %s by state', (_name, latitude, longitude, regionId) => {
  expect(reverseGeocode({ latitude, longitude })).toEqual({ country: 'US', regionId });
});

test('finds nothing on the high seas', () => {
  expect(reverseGeocode({ latitude: 30, longitude: -45 })).toBeUndefined();
});
