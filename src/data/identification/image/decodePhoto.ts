import UPNG from '@pdf-lib/upng';
import { toByteArray } from 'base64-js';
import { decode } from 'jpeg-js';
import { readJpegOrientation } from '../../photos/stripJpegMetadata';
import type { UnsavedPhoto } from '../../photos/unsavedPhoto';
import type { RgbImage } from '../pipeline/rgbImage';
import { applyOrientation } from './applyOrientation';
import { convertFromRgba } from './rgba';

/** The side that the photo picker scales to, natively. Decoding in JavaScript is slow on Hermes. */
export const PICKED_PHOTO_SIDE = 960;
/** Applies when the picker could not scale a photo and returned the original. */
const MAXIMUM_MEGAPIXELS = 4;

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

export type DecodingProblem = 'tooLarge' | 'unreadable';

function decodeJpeg(bytes: Uint8Array): RgbImage | 'tooLarge' {
  try {
    const options = { formatAsRGBA: false, maxResolutionInMP: MAXIMUM_MEGAPIXELS };
    const jpeg = decode(bytes, { ...options, useTArray: true });
    const image = { width: jpeg.width, height: jpeg.height, pixels: jpeg.data };
    return applyOrientation(image, readJpegOrientation(bytes));
  } catch (error) {
    if (String(error).includes('maxResolutionInMP')) return 'tooLarge';
    throw error;
  }
}

function decodePng(bytes: Uint8Array): RgbImage | 'tooLarge' {
  const { buffer } = new Uint8Array(bytes);
  const header = new DataView(buffer);
  const pixelCount = header.getUint32(PNG_WIDTH_OFFSET) * header.getUint32(PNG_HEIGHT_OFFSET);
  if (pixelCount > MAXIMUM_MEGAPIXELS * 1e6) return 'tooLarge';
  const png = UPNG.decode(buffer);
  return convertFromRgba(new Uint8Array(UPNG.toRGBA8(png)[0]!), png.width, png.height);
}

/** Decodes to an upright image. The size limit is checked on the header, before any pixel. */
export function decodePhoto({ format, base64 }: UnsavedPhoto): RgbImage | DecodingProblem {
  try {
    const bytes = toByteArray(base64);
    return format === 'png' ? decodePng(bytes) : decodeJpeg(bytes);
  } catch {
    return 'unreadable';
  }
}
