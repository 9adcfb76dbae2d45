import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import type { Disease } from '../../data/content/contentPack';
import type { Range } from '../../data/content/figures';
import { radius, spacing } from '../../data/theme/layout';

/** The axis is a multiple of this many days long, so that its quarters are round numbers. */
const AXIS_UNIT_DAYS = 20;
const AXIS_QUARTERS = [1, 2, 3, 4];

function IncubationBar({ days: [minDays, maxDays] }: { days: Range }): ReactElement {
  const { t } = useTranslation('guide');
  const { colors } = useTheme();
  const axisDays = Math.ceil(maxDays / AXIS_UNIT_DAYS) * AXIS_UNIT_DAYS;
  const labelProps = { variant: 'caption', color: 'textSecondary', maxScale: 1.2 } as const;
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
        <View style={styles.halfStep} />
        {AXIS_QUARTERS.map((quarter) => (
          <Text
            key={quarter}
            {...labelProps}
            align={quarter === 4 ? 'right' : 'center'}
            style={quarter === 4 ? styles.halfStep : styles.step}
          >
            {(axisDays * quarter) / 4}
          </Text>
        ))}
        <Text {...labelProps} style={styles.origin}>
          {t('diseases.bite')}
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
  origin: { position: 'absolute', left: 0 },
  step: { flex: 2 },
  halfStep: { flex: 1 },
});
