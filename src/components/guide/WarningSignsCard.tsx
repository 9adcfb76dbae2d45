import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { ListRow } from '../ListRow';

export function WarningSignsCard({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation('guide');
  return (
    <Card isFlush>
      <ListRow
        icon="alert-circle-outline"
        tone="danger"
        title={t('warningSigns.title')}
        subtitle={t('home.warningSignsHint')}
        onPress={onPress}
      />
    </Card>
  );
}
