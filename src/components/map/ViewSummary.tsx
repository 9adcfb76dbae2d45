import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAP_WINDOW_DAYS } from '../../data/sightings/contract/limits';
import type { MapCell } from '../../data/sightings/map/mapCells';
import { spacing } from '../../data/theme/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { IconButton } from '../IconButton';
import { LoadingIndicator } from '../LoadingIndicator';
import { Text } from '../Text';
import { MapLegend } from './MapLegend';

interface ViewSummaryProps {
  visibleCells: MapCell[];
  isLoading: boolean;
  onOpenList(): void;
}

/** How many reports the map shows, with the legend. */
export function ViewSummary({
  visibleCells,
  isLoading,
  onOpenList,
}: ViewSummaryProps): ReactElement {
  const { t } = useTranslation('map');
  const count = visibleCells.reduce((sum, cell) => sum + cell.count, 0);
  const emptyTitle = isLoading ? t('summary.loading') : t('summary.emptyTitle');
  const title = count > 0 ? t('reportCount', { count }) : emptyTitle;
  useAnnouncement(isLoading ? undefined : title);
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="callout" color="textSecondary">
            {t('summary.scope', { days: MAP_WINDOW_DAYS })}
          </Text>
        </View>
        {isLoading && <LoadingIndicator isInline />}
        {count > 0 && (
          <IconButton
            icon="format-list-bulleted"
            background="primaryContainer"
            label={t('list.open')}
            onPress={onOpenList}
          />
        )}
      </View>
      {count > 0 || isLoading ? (
        <MapLegend />
      ) : (
        <Text variant="callout">{t('summary.emptyMessage')}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
