import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../data/theme/layout';
import { Text } from '../Text';

export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" style={styles.footnote}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: spacing.xs } });
