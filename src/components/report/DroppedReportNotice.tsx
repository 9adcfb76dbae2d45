import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DroppedReport } from '../../data/sightings/reports/reportQueue';
import { dismissDroppedReport } from '../../data/sightings/reports/reportThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch } from '../../hooks/useStore';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { SaveFailedNotice } from '../SaveFailedNotice';

export function DroppedReportNotice({ report }: { report: DroppedReport }): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const dismissal = useAsyncAction(() => dispatch(dismissDroppedReport(report.id)));
  return (
    <>
      <Notice
        isAlert
        tone="warning"
        title={t('queue.droppedTitle')}
        message={t(`queue.${report.reason}`, { date: formatDate(report.date) })}
      >
        <Button
          isCompact
          variant="surface"
          label={t('common:actions.close')}
          onPress={dismissal.run}
        />
      </Notice>
      {dismissal.hasFailed && <SaveFailedNotice />}
    </>
  );
}
