import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

export function DisclaimerNotice(): ReactElement {
  const { t } = useTranslation('legal');
  return (
    <Notice icon="stethoscope" title={t('disclaimer.title')} message={t('disclaimer.message')} />
  );
}
