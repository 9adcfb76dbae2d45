import { z } from 'zod';
import { countDaysBetween, type CalendarDate } from '../../dates/calendarDate';
import { defineSingletonRecord } from '../../storage/singletonRecord';
import { reportSchema, type Report } from '../contract/schemas';

export const MAX_REPORTS_PER_DAY = 5;
export const QUEUE_EXPIRY_DAYS = 14;

const queuedReportSchema = z.object({
  /** Identifies the entry on this phone. It is not sent. */
  id: z.string(),
  report: reportSchema,
  queuedOn: z.iso.date(),
});
export type QueuedReport = z.infer<typeof queuedReportSchema>;

const droppedReportSchema = z.object({
  id: z.string(),
  date: z.iso.date(),
  reason: z.enum(['expired', 'rejected']),
});
export type DroppedReport = z.infer<typeof droppedReportSchema>;

const reportQueueSchema = z.object({
  schemaVersion: z.literal(1),
  /** Oldest first. */
  pending: z.array(queuedReportSchema),
  /** Kept until the user dismisses the notice. */
  dropped: z.array(droppedReportSchema),
  dailyCount: z.object({ date: z.iso.date(), count: z.int() }).nullable(),
});
export type ReportQueue = z.infer<typeof reportQueueSchema>;

export const EMPTY_QUEUE: ReportQueue = {
  schemaVersion: 1,
  pending: [],
  dropped: [],
  dailyCount: null,
};

export const reportQueueRecord = defineSingletonRecord(
  'reportQueue',
  reportQueueSchema,
  EMPTY_QUEUE,
);

export function countRemainingReports({ dailyCount }: ReportQueue, today: CalendarDate): number {
  return MAX_REPORTS_PER_DAY - (dailyCount?.date === today ? dailyCount.count : 0);
}

export function enqueueReport(
  queue: ReportQueue,
  id: string,
  report: Report,
  today: CalendarDate,
): ReportQueue {
  const remainingCount = countRemainingReports(queue, today);
  if (remainingCount <= 0) {
    throw new RangeError(`${today} already has ${MAX_REPORTS_PER_DAY} reports.`);
  }
  return {
    ...queue,
    pending: [...queue.pending, { id, report, queuedOn: today }],
    dailyCount: { date: today, count: MAX_REPORTS_PER_DAY - remainingCount + 1 },
  };
}

export function removeReport(queue: ReportQueue, id: string): ReportQueue {
  return { ...queue, pending: queue.pending.filter((entry) => entry.id !== id) };
}

export function dropReport(
  queue: ReportQueue,
  { id, report }: QueuedReport,
  reason: DroppedReport['reason'],
): ReportQueue {
  return {
    ...removeReport(queue, id),
    dropped: [...queue.dropped, { id, date: report.date, reason }],
  };
}

export function listExpiredReports(queue: ReportQueue, today: CalendarDate): QueuedReport[] {
  return queue.pending.filter(
    ({ queuedOn }) => countDaysBetween(queuedOn, today) > QUEUE_EXPIRY_DAYS,
  );
}
