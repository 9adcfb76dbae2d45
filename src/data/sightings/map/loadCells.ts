import type { AppThunk } from '../../store';
import type { CellsQuery } from '../contract/schemas';
import { cellsFailed, cellsReceived, cellsRequested, mapCacheLoaded } from '../sightingsSlice';
import { mapCacheRecord } from './mapCache';

/** Fetches and caches the cells of `query`. Its outcome is ignored once a later call has begun. */
export function loadCells(query: CellsQuery): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    dispatch(cellsRequested());
    const { cellsRequestId, snapshots, isOnline, acceptedReports } = getState().sightings;
    if (!snapshots) dispatch(mapCacheLoaded((await dispatch(mapCacheRecord.load())).snapshots));

    // A reply in the system's HTTP cache can predate the user's own report.
    const options = { bypassCache: acceptedReports.length > 0 };
    const cells = isOnline
      ? await services.sightingsApi.fetchCells(query, options).catch(() => undefined)
      : undefined;
    if (getState().sightings.cellsRequestId !== cellsRequestId) return;
    if (!cells) {
      dispatch(cellsFailed());
      return;
    }

    dispatch(cellsReceived({ fetchedAt: services.clock.getNow().toISO(), query, cells }));
    // The cells are on screen already, so a failed write only leaves the older cache in place.
    await dispatch(
      mapCacheRecord.update((cache) => ({
        ...cache,
        snapshots: getState().sightings.snapshots ?? [],
      })),
    ).catch(() => undefined);
  };
}
