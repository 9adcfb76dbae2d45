import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Aftercare } from '../../components/guide/Aftercare';
import { CurrentCountryCard } from '../../components/guide/CurrentCountryCard';
import { Footnote } from '../../components/Footnote';
import { WarningSignsCard } from '../../components/guide/WarningSignsCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { spacing } from '../../data/theme/layout';
import { useContentPack } from '../../hooks/useContentPack';
import { useCurrentCountry } from '../../hooks/useCurrentCountry';
import type { AppNavigation, ScreenProps } from '../../Navigation/routes';
import { AvoidList } from './AvoidList';
import { RemovalStepCard } from './RemovalStepCard';

function RemovalGuide({ navigation }: { navigation: AppNavigation }): ReactElement {
  const { t } = useTranslation('guide');
  const country = useCurrentCountry();
  const { introduction, caution, steps, avoid } = useContentPack().getRemovalGuide(country);
  return (
    <>
      <CurrentCountryCard />
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {introduction.title}
        </Text>
        <Text>{introduction.text}</Text>
        {caution && (
          <Text variant="callout" color="textSecondary">
            {caution}
          </Text>
        )}
      </View>
      {steps.map((step, index) => (
        <RemovalStepCard key={step.id} step={step} number={index + 1} />
      ))}

      <SectionHeading title={t('removal.avoid')} />
      <AvoidList avoid={avoid} />

      <SectionHeading title={t('removal.aftercare')} />
      <Aftercare country={country} />
      <WarningSignsCard onPress={() => navigation.navigate('WarningSigns')} />
      <Button
        icon="plus"
        label={t('removal.logBite')}
        onPress={() => navigation.navigate('BiteEditor')}
      />
      <Footnote text={t('removal.petNote')} />
    </>
  );
}

export function RemovalGuideScreen({ navigation }: ScreenProps<'RemovalGuide'>): ReactElement {
  const { t } = useTranslation('guide');
  return (
    <Screen header={<ScreenHeader title={t('removal.title')} />}>
      <RemovalGuide navigation={navigation} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingHorizontal: 2, paddingVertical: spacing.xs },
});
