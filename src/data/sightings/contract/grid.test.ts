import fc from 'fast-check';
import { GRID_LEVELS, getCell, getCellRanges, parseCellId, snapToCell } from './grid';

const propertyOptions = { seed: 1, numRuns: 2000 };
const createDegrees = (limit) =>
  fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map((value) => value / 1e7);
const position = fc.record({ latitude: createDegrees(90), longitude: createDegrees(180) });
const gridLevel = fc.constantFrom(...GRID_LEVELS);
const fraction = fc.integer({ min: 1, max: 999 }).map((value) => value / 1000);

const countRangesWithCell = (ranges, { latIndex, lonIndex }) =>
  ranges.filter(
    (range) =>
      range.latIndex === latIndex && range.minLonIndex <= lonIndex && lonIndex <= range.maxLonIndex,
  ).length;

describe('snapToCell', () => {
  test.each([
    ['Freiburg', 47.9959, 7.85222, '4799_525', 47.995, 7.852713],
    ['Old Lyme', 41.3159, -72.329, '4131_-5433', 41.315, -72.328089],
    ['Tokyo', 35.6895, 139.6917, '3568_11346', 35.685, 139.694574],
    ['Sydney', -33.8688, 151.2093, '-3387_12555', -33.865, 151.206806],
    ['Buenos Aires', -34.6037, -58.3816, '-3461_-4806', -34.605, -58.383878],
    ['the origin', 0, 0, '0_0', 0.005, 0.005],
    ['a point south-west of the origin', -0.001, -0.001, '-1_-1', -0.005, -0.005],
    ['a row edge that floats round down', 0.29, 10, '29_999', 0.295, 9.995132],
    ['a point west of the antimeridian', -16.8, 179.9999, '-1680_17232', -16.795, 179.99893],
    ['longitude 180 as -180', -16.8, 180, '-1680_-17233', -16.795, -179.99893],
    ['the north pole', 90, 0, '8999_0', 89.995, 57.29578],
    ['the south pole', -90, -179, '-9000_-2', -89.995, -147.29578],
  ])('snaps %s', (_name, latitude, longitude, cellId, centreLatitude, centreLongitude) => {
    expect(snapToCell({ latitude, longitude })).toMatchObject({
      cellId,
      centre: { latitude: centreLatitude, longitude: centreLongitude },
    });
  });

  test('gives every point of a cell the same centre, so the centre reveals only the cell', () => {
    fc.assert(
      fc.property(position, fraction, fraction, (point, northFraction, eastFraction) => {
        const { centre, bounds } = snapToCell(point);
        const otherPoint = {
          latitude: bounds.south + (bounds.north - bounds.south) * northFraction,
          longitude: bounds.west + (bounds.east - bounds.west) * eastFraction,
        };
        expect(snapToCell(otherPoint).centre).toEqual(centre);
      }),
      propertyOptions,
    );
  });

  test('returns a cell that its id alone determines', () => {
    fc.assert(
      fc.property(position, gridLevel, (point, level) => {
        const cell = snapToCell(point, level);
        expect(getCell(parseCellId(cell.cellId), level)).toEqual(cell);
      }),
      propertyOptions,
    );
  });

  test('snaps a centre to its own cell', () => {
    fc.assert(
      fc.property(position, gridLevel, (point, level) => {
        const cell = snapToCell(point, level);
        expect(snapToCell(cell.centre, level)).toEqual(cell);
      }),
      propertyOptions,
    );
  });

  test('puts every row edge in the row to its north', () => {
    const latIndexes = Array.from({ length: 18_000 }, (_, index) => index - 9000);
    const snapped = latIndexes.map(
      (latIndex) => snapToCell({ latitude: latIndex / 100, longitude: 0 }).latIndex,
    );
    expect(snapped).toEqual(latIndexes);
  });

  test('wraps a longitude beyond 180°', () => {
    expect(snapToCell({ latitude: 47.9959, longitude: 367.85222 }).cellId).toBe('4799_525');
  });
});

describe('getCellRanges', () => {
  test('excludes the row that only touches the north edge', () => {
    const ranges = getCellRanges({ south: 48, west: 7, north: 48.02, east: 8 }, 0);
    expect(ranges.map((range) => range.latIndex)).toEqual([4800, 4801]);
  });

  test.each([
    [179.5, 1],
    [-179.5, 1],
    [0, 0],
  ])('across the antimeridian, lists the cell at longitude %d %d times', (longitude, count) => {
    const ranges = getCellRanges({ south: -17, west: 179, north: -16, east: -179 }, 0);
    expect(countRangesWithCell(ranges, snapToCell({ latitude: -16.5, longitude }))).toBe(count);
  });

  test('lists a cell once when both edges of a crossing bbox lie in it', () => {
    const ranges = getCellRanges({ south: 0, west: 5, north: 10, east: 4 }, 5);
    expect(countRangesWithCell(ranges, { latIndex: 0, lonIndex: 0 })).toBe(1);
  });
});
