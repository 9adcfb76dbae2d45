import { createImage } from '../../../../test/images/createImage';
import { resampleSquare } from './resampleSquare';

const getValues = (image) => [...image.pixels].filter((_, offset) => offset % 3 === 0);
const quadrants = createImage(2, 2, (x, y) => 10 + 10 * x + 20 * y);

test('crops to the square', () => {
  const image = createImage(4, 2, (x, y) => x + 4 * y);

  expect(getValues(resampleSquare(image, { left: 2, top: 0, side: 2 }, 2))).toEqual([2, 3, 6, 7]);
});

test('averages pixels when downscaling', () => {
  expect(getValues(resampleSquare(quadrants, { left: 0, top: 0, side: 2 }, 1))).toEqual([25]);
});

test('interpolates pixels when upscaling', () => {
  const output = resampleSquare(quadrants, { left: 0, top: 0, side: 2 }, 4);

  expect(getValues(output).slice(0, 4)).toEqual([10, 13, 18, 20]);
});

test.each([
  [1, [30, 10, 40, 20]],
  [2, [40, 30, 20, 10]],
  [3, [20, 40, 10, 30]],
])('rotates clockwise by %i quarter turns', (quarterTurnCount, expectedValues) => {
  const output = resampleSquare(quadrants, { left: 0, top: 0, side: 2 }, 2, quarterTurnCount);

  expect(getValues(output)).toEqual(expectedValues);
});
