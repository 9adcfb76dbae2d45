import type {
  CircleLayerSpecification,
  ExpressionSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection, Polygon } from 'geojson';
import type { BoundingBox } from '../contract/grid';
import { getCountBand, type CountBand, type MapCell } from './mapCells';
import type { MapColors } from './mapColors';

export const OVERLAY_SOURCE_ID = 'overlay';

/** Size repeats what colour says. Among `many`, the highest counts in view are larger still. */
export const MARKER_RADII: Record<CountBand, number> = { single: 3.5, few: 5, many: 6.5 };
const MAX_EXTRA_RADIUS = 4;
const SELECTION_GAP = 4;

export type OverlayLayer =
  CircleLayerSpecification | FillLayerSpecification | LineLayerSpecification;

type OverlayRole = 'marker' | 'square' | 'selectedMarker' | 'selectedSquare';

function createPolygon({ south, west, north, east }: BoundingBox): Polygon {
  const corners = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
  return { type: 'Polygon', coordinates: [[...corners, [west, south]]] };
}

function createSquare(role: OverlayRole, bounds: BoundingBox, band?: CountBand): Feature {
  return { type: 'Feature', geometry: createPolygon(bounds), properties: { role, band } };
}

function createMarker(role: OverlayRole, { count, position }: MapCell, maxCount: number): Feature {
  const band = getCountBand(count);
  const extraRadius = band === 'many' ? (MAX_EXTRA_RADIUS * (count - 5)) / maxCount : 0;
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [position.longitude, position.latitude] },
    properties: { role, band, count, radius: MARKER_RADII[band] + extraRadius },
  };
}

/** A marker for each cell, and a square for each cell of the finest grid level. */
export function createCellsOverlay(cells: MapCell[], selectedCell?: MapCell): FeatureCollection {
  const maxCount = cells.reduce((max, { count }) => Math.max(max, count), 1);
  const features = [
    ...cells
      .filter((cell) => cell.gridLevel === 0)
      .map((cell) => createSquare('square', cell.bounds, getCountBand(cell.count))),
    ...cells.map((cell) => createMarker('marker', cell, maxCount)),
    ...(selectedCell ? [createMarker('selectedMarker', selectedCell, maxCount)] : []),
  ];
  return { type: 'FeatureCollection', features };
}

/** The one square that a report is about to name. */
export function createReportOverlay(bounds?: BoundingBox): FeatureCollection {
  const features = bounds ? [createSquare('selectedSquare', bounds)] : [];
  return { type: 'FeatureCollection', features };
}

/** From bottom to top, above the basemap. */
export function createOverlayLayers(colors: MapColors): OverlayLayer[] {
  const createLayerBase = (role: OverlayRole, id: string = role) => ({
    id,
    source: OVERLAY_SOURCE_ID,
    filter: ['==', ['get', 'role'], role] satisfies ExpressionSpecification,
  });
  const bandColor: ExpressionSpecification = [
    'match',
    ['get', 'band'],
    'single',
    colors.single,
    'few',
    colors.few,
    colors.many,
  ];
  return [
    {
      ...createLayerBase('square'),
      type: 'fill',
      paint: { 'fill-color': bandColor, 'fill-opacity': 0.26 },
    },
    {
      ...createLayerBase('selectedSquare'),
      type: 'fill',
      paint: { 'fill-color': colors.selection, 'fill-opacity': 0.3 },
    },
    {
      ...createLayerBase('selectedSquare', 'selectedSquareOutline'),
      type: 'line',
      layout: { 'line-join': 'round' },
      paint: { 'line-color': colors.selection, 'line-width': 2.5 },
    },
    {
      ...createLayerBase('marker'),
      type: 'circle',
      layout: { 'circle-sort-key': ['get', 'count'] },
      paint: {
        'circle-color': bandColor,
        'circle-radius': ['get', 'radius'],
        'circle-stroke-color': colors.markerOutline,
        'circle-stroke-width': 1,
      },
    },
    {
      ...createLayerBase('selectedMarker'),
      type: 'circle',
      paint: {
        'circle-opacity': 0,
        'circle-radius': ['+', ['get', 'radius'], SELECTION_GAP],
        'circle-stroke-color': colors.selection,
        'circle-stroke-width': 3,
      },
    },
  ];
}
