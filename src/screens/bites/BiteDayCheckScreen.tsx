import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BiteLoader } from '../../components/bites/BiteLoader';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import type { Bite } from '../../data/bites/bite';
import type { CheckAnswer } from '../../data/bites/checks';
import { findCheck, getDayNumber, isInWatch } from '../../data/bites/watch';
import type { CalendarDate } from '../../data/dates/calendarDate';
import { spacing } from '../../data/theme/layout';
import { useBiteTitle } from '../../hooks/bites/useBiteTitle';
import { useCheckAnswer } from '../../hooks/bites/useCheckAnswer';
import { useSeekCareScroll } from '../../hooks/bites/useSeekCareScroll';
import { useFormatters } from '../../hooks/useFormatters';
import type { AppNavigation, ScreenProps } from '../../Navigation/routes';
import { CheckFooter, needsCheckFooter } from './watch/CheckFooter';
import { SeekCareCard } from './watch/SeekCareCard';
import { SymptomChecklist } from './watch/SymptomChecklist';

function DayCheck({ bite, date }: { bite: Bite; date: CalendarDate }): ReactElement {
  const { t } = useTranslation(['bites', 'care']);
  const navigation = useNavigation<AppNavigation>();
  const { formatDate } = useFormatters();
  const title = useBiteTitle(bite);
  const { submitAnswer, hasFailed } = useCheckAnswer(bite.id, date);
  const scroll = useSeekCareScroll(false);
  // An answer draws its tile and the footer first.
  const deferredBite = useDeferredValue(bite);
  const check = findCheck(deferredBite, date);
  const hasSymptoms = check !== undefined && check.symptoms.length > 0;
  const dateText = formatDate(date, 'weekday');
  const dayText = t('watch.dayNumber', { day: getDayNumber(bite, date) });

  async function answerAndReturn(answer: CheckAnswer): Promise<void> {
    if ((await submitAnswer(answer)) && navigation.isFocused()) navigation.goBack();
  }

  const onShowSeekCare = hasSymptoms && scroll.isCardUnseen ? scroll.scrollToCard : undefined;
  const footerProps = { bite, date, hasFailed, onShowSeekCare, onAnswer: answerAndReturn };

  return (
    <Screen
      {...scroll.screenProps}
      header={<ScreenHeader title={title} />}
      footer={needsCheckFooter(footerProps) && <CheckFooter {...footerProps} />}
    >
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {isInWatch(bite, date) ? `${dayText} · ${dateText}` : dateText}
        </Text>
        <Text color="textSecondary">{t('check.pastQuestion')}</Text>
      </View>
      <SymptomChecklist bite={bite} date={date} onAnswer={submitAnswer} />
      {hasSymptoms && (
        <SeekCareCard bite={deferredBite} checks={[check]} onLayout={scroll.handleCardLayout} />
      )}
      <Card isFlush>
        <ListRow
          icon="camera-plus-outline"
          title={t('care:timeline.add')}
          onPress={() => navigation.navigate('ObservationEditor', { biteId: bite.id, date })}
        />
      </Card>
    </Screen>
  );
}

/** Fills in or changes the check of one date. */
export function BiteDayCheckScreen({ route }: ScreenProps<'BiteDayCheck'>): ReactElement {
  const { biteId, date } = route.params;
  return <BiteLoader biteId={biteId}>{(bite) => <DayCheck bite={bite} date={date} />}</BiteLoader>;
}

const styles = StyleSheet.create({
  heading: { gap: 2, marginTop: spacing.sm, paddingHorizontal: 2 },
});
