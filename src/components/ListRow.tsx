import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { spacing } from '../data/theme/layout';
import type { Tone } from '../data/theme/tones';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Without it the row is plain information. */
  onPress?(): void;
  /** `link` opens another app. `radio` shows `isSelected`. */
  role?: 'button' | 'link' | 'radio';
  isSelected?: boolean;
}

/** The trailing icon and the gap before it. */
const TRAILING_WIDTH = 34;

function getTrailingIcon(role: ListRowProps['role'], isSelected: boolean): IconName {
  if (role === 'radio') return isSelected ? 'check-circle' : 'circle-outline';
  return role === 'link' ? 'open-in-new' : 'chevron-right';
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  onPress,
  role = 'button',
  isSelected = false,
}: ListRowProps): ReactElement {
  const { isLargeText, contentWidth } = useTheme();
  const textWidth = contentWidth - 2 * spacing.lg - (onPress ? TRAILING_WIDTH : 0);
  const content = (
    <>
      {!isLargeText && (leading ?? (icon && <IconCircle name={icon} tone={tone} />))}
      <View style={styles.texts}>
        <Text
          variant={role === 'radio' && !isSelected ? 'body' : 'bodyStrong'}
          availableWidth={textWidth}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="callout" color="textSecondary" availableWidth={textWidth}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={role}
      label={subtitle ? `${title}, ${subtitle}` : title}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Icon name={getTrailingIcon(role, isSelected)} color={isSelected ? 'primary' : 'outline'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
