import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { MIN_TOUCH_SIZE, spacing } from '../data/theme/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Makes the chip one of a set of choices. Without it the chip is a button. */
  isSelected?: boolean;
  icon?: IconName;
  isItalic?: boolean;
}

export function Chip({ label, onPress, isSelected, icon, isItalic }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const foreground = isSelected ? 'onPrimary' : 'text';
  const surface = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, surface]}
    >
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <Text variant="callout" color={foreground} isItalic={isItalic} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
