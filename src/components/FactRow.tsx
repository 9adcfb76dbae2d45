import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../data/theme/layout';
import { Text } from './Text';

interface FactRowProps {
  label: string;
  value: string;
  /** For a `value` that is a Latin name. */
  isItalic?: boolean;
}

/** A label and its value on one line, or one below the other when they do not fit. */
export function FactRow({ label, value, isItalic }: FactRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text variant="callout" color="textSecondary" style={styles.text}>
        {label}
      </Text>
      <Text variant="callout" isItalic={isItalic} style={styles.text}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { maxWidth: '100%' },
});
