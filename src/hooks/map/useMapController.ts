import type { Feature } from 'geojson';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../context/ThemeContext';
import type { Coordinates } from '../../data/sightings/contract/grid';
import { MAX_ZOOM, MIN_ZOOM, parseTowns } from '../../data/sightings/map/basemapStyle';
import {
  createCamera,
  findNearbyTown,
  type MapCamera,
  type MapViewport,
  type Town,
} from '../../data/sightings/map/geometry';

export interface MapController {
  camera: MapCamera;
  /** Undefined until the map has loaded. */
  viewport?: MapViewport;
  setCamera(camera: MapCamera): void;
  setViewport(viewport: MapViewport): void;
  setTownFeatures(townFeatures: Feature[]): void;
  /** Changes the zoom level by `zoomDelta`, and centres on `centre` if it is given. */
  zoomBy(zoomDelta: number, centre?: Coordinates): void;
  /** Returns "Near Freiburg", or undefined when no town on screen is close to `position`. */
  describePosition(position: Coordinates): string | undefined;
}

/** The state of one MapCanvas: where it is told to look, and what it reports back. */
export function useMapController(initialCamera: MapCamera): MapController {
  const { t } = useTranslation('map');
  const { language } = useTheme();
  const [camera, setCamera] = useState(initialCamera);
  const [viewport, setViewport] = useState<MapViewport>();
  const [towns, setTowns] = useState<Town[]>([]);

  return {
    camera,
    viewport,
    setCamera,
    setViewport,
    setTownFeatures(townFeatures) {
      const visibleTowns = parseTowns(townFeatures, language);
      // Equal towns must not cause a render, which could redraw the map and report them again.
      if (JSON.stringify(visibleTowns) !== JSON.stringify(towns)) setTowns(visibleTowns);
    },
    zoomBy(zoomDelta, centre = viewport?.centre) {
      if (!viewport || !centre) return;
      const zoom = Math.min(Math.max(viewport.zoom + zoomDelta, MIN_ZOOM), MAX_ZOOM);
      setCamera(createCamera(centre, zoom));
    },
    describePosition(position) {
      const town = viewport && findNearbyTown(towns, position, viewport);
      return town && t('nearTown', { town: town.name });
    },
  };
}
