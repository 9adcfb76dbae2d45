import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { deleteAllBites, deleteBite } from '../../data/bites/biteThunks';
import { deleteEverything } from '../../data/settings/deleteEverything';
import type { AppThunk } from '../../data/store';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../hooks/useStore';

export type Deletion =
  { scope: 'bite'; biteId: string; description: string } | { scope: 'allBites' | 'everything' };

function createDeletionThunk(deletion: Deletion): AppThunk<Promise<void>> {
  if (deletion.scope === 'bite') return deleteBite(deletion.biteId);
  return deletion.scope === 'allBites' ? deleteAllBites() : deleteEverything();
}

/** Opens on mount, and calls `onHidden` when it has left the screen. */
export function DeletionSheet({
  deletion,
  onHidden,
}: {
  deletion: Deletion;
  onHidden(): void;
}): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const [isVisible, setIsVisible] = useState(true);
  const confirmation = useAsyncAction(async () => {
    await dispatch(createDeletionThunk(deletion));
    setIsVisible(false);
  });
  return (
    <ConfirmSheet
      isDestructive
      isVisible={isVisible}
      title={t(`data.deletions.${deletion.scope}.title`)}
      message={t(`data.deletions.${deletion.scope}.message`)}
      confirmLabel={t(`data.deletions.${deletion.scope}.action`)}
      isPending={confirmation.isPending}
      onConfirm={confirmation.run}
      onClose={() => setIsVisible(false)}
      onHidden={onHidden}
    >
      {deletion.scope === 'bite' && <Text variant="bodyStrong">{deletion.description}</Text>}
      {confirmation.hasFailed && <Notice isAlert tone="warning" message={t('data.deleteFailed')} />}
    </ConfirmSheet>
  );
}
