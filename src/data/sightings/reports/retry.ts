const FIRST_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;
/** An implausible Retry-After must not hold the queue until its reports expire. */
const MAX_RETRY_AFTER_MS = 24 * 3_600_000;

/** The server's Retry-After header, and the epoch time of its response. */
export interface RetryAfterPeriod {
  startMs: number;
  durationMs: number;
}

/** Doubles with each consecutive failure, starting from a `failureCount` of 1. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Returns 0 once the period has ended, and also when the clock has been set back before its start. */
export function getRemainingMs({ startMs, durationMs }: RetryAfterPeriod, nowMs: number): number {
  if (nowMs < startMs) return 0;
  return Math.max(0, startMs + Math.min(durationMs, MAX_RETRY_AFTER_MS) - nowMs);
}
