import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Footnote } from '../../components/Footnote';
import { FieldMarks } from '../../components/guide/FieldMarks';
import { TickIllustration } from '../../components/illustrations/TickIllustration';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { radius, spacing } from '../../data/theme/layout';
import { useContentPack } from '../../hooks/useContentPack';
import type { ScreenProps } from '../../Navigation/routes';
import { LifeStages } from './LifeStages';

export function SpeciesDetailScreen({ route }: ScreenProps<'SpeciesDetail'>): ReactElement {
  const { t } = useTranslation('guide');
  const { colors } = useTheme();
  const species = useContentPack().getSpecies(route.params.speciesId);
  const hasCommonName = species.name !== species.latinName;
  return (
    <Screen header={<ScreenHeader />}>
      <View style={styles.names}>
        <Text role="heading" variant="largeTitle" isItalic={!hasCommonName}>
          {species.name}
        </Text>
        {hasCommonName && (
          <Text color="textSecondary" isItalic>
            {species.latinName}
          </Text>
        )}
      </View>
      <View style={[styles.picture, { backgroundColor: colors.illustrationBackground }]}>
        <TickIllustration
          genus={species.genus}
          speciesId={species.id}
          size={240}
          label={species.fieldMarks.summary}
        />
      </View>
      <Footnote text={t('species.pictureNote')} />
      <Text style={styles.names}>{species.notes}</Text>

      <SectionHeading title={t('species.fieldMarks')} />
      <FieldMarks genus={species.genus} speciesId={species.id} />
      <Footnote text={t('species.fieldMarksNote')} />

      <SectionHeading title={t('species.lifeStages')} />
      <LifeStages species={species} />
      <Footnote text={t('species.lifeStagesNote')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  names: { paddingHorizontal: 2 },
  picture: { alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radius.card },
});
