import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LeaveGuard } from '../../hooks/bites/useLeaveGuard';
import { ConfirmSheet } from '../ConfirmSheet';

export function DiscardChangesSheet({ guard }: { guard: LeaveGuard }): ReactElement {
  const { t } = useTranslation('bites');
  return (
    <ConfirmSheet
      isDestructive
      isVisible={guard.isPromptVisible}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={guard.confirmDiscard}
      onClose={guard.cancelDiscard}
      onHidden={guard.resumeNavigation}
    />
  );
}
