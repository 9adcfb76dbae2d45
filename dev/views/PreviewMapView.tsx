import {
  addProtocol,
  Map as MapLibreMap,
  setWorkerUrl,
  type StyleSpecification,
} from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { FileSource, PMTiles, Protocol } from 'pmtiles';
import { useEffect, useEffectEvent, useMemo, useRef, type ReactElement } from 'react';
import type { MapViewProps } from '../../src/context/mapView';
import { MAX_ZOOM, MIN_ZOOM, TOWN_LAYER_ID } from '../../src/data/sightings/map/basemapStyle';
import { OVERLAY_SOURCE_ID } from '../../src/data/sightings/map/overlay';
import { BASEMAP_DIRECTORY_URL, BASEMAP_PROTOCOL, basemapFiles } from '../services/previewBasemap';

function getFile(url: string): File {
  const file = basemapFiles.get(url);
  if (!file) throw new Error(`${url} is not a file of assets/map.`);
  return file;
}

setWorkerUrl(workerUrl);
addProtocol(BASEMAP_PROTOCOL, async ({ url }) => ({ data: await getFile(url).arrayBuffer() }));
// This module loads with the first map, and so after the files have been prepared.
const archiveProtocol = new Protocol();
archiveProtocol.add(
  new PMTiles(new FileSource(getFile(`${BASEMAP_DIRECTORY_URL}/basemap.pmtiles`))),
);
addProtocol('pmtiles', archiveProtocol.tile);

function fitToContainer(map: MapLibreMap): void {
  const { clientWidth, clientHeight } = map.getContainer();
  const canvas = map.getCanvas();
  // A hidden container and its canvas both have a size of zero.
  if (clientWidth !== canvas.clientWidth || clientHeight !== canvas.clientHeight)
    map.resize().redraw();
}

/** The browser's MapLibre, with the same style, overlay and archive as the phone's. */
export function PreviewMapView(props: MapViewProps): ReactElement {
  const { mapStyle, overlay, overlayLayers, camera } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const getProps = useEffectEvent(() => props);

  const style = useMemo(() => {
    // maplibre-gl has its own, newer copy of the style types.
    return {
      ...mapStyle,
      sources: { ...mapStyle.sources, [OVERLAY_SOURCE_ID]: { type: 'geojson', data: overlay } },
      layers: [...mapStyle.layers, ...overlayLayers],
    } as StyleSpecification;
  }, [mapStyle, overlay, overlayLayers]);

  useEffect(() => {
    const map = new MapLibreMap({
      container: containerRef.current!,
      attributionControl: false,
      dragRotate: false,
      keyboard: false,
      // MapLibre's own observer would redraw a map that is hidden or unmounted.
      trackResize: false,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
    });
    mapRef.current = map;
    // The app labels the map itself, and offers buttons and a list in place of its gestures.
    map.getCanvas().tabIndex = -1;
    map.getCanvas().ariaHidden = 'true';
    map.on('moveend', () => {
      const [[west, south], [east, north]] = map.getBounds().toArray();
      const { lat: latitude, lng: longitude } = map.getCenter();
      getProps().onViewportChange({
        bounds: { south, west, north, east },
        centre: { latitude, longitude },
        zoom: map.getZoom(),
      });
    });
    map.on('idle', () => {
      getProps().onIdle(map.queryRenderedFeatures({ layers: [TOWN_LAYER_ID] }));
    });
    map.on('click', ({ lngLat }) => {
      getProps().onPress({ latitude: lngLat.lat, longitude: lngLat.lng });
    });
    map.on('error', ({ error }) => reportError(error));
    // Browser tests wait for this attribute.
    map.on('idle', () => map.getContainer().toggleAttribute('data-idle', true));
    map.on('render', () => map.getContainer().toggleAttribute('data-idle', false));
    const resizeObserver = new ResizeObserver(() => fitToContainer(map));
    resizeObserver.observe(map.getContainer());
    // Releasing the WebGL context is slow. A phone does it on another thread.
    return () => {
      resizeObserver.disconnect();
      setTimeout(() => map.remove());
    };
  }, []);

  useEffect(() => {
    const map = mapRef.current;
    if (!map) return;
    const applyStyle = () => map.setStyle(style);
    if (!map.style || map.getStyle()) {
      applyStyle();
      return;
    }
    // A style that is still loading cannot be compared with its successor.
    map.once('style.load', applyStyle);
    return () => void map.off('style.load', applyStyle);
  }, [style]);

  useEffect(() => {
    const map = mapRef.current;
    const duration = map?.getStyle() ? getProps().cameraDurationMs : 0;
    if ('bounds' in camera) map?.fitBounds(camera.bounds, { duration });
    else map?.easeTo({ ...camera, duration });
  }, [camera]);

  return <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />;
}
