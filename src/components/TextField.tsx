import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radius, spacing } from '../data/theme/layout';
import { getTextStyle } from '../data/theme/typography';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  hint?: string;
  /** Replaces the hint, and is announced. */
  error?: string;
}

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactElement {
  const theme = useTheme();
  const { colors } = theme;
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  // A line height misplaces the text of a single-line input on iOS.
  const { lineHeight, ...font } = getTextStyle('body', theme);
  const restingBorderColor = isFocused ? colors.primary : colors.outline;
  const footnote = error ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="calloutStrong">{label}</Text>
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        // iOS moves a multiline input above the keyboard only if the input itself does not scroll.
        scrollEnabled={false}
        placeholderTextColor={colors.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          font,
          inputProps.multiline && {
            lineHeight,
            minHeight: 4 * lineHeight,
            textAlignVertical: 'top',
          },
          {
            color: colors.text,
            backgroundColor: colors.surface,
            borderColor: error ? colors.warning : restingBorderColor,
          },
        ]}
        {...inputProps}
      />
      {footnote ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'warning' : 'textSecondary'}
        >
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
