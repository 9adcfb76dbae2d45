import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PermethrinWarning } from '../../../components/bites/PermethrinWarning';
import { ReminderNotice } from '../../../components/bites/ReminderNotice';
import { Button } from '../../../components/Button';
import { ProphylaxisPrompt } from '../../../components/care/ProphylaxisPrompt';
import { SpreadingPrompt } from '../../../components/care/SpreadingPrompt';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeading } from '../../../components/SectionHeading';
import { useTheme } from '../../../context/ThemeContext';
import type { Bite } from '../../../data/bites/bite';
import {
  getCurrentCheckDate,
  getWatchStatus,
  listChecksWithSymptoms,
} from '../../../data/bites/watch';
import { selectToday } from '../../../data/device/deviceSlice';
import { useBiteTitle } from '../../../hooks/bites/useBiteTitle';
import { useCheckAnswer } from '../../../hooks/bites/useCheckAnswer';
import { useScrollIntoView } from '../../../hooks/bites/useScrollIntoView';
import { useAppSelector } from '../../../hooks/useStore';
import type { AppNavigation } from '../../../Navigation/routes';
import { BiteFacts } from './BiteFacts';
import { BiteLinks } from './BiteLinks';
import { CloseWatchButton } from './CloseWatchButton';
import { EndedWatchCard } from './EndedWatchCard';
import { SeekCareCard } from './SeekCareCard';
import { needsCheckFooter, CheckFooter } from './CheckFooter';
import { SymptomChecklist } from './SymptomChecklist';
import { WatchOverview } from './WatchOverview';

interface BiteWatchProps {
  bite: Bite;
  onDelete(): void;
}

export function BiteWatch({ bite, onDelete }: BiteWatchProps): ReactElement {
  const { t } = useTranslation(['bites', 'common']);
  const navigation = useNavigation<AppNavigation>();
  const { isLargeText } = useTheme();
  const title = useBiteTitle(bite);
  const today = useAppSelector(selectToday);
  const date = getCurrentCheckDate(bite, today);
  const status = getWatchStatus(bite, today);
  const isActive = status === 'active';
  const { submitAnswer, hasFailed } = useCheckAnswer(bite.id, date);
  const checksWithSymptoms = listChecksWithSymptoms(bite);
  const needsCare = status !== 'closed' && checksWithSymptoms.length > 0;
  const { scrollRef, handleLayout } = useScrollIntoView(needsCare);
  const { kind, name } = bite.subject;
  const biteId = bite.id;
  const editAction = {
    label: t('common:actions.edit'),
    onPress: () => navigation.navigate('BiteEditor', { biteId }),
  };

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={title}
          action={
            isLargeText ? (
              <IconButton icon="pencil-outline" {...editAction} />
            ) : (
              <Button variant="plain" isCompact {...editAction} />
            )
          }
        />
      }
      footer={
        isActive &&
        needsCheckFooter(bite, date, hasFailed) && (
          <CheckFooter bite={bite} date={date} hasFailed={hasFailed} onAnswer={submitAnswer} />
        )
      }
    >
      <WatchOverview bite={bite} onPress={() => navigation.navigate('BiteDays', { biteId })} />
      {needsCare && (
        <SeekCareCard bite={bite} checks={checksWithSymptoms} onLayout={handleLayout} />
      )}
      <ProphylaxisPrompt bite={bite} />
      <SpreadingPrompt bite={bite} />
      {isActive ? (
        <>
          <SectionHeading
            title={name ? t('check.question.named', { name }) : t(`check.question.${kind}`)}
          />
          <SymptomChecklist bite={bite} date={date} onAnswer={submitAnswer} />
          <ReminderNotice />
        </>
      ) : (
        <EndedWatchCard bite={bite} />
      )}
      <BiteLinks bite={bite} isActive={isActive} />
      {kind === 'pet' && <PermethrinWarning />}
      <SectionHeading title={t('facts.title')} />
      <BiteFacts bite={bite} />
      {status !== 'completed' && <CloseWatchButton bite={bite} />}
      <Button
        variant="dangerPlain"
        icon="trash-can-outline"
        label={t('delete.action')}
        onPress={onDelete}
      />
    </Screen>
  );
}
