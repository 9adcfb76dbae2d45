import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import type { Product } from '../../data/entitlement/entitlements';
import { CARD_SHADOW, radius, spacing } from '../../data/theme/layout';

interface PlanOptionProps {
  product: Product;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(): void;
}

export function PlanOption({
  product,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps): ReactElement {
  const { t } = useTranslation('paywall');
  const { colors, isLargeText } = useTheme();
  const isMonthly = product.kind === 'monthly';
  const title = t(`plans.${product.kind}`);
  const details = [
    isMonthly
      ? t(product.hasFreeWeek ? 'plans.freeWeek' : 'plans.cancelAnyTime')
      : t('plans.payOnce'),
    ...(product.isFamilyShareable ? [t('plans.familySharing')] : []),
  ];
  const borderColor = isSelected ? colors.primary : colors.surface;
  return (
    <Touchable
      role="radio"
      label={[title, product.displayPrice, ...details].join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.option, { backgroundColor: colors.surface, borderColor }]}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size={24}
        color={isSelected ? 'primary' : 'outline'}
      />
      <View style={[styles.content, !isLargeText && styles.contentRow]}>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {details.join(' · ')}
          </Text>
        </View>
        <View style={!isLargeText && styles.price}>
          <Text variant="bodyStrong">{product.displayPrice}</Text>
          {isMonthly && (
            <Text variant="caption" color="textSecondary">
              {t('plans.perMonth')}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}

/** Occupies the space of a PlanOption while the prices load. */
export function PlanOptionSkeleton(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.option, { backgroundColor: colors.surface, borderColor: colors.surface }]}>
      <Icon name="radiobox-blank" size={24} color="border" />
      <View style={[styles.content, styles.contentRow]}>
        <View style={[styles.skeletonBar, { width: '45%', backgroundColor: colors.border }]} />
        <View style={[styles.skeletonBar, { width: '18%', backgroundColor: colors.border }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 66,
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.sm + 2,
    borderWidth: 2,
    borderRadius: radius.card,
    boxShadow: CARD_SHADOW,
  },
  content: { flex: 1, gap: spacing.sm },
  contentRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  texts: { flexShrink: 1 },
  price: { alignItems: 'flex-end' },
  skeletonBar: { height: 14, borderRadius: radius.pill },
});
