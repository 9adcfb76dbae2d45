import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../data/theme/colors';
import { spacing } from '../../data/theme/layout';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface AdviceRowProps {
  icon: IconName;
  iconColor?: ColorName;
  text: string;
}

/** A sentence or two in a ListGroup. */
export function AdviceRow({ icon, iconColor = 'primary', text }: AdviceRowProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View style={styles.row}>
      {!isLargeText && <Icon name={icon} size={24} color={iconColor} />}
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + 2,
  },
  text: { flex: 1 },
});
