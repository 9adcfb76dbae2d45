import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { CARD_SHADOW, radius, spacing } from '../data/theme/layout';
import { tones, type Tone } from '../data/theme/tones';

interface CardProps extends ViewProps {
  /** Tints the card. Without it the card is a raised surface. */
  tone?: Tone;
  /** Removes the padding, for content that reaches the card's edges. */
  isFlush?: boolean;
}

export function Card({ tone, isFlush = false, style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useTheme();
  const surface = tone
    ? { backgroundColor: colors[tones[tone].background] }
    : { backgroundColor: colors.surface, boxShadow: CARD_SHADOW };
  return (
    <View
      style={[styles.card, isFlush ? styles.flush : styles.padded, surface, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  flush: { overflow: 'hidden' },
});
