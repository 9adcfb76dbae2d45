import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { MAX_CONTENT_WIDTH, spacing } from '../data/theme/layout';
import { Deferred } from './Deferred';

interface ScreenProps {
  /** Stays above the content, usually a ScreenHeader. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard, usually the main action. */
  footer?: ReactNode;
  /** False when the content is a list, which takes `screenStyles.content` for its container. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  scrollProps?: Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'>;
  children: ReactNode;
}

/** The frame of a screen: safe area, keyboard avoidance, scrolling and gutters. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  scrollRef,
  scrollProps,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    // Android needs the padding too: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors.background }]}
    >
      {header}
      <Deferred>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={screenStyles.content}
            {...scrollProps}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.screen}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, { borderColor: colors.border }]}>{footer}</View>
        ) : null}
      </Deferred>
    </KeyboardAvoidingView>
  );
}

const column = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' } as const;

export const screenStyles = StyleSheet.create({
  content: {
    ...column,
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
});

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: {
    ...column,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});
