import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { SaveFailedNotice } from '../../../components/SaveFailedNotice';
import type { Bite } from '../../../data/bites/bite';
import type { CheckAnswer } from '../../../data/bites/checks';
import { findCheck, isAnswered } from '../../../data/bites/watch';
import type { CalendarDate } from '../../../data/dates/calendarDate';

export function needsCheckFooter(bite: Bite, date: CalendarDate, hasFailed: boolean): boolean {
  return hasFailed || !isAnswered(bite, date);
}

interface CheckFooterProps {
  bite: Bite;
  date: CalendarDate;
  hasFailed: boolean;
  onAnswer(answer: CheckAnswer): void;
}

/** Keeps the usual answer, and the failure of any answer, in view on a screen of any size. */
export function CheckFooter({ bite, date, hasFailed, onAnswer }: CheckFooterProps): ReactElement {
  const { t } = useTranslation('bites');
  const check = findCheck(bite, date);
  return (
    <>
      {hasFailed && <SaveFailedNotice />}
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
