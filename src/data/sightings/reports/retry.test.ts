import { getRemainingMs, getRetryDelayMs } from './retry';

test('the retry delay stops growing at 15 minutes', () => {
  expect(getRetryDelayMs(2000)).toBe(15 * 60_000);
});

test('Retry-After is limited to one day', () => {
  expect(getRemainingMs({ startMs: 0, durationMs: 1e12 }, 0)).toBe(24 * 3_600_000);
});
