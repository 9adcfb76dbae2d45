import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TickIllustration } from '../../components/illustrations/TickIllustration';
import { useTheme } from '../../context/ThemeContext';
import type { DiseaseId } from '../../data/content/diseaseIds';
import { DISEASES } from '../../data/content/diseases';
import { SPECIES_GENERA } from '../../data/content/species';
import { radius } from '../../data/theme/layout';

export function VectorPicture({ diseaseId }: { diseaseId: DiseaseId }): ReactElement {
  const { colors } = useTheme();
  const { vectorId } = DISEASES[diseaseId];
  return (
    <View style={[styles.frame, { backgroundColor: colors.illustrationBackground }]}>
      <TickIllustration
        genus={vectorId ? SPECIES_GENERA[vectorId] : 'Ornithodoros'}
        speciesId={vectorId ?? undefined}
        size={46}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { padding: 2, borderRadius: radius.small + 2 } });
