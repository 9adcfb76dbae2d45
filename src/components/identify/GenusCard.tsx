import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { Genus } from '../../data/sightings/contract/genera';
import { spacing } from '../../data/theme/layout';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Text } from '../Text';
import { GenusThumbnail } from './GenusThumbnail';

const FIELD_MARKS = ['shield', 'mouthparts', 'legs', 'rearEdge'] as const;

interface GenusCardProps {
  genus: Genus;
  isEstablished: boolean;
}

export function GenusCard({ genus, isEstablished }: GenusCardProps): ReactElement {
  const { t } = useTranslation(['identify', 'species']);
  const { isLargeText } = useTheme();
  return (
    <Card>
      <View style={[styles.header, !isLargeText && styles.centredRow]}>
        <GenusThumbnail genus={genus} size={96} />
        <View style={!isLargeText && styles.flexible}>
          <Text role="heading" variant="heading" isItalic maxScale={1.4}>
            {genus}
          </Text>
          <Text variant="callout" color="textSecondary">
            {t(`species:genera.${genus}.summary`)}
          </Text>
        </View>
      </View>
      {!isEstablished && (
        <Badge tone="neutral" icon="map-marker-off-outline" label={t('key.notEstablished')} />
      )}
      <Divider />
      <View style={styles.marks}>
        {FIELD_MARKS.map((mark) => (
          <View key={mark} accessible style={!isLargeText && styles.markRow}>
            <Text variant="callout" color="textSecondary" style={!isLargeText && styles.markName}>
              {t(`key.marks.${mark}`)}
            </Text>
            <Text variant="callout" style={!isLargeText && styles.flexible}>
              {t(`species:genera.${genus}.${mark}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  centredRow: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
  marks: { gap: spacing.sm },
  markRow: { flexDirection: 'row', gap: spacing.md },
  markName: { width: 96 },
});
