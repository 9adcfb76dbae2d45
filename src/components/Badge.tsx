import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { spacing } from '../data/theme/layout';
import { tones, type Tone } from '../data/theme/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A short status. It is not a control. */
export function Badge({ label, tone = 'primary', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: 13,
  },
  label: { flexShrink: 1 },
});
