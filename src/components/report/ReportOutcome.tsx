import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectDeliveryStatus } from '../../data/sightings/sightingsSlice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { EmptyState } from '../EmptyState';
import { EmptyStateIllustration } from '../illustrations/EmptyStateIllustration';
import { LoadingIndicator } from '../LoadingIndicator';

const outcomes = {
  sent: { scene: 'success', title: 'report.sentTitle', message: 'report.sentMessage' },
  waiting: { scene: 'offline', title: 'report.waitingTitle', message: 'report.waitingMessage' },
  dropped: { scene: 'failure', title: 'queue.droppedTitle', message: 'queue.rejected' },
} as const;

interface ReportOutcomeProps {
  reportId: string;
  date: string;
}

/** What became of a submitted report. It follows the queue for as long as it is on screen. */
export function ReportOutcome({ reportId, date }: ReportOutcomeProps): ReactElement {
  const { t } = useTranslation('map');
  const { formatDate } = useFormatters();
  const status = useAppSelector((state) => selectDeliveryStatus(state, reportId));
  const outcome = status === 'sending' ? undefined : outcomes[status];
  useAnnouncement(outcome && t(outcome.title));
  if (!outcome) return <LoadingIndicator />;
  return (
    <EmptyState
      illustration={<EmptyStateIllustration scene={outcome.scene} width={200} />}
      title={t(outcome.title)}
      message={t(outcome.message, { date: formatDate(date) })}
    />
  );
}
