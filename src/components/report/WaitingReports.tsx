import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCoordinates } from '../../data/sightings/map/geometry';
import { QUEUE_EXPIRY_DAYS, type QueuedReport } from '../../data/sightings/reports/reportQueue';
import { getReportPosition } from '../../data/sightings/reports/reportRules';
import { discardReport } from '../../data/sightings/reports/reportThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch } from '../../hooks/useStore';
import { Button } from '../Button';
import { DeletableRow } from '../DeletableRow';
import { ListGroup } from '../ListGroup';
import { SaveFailedNotice } from '../SaveFailedNotice';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

/** A button with the number of queued reports, which opens their list. */
export function WaitingReports({ reports }: { reports: QueuedReport[] }): ReactElement {
  const { t } = useTranslation('map');
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const deletion = useAsyncAction((id: string) => dispatch(discardReport(id)));
  return (
    <>
      <Button
        isCompact
        variant="tonal"
        icon="clock-outline"
        label={t('queue.waiting', { count: reports.length })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={t('queue.title')} onClose={() => setIsOpen(false)}>
        <Text variant="callout" color="textSecondary">
          {t('queue.explanation', { days: QUEUE_EXPIRY_DAYS })}
        </Text>
        {deletion.hasFailed && <SaveFailedNotice />}
        <ListGroup>
          {reports.map(({ id, report }) => (
            <DeletableRow
              key={id}
              icon="clock-outline"
              title={formatDate(report.date)}
              subtitle={[report.genus, formatCoordinates(getReportPosition(report))]
                .filter(Boolean)
                .join(' · ')}
              deleteLabel={t('queue.discard', { date: formatDate(report.date) })}
              onDelete={() => deletion.run(id)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
