import { recordReadable, recordUnreadable } from '../storage/storageSlice';
import type { AppThunk } from '../store';
import { getPhotoFileNames } from './bite';
import { BITE_KEY_PREFIX, getBiteKey, readBites } from './biteRecords';
import { bitesLoaded, bitesLoadFailed } from './bitesSlice';
import { discardPhotos, enqueueBiteTask, getPhotoOwnerId } from './biteTransactions';

/** Deletes the files that an interrupted change left behind. An unreadable bite keeps all of its own. */
function deleteOrphanedPhotos(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { bites, unreadableBiteIds } = getState().bites;
    const referencedNames = new Set(bites.flatMap(getPhotoFileNames));
    const storedNames = await services.photoStorage.listPhotos().catch(() => []);
    const orphanedNames = storedNames.filter(
      (name) => !referencedNames.has(name) && !unreadableBiteIds.includes(getPhotoOwnerId(name)),
    );
    await dispatch(discardPhotos(orphanedNames));
  };
}

/** Never rejects, and never writes a record: what cannot be read is reported in the state. */
export function loadBites(): AppThunk<Promise<void>> {
  return (dispatch, getState, { services }) =>
    enqueueBiteTask(async () => {
      const result = await readBites(services.storage).catch(() => undefined);
      if (!result) {
        dispatch(bitesLoadFailed());
        dispatch(recordUnreadable(BITE_KEY_PREFIX));
        return;
      }
      const previousKeys = [BITE_KEY_PREFIX, ...getState().bites.unreadableBiteIds.map(getBiteKey)];
      previousKeys.forEach((key) => dispatch(recordReadable(key)));
      result.unreadableBiteIds.forEach((biteId) => dispatch(recordUnreadable(getBiteKey(biteId))));
      dispatch(bitesLoaded(result));
      await dispatch(deleteOrphanedPhotos());
    });
}
