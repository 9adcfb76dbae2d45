import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../data/theme/colors';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or the control beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
