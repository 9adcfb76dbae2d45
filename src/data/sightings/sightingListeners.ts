import { isAnyOf } from '@reduxjs/toolkit';
import { appLaunched, appResumed } from '../device/deviceSlice';
import { createTaskQueue } from '../storage/createTaskQueue';
import type { StartListening } from '../store';
import { getRetryDelayMs } from './reports/reportRules';
import { flushReportQueue, loadReportQueue } from './reports/reportThunks';
import { connectivityChanged, flushFinished, reportQueued } from './sightingsSlice';

export function addSightingListeners(startListening: StartListening): void {
  const enqueueFlush = createTaskQueue();

  startListening({
    actionCreator: appLaunched,
    async effect(_action, { dispatch, extra }) {
      await dispatch(loadReportQueue());
      // The first call of this listener starts the first flush.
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
        const { queue, isOnline, retryNotBeforeMs } = getState().sightings;
        if (queue.pending.length === 0 || !isOnline) return;
        const retryAfterMs = retryNotBeforeMs - extra.services.clock.getNow().toMillis();
        await delay(Math.max(getRetryDelayMs(failureCount), retryAfterMs));
      }
    },
  });
}
