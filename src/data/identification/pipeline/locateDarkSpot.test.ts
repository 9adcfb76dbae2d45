import { createImage } from '../../../../test/images/createImage';
import { locateDarkSpot } from './locateDarkSpot';

test('frames a small spot away from the centre', () => {
  const image = createImage(640, 480, (x, y) => (Math.hypot(x - 500, y - 120) < 15 ? 30 : 200));

  const { left, top, side } = locateDarkSpot(image);

  expect(Math.hypot(left + side / 2 - 500, top + side / 2 - 120)).toBeLessThan(10);
  expect(side).toBeLessThan(200);
});

test('ignores a dark line', () => {
  expect(
    locateDarkSpot(createImage(384, 384, (x) => (x > 180 && x < 200 ? 30 : 200))),
  ).toBeUndefined();
});

test('finds nothing in a plain image', () => {
  expect(locateDarkSpot(createImage(200, 200, () => 128))).toBeUndefined();
});
