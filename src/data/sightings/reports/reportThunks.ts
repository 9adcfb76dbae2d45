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

/** An implausible Retry-After must not hold the queue until its reports expire. */
const MAX_RETRY_AFTER_MS = 24 * 3_600_000;

function updateQueue(change: (queue: ReportQueue) => ReportQueue): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(queueChanged(await dispatch(reportQueueRecord.update(change))));
  };
}

export function loadReportQueue(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(queueChanged(await dispatch(reportQueueRecord.load())));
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
        const retryAfterMs = Math.min(result.retryAfterMs, MAX_RETRY_AFTER_MS);
        dispatch(deliveryDeferred(services.clock.getNow().toMillis() + retryAfterMs));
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
    const now = services.clock.getNow();
    for (const entry of listExpiredReports(getState().sightings.queue, now.toISODate())) {
      await dispatch(updateQueue((queue) => dropReport(queue, entry, 'expired')));
    }
    if (now.toMillis() < getState().sightings.retryNotBeforeMs) return;
    for (;;) {
      const { queue, isOnline } = getState().sightings;
      const [entry] = queue.pending;
      if (!entry || !isOnline || !(await dispatch(deliverReport(entry)))) return;
    }
  };
}
