import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Bite } from '../../data/bites/bite';
import { FIGURES } from '../../data/content/figures';
import { useProphylaxisDeadline } from '../../hooks/care/useProphylaxisDeadline';
import { useCurrentCountry } from '../../hooks/useCurrentCountry';
import { useFormatters } from '../../hooks/useFormatters';
import { CallButton } from '../guide/CallButton';
import { Notice } from '../Notice';
import { Text } from '../Text';

/** Prompts a call about a preventive antibiotic until its deadline. Otherwise renders nothing. */
export function ProphylaxisPrompt({ bite }: { bite: Bite }): ReactElement | null {
  const { t } = useTranslation('care');
  const { formatDateTime } = useFormatters();
  const currentCountry = useCurrentCountry();
  const deadline = useProphylaxisDeadline(bite);
  if (deadline === null) return null;
  return (
    <Notice
      tone="danger"
      icon="clock-alert-outline"
      title={t('prophylaxis.title')}
      message={t('prophylaxis.message', { prophylaxisWindowHours: FIGURES.prophylaxisWindowHours })}
    >
      <View accessible>
        <Text variant="calloutStrong" color="danger">
          {t('prophylaxis.deadline')}
        </Text>
        <Text variant="title">{formatDateTime(deadline, 'weekday')}</Text>
      </View>
      <CallButton country={currentCountry} line="nonEmergency" />
    </Notice>
  );
}
