import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { spacing } from '../data/theme/layout';

export function LoadingIndicator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      size="large"
      color={colors.primary}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1, padding: spacing.xl } });
