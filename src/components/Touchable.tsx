import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../data/theme/layout';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, a thumb-sized target and feedback on press. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
});
