import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radius, spacing } from '../data/theme/layout';
import { Deferred } from './Deferred';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The side of an option's picture. */
export const PICTURE_SIZE = 56;

interface ChoiceTilesProps<Value extends string> {
  label: string;
  options: { value: Value; label: string; picture: ReactNode }[];
  /** Names the last tile, whose value is null. */
  unknownLabel: string;
  value: Value | null;
  onChange(value: Value | null): void;
  /** The width that the longest label needs at the default text size. */
  minTileWidth: number;
  /** For labels that are Latin names. */
  isItalic?: boolean;
}

/** Returns the highest column count up to `maxColumnCount` that leaves no row incomplete. */
function getColumnCount(tileCount: number, maxColumnCount: number): number {
  let columnCount = Math.max(1, maxColumnCount);
  while (tileCount % columnCount !== 0) columnCount--;
  return columnCount;
}

/** One choice among pictures, or "not sure". It fills the width between the gutters. */
export function ChoiceTiles<Value extends string>({
  label,
  options,
  unknownLabel,
  value,
  onChange,
  minTileWidth,
  isItalic,
}: ChoiceTilesProps<Value>): ReactElement {
  const { colors, contentWidth, fontScale } = useTheme();
  const rowWidth = contentWidth + spacing.sm;
  const maxColumnCount = Math.floor(rowWidth / (minTileWidth * fontScale + spacing.sm));
  const width = Math.floor(rowWidth / getColumnCount(options.length, maxColumnCount)) - spacing.sm;

  function getTileColors(isSelected: boolean): ViewStyle {
    return isSelected
      ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
      : { backgroundColor: colors.surface, borderColor: colors.surface };
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.tile, { width }, getTileColors(option.value === value)]}
        >
          <View style={[styles.picture, { backgroundColor: colors.illustrationBackground }]}>
            <Deferred>{option.picture}</Deferred>
          </View>
          <Text
            variant="captionStrong"
            align="center"
            isItalic={isItalic}
            availableWidth={width - spacing.md}
            style={styles.label}
          >
            {option.label}
          </Text>
          {option.value === value && (
            <View style={[styles.check, { backgroundColor: colors.primary }]}>
              <Icon name="check" size={14} color="onPrimary" />
            </View>
          )}
        </Touchable>
      ))}
      <Touchable
        role="radio"
        label={unknownLabel}
        aria-checked={value === null}
        onPress={() => onChange(null)}
        style={[styles.tile, styles.unknownTile, getTileColors(value === null)]}
      >
        <Icon
          name={value === null ? 'check-circle' : 'help-circle-outline'}
          size={20}
          color={value === null ? 'primary' : 'textSecondary'}
        />
        <Text variant="callout" style={styles.unknownLabel}>
          {unknownLabel}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, padding: spacing.xs, borderWidth: 2, borderRadius: radius.control },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    height: PICTURE_SIZE + 2 * spacing.xs,
    borderRadius: radius.small,
  },
  label: { paddingTop: 6, paddingBottom: 2 },
  check: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: 3,
    borderRadius: radius.pill,
  },
  unknownTile: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    width: '100%',
    minHeight: 48,
  },
  unknownLabel: { flexShrink: 1 },
});
