import type { Feature } from 'geojson';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../context/ThemeContext';
import type { Coordinates } from '../../data/sightings/contract/grid';
import { MAX_ZOOM, MIN_ZOOM, parseTowns } from '../../data/sightings/map/basemapStyle';
import {
  createCamera,
  findNearest,
  getDistanceMetres,
  type MapCamera,
  type MapViewport,
  type Town,
} from '../../data/sightings/map/geometry';
import { useDistanceFormatter } from './useDistanceFormatter';

const NEAR_TOWN_METRES = 15_000;

export interface MapController {
  camera: MapCamera;
  /** Undefined until the map has loaded. */
  viewport?: MapViewport;
  /** The basemap could not be opened. */
  hasFailed: boolean;
  setHasFailed(hasFailed: boolean): void;
  setCamera(camera: MapCamera): void;
  setViewport(viewport: MapViewport): void;
  setTownFeatures(townFeatures: Feature[]): void;
  /** Changes the zoom level by `zoomDelta`, and centres on `centre` if it is given. */
  zoomBy(zoomDelta: number, centre?: Coordinates): void;
  /** Returns "Near Freiburg" or "60 km from Freiburg", or undefined with no town on screen. */
  describePosition(position: Coordinates): string | undefined;
}

/** The state of one MapCanvas: where it is told to look, and what it reports back. */
export function useMapController(initialCamera: MapCamera): MapController {
  const { t } = useTranslation('map');
  const { language } = useTheme();
  const formatDistance = useDistanceFormatter();
  const [camera, setCamera] = useState(initialCamera);
  const [viewport, setViewport] = useState<MapViewport>();
  const [hasFailed, setHasFailed] = useState(false);
  const [towns, setTowns] = useState<Town[]>([]);

  return {
    camera,
    viewport,
    hasFailed,
    setHasFailed,
    setCamera,
    setViewport,
    setTownFeatures(townFeatures) {
      const visibleTowns = parseTowns(townFeatures, language);
      // Equal towns must not cause a render, which could redraw the map and report them again.
      if (JSON.stringify(visibleTowns) !== JSON.stringify(towns)) setTowns(visibleTowns);
    },
    zoomBy(zoomDelta, centre) {
      if (!viewport) return;
      const zoom = Math.min(Math.max(viewport.zoom + zoomDelta, MIN_ZOOM), MAX_ZOOM);
      setCamera(createCamera(centre ?? viewport.centre, zoom));
    },
    describePosition(position) {
      const town = findNearest(towns, position);
      if (!town) return undefined;
      const distance = getDistanceMetres(position, town.position);
      return distance <= NEAR_TOWN_METRES
        ? t('nearTown', { town: town.name })
        : t('distanceFromTown', { town: town.name, distance: formatDistance(distance) });
    },
  };
}
