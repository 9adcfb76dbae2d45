import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BiteLoader } from '../../components/bites/BiteLoader';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import type { Bite, SymptomCheck } from '../../data/bites/bite';
import { describeBite, describeSymptoms } from '../../data/bites/describeBite';
import { getCheckStatus, listChecksOutsideWatch, listWatchDays } from '../../data/bites/watch';
import type { CalendarDate } from '../../data/dates/calendarDate';
import { selectToday } from '../../data/device/deviceSlice';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import type { AppNavigation, ScreenProps } from '../../Navigation/routes';
import { DayCell } from './watch/DayCell';

function BiteDays({ bite, navigation }: { bite: Bite; navigation: AppNavigation }): ReactElement {
  const { t } = useTranslation('bites');
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);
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
        onPress={() => navigation.navigate('BiteDayCheck', { biteId: bite.id, date })}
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

export function BiteDaysScreen({ navigation, route }: ScreenProps<'BiteDays'>): ReactElement {
  return (
    <BiteLoader biteId={route.params.biteId}>
      {(bite) => <BiteDays bite={bite} navigation={navigation} />}
    </BiteLoader>
  );
}

const styles = StyleSheet.create({ cell: { width: 36, height: 36 } });
