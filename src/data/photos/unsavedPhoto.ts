import { fromByteArray } from 'base64-js';
import { isJpeg, stripJpegMetadata } from './stripJpegMetadata';
import { isPng, stripPngMetadata } from './stripPngMetadata';

/** A photo without metadata, held in memory until it is saved with a bite. */
export interface UnsavedPhoto {
  format: 'jpeg' | 'png';
  base64: string;
}

/** Throws unless `bytes` is a complete JPEG or PNG file. */
export function createUnsavedPhoto(bytes: Uint8Array): UnsavedPhoto {
  if (isJpeg(bytes)) return { format: 'jpeg', base64: fromByteArray(stripJpegMetadata(bytes)) };
  if (isPng(bytes)) return { format: 'png', base64: fromByteArray(stripPngMetadata(bytes)) };
  throw new Error('bytes is neither a JPEG nor a PNG file.');
}

export function getUnsavedPhotoUri({ format, base64 }: UnsavedPhoto): string {
  return `data:image/${format};base64,${base64}`;
}
