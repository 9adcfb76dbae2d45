import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { ScaleIn } from '../../../components/ScaleIn';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { radius, spacing } from '../../../data/theme/layout';
import { estimateLongestWordWidth } from '../../../data/theme/textWidth';
import { tones } from '../../../data/theme/tones';

const ICON_SIZE = 22;
const ICON_WIDTH = ICON_SIZE + spacing.sm;
const BORDER_WIDTH = 1.5;
const INSET = 2 * (spacing.md + BORDER_WIDTH);
const LABEL_FONT_SIZE = 15;

/** `inline` and `stacked` tiles take half of a row, with the icon beside or above the label. */
export type TileLayout = 'inline' | 'stacked' | 'fullWidth';

/** Returns the width of the longest word at the default text size. It ignores soft hyphens. */
function estimateWordWidth(text: string): number {
  return estimateLongestWordWidth(text.replaceAll('\u00AD', '')) * LABEL_FONT_SIZE;
}

/** Returns the most compact layout in which no word of `labels` has to break. */
export function useTileLayout(labels: string[]): TileLayout {
  const { contentWidth, fontScale, isLargeText } = useTheme();
  const innerWidth = (contentWidth - spacing.sm) / 2 - INSET;
  const wordWidth = estimateWordWidth(labels.join(' ')) * fontScale;
  if (isLargeText || wordWidth > innerWidth) return 'fullWidth';
  return wordWidth > innerWidth - ICON_WIDTH ? 'stacked' : 'inline';
}

interface AnswerTileProps {
  label: string;
  icon: IconName;
  layout: TileLayout;
  selectedTone: 'danger' | 'primary';
  isSelected: boolean;
  onPress(): void;
}

/** Selection changes no font and no width, so that the tiles never reflow under the finger. */
export function AnswerTile({
  label,
  icon,
  layout,
  selectedTone,
  isSelected,
  onPress,
}: AnswerTileProps): ReactElement {
  const { colors, contentWidth } = useTheme();
  const maxScale = (contentWidth - INSET - ICON_WIDTH) / estimateWordWidth(label);
  const { foreground, background } = tones[selectedTone];
  const surface = isSelected
    ? { backgroundColor: colors[background], borderColor: colors[foreground] }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, styles[layout], surface]}
    >
      {isSelected ? (
        <ScaleIn initialScale={0.5}>
          <Icon name="check-circle" size={ICON_SIZE} color={foreground} />
        </ScaleIn>
      ) : (
        <Icon name={icon} size={ICON_SIZE} />
      )}
      <Text
        variant="callout"
        color={isSelected ? foreground : 'text'}
        maxScale={maxScale}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderWidth: BORDER_WIDTH,
    borderRadius: radius.control,
  },
  inline: { flexBasis: '45%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stacked: { flexBasis: '45%', alignItems: 'flex-start', gap: 2, paddingVertical: spacing.sm + 2 },
  fullWidth: {
    flexBasis: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
  },
  label: { flexShrink: 1 },
});
