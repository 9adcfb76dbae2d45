import { isAnyOf } from '@reduxjs/toolkit';
import { appLaunched, appResumed } from '../device/deviceSlice';
import { createTaskQueue } from '../storage/createTaskQueue';
import type { StartListening } from '../store';
import { flushReportQueue } from './reports/flushReportQueue';
import { getRemainingMs, getRetryDelayMs } from './reports/retry';
import { connectivityChanged, flushFinished, reportQueued } from './sightingsSlice';

export function addSightingListeners(startListening: StartListening): void {
  const enqueueFlush = createTaskQueue();

  startListening({
    actionCreator: appLaunched,
    effect(_action, { dispatch, extra }) {
      // The first call of this listener starts the first flush, which loads the queue.
      extra.services.connectivity.subscribe((isOnline) => dispatch(connectivityChanged(isOnline)));
    },
  });

  startListening({
    matcher: isAnyOf(connectivityChanged, appResumed, reportQueued),
    async effect(_action, { cancelActiveListeners, delay, dispatch, getState, extra }) {
      cancelActiveListeners();
      for (let failureCount = 1; ; failureCount++) {
        // After a storage error the reports are still queued, so the loop tries them again.
        await enqueueFlush(() => dispatch(flushReportQueue())).catch(() => undefined);
        dispatch(flushFinished());
        const { queue, isOnline, retryAfter } = getState().sightings;
        if (queue.pending.length === 0 || !isOnline) return;
        const retryAfterMs = getRemainingMs(retryAfter, extra.services.clock.getNow().toMillis());
        await delay(Math.max(getRetryDelayMs(failureCount), retryAfterMs));
      }
    },
  });
}
