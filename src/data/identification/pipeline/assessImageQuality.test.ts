import { createImage } from '../../../../test/images/createImage';
import { assessImageQuality } from './assessImageQuality';

const getDistance = (x, y) => Math.hypot(x - 200, y - 200);

test('accepts a small sharp spot on a plain ground', () => {
  const image = createImage(400, 400, (x, y) => (getDistance(x, y) < 8 ? 40 : 210));

  expect(assessImageQuality(image)).toBe('usable');
});

test('rejects an image without a sharp edge', () => {
  const image = createImage(400, 400, (x, y) => 40 + Math.min(170, 2 * getDistance(x, y)));

  expect(assessImageQuality(image)).toBe('blurred');
});

test('rejects an unlit image', () => {
  const image = createImage(400, 400, (x, y) => (getDistance(x, y) < 30 ? 2 : 25));

  expect(assessImageQuality(image)).toBe('tooDark');
});

test('rejects a tiny image', () => {
  expect(assessImageQuality(createImage(400, 32, () => 128))).toBe('tooSmall');
});
