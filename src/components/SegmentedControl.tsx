import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radius, spacing } from '../data/theme/layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

const TRACK_PADDING = 3;

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, isDark } = useTheme();
  // The selected segment is lighter than the track in both themes.
  const trackColor = isDark ? colors.surface : colors.border;
  const selectedColor = isDark ? colors.border : colors.surface;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: trackColor }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: selectedColor }]}
          >
            <Text
              variant="calloutStrong"
              color={isSelected ? 'primary' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: radius.control,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radius.control - TRACK_PADDING,
  },
});
