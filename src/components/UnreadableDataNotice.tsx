import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectUnreadableKeys } from '../data/storage/storageSlice';
import { useAppSelector } from '../hooks/useStore';
import { Notice } from './Notice';

/** Appears when a stored value whose key starts with `keyPrefix` could not be read. */
export function UnreadableDataNotice({
  keyPrefix = '',
}: {
  keyPrefix?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const unreadableKeys = useAppSelector(selectUnreadableKeys);
  if (!unreadableKeys.some((key) => key.startsWith(keyPrefix))) return null;
  return (
    <Notice
      tone="warning"
      title={t('unreadableData.title')}
      message={t('unreadableData.message')}
    />
  );
}
