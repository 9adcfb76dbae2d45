import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BiteLoader } from '../../components/bites/BiteLoader';
import { Button } from '../../components/Button';
import { ProphylaxisPrompt } from '../../components/care/ProphylaxisPrompt';
import { Footnote } from '../../components/Footnote';
import { Aftercare } from '../../components/guide/Aftercare';
import { WarningSignsCard } from '../../components/guide/WarningSignsCard';
import { IconCircle } from '../../components/IconCircle';
import { ScaleIn } from '../../components/ScaleIn';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import type { Bite } from '../../data/bites/bite';
import { spacing } from '../../data/theme/layout';
import { useBiteTitle } from '../../hooks/bites/useBiteTitle';
import { useProphylaxisDeadline } from '../../hooks/care/useProphylaxisDeadline';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { AppNavigation, ScreenProps } from '../../Navigation/routes';
import { DiseaseHints } from './DiseaseHints';
import { PetAftercare } from './PetAftercare';

interface AftercareProps {
  bite: Bite;
  navigation: AppNavigation;
}

function SavedHeading({ bite }: { bite: Bite }): ReactElement {
  const { t } = useTranslation('care');
  const { isLargeText } = useTheme();
  useAnnouncement(t('aftercare.saved'));
  return (
    <View style={styles.saved}>
      {!isLargeText && (
        <ScaleIn initialScale={0.5}>
          <IconCircle name="check-bold" size={56} />
        </ScaleIn>
      )}
      <View style={styles.savedTexts}>
        <Text role="heading" variant="title">
          {t('aftercare.saved')}
        </Text>
        <Text color="textSecondary">{useBiteTitle(bite)}</Text>
      </View>
    </View>
  );
}

function NextSteps({ bite, navigation }: AftercareProps): ReactElement {
  const { t } = useTranslation(['care', 'common']);
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.nextSteps, !isLargeText && styles.row]}>
      <Button
        variant="tonal"
        icon="plus"
        label={t('aftercare.addAnother')}
        onPress={() => navigation.replace('BiteEditor', { copyFromBiteId: bite.id })}
        style={styles.addButton}
      />
      <Button
        label={t('common:actions.done')}
        onPress={() => navigation.replace('BiteDetail', { biteId: bite.id })}
        style={styles.doneButton}
      />
    </View>
  );
}

function PersonAftercare({ bite, navigation }: AftercareProps): ReactElement {
  const { t } = useTranslation(['care', 'countries']);
  const isPrompted = useProphylaxisDeadline(bite) !== null;
  const country = t(`countries:${bite.country ?? 'other'}`);
  return (
    <>
      <ProphylaxisPrompt bite={bite} />
      <Footnote text={t('aftercare.bittenIn', { country })} />
      <Aftercare country={bite.country} omitsProphylaxis={isPrompted} />
      <WarningSignsCard onPress={() => navigation.navigate('WarningSigns')} />
      <DiseaseHints
        country={bite.country}
        onOpen={(diseaseId) => navigation.navigate('DiseaseDetail', { diseaseId })}
      />
    </>
  );
}

export function BiteAftercareScreen({
  navigation,
  route,
}: ScreenProps<'BiteAftercare'>): ReactElement {
  const { t } = useTranslation('care');
  const { isLargeText } = useTheme();
  const { biteId, isNew = false } = route.params;

  function renderAftercare(bite: Bite): ReactElement {
    const nextSteps = isNew && <NextSteps bite={bite} navigation={navigation} />;
    return (
      // With large text, two pinned buttons would cover most of a small screen.
      <Screen
        header={<ScreenHeader title={t('aftercare.title')} />}
        footer={!isLargeText && nextSteps}
      >
        {isNew && <SavedHeading bite={bite} />}
        {bite.subject.kind === 'pet' ? (
          <PetAftercare country={bite.country} />
        ) : (
          <PersonAftercare bite={bite} navigation={navigation} />
        )}
        {isLargeText && nextSteps}
      </Screen>
    );
  }

  return <BiteLoader biteId={biteId}>{renderAftercare}</BiteLoader>;
}

const styles = StyleSheet.create({
  saved: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.xs },
  savedTexts: { flex: 1 },
  nextSteps: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  addButton: { flexGrow: 1, flexShrink: 1 },
  doneButton: { minWidth: '32%' },
});
