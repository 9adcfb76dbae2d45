import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, spacing } from '../../data/theme/layout';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface ResultNoteProps {
  icon: IconName;
  message: string;
  isWarning?: boolean;
}

/** A caveat, more compact than a Notice because a result can carry two. */
export function ResultNote({ icon, message, isWarning = false }: ResultNoteProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const color = isWarning ? 'warning' : 'textSecondary';
  const backgroundColor = isWarning ? colors.warningContainer : colors.background;
  return (
    <View style={[styles.note, { backgroundColor }]}>
      {!isLargeText && <Icon name={icon} size={20} color={color} />}
      <Text variant={isWarning ? 'captionStrong' : 'caption'} color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
    borderRadius: radius.control,
  },
  message: { flex: 1 },
});
