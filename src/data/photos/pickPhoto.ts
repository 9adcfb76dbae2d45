import { toByteArray } from 'base64-js';
import type { DataServices } from '../services';
import type { PhotoSource } from './photoServices';
import { createUnsavedPhoto, type UnsavedPhoto } from './unsavedPhoto';

/** In pixels. */
const DEFAULT_MAX_SIDE = 1600;

export type PickResult =
  { status: 'picked'; photo: UnsavedPhoto } | { status: 'cancelled' | 'denied' | 'failed' };

/** Asks for the camera permission if needed. It always resolves, and writes no file. */
export async function pickPhoto(
  { photoPicker, permissions }: Pick<DataServices, 'photoPicker' | 'permissions'>,
  source: PhotoSource,
  maxSide = DEFAULT_MAX_SIDE,
): Promise<PickResult> {
  try {
    if (source === 'camera' && (await permissions.requestPermission('camera')) === 'denied') {
      return { status: 'denied' };
    }
    const base64 = await photoPicker.pickImage(source, maxSide);
    if (base64 === null) return { status: 'cancelled' };
    return { status: 'picked', photo: createUnsavedPhoto(toByteArray(base64)) };
  } catch {
    return { status: 'failed' };
  }
}
