import fc from 'fast-check';
import { wrapLongitude } from './grid';
import { cellsQuerySchema, formatCellsQuery } from './schemas';
import { getViewportQuery } from './viewportQuery';

const KILOMETRES_PER_DEGREE = 111.2;
const propertyOptions = { seed: 1, numRuns: 2000 };

const getLongitudeScale = (latitude) => Math.cos((latitude * Math.PI) / 180);
const getLongitudeSpan = ({ west, east }) => (east > west ? east - west : east - west + 360);

function createViewport(latitude, longitude, widthKm) {
  const halfHeight = (widthKm * 0.9) / KILOMETRES_PER_DEGREE;
  const halfWidth = widthKm / 2 / KILOMETRES_PER_DEGREE / getLongitudeScale(latitude);
  return {
    south: Math.max(latitude - halfHeight, -85),
    west: longitude - halfWidth,
    north: Math.min(latitude + halfHeight, 85),
    east: longitude + halfWidth,
  };
}

const createNumber = (min, max) =>
  fc.noBias(fc.integer({ min: min * 1e4, max: max * 1e4 })).map((value) => value / 1e4);
const viewport = fc
  .tuple(createNumber(-84, 84), createNumber(-540, 540), createNumber(0, 4.5))
  .map(([latitude, longitude, exponent]) => createViewport(latitude, longitude, 10 ** exponent));

test.each([
  [20, 0],
  [100, 1],
  [400, 2],
  [1000, 3],
  [4000, 4],
  [20_000, 5],
])('a phone viewport %d km wide uses gridLevel %d', (widthKm, gridLevel) => {
  expect(getViewportQuery(createViewport(48, 8, widthKm)).gridLevel).toBe(gridLevel);
});

test('a city viewport uses gridLevel 0 wherever it lies among the blocks', () => {
  fc.assert(
    fc.property(createNumber(-56, 72), createNumber(-180, 180), (latitude, longitude) => {
      expect(getViewportQuery(createViewport(latitude, longitude, 20)).gridLevel).toBe(0);
    }),
    propertyOptions,
  );
});

test('two viewports in one block give the same query', () => {
  expect(getViewportQuery(createViewport(48, 7.8, 5))).toEqual(
    getViewportQuery(createViewport(48.15, 8.1, 8)),
  );
});

test('a city viewport near the corner of a block gives the same query as one in its middle', () => {
  expect(getViewportQuery(createViewport(47.85, 7.6, 10))).toEqual(
    getViewportQuery(createViewport(48.07, 7.9, 10)),
  );
});

test('the bbox covers the viewport', () => {
  fc.assert(
    fc.property(viewport, ({ south, west, north, east }) => {
      const { bbox } = getViewportQuery({ south, west, north, east });
      const westMargin = (wrapLongitude(west) - bbox.west + 360) % 360;
      const requiredSpan = getLongitudeSpan(bbox) === 360 ? 360 : westMargin + east - west;
      expect(bbox.south).toBeLessThanOrEqual(south);
      expect(bbox.north).toBeGreaterThanOrEqual(north);
      expect(getLongitudeSpan(bbox)).toBeGreaterThanOrEqual(requiredSpan);
    }),
    propertyOptions,
  );
});

test('the bbox is at least 50 km high and wide', () => {
  fc.assert(
    fc.property(viewport, (bounds) => {
      const { bbox } = getViewportQuery(bounds);
      const width = getLongitudeSpan(bbox) * getLongitudeScale((bbox.south + bbox.north) / 2);
      expect(Math.min(bbox.north - bbox.south, width) * KILOMETRES_PER_DEGREE).toBeGreaterThan(50);
    }),
    propertyOptions,
  );
});

test('a viewport across the antimeridian gives west > east', () => {
  const { bbox } = getViewportQuery(createViewport(-16.8, 180, 20));
  expect(bbox.west).toBeGreaterThan(bbox.east);
});

test('the server accepts every formatted query', () => {
  fc.assert(
    fc.property(viewport, (bounds) => {
      const parameters = new URLSearchParams(formatCellsQuery(getViewportQuery(bounds)));
      expect(cellsQuerySchema.safeParse(Object.fromEntries(parameters)).error).toBeUndefined();
    }),
    propertyOptions,
  );
});
