import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectBiteById } from '../../data/bites/biteSelectors';
import { deleteBite } from '../../data/bites/biteThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { ConfirmSheet } from '../ConfirmSheet';
import { Notice } from '../Notice';

interface DeleteBiteSheetProps {
  biteId: string;
  isVisible: boolean;
  onClose(): void;
  /** The bite is deleted and the sheet is hidden. */
  onDeleted(): void;
}

export function DeleteBiteSheet({
  biteId,
  isVisible,
  onClose,
  onDeleted,
}: DeleteBiteSheetProps): ReactElement {
  const { t } = useTranslation(['bites', 'common']);
  const dispatch = useAppDispatch();
  const isDeleted = useAppSelector((state) => !selectBiteById(state, biteId));
  const deletion = useAsyncAction(async () => {
    await dispatch(deleteBite(biteId));
    onClose();
  });
  return (
    <ConfirmSheet
      isDestructive
      isVisible={isVisible}
      isPending={deletion.isPending}
      title={t('delete.title')}
      message={t('delete.message')}
      confirmLabel={t('common:actions.delete')}
      onConfirm={deletion.run}
      onClose={onClose}
      onHidden={isDeleted ? onDeleted : undefined}
    >
      {deletion.hasFailed && <Notice isAlert tone="warning" message={t('delete.failed')} />}
    </ConfirmSheet>
  );
}
