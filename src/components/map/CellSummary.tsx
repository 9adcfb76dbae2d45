import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { getHeightMetres } from '../../data/sightings/map/geometry';
import type { MapCell } from '../../data/sightings/map/mapCells';
import { radius, spacing } from '../../data/theme/layout';
import { useDistanceFormatter } from '../../hooks/map/useDistanceFormatter';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { TickThumbnail } from '../TickThumbnail';
import { PANEL_PADDING } from './MapPanel';

interface CellSummaryProps {
  cell: MapCell;
  placeName?: string;
  onZoomIn(): void;
  onClose(): void;
}

/** The count and the genera of the selected cell. */
export function CellSummary({
  cell,
  placeName,
  onZoomIn,
  onClose,
}: CellSummaryProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const { colors, isLargeText } = useTheme();
  const formatDistance = useDistanceFormatter();
  const title = t('reportCount', { count: cell.count });
  const width = t('area.width', { distance: formatDistance(getHeightMetres(cell.bounds)) });
  useAnnouncement([title, placeName, ...cell.genera].filter(Boolean).join(', '));
  const details = (
    <View>
      {placeName ? <Text variant="callout">{placeName}</Text> : null}
      <Text variant="caption" color="textSecondary">
        {width}
      </Text>
    </View>
  );
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text role="heading" variant="heading" maxScale={1.2}>
            {title}
          </Text>
          {!isLargeText && details}
        </View>
        {cell.gridLevel > 0 && (
          <IconButton
            icon="magnify-plus-outline"
            background="primaryContainer"
            label={t('area.zoomIn')}
            onPress={onZoomIn}
          />
        )}
        <IconButton
          icon="close"
          color="textSecondary"
          background="background"
          label={t('common:actions.close')}
          onPress={onClose}
        />
      </View>
      {isLargeText && details}
      {/* One line, so that the panel does not grow over the selected cell. */}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.genera}
      >
        {cell.genera.map((genus) => (
          <View key={genus} style={[styles.genus, { backgroundColor: colors.background }]}>
            <TickThumbnail genus={genus} size={36} />
            <Text isItalic variant="callout">
              {genus}
            </Text>
          </View>
        ))}
        {cell.genera.length === 0 && <Text variant="callout">{t('area.noGenus')}</Text>}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  texts: { flex: 1 },
  scroller: { marginHorizontal: -PANEL_PADDING },
  genera: { gap: spacing.sm, paddingHorizontal: PANEL_PADDING },
  genus: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.small,
  },
});
