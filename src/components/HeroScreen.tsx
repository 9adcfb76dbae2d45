import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { spacing } from '../data/theme/layout';
import { Landscape } from './illustrations/Landscape';
import { LightStatusBar } from './LightStatusBar';

/** How far the content reaches into the landscape. */
const CONTENT_OVERLAP = 32;
/** The width that the sun and the bracken take at the right. */
const SCENERY_WIDTH = 104;

/** Returns the width of the headline: beside the scenery, or the full width for large text. */
export function useHeadlineWidth(): number {
  const { contentWidth, isLargeText } = useTheme();
  return contentWidth - (isLargeText ? spacing.xs : SCENERY_WIDTH);
}

interface HeroScreenProps {
  /** The minimum height of the landscape below the status bar. */
  heroHeight: number;
  /** Gives the landscape the height that short content leaves free. */
  isHeroFlexible?: boolean;
  /** Controls at the top of the landscape. */
  toolbar: ReactNode;
  /** White text at the bottom of the landscape. */
  headline: ReactNode;
  children: ReactNode;
}

/** The frame of a screen that opens with the landscape. */
export function HeroScreen({
  heroHeight,
  isHeroFlexible = false,
  toolbar,
  headline,
  children,
}: HeroScreenProps): ReactElement {
  const { colors, contentWidth, isLargeText } = useTheme();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const headlineWidth = useHeadlineWidth();
  const [measuredHeight, setMeasuredHeight] = useState(heroHeight);
  const columnEndX = (width + contentWidth) / 2 + spacing.lg;
  // Large text needs the full width, so the scenery moves out of the column.
  const sceneX = columnEndX + (isLargeText ? 1.5 * SCENERY_WIDTH : 0);
  const background = { backgroundColor: colors.background };
  return (
    // The hero's colour shows behind the status bar, and above the content when it bounces.
    <View style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors.hero }]}>
      <LightStatusBar />
      <View style={[styles.lowerHalf, background]} />
      <ScrollView contentContainerStyle={[styles.flexible, background]}>
        <View
          style={[
            styles.hero,
            isHeroFlexible && styles.flexible,
            { minHeight: heroHeight, backgroundColor: colors.hero },
          ]}
          onLayout={({ nativeEvent }) => setMeasuredHeight(nativeEvent.layout.height)}
        >
          <View style={StyleSheet.absoluteFill}>
            <Landscape width={width} height={measuredHeight} sceneX={sceneX} />
          </View>
          <View style={[styles.toolbar, { width: contentWidth }]}>{toolbar}</View>
          <View style={{ width: contentWidth }}>
            <View style={[styles.headline, { width: headlineWidth }]}>{headline}</View>
          </View>
        </View>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  flexible: { flexGrow: 1 },
  lowerHalf: { position: 'absolute', top: '50%', right: 0, bottom: 0, left: 0 },
  hero: {
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
    marginBottom: -CONTENT_OVERLAP,
    paddingTop: spacing.md,
    paddingBottom: CONTENT_OVERLAP + spacing.lg,
    overflow: 'hidden',
  },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  headline: { marginLeft: spacing.xs },
});
