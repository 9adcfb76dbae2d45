import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COUNT_BAND_LABELS, COUNT_BANDS } from '../../data/sightings/map/mapCells';
import { spacing } from '../../data/theme/layout';
import { Text } from '../Text';
import { CountMarker } from './CountMarker';

export function MapLegend(): ReactElement {
  const { t } = useTranslation('map');
  return (
    <View accessible style={styles.legend}>
      <Text variant="caption" color="textSecondary" style={styles.title}>
        {t('summary.legend')}
      </Text>
      <View style={styles.entries}>
        {COUNT_BANDS.map((band) => (
          <View key={band} style={styles.entry}>
            <CountMarker band={band} />
            <Text variant="captionStrong">{COUNT_BAND_LABELS[band]}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  title: { flexGrow: 1, maxWidth: '100%' },
  entries: { flexDirection: 'row', gap: spacing.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
