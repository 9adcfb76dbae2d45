import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectHasPendingPurchase } from '../../data/entitlement/entitlementSlice';
import type { TransactionStatus } from '../../hooks/premium/useStoreTransaction';
import { useAppSelector } from '../../hooks/useStore';
import { Notice } from '../Notice';

export function TransactionNotice({ status }: { status: TransactionStatus }): ReactElement | null {
  const { t } = useTranslation('paywall');
  const hasPendingPurchase = useAppSelector(selectHasPendingPurchase);
  if (status === 'purchaseFailed' || status === 'restoreFailed') {
    return <Notice isAlert tone="warning" message={t(`outcomes.${status}`)} />;
  }
  if (status === 'pending' || hasPendingPurchase) {
    return (
      <Notice
        isAlert
        icon="clock-outline"
        title={t('pending.title')}
        message={t('pending.message')}
      />
    );
  }
  if (status === 'cancelled' || status === 'nothingToRestore' || status === 'restored') {
    return <Notice isAlert message={t(`outcomes.${status}`)} />;
  }
  return null;
}
