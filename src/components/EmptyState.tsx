import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../data/theme/layout';
import { ScaleIn } from './ScaleIn';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The actions. */
  children?: ReactNode;
}

/** Fills a screen that is empty, denied, offline or failed: what happened, and what to do next. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <ScaleIn initialScale={0.9} style={styles.illustration}>
        {illustration}
      </ScaleIn>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.sm },
  illustration: { alignItems: 'center', marginBottom: spacing.md },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
});
