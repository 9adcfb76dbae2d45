import fc from 'fast-check';
import { getBodyZoneAt, getBodyZonePolygons } from './bodyZones';

describe('getBodyZoneAt', () => {
  test.each([
    ['head', 0.5, 0.08],
    ['neck', 0.5, 0.17],
    ['torso', 0.5, 0.33],
    ['groin', 0.5, 0.51],
  ])('returns the %s without a side', (area, x, y) => {
    expect(getBodyZoneAt('front', x, y)).toEqual({ area, side: null });
  });

  describe.each([
    ['arm', 0.77, 0.38],
    ['leg', 0.6, 0.72],
    ['foot', 0.6, 0.96],
  ])('for the %s on the right of the picture', (area, x, y) => {
    test('returns the left side in the front view', () => {
      expect(getBodyZoneAt('front', x, y)).toEqual({ area, side: 'left' });
    });

    test('returns the right side in the back view', () => {
      expect(getBodyZoneAt('back', x, y)).toEqual({ area, side: 'right' });
    });
  });

  test('assigns a hand to the arm, not to the hip beside it', () => {
    expect(getBodyZoneAt('front', 0.14, 0.54)).toEqual({ area: 'arm', side: 'right' });
  });

  test('returns the nearest zone for a point outside the figure', () => {
    expect(getBodyZoneAt('back', 0.05, 0.8)).toEqual({ area: 'leg', side: 'left' });
  });

  test('gives a side to limbs and to nothing else', () => {
    const coordinate = fc.double({ min: 0, max: 1, noNaN: true });
    fc.assert(
      fc.property(coordinate, coordinate, (x, y) => {
        const { area, side } = getBodyZoneAt('front', x, y);
        expect(side !== null).toBe(['arm', 'leg', 'foot'].includes(area));
      }),
      { seed: 1 },
    );
  });
});

describe('getBodyZonePolygons', () => {
  test('covers both limbs when side is null', () => {
    expect(getBodyZonePolygons('front', { area: 'arm', side: null })).toHaveLength(2);
  });

  test('covers the left arm on the right of the front view', () => {
    const vertices = getBodyZonePolygons('front', { area: 'arm', side: 'left' }).flat();
    expect(new Set(vertices.map(({ x }) => Math.sign(x)))).toEqual(new Set([1]));
  });
});
