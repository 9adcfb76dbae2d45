import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { TickLifeStage } from '../../components/illustrations/TickLifeStage';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import type { Species } from '../../data/content/contentPack';
import { BODY_LENGTHS, getTrueScaleLength, LIFE_STAGES } from '../../data/content/lifeStages';
import { radius, spacing } from '../../data/theme/layout';
import { useContentPack } from '../../hooks/useContentPack';

export function LifeStages({ species: { id, genus } }: { species: Species }): ReactElement {
  const { t } = useTranslation('guide');
  const { colors, isLargeText } = useTheme();
  const { formatFigure } = useContentPack();
  return (
    <Card style={styles.grid}>
      {LIFE_STAGES.map((stage) => (
        <View key={stage} accessible style={isLargeText ? styles.fullCell : styles.halfCell}>
          <View style={[styles.picture, { backgroundColor: colors.illustrationBackground }]}>
            <TickLifeStage
              genus={genus}
              speciesId={id}
              stage={stage === 'adult' ? 'female' : stage}
              bodyLength={getTrueScaleLength(genus, stage)}
            />
          </View>
          <Text variant="calloutStrong" align="center">
            {t(`species.stages.${stage}`)}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {t('species.millimetres', { size: formatFigure(BODY_LENGTHS[genus][stage]) })}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  halfCell: { flexGrow: 1, flexBasis: '40%' },
  fullCell: { width: '100%' },
  picture: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 72,
    marginBottom: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
});
