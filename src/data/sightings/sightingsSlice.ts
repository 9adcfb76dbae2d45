import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { addSnapshot, type CellsSnapshot } from './map/mapCache';
import { EMPTY_QUEUE, type QueuedReport, type ReportQueue } from './reports/reportQueue';
import type { RetryAfterPeriod } from './reports/retry';

export type CellsStatus = 'loading' | 'ready' | 'failed';
export type DeliveryStatus = 'sending' | 'sent' | 'waiting' | 'dropped';

interface SightingsState {
  isOnline: boolean;
  /** Newest first. Null until the map cache has been read. */
  snapshots: CellsSnapshot[] | null;
  cellsStatus: CellsStatus;
  /** Counts the cell requests. Only the latest one may change the state. */
  cellsRequestId: number;
  queue: ReportQueue;
  /** The reports that the server has accepted since launch. They are never stored. */
  acceptedReports: QueuedReport[];
  /** From the moment a report is queued until its first delivery attempt ends. */
  isSending: boolean;
  retryAfter: RetryAfterPeriod;
}

const initialState: SightingsState = {
  isOnline: true,
  snapshots: null,
  cellsStatus: 'loading',
  cellsRequestId: 0,
  queue: EMPTY_QUEUE,
  acceptedReports: [],
  isSending: false,
  retryAfter: { startMs: 0, durationMs: 0 },
};

export const sightingsSlice = createSlice({
  name: 'sightings',
  initialState,
  reducers: {
    connectivityChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
    mapCacheLoaded(state, { payload: snapshots }: PayloadAction<CellsSnapshot[]>) {
      state.snapshots ??= snapshots;
    },
    cellsRequested(state) {
      state.cellsRequestId++;
      state.cellsStatus = 'loading';
    },
    cellsReceived(state, { payload: snapshot }: PayloadAction<CellsSnapshot>) {
      state.snapshots = addSnapshot(state.snapshots ?? [], snapshot);
      state.cellsStatus = 'ready';
    },
    cellsFailed(state) {
      state.cellsStatus = 'failed';
    },
    queueChanged(state, { payload: queue }: PayloadAction<ReportQueue>) {
      state.queue = queue;
    },
    reportQueued(state) {
      state.isSending = true;
    },
    reportAccepted(state, { payload: entry }: PayloadAction<QueuedReport>) {
      state.acceptedReports.push(entry);
    },
    deliveryDeferred(state, { payload: retryAfter }: PayloadAction<RetryAfterPeriod>) {
      state.retryAfter = retryAfter;
    },
    sightingDataDeleted(state) {
      state.queue = EMPTY_QUEUE;
      state.snapshots = [];
      // The reply to a request in progress would write the map cache again.
      state.cellsRequestId++;
      state.acceptedReports = [];
    },
    flushFinished(state) {
      state.isSending = false;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectSnapshots: (state) => state.snapshots,
    selectCellsStatus: (state) => state.cellsStatus,
    selectReportQueue: (state) => state.queue,
    selectAcceptedReports: (state) => state.acceptedReports,
    selectDeliveryStatus(state, id: string): DeliveryStatus {
      if (state.acceptedReports.some((entry) => entry.id === id)) return 'sent';
      if (state.queue.dropped.some((entry) => entry.id === id)) return 'dropped';
      return state.isSending ? 'sending' : 'waiting';
    },
  },
});

export const {
  cellsFailed,
  cellsReceived,
  cellsRequested,
  connectivityChanged,
  deliveryDeferred,
  flushFinished,
  mapCacheLoaded,
  queueChanged,
  reportAccepted,
  reportQueued,
  sightingDataDeleted,
} = sightingsSlice.actions;
export const {
  selectAcceptedReports,
  selectCellsStatus,
  selectDeliveryStatus,
  selectIsOnline,
  selectReportQueue,
  selectSnapshots,
} = sightingsSlice.selectors;
