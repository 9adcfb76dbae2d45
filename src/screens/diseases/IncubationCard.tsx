import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import type { Disease } from '../../data/content/contentPack';
import type { Range } from '../../data/content/figures';
import { radius, spacing } from '../../data/theme/layout';

/** The axis is a multiple of this many days long, so that its midpoint is a round number. */
const AXIS_UNIT_DAYS = 20;

function IncubationBar({ days: [minDays, maxDays] }: { days: Range }): ReactElement {
  const { t } = useTranslation('guide');
  const { colors } = useTheme();
  const axisDays = Math.ceil(maxDays / AXIS_UNIT_DAYS) * AXIS_UNIT_DAYS;
  const labelProps = {
    variant: 'caption',
    color: 'textSecondary',
    maxScale: 1.2,
    style: styles.axisLabel,
  } as const;
  return (
    <View aria-hidden style={styles.chart}>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <View style={{ flex: minDays }} />
        <View
          style={[styles.range, { flex: maxDays - minDays, backgroundColor: colors.primary }]}
        />
        <View style={{ flex: axisDays - maxDays }} />
      </View>
      <View style={styles.axis}>
        <Text {...labelProps}>{t('diseases.bite')}</Text>
        <Text {...labelProps} align="center">
          {axisDays / 2}
        </Text>
        <Text {...labelProps} align="right">
          {axisDays}
        </Text>
      </View>
    </View>
  );
}

export function IncubationCard({ disease }: { disease: Disease }): ReactElement {
  const { t } = useTranslation('guide');
  const days = disease.incubationDays;
  return (
    <Card>
      <View style={styles.heading}>
        <Text variant="bodyStrong" style={styles.headingText}>
          {t('diseases.timeToSymptoms')}
        </Text>
        <Text variant="heading" style={styles.headingText}>
          {days
            ? t('diseases.dayRange', { min: days[0], count: days[1] })
            : t('diseases.weeksToMonths')}
        </Text>
      </View>
      {days && <IncubationBar days={days} />}
      <Text variant="callout" color="textSecondary">
        {disease.timing}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  headingText: { flexShrink: 1 },
  chart: { gap: 6 },
  track: { flexDirection: 'row', height: 12, borderRadius: radius.pill },
  range: { borderRadius: radius.pill },
  axis: { flexDirection: 'row' },
  axisLabel: { flex: 1 },
});
