import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bite } from '../../data/bites/bite';
import { answerCheck } from '../../data/bites/checkThunks';
import { saveObservation } from '../../data/bites/observationThunks';
import { getSeekCareTitle } from '../../data/bites/seekCare';
import { getGrowthPrompt, type Measurement } from '../../data/care/growth';
import { selectToday } from '../../data/device/deviceSlice';
import { useWidthFormatter } from '../../hooks/care/useWidthFormatter';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentCountry } from '../../hooks/useCurrentCountry';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { CallButton } from '../guide/CallButton';
import { Notice } from '../Notice';
import { SaveFailedNotice } from '../SaveFailedNotice';

interface SpreadingPromptProps {
  bite: Bite;
  /** Says to seek care after a "yes", on a screen that has no seek-care card. */
  showsConfirmation?: boolean;
}

/** Responds to a width that has grown. Otherwise renders nothing. */
export function SpreadingPrompt({
  bite,
  showsConfirmation = false,
}: SpreadingPromptProps): ReactElement | null {
  const { t } = useTranslation(['care', 'common']);
  const { t: translateBites } = useTranslation('bites');
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const { formatDate } = useFormatters();
  const formatWidth = useWidthFormatter();
  const currentCountry = useCurrentCountry();
  const answer = useAsyncAction((measurement: Measurement, isExpanding: boolean) =>
    dispatch(
      isExpanding
        ? answerCheck(bite.id, measurement.date, {
            type: 'symptomAdded',
            symptom: 'expandingRedness',
          })
        : saveObservation(bite.id, { ...measurement, isGrowthDismissed: true }),
    ),
  );

  const prompt = getGrowthPrompt(bite);
  if (!prompt || (prompt.kind === 'confirmed' && !showsConfirmation)) return null;
  const { kind, earlier, later } = prompt;
  const isPet = bite.subject.kind === 'pet';

  const message = t('spreading.growth', {
    earlierWidth: formatWidth(earlier.widthMillimetres),
    earlierDate: formatDate(earlier.date),
    laterWidth: formatWidth(later.widthMillimetres),
    laterDate: formatDate(later.date),
  });
  const dismissButton = (
    <Button
      variant="surface"
      label={kind === 'question' ? t('spreading.no') : t('common:actions.close')}
      onPress={() => answer.run(later, false)}
    />
  );

  if (kind === 'question') {
    return (
      <Notice tone="warning" icon="arrow-expand" title={t('spreading.question')} message={message}>
        <ButtonRow>
          <Button label={t('spreading.yes')} onPress={() => answer.run(later, true)} />
          {dismissButton}
        </ButtonRow>
        {answer.hasFailed && <SaveFailedNotice />}
      </Notice>
    );
  }
  return (
    <Notice
      isAlert
      tone="danger"
      title={getSeekCareTitle(translateBites, bite, later.date >= today)}
      message={message}
    >
      {!isPet && <CallButton country={currentCountry} line="nonEmergency" />}
      {kind === 'advice' && dismissButton}
      {answer.hasFailed && <SaveFailedNotice />}
    </Notice>
  );
}
