import { getGuideCrop } from './guideCrop';

const frame = { width: 1920, height: 1080 };

test('maps the guide to a sideways frame that fills the width of the view', () => {
  const crop = getGuideCrop(frame, true, { width: 360, height: 600, guideSide: 240 });

  expect(crop).toEqual({ x: 600, y: 180, width: 720, height: 720 });
});

test('maps the guide to an upright frame that fills the height of the view', () => {
  const crop = getGuideCrop(frame, false, { width: 360, height: 540, guideSide: 240 });

  expect(crop).toEqual({ x: 720, y: 300, width: 480, height: 480 });
});

test('stays inside the frame', () => {
  const crop = getGuideCrop(frame, true, { width: 360, height: 600, guideSide: 500 });

  expect(crop).toEqual({ x: 420, y: 0, width: 1080, height: 1080 });
});
