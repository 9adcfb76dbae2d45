import type { FeatureCollection } from 'geojson';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import type { Coordinates } from '../../data/sightings/contract/grid';
import { createOverlayLayers } from '../../data/sightings/map/overlay';
import { spacing } from '../../data/theme/layout';
import { useBasemapStyle } from '../../hooks/map/useBasemapStyle';
import { useMapColors } from '../../hooks/map/useMapColors';
import type { MapController } from '../../hooks/map/useMapController';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { Button } from '../Button';
import { LoadingIndicator } from '../LoadingIndicator';
import { Notice } from '../Notice';

const CAMERA_DURATION_MS = 350;

interface MapCanvasProps extends Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  label: string;
  controller: MapController;
  overlay: FeatureCollection;
  onPress(position: Coordinates): void;
}

/** The basemap with an overlay. It fills its parent. */
export function MapCanvas({
  label,
  controller,
  overlay,
  onPress,
  ...viewProps
}: MapCanvasProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const { MapView } = useServices();
  const colors = useMapColors();
  const isMotionReduced = useReducedMotion();
  const { hasFailed, setHasFailed } = controller;
  const mapStyle = useBasemapStyle(controller);
  const overlayLayers = useMemo(() => createOverlayLayers(colors), [colors]);
  const style = [StyleSheet.absoluteFill, { backgroundColor: colors.land }];

  if (hasFailed) {
    return (
      <ScrollView style={style} contentContainerStyle={styles.failure}>
        <Notice isAlert tone="warning" message={t('basemapFailed')}>
          <Button
            isCompact
            variant="surface"
            label={t('common:actions.retry')}
            onPress={() => setHasFailed(false)}
          />
        </Notice>
      </ScrollView>
    );
  }
  return (
    <View accessible role="img" aria-label={label} style={style} {...viewProps}>
      {mapStyle ? (
        <MapView
          mapStyle={mapStyle}
          overlay={overlay}
          overlayLayers={overlayLayers}
          camera={controller.camera}
          cameraDurationMs={isMotionReduced ? 0 : CAMERA_DURATION_MS}
          onViewportChange={controller.setViewport}
          onIdle={controller.setTownFeatures}
          onPress={onPress}
          onError={() => setHasFailed(true)}
        />
      ) : (
        <LoadingIndicator />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
