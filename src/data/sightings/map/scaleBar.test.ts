import { getMetresPerPoint } from './geometry';
import { getScaleBarMetres } from './scaleBar';

test('a point is about 51 m at zoom 10 in Freiburg', () => {
  expect(getMetresPerPoint({ centre: { latitude: 48, longitude: 8 }, zoom: 10 })).toBeCloseTo(
    51.1,
    1,
  );
});

test.each([
  [51, true, 2000],
  [60, true, 5000],
  [1200, true, 100_000],
  [51, false, 2 * 1609.344],
])(
  'at %i m a point, with metric units %s, the bar spans %d m',
  (metresPerPoint, isMetric, expected) => {
    expect(getScaleBarMetres(metresPerPoint, isMetric)).toBeCloseTo(expected);
  },
);
