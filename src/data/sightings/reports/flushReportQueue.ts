import type { AppThunk } from '../../store';
import { deliveryDeferred, queueChanged, reportAccepted } from '../sightingsSlice';
import {
  dropReport,
  listExpiredReports,
  removeReport,
  reportQueueRecord,
  type QueuedReport,
} from './reportQueue';
import { updateQueue } from './reportThunks';
import { getRemainingMs } from './retry';

/** Resolves to whether `entry` left the queue. */
function deliverReport(entry: QueuedReport): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    // An accepted report is still in the queue when the write that removes it has failed.
    const wasAccepted = getState().sightings.acceptedReports.some(({ id }) => id === entry.id);
    if (!wasAccepted) {
      const result = await services.sightingsApi.sendReport(entry.report);
      if (result.status === 'deferred') {
        const startMs = services.clock.getNow().toMillis();
        dispatch(deliveryDeferred({ startMs, durationMs: result.retryAfterMs }));
        return false;
      }
      if (result.status === 'rejected') {
        await dispatch(updateQueue((queue) => dropReport(queue, entry, 'rejected')));
        return true;
      }
      dispatch(reportAccepted(entry));
    }
    await dispatch(updateQueue((queue) => removeReport(queue, entry.id)));
    return true;
  };
}

/** Drops expired reports, then sends the rest in order until one is deferred. Not re-entrant. */
export function flushReportQueue(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    // Storage decides: an earlier read may have failed, or another store may have sent a report.
    dispatch(queueChanged(await dispatch(reportQueueRecord.load())));
    const now = services.clock.getNow();
    for (const entry of listExpiredReports(getState().sightings.queue, now.toISODate())) {
      await dispatch(updateQueue((queue) => dropReport(queue, entry, 'expired')));
    }
    if (getRemainingMs(getState().sightings.retryAfter, now.toMillis()) > 0) return;
    for (;;) {
      const { queue, isOnline } = getState().sightings;
      const [entry] = queue.pending;
      if (!entry || !isOnline || !(await dispatch(deliverReport(entry)))) return;
    }
  };
}
