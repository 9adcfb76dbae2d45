import { CHANNEL_COUNT, type RgbImage } from '../pipeline/rgbImage';

const RGBA_CHANNEL_COUNT = 4;

/** Composites RGBA pixels on white. */
export function convertFromRgba(rgba: ArrayLike<number>, width: number, height: number): RgbImage {
  const pixels = new Uint8Array(width * height * CHANNEL_COUNT);
  for (let source = 0, target = 0; target < pixels.length; source += RGBA_CHANNEL_COUNT) {
    const opacity = rgba[source + 3]! / 255;
    const background = 255 * (1 - opacity);
    pixels[target++] = rgba[source]! * opacity + background;
    pixels[target++] = rgba[source + 1]! * opacity + background;
    pixels[target++] = rgba[source + 2]! * opacity + background;
  }
  return { width, height, pixels };
}

export function convertToRgba({ width, height, pixels }: RgbImage): Uint8Array {
  const rgba = new Uint8Array(width * height * RGBA_CHANNEL_COUNT).fill(255);
  for (let source = 0, target = 0; source < pixels.length; target += RGBA_CHANNEL_COUNT) {
    rgba[target] = pixels[source++]!;
    rgba[target + 1] = pixels[source++]!;
    rgba[target + 2] = pixels[source++]!;
  }
  return rgba;
}
