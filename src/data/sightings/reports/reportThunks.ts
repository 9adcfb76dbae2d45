import { nanoid } from '@reduxjs/toolkit';
import type { AppThunk } from '../../store';
import type { Report } from '../contract/schemas';
import { deliveryDeferred, queueChanged, reportAccepted, reportQueued } from '../sightingsSlice';
import {
  dropReport,
  enqueueReport,
  listExpiredReports,
  removeReport,
  reportQueueRecord,
  type QueuedReport,
  type ReportQueue,
} from './reportQueue';
import { getRemainingMs } from './retry';

function updateQueue(change: (queue: ReportQueue) => ReportQueue): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(queueChanged(await dispatch(reportQueueRecord.update(change))));
  };
}

/** Stores `report` for delivery, and resolves to its entry's id. Rejects when it was not stored. */
export function submitReport(report: Report): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { services }) => {
    const id = nanoid();
    const today = services.clock.getNow().toISODate();
    await dispatch(updateQueue((queue) => enqueueReport(queue, id, report, today)));
    dispatch(reportQueued());
    return id;
  };
}

export function discardReport(id: string): AppThunk<Promise<void>> {
  return updateQueue((queue) => removeReport(queue, id));
}

export function dismissDroppedReport(id: string): AppThunk<Promise<void>> {
  return updateQueue((queue) => ({
    ...queue,
    dropped: queue.dropped.filter((entry) => entry.id !== id),
  }));
}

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
