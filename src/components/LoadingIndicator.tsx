import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { spacing } from '../data/theme/layout';

/** Fills the free space, unless `isInline`. */
export function LoadingIndicator({ isInline = false }: { isInline?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    // ActivityIndicator ignores aria-label on phones.
    <View accessible role="progressbar" aria-label={t('loading')} style={!isInline && styles.block}>
      <ActivityIndicator aria-hidden size={isInline ? 'small' : 'large'} color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
