import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radius } from '../data/theme/layout';
import { tones, type Tone } from '../data/theme/tones';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ name, tone = 'primary', size = 40 }: IconCircleProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon name={name} size={size * 0.55} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
