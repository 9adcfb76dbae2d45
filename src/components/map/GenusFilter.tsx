import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GENERA, type Genus } from '../../data/sightings/contract/genera';
import { spacing } from '../../data/theme/layout';
import { Chip } from '../Chip';

interface GenusFilterProps {
  genus?: Genus;
  onChange(genus?: Genus): void;
}

export function GenusFilter({ genus, onChange }: GenusFilterProps): ReactElement {
  const { t } = useTranslation('map');
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <View role="radiogroup" aria-label={t('speciesFilter')} style={styles.chips}>
        <Chip label={t('allTicks')} isSelected={!genus} onPress={() => onChange(undefined)} />
        {GENERA.map((option) => (
          <Chip
            key={option}
            isItalic
            label={option}
            isSelected={option === genus}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, alignSelf: 'center', maxWidth: '100%' },
  chips: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
