import { startTransition, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { CellListSheet } from '../../components/map/CellListSheet';
import { CellSummary } from '../../components/map/CellSummary';
import { ConnectionNotice } from '../../components/map/ConnectionNotice';
import { GenusFilter } from '../../components/map/GenusFilter';
import { MapCanvas } from '../../components/map/MapCanvas';
import { MapControls } from '../../components/map/MapControls';
import { MapPanel } from '../../components/map/MapPanel';
import { ViewSummary } from '../../components/map/ViewSummary';
import { ReportQueueNotices } from '../../components/report/ReportQueueNotices';
import { ReportSheet } from '../../components/report/ReportSheet';
import { UnreadableDataNotice } from '../../components/UnreadableDataNotice';
import type { RegionFacts } from '../../data/regions/regions';
import type { Genus } from '../../data/sightings/contract/genera';
import type { Coordinates } from '../../data/sightings/contract/grid';
import { createCamera, findNearest, getMetresPerPoint } from '../../data/sightings/map/geometry';
import { listVisibleCells, type MapCell } from '../../data/sightings/map/mapCells';
import { createCellsOverlay } from '../../data/sightings/map/overlay';
import { MIN_TOUCH_SIZE } from '../../data/theme/layout';
import { useMapCells } from '../../hooks/map/useMapCells';
import { useMapColors } from '../../hooks/map/useMapColors';
import { useMapController } from '../../hooks/map/useMapController';
import { useRegion } from '../../hooks/useRegion';

/** The panel always covers this much, so the map need not resize when the panel grows. */
const MAP_BOTTOM_INSET = 130;
/** One grid level is four times as fine as the next. */
const ZOOM_PER_GRID_LEVEL = 2;

function RegionMap({ bounds }: Pick<RegionFacts, 'bounds'>): ReactElement {
  const { t } = useTranslation('map');
  const colors = useMapColors();
  const insets = useSafeAreaInsets();
  const [genus, setGenus] = useState<Genus>();
  const [selection, setSelection] = useState<MapCell>();
  const [openSheet, setOpenSheet] = useState<'list' | 'report'>();
  const [draftKey, setDraftKey] = useState(0);

  const map = useMapController({ bounds });
  const { viewport } = map;
  const { cells, fetchedAt, status, reload } = useMapCells(viewport, useDeferredValue(genus));
  const visibleCells = viewport ? listVisibleCells(cells, viewport.bounds) : [];
  const selectedCell = visibleCells.find(
    ({ cellId, gridLevel }) => cellId === selection?.cellId && gridLevel === selection.gridLevel,
  );
  const hasViewSummary =
    !map.hasFailed && !selectedCell && (status !== 'failed' || visibleCells.length > 0);
  const overlay = useMemo(() => createCellsOverlay(cells, selectedCell), [cells, selectedCell]);
  const closeSheet = (): void => setOpenSheet(undefined);

  function selectCellAt(position: Coordinates): void {
    if (!viewport) return;
    setSelection(findNearest(cells, position, (MIN_TOUCH_SIZE / 2) * getMetresPerPoint(viewport)));
  }

  function selectListedCell(cell: MapCell): void {
    closeSheet();
    // The closing sheet still covers the panel and the map.
    startTransition(() => {
      setSelection(cell);
      map.zoomBy(0, cell.position);
    });
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors.land }]}>
      <View style={styles.map}>
        <MapCanvas
          label={t('mapLabel')}
          controller={map}
          overlay={overlay}
          onPress={selectCellAt}
        />
      </View>
      {!map.hasFailed && <GenusFilter genus={genus} onChange={setGenus} />}
      <View style={styles.spacer} />
      <MapControls controller={map} />
      <MapPanel
        action={
          <Button
            icon="map-marker-plus-outline"
            label={t('report.title')}
            onPress={() => setOpenSheet('report')}
          />
        }
      >
        {status === 'failed' && <ConnectionNotice fetchedAt={fetchedAt} onRetry={reload} />}
        <ReportQueueNotices />
        {selectedCell && (
          <CellSummary
            cell={selectedCell}
            placeName={map.describePosition(selectedCell.position)}
            onZoomIn={() => map.zoomBy(ZOOM_PER_GRID_LEVEL, selectedCell.position)}
            onClose={() => setSelection(undefined)}
          />
        )}
        {hasViewSummary && (
          <ViewSummary
            visibleCells={visibleCells}
            isLoading={status === 'loading'}
            onOpenList={() => setOpenSheet('list')}
          />
        )}
        <UnreadableDataNotice keyPrefix="reportQueue" />
      </MapPanel>
      <CellListSheet
        isVisible={openSheet === 'list'}
        cells={visibleCells}
        describePosition={map.describePosition}
        onSelect={selectListedCell}
        onClose={closeSheet}
      />
      <ReportSheet
        key={draftKey}
        isVisible={openSheet === 'report'}
        fallbackCamera={viewport ? createCamera(viewport.centre, viewport.zoom) : map.camera}
        onClose={closeSheet}
        onHidden={() => setDraftKey(draftKey + 1)}
      />
    </View>
  );
}

export function MapScreen(): ReactElement {
  const region = useRegion();
  return <RegionMap key={region.id} bounds={region.bounds} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  map: { ...StyleSheet.absoluteFill, bottom: MAP_BOTTOM_INSET },
  spacer: { flex: 1, pointerEvents: 'none' },
});
