import { recordReadable, recordUnreadable, selectUnreadableKeys } from '../storage/storageSlice';
import type { AppThunk } from '../store';
import { getPhotoFileNames } from './bite';
import { BITE_KEY_PREFIX, getBiteKey, readBites, type StoredLog } from './biteRecords';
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

/** Puts `log` in the state, and reports exactly its unreadable records. */
export function replaceLog(log: StoredLog): AppThunk {
  return (dispatch, getState) => {
    selectUnreadableKeys(getState())
      .filter((key) => key.startsWith(BITE_KEY_PREFIX))
      .forEach((key) => dispatch(recordReadable(key)));
    log.unreadableBiteIds.forEach((biteId) => dispatch(recordUnreadable(getBiteKey(biteId))));
    dispatch(bitesLoaded(log));
  };
}

/** Never rejects, and never writes a record: what cannot be read is reported in the state. */
export function loadBites(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services }) =>
    enqueueBiteTask(async () => {
      const result = await readBites(services.storage).catch(() => undefined);
      if (!result) {
        dispatch(bitesLoadFailed());
        dispatch(recordUnreadable(BITE_KEY_PREFIX));
        return;
      }
      dispatch(replaceLog(result));
      await dispatch(deleteOrphanedPhotos());
    });
}
