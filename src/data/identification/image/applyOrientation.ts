import { CHANNEL_COUNT, type RgbImage } from '../pipeline/rgbImage';

/** Returns `image` as it is displayed under the EXIF `orientation`. Invalid values are ignored. */
export function applyOrientation(image: RgbImage, orientation: number): RgbImage {
  if (orientation < 2 || orientation > 8) return image;
  const isTransposed = orientation >= 5;
  const isSourceXReversed = [2, 3, 7, 8].includes(orientation);
  const isSourceYReversed = [3, 4, 6, 7].includes(orientation);

  const xOffsets = listOffsets(image.width, CHANNEL_COUNT, isSourceXReversed);
  const yOffsets = listOffsets(image.height, image.width * CHANNEL_COUNT, isSourceYReversed);
  const columnOffsets = isTransposed ? yOffsets : xOffsets;
  const rowOffsets = isTransposed ? xOffsets : yOffsets;

  const source = image.pixels;
  const pixels = new Uint8Array(source.length);
  let offset = 0;
  for (const rowOffset of rowOffsets) {
    for (const columnOffset of columnOffsets) {
      pixels[offset++] = source[rowOffset + columnOffset]!;
      pixels[offset++] = source[rowOffset + columnOffset + 1]!;
      pixels[offset++] = source[rowOffset + columnOffset + 2]!;
    }
  }
  return { width: columnOffsets.length, height: rowOffsets.length, pixels };
}

function listOffsets(count: number, byteStride: number, isReversed: boolean): number[] {
  const offsets = Array.from({ length: count }, (_, index) => index * byteStride);
  return isReversed ? offsets.reverse() : offsets;
}
