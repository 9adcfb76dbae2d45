import { fromByteArray } from 'base64-js';
import { Buffer } from 'buffer';
import { encode } from 'jpeg-js';
import type { UnsavedPhoto } from '../../photos/unsavedPhoto';
import type { RgbImage } from '../pipeline/rgbImage';
import { convertToRgba } from './rgba';

const JPEG_QUALITY = 85;

// jpeg-js returns its output through the global Buffer, which Hermes lacks.
(globalThis as { Buffer?: unknown }).Buffer ??= Buffer;

export function encodeJpeg(image: RgbImage): UnsavedPhoto {
  const { width, height } = image;
  const { data } = encode({ width, height, data: convertToRgba(image) }, JPEG_QUALITY);
  return { format: 'jpeg', base64: fromByteArray(data) };
}
