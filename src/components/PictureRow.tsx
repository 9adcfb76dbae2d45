import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { spacing } from '../data/theme/layout';

interface PictureRowProps {
  picture: ReactNode;
  children: ReactNode;
}

/** A row of a ListGroup with a picture beside its text, or above it for large text. */
export function PictureRow({ picture, children }: PictureRowProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View accessible style={[styles.item, !isLargeText && styles.row]}>
      {picture}
      <View style={styles.texts}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.md + 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1 },
});
