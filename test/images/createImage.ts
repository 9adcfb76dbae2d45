import type { RgbImage } from '../../src/data/identification/pipeline/rgbImage';

/** Creates a greyscale image from a function of the pixel coordinates. */
export function createImage(
  width: number,
  height: number,
  getValue: (x: number, y: number) => number,
): RgbImage {
  const pixels = Uint8Array.from({ length: width * height * 3 }, (_, offset) => {
    const pixelIndex = Math.floor(offset / 3);
    return getValue(pixelIndex % width, Math.floor(pixelIndex / width));
  });
  return { width, height, pixels };
}
