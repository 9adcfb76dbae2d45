import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MAX_CONTENT_WIDTH, radius, spacing } from '../../data/theme/layout';

export const PANEL_PADDING = spacing.lg + 2;

interface MapPanelProps {
  /** Stays in place while `children` scroll. */
  action: ReactNode;
  children: ReactNode;
}

/** The surface over the bottom of the map. */
export function MapPanel({ action, children }: MapPanelProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: '58%',
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: '0px -2px 14px rgba(15, 22, 18, 0.12)',
  },
  content: { gap: spacing.md, paddingHorizontal: PANEL_PADDING },
  action: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
