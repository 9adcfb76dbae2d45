import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { PositionResult } from '../../data/device/requestPosition';
import { snapToCell, type Coordinates } from '../../data/sightings/contract/grid';
import { createCamera, formatCoordinates, type MapCamera } from '../../data/sightings/map/geometry';
import { createReportOverlay } from '../../data/sightings/map/overlay';
import { DIRECTIONS, getAdjacentCell } from '../../data/sightings/reports/getAdjacentCell';
import { radius, spacing } from '../../data/theme/layout';
import { useMapController } from '../../hooks/map/useMapController';
import type { ReportDraft } from '../../hooks/map/useReportDraft';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Badge } from '../Badge';
import { Deferred } from '../Deferred';
import { MapCanvas } from '../map/MapCanvas';
import { MapControls } from '../map/MapControls';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { InvalidDateNotice } from './InvalidDateNotice';
import { ReportPayload } from './ReportPayload';

const PREVIEW_ZOOM = 10;
/** Further out a fingertip covers many cells, so a tap zooms in and chooses nothing. */
const MIN_PICKING_ZOOM = 8.5;
const TAP_ZOOM_DELTA = 2.5;

interface ReportAreaStepProps {
  draft: ReportDraft;
  locationStatus?: PositionResult['status'];
  /** Where the map starts when the draft has no cell. */
  fallbackCamera: MapCamera;
}

export function ReportAreaStep({
  draft,
  locationStatus,
  fallbackCamera,
}: ReportAreaStepProps): ReactElement {
  const { t } = useTranslation('map');
  const { isLargeText } = useTheme();
  const { cell, setCell } = draft;
  const mapHeight = Math.max(220, useWindowDimensions().height * 0.38);
  const map = useMapController(cell ? createCamera(cell.centre, PREVIEW_ZOOM) : fallbackCamera);
  const overlay = useMemo(() => createReportOverlay(cell?.bounds), [cell]);
  const canPick = (map.viewport?.zoom ?? 0) >= MIN_PICKING_ZOOM;
  const pickHint = cell ? t('report.moveHint') : t('report.pickHint');
  const placeName = cell && map.describePosition(cell.centre);
  useAnnouncement(cell && [placeName, formatCoordinates(cell.centre)].filter(Boolean).join(', '));

  function handlePress(position: Coordinates): void {
    if (canPick) setCell(snapToCell(position));
    else map.zoomBy(TAP_ZOOM_DELTA, position);
  }

  function moveCell(actionName: string): void {
    const direction = DIRECTIONS.find((name) => name === actionName);
    const origin = cell?.centre ?? map.viewport?.centre;
    if (!direction || !origin) return;
    const adjacentCell = getAdjacentCell(snapToCell(origin), direction);
    setCell(adjacentCell);
    map.setCamera(createCamera(adjacentCell.centre, PREVIEW_ZOOM));
  }

  return (
    <>
      {locationStatus === 'denied' && (
        <Notice isAlert tone="warning" message={t('report.locationDenied')} />
      )}
      {locationStatus === 'unavailable' && (
        <Notice isAlert tone="warning" message={t('report.locationUnavailable')} />
      )}
      <Text variant="callout" color="textSecondary">
        {canPick || !map.viewport ? pickHint : t('report.zoomHint')}
      </Text>
      <View style={[styles.map, { height: mapHeight }]}>
        <Deferred>
          <MapCanvas
            label={t('report.pickerLabel')}
            controller={map}
            overlay={overlay}
            onPress={handlePress}
            accessibilityActions={DIRECTIONS.map((name) => ({
              name,
              label: t(`report.move.${name}`),
            }))}
            onAccessibilityAction={({ nativeEvent }) => moveCell(nativeEvent.actionName)}
          />
          {placeName && !isLargeText ? (
            <View style={styles.placeName}>
              <Badge icon="map-marker" label={placeName} />
            </View>
          ) : null}
          <MapControls controller={map} />
        </Deferred>
      </View>
      {!draft.isDateValid && <InvalidDateNotice />}
      <ReportPayload draft={draft} />
    </>
  );
}

const styles = StyleSheet.create({
  map: { justifyContent: 'flex-end', overflow: 'hidden', borderRadius: radius.card },
  placeName: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    left: spacing.sm,
    pointerEvents: 'none',
  },
});
