import { fromByteArray } from 'base64-js';
import { Buffer } from 'buffer';
import { encode } from 'jpeg-js';
import type { RgbImage } from '../pipeline/rgbImage';
import { convertToRgba } from './rgba';

const JPEG_QUALITY = 85;

// jpeg-js returns its output through the global Buffer, which Hermes lacks.
(globalThis as { Buffer?: unknown }).Buffer ??= Buffer;

/** Returns a base64 JPEG without metadata. */
export function encodeJpeg(image: RgbImage): string {
  const { width, height } = image;
  return fromByteArray(encode({ width, height, data: convertToRgba(image) }, JPEG_QUALITY).data);
}
