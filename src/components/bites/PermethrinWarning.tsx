import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';

export function PermethrinWarning(): ReactElement {
  const { t } = useTranslation('bites');
  return (
    <Notice
      tone="warning"
      icon="cat"
      title={t('permethrin.title')}
      message={t('permethrin.message')}
    />
  );
}
