import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingBite } from '../../components/bites/MissingBite';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { selectBiteById } from '../../data/bites/biteSelectors';
import type { CheckAnswer } from '../../data/bites/checks';
import { findCheck, getDayNumber, isInWatch } from '../../data/bites/watch';
import { useCheckAnswer } from '../../hooks/bites/useCheckAnswer';
import { useScrollIntoView } from '../../hooks/bites/useScrollIntoView';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../Navigation/routes';
import { CheckFooter, needsCheckFooter } from './watch/CheckFooter';
import { SeekCareCard } from './watch/SeekCareCard';
import { SymptomChecklist } from './watch/SymptomChecklist';

/** Fills in or changes the check of one date. */
export function BiteDayCheckScreen({
  navigation,
  route,
}: ScreenProps<'BiteDayCheck'>): ReactElement {
  const { biteId, date } = route.params;
  const { t } = useTranslation(['bites', 'care']);
  const { formatDate } = useFormatters();
  const bite = useAppSelector((state) => selectBiteById(state, biteId));
  const { submitAnswer, hasFailed } = useCheckAnswer(biteId, date);
  const check = bite && findCheck(bite, date);
  const hasSymptoms = Boolean(check?.symptoms.length);
  const { scrollRef, handleLayout } = useScrollIntoView(hasSymptoms);
  if (!bite) return <MissingBite />;

  const dateText = formatDate(date, 'weekday');
  const dayText = t('watch.dayNumber', { day: getDayNumber(bite, date) });

  async function answerAndReturn(answer: CheckAnswer): Promise<void> {
    if ((await submitAnswer(answer)) && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader title={isInWatch(bite, date) ? `${dayText} · ${dateText}` : dateText} />
      }
      footer={
        needsCheckFooter(bite, date, hasFailed) && (
          <CheckFooter bite={bite} date={date} hasFailed={hasFailed} onAnswer={answerAndReturn} />
        )
      }
    >
      <SectionHeading title={t('check.pastQuestion')} />
      <SymptomChecklist bite={bite} date={date} onAnswer={submitAnswer} />
      {check && hasSymptoms && (
        <SeekCareCard bite={bite} checks={[check]} onLayout={handleLayout} />
      )}
      <Card isFlush>
        <ListRow
          icon="camera-plus-outline"
          title={t('care:timeline.add')}
          onPress={() => navigation.navigate('ObservationEditor', { biteId, date })}
        />
      </Card>
    </Screen>
  );
}
