import { DateTime } from 'luxon';
import { getWindowStartDate } from './dateRanges';
import { StoreUnavailableError, type ReportStore } from './reportStore';

export const EXPIRY_INTERVAL_MS = 60_000;

/** Deletes expired reports now and then every minute. Returns the function that stops it. */
export function scheduleExpiry(store: ReportStore): () => void {
  async function deleteExpiredReports(): Promise<void> {
    try {
      await store.deleteReportsBefore(getWindowStartDate(DateTime.utc()));
    } catch (error) {
      // The store has logged the failure, and the next interval retries.
      if (!(error instanceof StoreUnavailableError)) {
        throw error;
      }
    }
  }

  void deleteExpiredReports();
  const timer = setInterval(deleteExpiredReports, EXPIRY_INTERVAL_MS);
  return () => clearInterval(timer);
}
