import { v4 as createUuid } from 'uuid';
import type { UnsavedPhoto } from '../photos/unsavedPhoto';
import { createTaskQueue } from '../storage/createTaskQueue';
import type { AppThunk, RootState } from '../store';
import { getPhotoFileNames, type Bite } from './bite';
import { writeBite } from './biteRecords';
import { selectBiteById } from './biteSelectors';
import { biteSaved } from './bitesSlice';

/** Every load and change of the log runs through it, so each sees the result of the previous one. */
export const enqueueBiteTask = createTaskQueue();

export interface PhotoFile {
  fileName: string;
  base64: string;
}

/** The name starts with the bite's id, so a file's owner is known even when its record is not. */
export function createPhotoFile(biteId: string, { base64, format }: UnsavedPhoto): PhotoFile {
  return { fileName: `${biteId}_${createUuid()}.${format === 'png' ? 'png' : 'jpg'}`, base64 };
}

export function getPhotoOwnerId(fileName: string): string {
  return fileName.split('_')[0] ?? '';
}

export function requireBite(state: RootState, biteId: string): Bite {
  const bite = selectBiteById(state, biteId);
  if (!bite) throw new Error(`No bite has biteId ${biteId}.`);
  return bite;
}

/** Never rejects: a file that cannot be deleted now is deleted at the next launch. */
export function discardPhotos(fileNames: string[]): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services }) => {
    await Promise.allSettled(fileNames.map((name) => services.photoStorage.deletePhoto(name)));
  };
}

/**
 * Writes `newPhoto`, then the record, then deletes the photos that the record no longer names.
 * In this order, an interruption can leave a spare file but never a record without its photo.
 * Call it inside `enqueueBiteTask`.
 */
export function commitBite(bite: Bite, newPhoto?: PhotoFile): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const previous = selectBiteById(getState(), bite.id);
    if (bite === previous) return;
    try {
      if (newPhoto) await services.photoStorage.writePhoto(newPhoto.fileName, newPhoto.base64);
      await writeBite(services.storage, bite);
    } catch (error) {
      if (newPhoto) await dispatch(discardPhotos([newPhoto.fileName]));
      throw error;
    }
    dispatch(biteSaved(bite));
    const keptNames = getPhotoFileNames(bite);
    const previousNames = previous ? getPhotoFileNames(previous) : [];
    await dispatch(discardPhotos(previousNames.filter((name) => !keptNames.includes(name))));
  };
}
