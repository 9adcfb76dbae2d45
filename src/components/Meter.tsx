import type { ReactElement } from 'react';
import { Animated, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../data/theme/colors';
import { radius } from '../data/theme/layout';
import { useEntranceProgress } from '../hooks/useEntranceProgress';

const HEIGHT = 8;

interface MeterProps {
  /** From 0 to 100. */
  percent: number;
  color: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** A bar that fills on mount. It is decorative: the text beside it states the value. */
export function Meter({ percent, color, style }: MeterProps): ReactElement {
  const { colors } = useTheme();
  const scaleX = useEntranceProgress();
  return (
    <View style={[styles.track, { backgroundColor: colors.border }, style]}>
      <Animated.View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors[color], transform: [{ scaleX }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: HEIGHT, borderRadius: radius.pill },
  fill: { minWidth: HEIGHT, height: HEIGHT, borderRadius: radius.pill, transformOrigin: 'left' },
});
