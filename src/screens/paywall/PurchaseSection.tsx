import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { TransactionNotice } from '../../components/premium/TransactionNotice';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import type { ProductKind } from '../../data/entitlement/entitlements';
import { selectIsCheckOverdue, selectProducts } from '../../data/entitlement/entitlementSlice';
import { loadProducts, refreshEntitlement } from '../../data/entitlement/entitlementThunks';
import { spacing } from '../../data/theme/layout';
import type { StoreTransaction } from '../../hooks/premium/useStoreTransaction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { PlanOption, PlanOptionSkeleton } from './PlanOption';

function StoreUnavailableNotice(): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  const dispatch = useAppDispatch();
  const reason = useAppSelector(selectIsCheckOverdue) ? 'overdue' : 'unavailable';

  function retryStore(): void {
    void dispatch(refreshEntitlement());
    void dispatch(loadProducts());
  }

  return (
    <Notice
      isAlert
      tone="warning"
      icon="cloud-off-outline"
      title={t(`${reason}.title`)}
      message={t(`${reason}.message`)}
    >
      <Button variant="surface" label={t('common:actions.retry')} onPress={retryStore} />
    </Notice>
  );
}

export function PurchaseSection({ transaction }: { transaction: StoreTransaction }): ReactElement {
  const { t } = useTranslation('paywall');
  const dispatch = useAppDispatch();
  const { isLargeText } = useTheme();
  const products = useAppSelector(selectProducts);
  const [selectedKind, setSelectedKind] = useState<ProductKind>('monthly');
  useEffect(() => void dispatch(loadProducts()), [dispatch]);

  const notice = <TransactionNotice status={transaction.status} />;

  if (products === 'loading') {
    return (
      <>
        <View accessible role="progressbar" aria-label={t('plans.loading')} style={styles.plans}>
          <PlanOptionSkeleton />
          <PlanOptionSkeleton />
          <Text variant="callout" color="textSecondary" align="center" style={styles.loadingLabel}>
            {t('plans.loading')}
          </Text>
        </View>
        {notice}
      </>
    );
  }

  const availableProducts = products === 'unavailable' ? [] : products;
  const selected =
    availableProducts.find(({ kind }) => kind === selectedKind) ?? availableProducts[0];
  if (!selected) {
    return (
      <>
        <StoreUnavailableNotice />
        {notice}
      </>
    );
  }

  const offer = selected.hasFreeWeek ? 'trial' : selected.kind;
  // The notice must be on screen after the press. Large text puts the restore link a screen below.
  const isNoticeLast =
    isLargeText && ['nothingToRestore', 'restoreFailed'].includes(transaction.status);
  const isPurchasing = transaction.status === 'purchasing';
  return (
    <>
      <View role="radiogroup" aria-label={t('plans.groupLabel')} style={styles.plans}>
        {availableProducts.map((product) => (
          <PlanOption
            key={product.kind}
            product={product}
            isSelected={product === selected}
            isDisabled={isPurchasing}
            onSelect={() => setSelectedKind(product.kind)}
          />
        ))}
      </View>
      {!isNoticeLast && notice}
      <Button
        label={t(`offers.${offer}.action`)}
        isLoading={isPurchasing}
        onPress={() => transaction.startPurchase(selected.kind)}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t(`offers.${offer}.terms`, { price: selected.displayPrice })}
      </Text>
      {isNoticeLast && notice}
    </>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.sm },
  // The height of the button and the renewal terms, so that the links below do not move.
  loadingLabel: { minHeight: 104, paddingTop: spacing.lg },
});
