import { getPetAreaAt } from './petAreas';

describe('getPetAreaAt', () => {
  test.each([
    ['head', 0.13, 0.23],
    ['ear', 0.28, 0.21],
    ['neck', 0.3, 0.4],
    ['torso', 0.5, 0.5],
    ['groin', 0.65, 0.6],
    ['leg', 0.32, 0.76],
    ['leg', 0.8, 0.72],
    ['foot', 0.31, 0.92],
    ['foot', 0.82, 0.92],
    ['tail', 0.92, 0.28],
  ])('returns %s at (%d, %d)', (area, x, y) => {
    expect(getPetAreaAt(x, y)).toBe(area);
  });

  test('returns the nearest area for a point outside the figure', () => {
    expect(getPetAreaAt(1, 0)).toBe('tail');
  });
});
