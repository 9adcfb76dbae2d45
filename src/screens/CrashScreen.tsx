import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { EmptyStateIllustration } from '../components/illustrations/EmptyStateIllustration';
import { Screen } from '../components/Screen';

export function CrashScreen({ onRestart }: { onRestart(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        illustration={<EmptyStateIllustration scene="failure" width={220} />}
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Button icon="restart" label={t('crash.restart')} onPress={onRestart} />
      </EmptyState>
    </Screen>
  );
}
