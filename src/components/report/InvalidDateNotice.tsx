import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_REPORT_AGE_DAYS } from '../../data/sightings/contract/limits';
import { Notice } from '../Notice';

export function InvalidDateNotice(): ReactElement {
  const { t } = useTranslation('map');
  return (
    <Notice
      isAlert
      tone="warning"
      message={t('report.dateInvalid', { days: MAX_REPORT_AGE_DAYS })}
    />
  );
}
