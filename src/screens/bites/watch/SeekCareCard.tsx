import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { CallButton } from '../../../components/guide/CallButton';
import { Icon } from '../../../components/Icon';
import { ScaleIn } from '../../../components/ScaleIn';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';
import type { Bite, SymptomCheck } from '../../../data/bites/bite';
import { describeSymptoms } from '../../../data/bites/describeBite';
import { getClinician, getSeekCareTitle } from '../../../data/bites/seekCare';
import { isUrgentFeverNote } from '../../../data/bites/watchAdvice';
import { getDiseaseHints } from '../../../data/care/diseaseHints';
import { selectToday } from '../../../data/device/deviceSlice';
import { spacing } from '../../../data/theme/layout';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useContentPack } from '../../../hooks/useContentPack';
import { useCurrentCountry } from '../../../hooks/useCurrentCountry';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppSelector } from '../../../hooks/useStore';
import type { AppNavigation } from '../../../Navigation/routes';

interface SeekCareCardProps extends Pick<ViewProps, 'onLayout'> {
  bite: Bite;
  /** The checks with symptoms, oldest first. */
  checks: SymptomCheck[];
}

/** Disease hints follow the bite's country. The phone number follows where the user is now. */
export function SeekCareCard({ bite, checks, onLayout }: SeekCareCardProps): ReactElement {
  const { t } = useTranslation(['bites', 'guide']);
  const navigation = useNavigation<AppNavigation>();
  const { isLargeText } = useTheme();
  const { formatDate } = useFormatters();
  const content = useContentPack();
  const currentCountry = useCurrentCountry();
  const today = useAppSelector(selectToday);

  const isPerson = bite.subject.kind !== 'pet';

  const symptoms = checks.flatMap((check) => check.symptoms);
  const pastCheck = checks.some(({ date }) => date >= today) ? undefined : checks.at(-1);
  const title = getSeekCareTitle(t, bite, !pastCheck);
  const feverNotes = content
    .getAftercare(bite.country)
    .filter(({ id }) => isPerson && symptoms.includes('fever') && isUrgentFeverNote(id));
  const diseases = getDiseaseHints(bite.country).mainIds.map((id) => content.getDisease(id).name);
  useAnnouncement(title);

  return (
    <ScaleIn initialScale={0.95} onLayout={onLayout}>
      <Card tone="danger" role="alert">
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            {!isLargeText && <Icon name="alert-circle" color="danger" />}
            <Text role="heading" variant="bodyStrong" color="danger" style={styles.title}>
              {title}
            </Text>
          </View>
          {pastCheck && (
            <Text variant="calloutStrong">
              {`${formatDate(pastCheck.date)} · ${describeSymptoms(t, pastCheck.symptoms)}`}
            </Text>
          )}
          {isPerson && symptoms.includes('expandingRedness') && (
            <Text variant="bodyStrong">{t('seekCare.lyme')}</Text>
          )}
          {feverNotes.map(({ id, text }) => (
            <Text key={id} variant="bodyStrong">
              {text}
            </Text>
          ))}
          <Text>{t(`seekCare.${getClinician(bite)}.message`)}</Text>
        </View>
        {isPerson && <CallButton country={currentCountry} line="nonEmergency" />}
        <ButtonRow>
          <Button
            variant="surface"
            isCompact
            label={t('seekCare.summary')}
            onPress={() => navigation.navigate('BiteSummary', { biteId: bite.id })}
          />
          {isPerson && (
            <Button
              variant="surface"
              isCompact
              label={t('guide:warningSigns.title')}
              onPress={() => navigation.navigate('WarningSigns')}
            />
          )}
        </ButtonRow>
        {isPerson && (
          <Text variant="caption" color="textSecondary">
            {t('seekCare.regionalDiseases', { diseases: diseases.join(t('listSeparator')) })}
          </Text>
        )}
      </Card>
    </ScaleIn>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 6 },
  titleLine: { flexDirection: 'row', gap: spacing.sm + 2 },
  title: { flex: 1 },
});
