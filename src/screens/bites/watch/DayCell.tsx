import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';
import type { DayStatus } from '../../../data/bites/watch';

interface DayCellProps {
  /** Shown until the day is answered. Without it, the cell shows a dash. */
  day?: number;
  status: DayStatus;
  isCurrent?: boolean;
  style: StyleProp<ViewStyle>;
}

export const DayCell = memo(function DayCell({
  day,
  status,
  isCurrent = false,
  style,
}: DayCellProps): ReactElement {
  const { colors } = useTheme();
  const surfaces: Record<DayStatus, ViewStyle> = {
    symptoms: { backgroundColor: colors.danger },
    noSymptoms: { backgroundColor: colors.primaryContainer },
    unanswered: { backgroundColor: colors.border },
    upcoming: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.activity0 },
  };
  return (
    <View
      style={[
        styles.cell,
        surfaces[status],
        isCurrent && [styles.current, { outlineColor: colors.text }],
        style,
      ]}
    >
      {status === 'symptoms' && <Icon name="exclamation-thick" size={16} color="onDanger" />}
      {status === 'noSymptoms' && <Icon name="check" size={16} color="primary" />}
      {(status === 'unanswered' || status === 'upcoming') && (
        <Text variant="caption" color="textSecondary" maxScale={1}>
          {day ?? <Icon name="minus" size={16} color="textSecondary" />}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
  current: { outlineStyle: 'solid', outlineWidth: 1.5, outlineOffset: 1 },
});
