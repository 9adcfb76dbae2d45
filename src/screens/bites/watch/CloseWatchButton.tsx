import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { SaveFailedNotice } from '../../../components/SaveFailedNotice';
import type { Bite } from '../../../data/bites/bite';
import { setWatchClosed } from '../../../data/bites/biteThunks';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch } from '../../../hooks/useStore';

/** Closes a running watch after a confirmation, or reopens a closed one. */
export function CloseWatchButton({ bite }: { bite: Bite }): ReactElement {
  const { t } = useTranslation('bites');
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const change = useAsyncAction(async (isClosed: boolean) => {
    await dispatch(setWatchClosed(bite.id, isClosed));
    setIsConfirming(false);
  });
  return (
    <>
      {change.hasFailed && !isConfirming && <SaveFailedNotice />}
      <Button
        variant="tonal"
        label={bite.isClosed ? t('watch.reopen') : t('watch.close')}
        onPress={() => (bite.isClosed ? change.run(false) : setIsConfirming(true))}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isPending={change.isPending}
        title={t('watch.closeTitle')}
        message={t('watch.closeMessage')}
        confirmLabel={t('watch.closeConfirm')}
        onConfirm={() => change.run(true)}
        onClose={() => setIsConfirming(false)}
      >
        {change.hasFailed && <SaveFailedNotice />}
      </ConfirmSheet>
    </>
  );
}
