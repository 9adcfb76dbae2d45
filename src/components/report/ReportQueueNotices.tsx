import { useDeferredValue, type ReactElement } from 'react';
import { selectReportQueue } from '../../data/sightings/sightingsSlice';
import { useAppSelector } from '../../hooks/useStore';
import { DroppedReportNotice } from './DroppedReportNotice';
import { WaitingReports } from './WaitingReports';

/** The reports that were dropped, and those that wait to be sent. */
export function ReportQueueNotices(): ReactElement {
  // The queue usually changes behind the report sheet.
  const { dropped, pending } = useDeferredValue(useAppSelector(selectReportQueue));
  return (
    <>
      {dropped.map((report) => (
        <DroppedReportNotice key={report.id} report={report} />
      ))}
      {pending.length > 0 && <WaitingReports reports={pending} />}
    </>
  );
}
