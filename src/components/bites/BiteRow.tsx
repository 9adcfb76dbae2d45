import type { TFunction } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { Bite } from '../../data/bites/bite';
import { getSeekCareTitle, needsCare } from '../../data/bites/seekCare';
import { getWatchDay, getWatchStatus, isCheckDue, WATCH_DAY_COUNT } from '../../data/bites/watch';
import type { CalendarDate } from '../../data/dates/calendarDate';
import { selectToday } from '../../data/device/deviceSlice';
import { NARROW_CONTENT_WIDTH, spacing } from '../../data/theme/layout';
import { useBiteDate } from '../../hooks/bites/useBiteDate';
import { useBiteTitle } from '../../hooks/bites/useBiteTitle';
import { useAppSelector } from '../../hooks/useStore';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { SUBJECT_ICONS } from './subjectIcons';
import { RING_SIZE, WatchRing } from './WatchRing';

function getBadge(
  t: TFunction<'bites'>,
  bite: Bite,
  today: CalendarDate,
): ComponentProps<typeof Badge> {
  if (needsCare(bite)) {
    return { tone: 'danger', icon: 'alert-circle', label: getSeekCareTitle(t, bite, false) };
  }
  return isCheckDue(bite, today)
    ? { tone: 'warning', icon: 'clock-outline', label: t('watch.due') }
    : { tone: 'primary', icon: 'check', label: t('watch.checked') };
}

interface BiteRowProps {
  bite: Bite;
  onPress(): void;
}

/** A row for a flush card. A running watch shows its day and what it needs. */
export function BiteRow({ bite, onPress }: BiteRowProps): ReactElement {
  const { t } = useTranslation('bites');
  const { contentWidth, isLargeText } = useTheme();
  const today = useAppSelector(selectToday);
  const title = useBiteTitle(bite);
  const date = useBiteDate(bite);
  const status = getWatchStatus(bite, today);

  if (status !== 'active') {
    const subtitle = `${t(`watch.${status}`)} · ${date}`;
    return (
      <ListRow
        icon={SUBJECT_ICONS[bite.subject.kind]}
        title={title}
        subtitle={subtitle}
        onPress={onPress}
      />
    );
  }

  const day = getWatchDay(bite, today);
  const subtitle = `${t('watch.day', { day, dayCount: WATCH_DAY_COUNT })} · ${date}`;
  const badge = getBadge(t, bite, today);
  return (
    <View style={styles.container}>
      <Touchable
        label={`${title}, ${subtitle}, ${badge.label}`}
        onPress={onPress}
        style={[styles.row, !isLargeText && styles.ringInset]}
      >
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="callout" color="textSecondary" style={styles.subtitle}>
            {subtitle}
          </Text>
          <Badge {...badge} />
        </View>
        {contentWidth >= NARROW_CONTENT_WIDTH && <Icon name="chevron-right" color="outline" />}
      </Touchable>
      {/* Outside the control, whose label would otherwise have to repeat the ring's number. */}
      {!isLargeText && (
        <View style={styles.ring}>
          <WatchRing day={day} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md + 2, padding: spacing.lg },
  container: { justifyContent: 'center' },
  ringInset: { paddingLeft: spacing.lg + RING_SIZE + spacing.md + 2 },
  ring: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  texts: { flex: 1 },
  subtitle: { marginBottom: 6 },
});
