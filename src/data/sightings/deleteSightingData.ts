import type { AppThunk } from '../store';
import { mapCacheRecord } from './map/mapCache';
import { reportQueueRecord } from './reports/reportQueue';
import { sightingDataDeleted } from './sightingsSlice';

/** Deletes the unsent reports and the map cache. Rejects on a storage error. */
export function deleteSightingData(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(mapCacheRecord.remove());
    await dispatch(reportQueueRecord.remove());
    dispatch(sightingDataDeleted());
  };
}
