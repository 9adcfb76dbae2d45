import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

export function SaveFailedNotice(): ReactElement {
  const { t } = useTranslation();
  return <Notice isAlert tone="warning" message={t('saveFailed')} />;
}
