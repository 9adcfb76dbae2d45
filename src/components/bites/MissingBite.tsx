import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';
import { EmptyStateIllustration } from '../illustrations/EmptyStateIllustration';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';

/** Replaces a screen whose bite has been deleted, for example from another tab. */
export function MissingBite(): ReactElement {
  const { t } = useTranslation('bites');
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        illustration={<EmptyStateIllustration scene="noBites" width={220} />}
        title={t('delete.doneTitle')}
        message={t('delete.doneMessage')}
      />
    </Screen>
  );
}
