import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { WATCH_DAY_COUNT } from '../../data/bites/watch';
import { Text } from '../Text';

export const RING_SIZE = 60;
const STROKE_WIDTH = 6;
const CENTER = RING_SIZE / 2;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export function WatchRing({ day }: { day: number }): ReactElement {
  const { colors } = useTheme();
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.arc}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...circle} stroke={colors.primaryContainer} />
          <Circle
            {...circle}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * day) / WATCH_DAY_COUNT, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <Text variant="heading" maxScale={1}>
        {day}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
