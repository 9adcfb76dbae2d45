import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../data/theme/colors';
import { radius } from '../data/theme/layout';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  color?: ColorName;
  background?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon,
  color = 'primary',
  background,
  iconSize = 24,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
