import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { GENERA, type Genus } from '../../data/sightings/contract/genera';
import { radius, spacing } from '../../data/theme/layout';
import { Chip, ChipGroup } from '../Chip';
import { TickIllustration } from '../illustrations/TickIllustration';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface GenusTileProps {
  genus: Genus;
  isSelected: boolean;
  onPress(): void;
}

function GenusTile({ genus, isSelected, onPress }: GenusTileProps): ReactElement {
  const { colors, fontScale } = useTheme();
  return (
    <Touchable
      role="radio"
      label={genus}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        {
          flexBasis: 108 * fontScale,
          backgroundColor: isSelected ? colors.primary : colors.surface,
          borderColor: isSelected ? colors.primary : colors.surface,
        },
      ]}
    >
      <View style={[styles.picture, { backgroundColor: colors.illustrationBackground }]}>
        <TickIllustration genus={genus} size={60} />
      </View>
      <Text
        isItalic
        variant="caption"
        align="center"
        color={isSelected ? 'onPrimary' : 'text'}
        style={styles.name}
      >
        {genus}
      </Text>
    </Touchable>
  );
}

interface ReportGenusFieldProps {
  genus?: Genus;
  onChange(genus?: Genus): void;
}

export function ReportGenusField({ genus, onChange }: ReportGenusFieldProps): ReactElement {
  const { t } = useTranslation('map');
  return (
    <View role="radiogroup" aria-label={t('report.genusHeading')} style={styles.field}>
      <ChipGroup>
        <Chip
          label={t('report.genusUnknown')}
          isSelected={!genus}
          onPress={() => onChange(undefined)}
        />
      </ChipGroup>
      <View style={styles.tiles}>
        {GENERA.map((option) => (
          <GenusTile
            key={option}
            genus={option}
            isSelected={option === genus}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, overflow: 'hidden', borderWidth: 3, borderRadius: radius.control },
  picture: { alignItems: 'center', padding: spacing.xs, borderRadius: radius.control - 3 },
  name: { paddingVertical: spacing.xs },
});
