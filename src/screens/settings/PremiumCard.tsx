import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { IconParagraph } from '../../components/IconParagraph';
import { Notice } from '../../components/Notice';
import { TransactionNotice } from '../../components/premium/TransactionNotice';
import { useServices } from '../../context/ServicesContext';
import {
  selectEntitlementKind,
  selectIsCheckOverdue,
} from '../../data/entitlement/entitlementSlice';
import { useStoreTransaction } from '../../hooks/premium/useStoreTransaction';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppSelector } from '../../hooks/useStore';

export function PremiumCard(): ReactElement {
  const { t } = useTranslation(['settings', 'paywall']);
  const { entitlements } = useServices();
  const kind = useAppSelector(selectEntitlementKind);
  const isCheckOverdue = useAppSelector(selectIsCheckOverdue);
  const transaction = useStoreTransaction();
  const management = useAsyncAction(() => entitlements.openSubscriptionManagement());
  return (
    <>
      <Card>
        <IconParagraph
          icon="leaf"
          title={t('premium.title')}
          message={t(`premium.status.${isCheckOverdue ? 'overdue' : kind}`)}
        />
        <ButtonRow>
          {/* A subscription that is paused or has a failed payment has the kind "none". */}
          {kind !== 'lifetime' && (
            <Button
              isCompact
              variant="tonal"
              role="link"
              label={t('premium.manage')}
              onPress={management.run}
            />
          )}
          <Button
            isCompact
            variant="tonal"
            label={t('paywall:restore')}
            isLoading={transaction.status === 'restoring'}
            onPress={transaction.startRestore}
          />
        </ButtonRow>
      </Card>
      <TransactionNotice status={transaction.status} />
      {management.hasFailed && (
        <Notice isAlert tone="warning" message={t('premium.manageFailed')} />
      )}
    </>
  );
}
