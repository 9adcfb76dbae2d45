/** An upright image as row-major RGB bytes, three per pixel. */
export interface RgbImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

/** A square area of an image, in pixels. */
export interface Square {
  left: number;
  top: number;
  side: number;
}

export const CHANNEL_COUNT = 3;

export function assertValidImage({ width, height, pixels }: RgbImage): void {
  if (width < 1 || height < 1 || pixels.length !== width * height * CHANNEL_COUNT) {
    throw new RangeError(`pixels.length ${pixels.length} does not match ${width}x${height} RGB`);
  }
}

/** Returns the square nearest to the given centre and side that lies inside `image`. */
export function fitSquare(image: RgbImage, centreX: number, centreY: number, side: number): Square {
  const fittedSide = Math.min(side, image.width, image.height);
  return {
    left: Math.max(0, Math.min(image.width - fittedSide, centreX - fittedSide / 2)),
    top: Math.max(0, Math.min(image.height - fittedSide, centreY - fittedSide / 2)),
    side: fittedSide,
  };
}

/** Returns the centred square whose side is `fraction` of the shorter side of `image`. */
export function getCentreSquare(image: RgbImage, fraction: number): Square {
  const side = Math.min(image.width, image.height) * fraction;
  return fitSquare(image, image.width / 2, image.height / 2, side);
}

export function getLuminance({ width, pixels }: RgbImage, x: number, y: number): number {
  const offset = (y * width + x) * CHANNEL_COUNT;
  return 0.299 * pixels[offset]! + 0.587 * pixels[offset + 1]! + 0.114 * pixels[offset + 2]!;
}
