import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsOnline } from '../../data/sightings/sightingsSlice';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { Button } from '../Button';
import { Notice } from '../Notice';

interface ConnectionNoticeProps {
  /** When the cached cells on the map were fetched, if there are any. */
  fetchedAt?: string;
  onRetry(): void;
}

export function ConnectionNotice({ fetchedAt, onRetry }: ConnectionNoticeProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const { formatDateTime } = useFormatters();
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <Notice
      isAlert
      tone="warning"
      icon={isOnline ? 'cloud-alert-outline' : 'cloud-off-outline'}
      title={isOnline ? t('banner.failedTitle') : t('banner.offlineTitle')}
      message={
        fetchedAt
          ? t('banner.savedAt', { dateTime: formatDateTime(fetchedAt) })
          : t('banner.nothingSaved')
      }
    >
      {isOnline && (
        <Button isCompact variant="surface" label={t('common:actions.retry')} onPress={onRetry} />
      )}
    </Notice>
  );
}
