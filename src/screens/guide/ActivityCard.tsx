import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { ACTIVITY_NAMES } from '../../data/regions/activity';
import type { ActivityLevel } from '../../data/regions/regions';
import { radius, spacing } from '../../data/theme/layout';
import { useMonthFormatter } from '../../hooks/guide/useMonthFormatter';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';

const LEVELS = [0, 1, 2, 3] as const;
const BAR_HEIGHTS = [6, 22, 40, 60] as const;

interface MonthBarProps {
  monthIndex: number;
  level: ActivityLevel;
  isCurrent: boolean;
  /** Scales the bar's height, from 0 to 1. */
  growth: Animated.Value;
}

function MonthBar({ monthIndex, level, isCurrent, growth }: MonthBarProps): ReactElement {
  const { t } = useTranslation('guide');
  const { colors } = useTheme();
  const formatMonth = useMonthFormatter();
  const values = {
    month: formatMonth(monthIndex),
    level: t(`activity.${ACTIVITY_NAMES[level]}.label`),
  };
  // Japanese and Korean initials are a number and a suffix, which is too wide for a column.
  const initial = formatMonth(monthIndex, 'monthInitial').replace(/(\d)\D+$/, '$1');
  return (
    <View
      accessible
      role="img"
      aria-label={
        isCurrent ? t('home.currentMonthActivity', values) : t('home.monthActivity', values)
      }
      style={[styles.month, { borderColor: isCurrent ? colors.text : 'transparent' }]}
    >
      <Animated.View
        style={[
          styles.bar,
          { height: BAR_HEIGHTS[level], backgroundColor: colors[`activity${level}`] },
          { transform: [{ scaleY: growth }] },
        ]}
      />
      <Text
        variant={isCurrent ? 'captionStrong' : 'caption'}
        color={isCurrent ? 'text' : 'textSecondary'}
        maxScale={1}
      >
        {initial}
      </Text>
    </View>
  );
}

interface ActivityCardProps {
  activity: ActivityLevel[];
  /** The current month, where 0 is January. */
  monthIndex: number;
}

export function ActivityCard({ activity, monthIndex }: ActivityCardProps): ReactElement {
  const { t } = useTranslation('guide');
  const { colors } = useTheme();
  const growth = useEntranceProgress();
  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        {t('home.typicalYear')}
      </Text>
      <View style={styles.strip}>
        {activity.map((level, index) => (
          <MonthBar
            key={index}
            monthIndex={index}
            level={level}
            isCurrent={index === monthIndex}
            growth={growth}
          />
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {LEVELS.map((level) => (
          <View key={level} style={styles.legendItem}>
            <View
              style={[
                styles.swatch,
                { height: 4 + 3 * level, backgroundColor: colors[`activity${level}`] },
              ]}
            />
            <Text variant="caption" color="textSecondary">
              {t(`activity.${ACTIVITY_NAMES[level]}.label`)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        {t('home.estimateNote')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  month: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    height: 96,
    paddingBottom: spacing.xs,
    borderWidth: 2,
    borderRadius: radius.small + 2,
  },
  bar: { width: '68%', maxWidth: 22, borderRadius: 6, transformOrigin: 'bottom' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 9, borderRadius: 3 },
});
