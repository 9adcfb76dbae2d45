import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../data/theme/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '../data/theme/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
}

const variants = {
  filled: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  /** For a second action on a tinted card. */
  surface: { foreground: 'text', background: 'surface' },
  plain: { foreground: 'primary' },
  danger: { foreground: 'onDanger', background: 'danger' },
  dangerPlain: { foreground: 'danger' },
} satisfies Record<string, ButtonColors>;

const disabledColors: ButtonColors = { foreground: 'textSecondary', background: 'border' };

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  spokenLabel?: string;
  variant?: keyof typeof variants;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  role?: 'button' | 'link';
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  spokenLabel = label,
  variant = 'filled',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  role,
  style,
}: ButtonProps): ReactElement {
  const { colors, isLargeText, contentWidth } = useTheme();
  const { foreground, background }: ButtonColors = isDisabled ? disabledColors : variants[variant];
  return (
    <Touchable
      role={role}
      label={spokenLabel}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && !isLargeText && <Icon name={icon} size={20} color={foreground} />}
      <Text
        variant={isCompact ? 'calloutStrong' : 'bodyStrong'}
        color={foreground}
        align="center"
        // The padding of the button, and that of a card around it.
        availableWidth={contentWidth - 4 * spacing.lg}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md + 2 },
  label: { flexShrink: 1 },
});
