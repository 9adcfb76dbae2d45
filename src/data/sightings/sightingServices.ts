import type { CellsQuery, Report, SightingCell } from './contract/schemas';

export type SendResult =
  { status: 'accepted' } | { status: 'rejected' } | { status: 'deferred'; retryAfterMs: number };

export interface SightingsApi {
  /** Rejects on a timeout, a network error, an error status or a malformed body. */
  fetchCells(query: CellsQuery, options?: { bypassCache: boolean }): Promise<SightingCell[]>;
  /** Always resolves. A `deferred` report may have arrived, and must be sent again. */
  sendReport(report: Report): Promise<SendResult>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, and on every change. Replaces the previous listener. */
  subscribe(listener: (isOnline: boolean) => void): void;
}

export interface Basemap {
  /** Makes the files of assets/map readable by the map, and resolves to their directory's URL. */
  prepareFiles(): Promise<string>;
}
