import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { displayName } from '../../../app.json';
import { Landscape } from '../../components/illustrations/Landscape';
import { screenStyles } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { radius, spacing } from '../../data/theme/layout';

interface HeroLayoutProps {
  /** The minimum height of the landscape below the status bar. */
  heroHeight: number;
  /** Controls at the top of the landscape. */
  toolbar?: ReactNode;
  children: ReactNode;
}

/** The app's name on the landscape, with the content on a sheet that overlaps it. */
export function HeroLayout({ heroHeight, toolbar, children }: HeroLayoutProps): ReactElement {
  const { t } = useTranslation('paywall');
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [measuredHeight, setMeasuredHeight] = useState(heroHeight);
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {/* Stays behind the light status bar while the content scrolls. */}
      <View style={{ height: insets.top, backgroundColor: colors.hero }} />
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <View
          style={[styles.hero, { minHeight: heroHeight, backgroundColor: colors.hero }]}
          onLayout={({ nativeEvent }) => setMeasuredHeight(nativeEvent.layout.height)}
        >
          <View style={StyleSheet.absoluteFill}>
            <Landscape width={width} height={measuredHeight} />
          </View>
          <View style={styles.toolbar}>{toolbar}</View>
          <View style={styles.titles}>
            <Text role="heading" variant="largeTitle" color="onHero">
              {displayName}
            </Text>
            <Text variant="callout" color="onHero" maxScale={1.4}>
              {t('tagline')}
            </Text>
          </View>
        </View>
        <View style={[styles.sheet, { backgroundColor: colors.background }]}>
          <View style={[screenStyles.content, styles.content]}>{children}</View>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  hero: {
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: radius.sheet + spacing.lg,
  },
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
  titles: { width: '60%', paddingLeft: spacing.xs },
  sheet: {
    flexGrow: 1,
    marginTop: -radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  content: { paddingTop: spacing.lg + spacing.xs },
});
