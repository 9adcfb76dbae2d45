import { nanoid } from '@reduxjs/toolkit';
import type { AppThunk } from '../../store';
import type { Report } from '../contract/schemas';
import { queueChanged, reportQueued } from '../sightingsSlice';
import { enqueueReport, removeReport, reportQueueRecord, type ReportQueue } from './reportQueue';

export function updateQueue(change: (queue: ReportQueue) => ReportQueue): AppThunk<Promise<void>> {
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
