import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapCamera } from '../../data/sightings/map/geometry';
import { MAX_REPORTS_PER_DAY } from '../../data/sightings/reports/reportQueue';
import { useReportDraft, type ReportDraft } from '../../hooks/map/useReportDraft';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { EmptyState } from '../EmptyState';
import { EmptyStateIllustration } from '../illustrations/EmptyStateIllustration';
import { SaveFailedNotice } from '../SaveFailedNotice';
import { Sheet, type SheetProps } from '../Sheet';
import { ReportAreaStep } from './ReportAreaStep';
import { ReportDetailsStep } from './ReportDetailsStep';
import { ReportOutcome } from './ReportOutcome';

function ReportActions({ draft, onClose }: { draft: ReportDraft; onClose(): void }): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const { step, isDateValid, submission } = draft;
  if (step.name === 'details') {
    return (
      <>
        <Button
          icon="crosshairs-gps"
          label={t('report.useLocation')}
          isDisabled={!isDateValid}
          isLoading={draft.isLocating}
          onPress={draft.locate}
        />
        <Button
          isCompact
          variant="plain"
          label={t('report.chooseOnMap')}
          isDisabled={!isDateValid}
          onPress={() => draft.showStep({ name: 'area' })}
        />
      </>
    );
  }
  if (step.name === 'area') {
    return (
      <>
        {submission.hasFailed && <SaveFailedNotice />}
        <ButtonRow>
          <Button
            variant="tonal"
            label={t('common:actions.back')}
            onPress={() => draft.showStep({ name: 'details' })}
          />
          <Button
            label={t('report.send')}
            isDisabled={!isDateValid || !draft.cell}
            isLoading={submission.isPending}
            onPress={submission.run}
          />
        </ButtonRow>
      </>
    );
  }
  return <Button label={t('common:actions.done')} onPress={onClose} />;
}

interface ReportSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose' | 'onHidden'> {
  /** Where the area step starts when the user's position is not known. */
  fallbackCamera: MapCamera;
}

/** Holds one draft. Give it a new `key` to start another. */
export function ReportSheet({ fallbackCamera, ...sheetProps }: ReportSheetProps): ReactElement {
  const { t } = useTranslation('map');
  const draft = useReportDraft();
  const { step } = draft;
  return (
    <Sheet
      title={step.name === 'area' ? t('report.areaTitle') : t('report.title')}
      contentKey={step.name}
      footer={<ReportActions draft={draft} onClose={sheetProps.onClose} />}
      {...sheetProps}
    >
      {step.name === 'details' && <ReportDetailsStep draft={draft} />}
      {step.name === 'area' && (
        <ReportAreaStep
          draft={draft}
          locationStatus={step.locationStatus}
          fallbackCamera={fallbackCamera}
        />
      )}
      {step.name === 'submitted' && <ReportOutcome reportId={step.reportId} date={draft.date} />}
      {step.name === 'limitReached' && (
        <EmptyState
          illustration={<EmptyStateIllustration scene="noReports" width={200} />}
          title={t('report.limitTitle')}
          message={t('report.limitMessage', { limit: MAX_REPORTS_PER_DAY })}
        />
      )}
    </Sheet>
  );
}
