import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, radius, spacing } from '../data/theme/layout';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  /** The user asked to close the sheet: by its button, the backdrop or hardware back. */
  onClose(): void;
  /** The sheet has left the screen. iOS can present another sheet or a picker only from here. */
  onHidden?(): void;
  /** Names the current step of a sheet with several. A new value scrolls back to the top. */
  contentKey?: string;
  /** Stays below the content. With large text it scrolls, or it would leave the content no room. */
  footer?: ReactNode;
  children: ReactNode;
}

const ANIMATION_MS = 240;

/** While the sheet closes, its content follows in a background render, and does not delay the slide. */
function SheetContent({
  isVisible,
  children,
}: Pick<SheetProps, 'isVisible' | 'children'>): ReactNode {
  const deferredChildren = useDeferredValue(children);
  return isVisible ? children : deferredChildren;
}

export function Sheet({
  isVisible: shouldBeVisible,
  title,
  onClose,
  onHidden,
  contentKey,
  footer,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors, contentWidth, isLargeText } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  // react-native-modal replaces a duration of 0 with its default.
  const duration = useReducedMotion() ? 1 : ANIMATION_MS;
  // The first frame of the slide shows nothing, so the tap does not wait for the sheet to render.
  const isVisible = useDeferredValue(shouldBeVisible, false) && shouldBeVisible;
  const [hasBeenVisible, setHasBeenVisible] = useState(isVisible);
  if (isVisible && !hasBeenVisible) setHasBeenVisible(true);
  if (!hasBeenVisible) return null;

  return (
    <Modal
      aria-label={title}
      isVisible={isVisible}
      onBackButtonPress={onClose}
      onModalHide={() => onHidden?.()}
      customBackdrop={
        <Pressable aria-hidden focusable={false} onPress={onClose} style={styles.backdrop} />
      }
      deviceWidth={width}
      deviceHeight={height}
      backdropOpacity={0.5}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent
      style={[styles.modal, { marginTop: insets.top + spacing.xl }]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        keyboardVerticalOffset={insets.top + spacing.xl}
        style={[
          styles.sheet,
          { backgroundColor: colors.background, boxShadow: `0px 0px 0px 1px ${colors.border}` },
        ]}
      >
        <View style={styles.header}>
          <Text
            role="heading"
            variant="heading"
            maxScale={1.3}
            availableWidth={contentWidth - MIN_TOUCH_SIZE}
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('actions.close')}
            onPress={onClose}
          />
        </View>
        <SheetContent isVisible={isVisible}>
          <ScrollView
            key={contentKey}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
            {isLargeText && footer}
          </ScrollView>
        </SheetContent>
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
          {!isLargeText && footer}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', alignItems: 'center', margin: 0 },
  backdrop: { flex: 1, backgroundColor: 'black' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: spacing.lg + 2,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
