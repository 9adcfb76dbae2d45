import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MissingBite } from '../../components/bites/MissingBite';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import type { SymptomCheck } from '../../data/bites/bite';
import { selectBiteById } from '../../data/bites/biteSelectors';
import { describeBite, describeSymptoms } from '../../data/bites/describeBite';
import { getCheckStatus, listChecksOutsideWatch, listWatchDays } from '../../data/bites/watch';
import type { CalendarDate } from '../../data/dates/calendarDate';
import { selectToday } from '../../data/device/deviceSlice';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../Navigation/routes';
import { DayCell } from './watch/DayCell';

export function BiteDaysScreen({ navigation, route }: ScreenProps<'BiteDays'>): ReactElement {
  const { biteId } = route.params;
  const { t } = useTranslation('bites');
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);
  const bite = useAppSelector((state) => selectBiteById(state, biteId));
  if (!bite) return <MissingBite />;

  const days = listWatchDays(bite, today)
    .filter(({ status }) => status !== 'upcoming')
    .reverse();
  const outsideChecks = listChecksOutsideWatch(bite).reverse();

  function renderRow(date: CalendarDate, check?: SymptomCheck, day?: number): ReactElement {
    const status = getCheckStatus(check);
    const dateText = formatDate(date, 'weekday');
    const answerTexts = {
      symptoms: describeSymptoms(t, check?.symptoms ?? []),
      noSymptoms: t('check.noSymptoms'),
      unanswered: t('watch.unanswered'),
    };
    return (
      <ListRow
        key={date}
        leading={<DayCell status={status} style={styles.cell} />}
        title={day ? `${t('watch.dayNumber', { day })} · ${dateText}` : dateText}
        subtitle={answerTexts[status]}
        onPress={() => navigation.navigate('BiteDayCheck', { biteId, date })}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={describeBite(t, bite)} />}>
      <SectionHeading title={t('watch.allDays')} />
      <ListGroup>{days.map(({ date, check, day }) => renderRow(date, check, day))}</ListGroup>
      {outsideChecks.length > 0 && (
        <>
          <SectionHeading title={t('watch.outside')} />
          <Text variant="callout" color="textSecondary">
            {t('watch.outsideHint')}
          </Text>
          <ListGroup>{outsideChecks.map((check) => renderRow(check.date, check))}</ListGroup>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ cell: { width: 36, height: 36 } });
