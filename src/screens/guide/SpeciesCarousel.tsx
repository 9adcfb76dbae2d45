import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { TickIllustration } from '../../components/illustrations/TickIllustration';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import type { Region, Species } from '../../data/content/contentPack';
import type { SpeciesId } from '../../data/content/species';
import { spacing } from '../../data/theme/layout';
import { useContentPack } from '../../hooks/useContentPack';

const CARD_WIDTH = 156;

interface SpeciesCardProps {
  species: Species;
  width: number;
  onPress(): void;
}

function SpeciesCard({ species, width, onPress }: SpeciesCardProps): ReactElement {
  const { colors } = useTheme();
  const hasCommonName = species.name !== species.latinName;
  const label = hasCommonName ? `${species.name}, ${species.latinName}` : species.name;
  return (
    <Touchable label={label} onPress={onPress} style={{ width }}>
      <Card isFlush style={styles.card}>
        <View style={[styles.picture, { backgroundColor: colors.illustrationBackground }]}>
          <TickIllustration genus={species.genus} speciesId={species.id} size={112} />
        </View>
        <View style={styles.names}>
          <Text
            variant="calloutStrong"
            isItalic={!hasCommonName}
            availableWidth={width - spacing.lg}
          >
            {species.name}
          </Text>
          {hasCommonName && (
            <Text variant="caption" color="textSecondary" isItalic>
              {species.latinName}
            </Text>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

interface SpeciesCarouselProps {
  region: Region;
  onOpen(speciesId: SpeciesId): void;
}

export function SpeciesCarousel({ region, onOpen }: SpeciesCarouselProps): ReactElement {
  const { t } = useTranslation('guide');
  const { contentWidth, fontScale } = useTheme();
  const contentPack = useContentPack();
  const { speciesIds } = region;
  // One or two cards fill the row. With more, part of the next card shows that the row scrolls.
  const fittedWidth =
    speciesIds.length <= 2
      ? (contentWidth + spacing.md) / speciesIds.length - spacing.md
      : CARD_WIDTH;
  const width = Math.min(contentWidth, fittedWidth * Math.max(1, fontScale));
  return (
    <>
      <SectionHeading
        title={region.id === 'general' ? t('home.worldSpecies') : t('home.species')}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      >
        {speciesIds.map((speciesId) => (
          <SpeciesCard
            key={speciesId}
            species={contentPack.getSpecies(speciesId)}
            width={width}
            onPress={() => onOpen(speciesId)}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margins give the cards' shadows room, and let the row reach the screen's edges.
  carousel: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
  cards: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  card: { flexGrow: 1 },
  picture: { alignItems: 'center', paddingVertical: spacing.xs },
  names: { paddingLeft: spacing.md, paddingRight: spacing.xs, paddingVertical: spacing.md },
});
