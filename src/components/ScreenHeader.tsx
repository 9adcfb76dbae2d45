import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { MIN_TOUCH_SIZE, spacing } from '../data/theme/layout';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  /** A compact Button or an IconButton, at the trailing edge. */
  action?: ReactNode;
}

/** The bar of a pushed screen: back, a centred title and one action. */
export function ScreenHeader({ title, action }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { contentWidth } = useTheme();
  return (
    <View style={styles.bar}>
      <View style={styles.leading}>
        <IconButton
          icon="chevron-left"
          iconSize={32}
          label={t('actions.back')}
          onPress={navigation.goBack}
        />
      </View>
      {title ? (
        <Text
          role="heading"
          variant="bodyStrong"
          align="center"
          maxScale={1.3}
          availableWidth={contentWidth - 2 * MIN_TOUCH_SIZE}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={styles.trailing}>{action}</View>
    </View>
  );
}

/** The title of a tab's first screen. It scrolls with the content. */
export function LargeTitle({ title, action }: HeaderProps): ReactElement {
  return (
    <View style={styles.largeTitleRow}>
      <Text role="heading" variant="largeTitle" style={styles.largeTitle}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: spacing.xs },
  leading: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-start' },
  trailing: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-end' },
  title: { flexShrink: 1, paddingVertical: spacing.xs },
  largeTitleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: spacing.md,
  },
  largeTitle: { flexShrink: 1, paddingHorizontal: 2 },
});
