import fc from 'fast-check';
import { createImage } from '../../../../test/images/createImage';
import { identifyTick } from './identifyTick';

const IXODES_OUTPUT = Float32Array.of(0.94, 0.01, 0.01, 0.01, 0.01, 0.01, 0.01);
const NOT_A_TICK_OUTPUT = Float32Array.of(0, 0, 0, 0, 0, 0, 1);
const plainImage = createImage(100, 100, () => 128);

test('passes at most eight full-size inputs to the model for any image size', async () => {
  const side = fc.integer({ min: 1, max: 300 });
  const property = fc.asyncProperty(side, side, async (width, height) => {
    const inputLengths = [];

    await identifyTick(
      createImage(width, height, (x, y) => x * y),
      async (input) => {
        inputLengths.push(input.length);
        return IXODES_OUTPUT;
      },
    );

    expect(inputLengths.length).toBeLessThanOrEqual(8);
    expect(new Set(inputLengths)).toEqual(new Set([224 * 224 * 3]));
  });

  await fc.assert(property, { seed: 1, numRuns: 10 });
});

test('finds a subject that only a close crop reveals', async () => {
  const image = createImage(640, 480, (x, y) => (Math.hypot(x - 500, y - 120) < 15 ? 0 : 200));
  const recognizeLargeSpot = async (input) =>
    input.filter((value) => value === 0).length > input.length / 50
      ? IXODES_OUTPUT
      : NOT_A_TICK_OUTPUT;

  expect(await identifyTick(image, recognizeLargeSpot)).toMatchObject({
    topLabel: 'Ixodes',
    outcome: 'genus',
  });
});

test('lets timers run between inferences', async () => {
  const events = [];

  await identifyTick(plainImage, async () => {
    events.push('inference');
    setTimeout(() => events.push('timer'), 0);
    return IXODES_OUTPUT;
  });

  expect(events.slice(0, 3)).toEqual(['inference', 'timer', 'inference']);
});

test('rejects pixels that do not match the dimensions', async () => {
  const result = identifyTick({ ...plainImage, width: 99 }, async () => IXODES_OUTPUT);

  await expect(result).rejects.toThrow('does not match 99x100 RGB');
});

test('rejects a model output of the wrong length', async () => {
  const result = identifyTick(plainImage, async () => Float32Array.of(1));

  await expect(result).rejects.toThrow('Expected 7 finite scores');
});
