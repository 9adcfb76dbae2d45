import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { SaveFailedNotice } from '../../components/SaveFailedNotice';
import { selectObservationById } from '../../data/bites/biteSelectors';
import { deleteObservation } from '../../data/bites/observationThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';

interface DeleteObservationButtonProps {
  biteId: string;
  observationId: string;
  /** Called once the confirmation sheet has left the screen. */
  onDeleted(): void;
}

export function DeleteObservationButton({
  biteId,
  observationId,
  onDeleted,
}: DeleteObservationButtonProps): ReactElement {
  const { t } = useTranslation(['care', 'common']);
  const dispatch = useAppDispatch();
  const isDeleted = useAppSelector((state) => !selectObservationById(state, biteId, observationId));
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction(async () => {
    await dispatch(deleteObservation(biteId, observationId));
    setIsConfirming(false);
  });
  return (
    <>
      <Button
        variant="dangerPlain"
        icon="trash-can-outline"
        label={t('entry.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('entry.delete')}
        message={t('entry.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        isPending={deletion.isPending}
        onConfirm={deletion.run}
        onClose={() => setIsConfirming(false)}
        onHidden={isDeleted ? onDeleted : undefined}
      >
        {deletion.hasFailed && <SaveFailedNotice />}
      </ConfirmSheet>
    </>
  );
}
