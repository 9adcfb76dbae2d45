import { resampleSquare } from './resampleSquare';
import { assertValidImage, getCentreSquare, getLuminance, type RgbImage } from './rgbImage';

export type ImageQuality = 'usable' | 'tooSmall' | 'tooDark' | 'blurred';

const MINIMUM_IMAGE_SIDE = 64;
const THUMBNAIL_SIZE = 112;
/** An image is too dark when fewer than `MINIMUM_LIT_FRACTION` of its pixels reach this value. */
const LIT_LUMINANCE = 40;
const MINIMUM_LIT_FRACTION = 0.02;
/** The least ratio of the steepest step between adjacent pixels to the luminance range. */
const MINIMUM_SHARPNESS = 0.14;

/** Sharpness uses the steepest edge, so a sharp tick on a plain or defocused ground is usable. */
export function assessImageQuality(image: RgbImage): ImageQuality {
  assertValidImage(image);
  if (Math.min(image.width, image.height) < MINIMUM_IMAGE_SIDE) return 'tooSmall';

  const thumbnail = resampleSquare(image, getCentreSquare(image, 1), THUMBNAIL_SIZE);
  const previousRow = new Float32Array(THUMBNAIL_SIZE);
  let litPixelCount = 0;
  let darkest = 255;
  let brightest = 0;
  let steepestStep = 0;
  for (let y = 0; y < THUMBNAIL_SIZE; y++) {
    for (let x = 0; x < THUMBNAIL_SIZE; x++) {
      const luminance = getLuminance(thumbnail, x, y);
      if (luminance >= LIT_LUMINANCE) litPixelCount++;
      darkest = Math.min(darkest, luminance);
      brightest = Math.max(brightest, luminance);
      if (x > 0 && y > 0) {
        const step = Math.hypot(luminance - previousRow[x - 1]!, luminance - previousRow[x]!);
        steepestStep = Math.max(steepestStep, step);
      }
      previousRow[x] = luminance;
    }
  }

  if (litPixelCount < MINIMUM_LIT_FRACTION * THUMBNAIL_SIZE ** 2) return 'tooDark';
  return steepestStep < MINIMUM_SHARPNESS * (brightest - darkest) ? 'blurred' : 'usable';
}
