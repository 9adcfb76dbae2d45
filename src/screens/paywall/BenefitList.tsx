import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../data/theme/layout';

const benefits = [
  { id: 'guide', icon: 'calendar-month-outline' },
  { id: 'watch', icon: 'bandage' },
  { id: 'identify', icon: 'magnify-scan' },
  { id: 'map', icon: 'map-outline' },
] as const;

export function BenefitList(): ReactElement {
  const { t } = useTranslation('paywall');
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.list, isLargeText && styles.largeTextList]}>
      {benefits.map(({ id, icon }) => (
        <View key={id} style={styles.row}>
          <IconCircle name={icon} size={34} />
          <Text style={styles.label}>{t(`benefits.${id}`)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  largeTextList: { gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
