import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../data/theme/colors';
import { spacing } from '../data/theme/layout';
import { getTextStyle, isRunningText, type TextVariant } from '../data/theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** For Latin names. */
  isItalic?: boolean;
  /** Limits the system's text size, for text inside a fixed shape. */
  maxScale?: number;
  /**
   * The text shrinks until its longest word fits this width. Without it, headings, labels and Latin
   * names fit a card's content, and running text keeps its size.
   */
  availableWidth?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isItalic,
  maxScale = Infinity,
  availableWidth,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors, language, fontScale, contentWidth } = useTheme();
  const text = textProps.children;
  const width = availableWidth ?? contentWidth - 2 * spacing.lg;
  const shouldFit = availableWidth !== undefined || isItalic || !isRunningText(variant);
  const fit = shouldFit && typeof text === 'string' ? { text, width } : undefined;
  const options = { language, isItalic, fit, fontScale: Math.min(fontScale, maxScale) };
  return (
    <NativeText
      // getTextStyle has already applied the system's text size.
      allowFontScaling={false}
      android_hyphenationFrequency="normal"
      lineBreakStrategyIOS="hangul-word"
      style={[
        getTextStyle(variant, options),
        { color: colors[color], textAlign: align, minWidth: 0 },
        style,
      ]}
      {...textProps}
    />
  );
}
