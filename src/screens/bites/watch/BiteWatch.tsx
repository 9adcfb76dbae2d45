import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReminderNotice } from '../../../components/bites/ReminderNotice';
import { Button } from '../../../components/Button';
import { ProphylaxisPrompt } from '../../../components/care/ProphylaxisPrompt';
import { SpreadingPrompt } from '../../../components/care/SpreadingPrompt';
import { Deferred } from '../../../components/Deferred';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeading } from '../../../components/SectionHeading';
import { useTheme } from '../../../context/ThemeContext';
import type { Bite } from '../../../data/bites/bite';
import { describeBite } from '../../../data/bites/describeBite';
import { needsCare } from '../../../data/bites/seekCare';
import {
  getCurrentCheckDate,
  getWatchStatus,
  listChecksWithSymptoms,
} from '../../../data/bites/watch';
import { selectToday } from '../../../data/device/deviceSlice';
import { useBiteTitle } from '../../../hooks/bites/useBiteTitle';
import { useCheckAnswer } from '../../../hooks/bites/useCheckAnswer';
import { useNextDueBite } from '../../../hooks/bites/useNextDueBite';
import { useSeekCareScroll } from '../../../hooks/bites/useSeekCareScroll';
import { useAppSelector } from '../../../hooks/useStore';
import type { AppNavigation } from '../../../Navigation/routes';
import { BiteReference } from './BiteReference';
import { CheckFooter, needsCheckFooter } from './CheckFooter';
import { EndedWatchCard } from './EndedWatchCard';
import { SeekCareCard } from './SeekCareCard';
import { SymptomChecklist } from './SymptomChecklist';
import { WatchOverview } from './WatchOverview';

interface BiteWatchProps {
  bite: Bite;
  onDelete(): void;
}

function EditButton({ onPress }: { onPress(): void }): ReactElement {
  const label = useTranslation().t('actions.edit');
  return useTheme().isLargeText ? (
    <IconButton icon="pencil-outline" label={label} onPress={onPress} />
  ) : (
    <Button variant="plain" isCompact label={label} onPress={onPress} />
  );
}

export function BiteWatch({ bite, onDelete }: BiteWatchProps): ReactElement {
  const { t } = useTranslation('bites');
  const navigation = useNavigation<AppNavigation>();
  const title = useBiteTitle(bite);
  const today = useAppSelector(selectToday);
  const date = getCurrentCheckDate(bite, today);
  const status = getWatchStatus(bite, today);
  const isActive = status === 'active';
  const { submitAnswer, hasFailed } = useCheckAnswer(bite.id, date);
  const { kind, name } = bite.subject;
  const biteId = bite.id;
  // An answer draws its tile and the footer first.
  const deferredBite = useDeferredValue(bite);

  // The card leads the screen only if it was there from the start. One that an answer brings up
  // follows the tiles, so that they stay under the finger.
  const hasCard = needsCare(deferredBite);
  const [wasCardAlwaysShown, setWasCardAlwaysShown] = useState(hasCard);
  if (wasCardAlwaysShown && !hasCard) setWasCardAlwaysShown(false);
  const isCardAbove = wasCardAlwaysShown || !isActive;
  const scroll = useSeekCareScroll(isCardAbove);
  const card = hasCard && (
    <SeekCareCard
      bite={deferredBite}
      checks={listChecksWithSymptoms(deferredBite)}
      onLayout={scroll.handleCardLayout}
    />
  );

  const onShowSeekCare = hasCard && scroll.isCardUnseen ? scroll.scrollToCard : undefined;
  const footerProps = { bite, date, hasFailed, onShowSeekCare, onAnswer: submitAnswer };
  const nextBite = useNextDueBite(bite);

  function renderFooter(): ReactNode {
    if (!isActive) return null;
    if (needsCheckFooter(footerProps)) return <CheckFooter {...footerProps} />;
    return (
      nextBite && (
        <Button
          variant="tonal"
          icon="arrow-right"
          label={t('check.next')}
          spokenLabel={`${t('check.next')}, ${describeBite(t, nextBite)}`}
          onPress={() => navigation.replace('BiteDetail', { biteId: nextBite.id })}
        />
      )
    );
  }

  return (
    <Screen
      {...scroll.screenProps}
      header={
        <ScreenHeader
          title={title}
          action={<EditButton onPress={() => navigation.navigate('BiteEditor', { biteId })} />}
        />
      }
      footer={renderFooter()}
    >
      <WatchOverview bite={deferredBite} />
      {isCardAbove && card}
      <ProphylaxisPrompt bite={bite} />
      <SpreadingPrompt bite={bite} />
      {isActive ? (
        <>
          <SectionHeading
            title={name ? t('check.question.named', { name }) : t(`check.question.${kind}`)}
          />
          <SymptomChecklist bite={bite} date={date} onAnswer={submitAnswer} />
          {!isCardAbove && card}
          <ReminderNotice />
        </>
      ) : (
        <EndedWatchCard bite={bite} />
      )}
      <BiteReference bite={deferredBite} status={status} />
      <Deferred>
        <Button
          variant="dangerPlain"
          icon="trash-can-outline"
          label={t('delete.action')}
          onPress={onDelete}
        />
      </Deferred>
    </Screen>
  );
}
