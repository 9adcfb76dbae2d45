import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Landscape } from '../../components/illustrations/Landscape';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import type { Region } from '../../data/content/contentPack';
import { ACTIVITY_NAMES } from '../../data/regions/activity';
import { selectSettings } from '../../data/settings/settingsSlice';
import { MIN_TOUCH_SIZE, spacing } from '../../data/theme/layout';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useAppSelector } from '../../hooks/useStore';
import { useMonthFormatter } from './useMonthFormatter';

/** How far the first card reaches into the landscape. */
const CARD_OVERLAP = 40;
/** The width that the sun and the bracken take at the right. */
const SCENERY_WIDTH = 100;
const TYPICAL_HEIGHT = 270;
const MAX_HEADLINE_SIZE = 62;
/** An upper estimate of the heading font's letter width, in ems. */
const LETTER_WIDTH = 0.6;

interface GuideHeroProps {
  region: Region;
  monthIndex: number;
  onOpenRegionPicker(): void;
  onOpenSettings(): void;
}

export function GuideHero({
  region,
  monthIndex,
  onOpenRegionPicker,
  onOpenSettings,
}: GuideHeroProps): ReactElement {
  const { t } = useTranslation('guide');
  const { colors, isLargeText } = useTheme();
  const formatMonth = useMonthFormatter();
  const { width } = useWindowDimensions();
  const contentWidth = useContentWidth();
  const [height, setHeight] = useState(TYPICAL_HEIGHT);
  const isAutomatic = useAppSelector(selectSettings).regionMode === 'auto';

  const level = region.activity?.[monthIndex];
  const levelName = level === undefined ? undefined : ACTIVITY_NAMES[level];
  const headline = levelName ? t(`activity.${levelName}.label`) : t('home.noSeason');
  const advice = levelName ? t(`activity.${levelName}.advice`) : t('home.noSeasonAdvice');
  const textWidth = contentWidth - (isLargeText ? 0 : SCENERY_WIDTH);
  const fontSize = Math.min(MAX_HEADLINE_SIZE, textWidth / (headline.length * LETTER_WIDTH));

  return (
    <View style={styles.hero} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <View style={StyleSheet.absoluteFill}>
        {/* Large text needs the full width, so the scenery moves off the right edge. */}
        <Landscape width={isLargeText ? width * 1.5 : width} height={height} />
      </View>
      <View style={[styles.controls, { width: contentWidth }]}>
        <Touchable
          label={t('home.changeRegion', { region: region.name })}
          onPress={onOpenRegionPicker}
          style={[styles.regionButton, { backgroundColor: colors.heroControl }]}
        >
          <Icon
            name={isAutomatic ? 'crosshairs-gps' : 'map-marker-outline'}
            size={18}
            color="onHero"
          />
          <Text variant="calloutStrong" color="onHero" maxScale={1.3} style={styles.regionName}>
            {region.name}
          </Text>
          <Icon name="chevron-down" size={20} color="onHero" />
        </Touchable>
        <IconButton
          icon="cog-outline"
          color="onHero"
          background="heroControl"
          label={t('home.openSettings')}
          onPress={onOpenSettings}
        />
      </View>
      <View style={{ width: contentWidth }}>
        <View style={[styles.texts, { width: textWidth }]}>
          <Text variant="callout" color="onHero">
            {t('home.activityIn', { month: formatMonth(monthIndex) })}
          </Text>
          <Text
            role="heading"
            variant="display"
            color="onHero"
            style={{ fontSize, lineHeight: fontSize * 1.22 }}
          >
            {headline}
          </Text>
          <Text color="onHero">{advice}</Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: spacing.xl,
    minHeight: TYPICAL_HEIGHT,
    marginBottom: -CARD_OVERLAP,
    paddingTop: spacing.md,
    paddingBottom: CARD_OVERLAP + spacing.lg,
    overflow: 'hidden',
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  regionButton: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  regionName: { flexShrink: 1 },
  texts: { paddingLeft: spacing.xs },
});
