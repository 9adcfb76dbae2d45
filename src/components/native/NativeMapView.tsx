import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  type CameraRef,
  type MapRef,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import type { MapViewProps } from '../../context/mapView';
import { MAX_ZOOM, MIN_ZOOM, TOWN_LAYER_ID } from '../../data/sightings/map/basemapStyle';
import type { MapViewport } from '../../data/sightings/map/geometry';
import { OVERLAY_SOURCE_ID } from '../../data/sightings/map/overlay';

/** The library has no idle event, so a pause this long between frames stands for one. */
const IDLE_DELAY_MS = 200;

function getViewport({ bounds, center, zoom }: ViewState): MapViewport {
  const [west, south, east, north] = bounds;
  const [longitude, latitude] = center;
  return { bounds: { south, west, north, east }, centre: { latitude, longitude }, zoom };
}

export function NativeMapView({
  mapStyle,
  overlay,
  overlayLayers,
  camera,
  cameraDurationMs,
  onViewportChange,
  onIdle,
  onPress,
  onError,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const idleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [initialCamera] = useState(camera);
  const appliedCamera = useRef(camera);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (!isLoaded || appliedCamera.current === camera) return;
    appliedCamera.current = camera;
    void cameraRef.current?.setStop({ ...camera, duration: cameraDurationMs, easing: 'ease' });
  }, [camera, cameraDurationMs, isLoaded]);

  useEffect(() => () => clearTimeout(idleTimer.current), []);

  async function handleLoad(): Promise<void> {
    setIsLoaded(true);
    // The initial camera position raises no region event on every platform.
    const viewState = await mapRef.current?.getViewState();
    if (viewState) onViewportChange(getViewport(viewState));
  }

  function scheduleIdle(): void {
    clearTimeout(idleTimer.current);
    idleTimer.current = setTimeout(() => {
      void mapRef.current?.queryRenderedFeatures({ layers: [TOWN_LAYER_ID] }).then(onIdle);
    }, IDLE_DELAY_MS);
  }

  // Each render of GeoJSONSource serializes all of `overlay` and redraws the map.
  const content = useMemo(
    () => (
      <>
        <Camera
          ref={cameraRef}
          initialViewState={initialCamera}
          minZoom={MIN_ZOOM}
          maxZoom={MAX_ZOOM}
        />
        <GeoJSONSource id={OVERLAY_SOURCE_ID} data={overlay}>
          {overlayLayers.map((layer) => (
            <Layer key={layer.id} {...layer} />
          ))}
        </GeoJSONSource>
      </>
    ),
    [initialCamera, overlay, overlayLayers],
  );

  return (
    <Map
      ref={mapRef}
      mapStyle={mapStyle}
      // A SurfaceView ignores rounded corners and the sheet's animation.
      androidView="texture"
      attribution={false}
      compass={false}
      logo={false}
      touchPitch={false}
      touchRotate={false}
      onDidFailLoadingMap={onError}
      onDidFinishLoadingMap={handleLoad}
      onDidFinishRenderingFrameFully={scheduleIdle}
      onRegionDidChange={({ nativeEvent }) =>
        isLoaded && onViewportChange(getViewport(nativeEvent))
      }
      onPress={({ nativeEvent: { lngLat } }) =>
        onPress({ longitude: lngLat[0], latitude: lngLat[1] })
      }
    >
      {content}
    </Map>
  );
}
