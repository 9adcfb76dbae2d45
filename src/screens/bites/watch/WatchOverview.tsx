import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Bite } from '../../../data/bites/bite';
import {
  getWatchDay,
  getWatchStatus,
  listWatchDays,
  WATCH_DAY_COUNT,
} from '../../../data/bites/watch';
import { selectToday } from '../../../data/device/deviceSlice';
import { spacing } from '../../../data/theme/layout';
import { useBiteDate } from '../../../hooks/bites/useBiteDate';
import { useAppSelector } from '../../../hooks/useStore';
import type { AppNavigation } from '../../../Navigation/routes';
import { DayCell } from './DayCell';

const COLUMN_COUNT = 10;
const CELL_GAP = 5;

/** The grid is hidden from screen readers: the day-by-day list that it opens is its equivalent. */
export function WatchOverview({ bite }: { bite: Bite }): ReactElement {
  const { t } = useTranslation('bites');
  const navigation = useNavigation<AppNavigation>();
  const openDays = (): void => navigation.navigate('BiteDays', { biteId: bite.id });
  const today = useAppSelector(selectToday);
  const status = getWatchStatus(bite, today);
  const currentDay = status === 'active' ? getWatchDay(bite, today) : undefined;
  const days = listWatchDays(bite, today);
  const rows = Array.from({ length: WATCH_DAY_COUNT / COLUMN_COUNT }, (_, index) =>
    days.slice(index * COLUMN_COUNT, (index + 1) * COLUMN_COUNT),
  );
  const count = days.filter((day) => day.status === 'unanswered' && day.day !== currentDay).length;

  const title =
    status === 'active'
      ? t('watch.day', { day: currentDay, dayCount: WATCH_DAY_COUNT })
      : t(`watch.${status}`);
  const subtitle = t('watch.bitten', { date: useBiteDate(bite) });
  const unansweredText =
    count > 0 && status !== 'closed' ? t('watch.unansweredDays', { count }) : '';

  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="callout" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={openDays}
        style={({ pressed }) => [styles.grid, pressed && styles.pressed]}
      >
        {rows.map((row, index) => (
          <View key={index} style={styles.row}>
            {row.map(({ day, status: dayStatus }) => (
              <DayCell
                key={day}
                day={day}
                status={dayStatus}
                isCurrent={day === currentDay}
                style={styles.cell}
              />
            ))}
          </View>
        ))}
      </Pressable>
      <Touchable
        label={[t('watch.allDays'), unansweredText].filter(Boolean).join(', ')}
        onPress={openDays}
        style={[styles.line, styles.linkRow]}
      >
        <View style={styles.link}>
          <Text variant="calloutStrong" color="primary" style={styles.linkText}>
            {t('watch.allDays')}
          </Text>
          <Icon name="chevron-right" size={20} color="primary" />
        </View>
        <Text variant="caption" color="textSecondary">
          {unansweredText}
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  pressed: { opacity: 0.65 },
  linkRow: { alignContent: 'center', paddingVertical: spacing.sm },
  grid: { gap: CELL_GAP, marginTop: spacing.md },
  row: { flexDirection: 'row', gap: CELL_GAP },
  cell: { flex: 1, height: 27 },
  link: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  linkText: { flexShrink: 1 },
});
