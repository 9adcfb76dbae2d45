import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection } from 'geojson';
import type { Coordinates } from '../data/sightings/contract/grid';
import type { MapCamera, MapViewport } from '../data/sightings/map/geometry';
import type { OverlayLayer } from '../data/sightings/map/overlay';

export interface MapViewProps {
  mapStyle: StyleSpecification;
  overlay: FeatureCollection;
  overlayLayers: OverlayLayer[];
  /** The map starts here, and moves whenever it receives another object. */
  camera: MapCamera;
  cameraDurationMs: number;
  /** The map has loaded, or has stopped moving. */
  onViewportChange(viewport: MapViewport): void;
  /** Drawing has settled. `townFeatures` are the towns on screen. */
  onIdle(townFeatures: Feature[]): void;
  onPress(position: Coordinates): void;
  onError(): void;
}
