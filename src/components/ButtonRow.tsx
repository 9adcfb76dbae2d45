import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../data/theme/layout';

/** Puts buttons side by side, and one below the other when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.item}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  item: { flexGrow: 1, maxWidth: '100%' },
});
