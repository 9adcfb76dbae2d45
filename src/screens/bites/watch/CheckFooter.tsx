import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { SaveFailedNotice } from '../../../components/SaveFailedNotice';
import { ScaleIn } from '../../../components/ScaleIn';
import { useTheme } from '../../../context/ThemeContext';
import type { Bite } from '../../../data/bites/bite';
import type { CheckAnswer } from '../../../data/bites/checks';
import { getSeekCareTitle } from '../../../data/bites/seekCare';
import { findCheck, isAnswered } from '../../../data/bites/watch';
import type { CalendarDate } from '../../../data/dates/calendarDate';
import { selectToday } from '../../../data/device/deviceSlice';
import { useAppSelector } from '../../../hooks/useStore';

interface CheckFooterProps {
  bite: Bite;
  date: CalendarDate;
  hasFailed: boolean;
  /** Set while the seek-care card is out of view. */
  onShowSeekCare: (() => void) | undefined;
  onAnswer(answer: CheckAnswer): void;
}

export function needsCheckFooter({
  bite,
  date,
  hasFailed,
  onShowSeekCare,
}: CheckFooterProps): boolean {
  return hasFailed || onShowSeekCare !== undefined || !isAnswered(bite, date);
}

/** Keeps the usual answer, and the outcome of any answer, in view on a screen of any size. */
export function CheckFooter({
  bite,
  date,
  hasFailed,
  onShowSeekCare,
  onAnswer,
}: CheckFooterProps): ReactElement {
  const { t } = useTranslation('bites');
  const { isLargeText } = useTheme();
  const today = useAppSelector(selectToday);
  const check = findCheck(bite, date);
  const hasSymptomsToday = date >= today && Boolean(check?.symptoms.length);
  return (
    <>
      {hasFailed && <SaveFailedNotice />}
      {onShowSeekCare && (
        <ScaleIn initialScale={0.9}>
          <Button
            variant="danger"
            isCompact={isLargeText}
            icon="alert-circle"
            label={getSeekCareTitle(t, bite, hasSymptomsToday)}
            onPress={onShowSeekCare}
          />
        </ScaleIn>
      )}
      {!check && (
        <Button
          icon="check"
          label={t('check.noSymptoms')}
          onPress={() => onAnswer({ type: 'noSymptoms' })}
        />
      )}
      {check?.isSkinChecked === false && (
        <Button
          icon="check"
          label={t('check.noSkinSigns')}
          onPress={() => onAnswer({ type: 'noSkinSigns' })}
        />
      )}
    </>
  );
}
