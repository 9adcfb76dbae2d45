import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../data/theme/colors';
import { getTextStyle, type TextVariant } from '../data/theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** For Latin names. */
  isItalic?: boolean;
  /** Limits the system's text size, for text inside a fixed shape. */
  maxScale?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isItalic,
  maxScale = Infinity,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors, language, fontScale } = useTheme();
  const options = { language, isItalic, fontScale: Math.min(fontScale, maxScale) };
  return (
    <NativeText
      // getTextStyle has already applied the system's text size.
      allowFontScaling={false}
      android_hyphenationFrequency="normal"
      lineBreakStrategyIOS="hangul-word"
      style={[getTextStyle(variant, options), { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
