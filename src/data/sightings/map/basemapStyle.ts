import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature } from 'geojson';
import type { Town } from './geometry';
import type { MapColors } from './mapColors';

export const MIN_ZOOM = 1;
/** About 10 km across a phone. The archive ends at zoom 8, and shows no streets beyond it. */
export const MAX_ZOOM = 11;
export const TOWN_LAYER_ID = 'town';
export const BASEMAP_CREDITS = '© OpenStreetMap contributors · GeoNames · Natural Earth';

/** The binary logarithm of about 250,000, the population from which a label is semi-bold. */
const CITY_POPULATION_LOG2 = 18;
const populationLog2: ExpressionSpecification = ['get', 'populationLog2'];
const isCity: ExpressionSpecification = ['>=', populationLog2, CITY_POPULATION_LOG2];
const isTownShown: ExpressionSpecification = ['<=', ['get', 'minZoom'], ['zoom']];

function createLineLayer(
  sourceLayer: string,
  color: string,
  [minWidth, maxWidth]: [number, number],
  dashes?: number[],
): LayerSpecification {
  return {
    id: `${sourceLayer}-line`,
    type: 'line',
    source: 'basemap',
    'source-layer': sourceLayer,
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['linear'], ['zoom'], 3, minWidth, MAX_ZOOM, maxWidth],
      ...(dashes && { 'line-dasharray': dashes }),
    },
  };
}

/** A soft patch whose area follows the population, in place of true built-up areas. */
function createSettlementLayer(colors: MapColors): LayerSpecification {
  const getRadius = (zoom: number): ExpressionSpecification => [
    '*',
    ['^', 1.33, populationLog2],
    0.0011 * 2 ** zoom,
  ];
  return {
    id: 'settlement',
    type: 'circle',
    source: 'basemap',
    'source-layer': 'town',
    minzoom: 4,
    paint: {
      'circle-color': colors.settlement,
      'circle-blur': 0.25,
      'circle-radius': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        4,
        getRadius(4),
        11,
        getRadius(9.8),
      ],
    },
  };
}

function createTownLayer(colors: MapColors): LayerSpecification {
  return {
    id: TOWN_LAYER_ID,
    type: 'circle',
    source: 'basemap',
    'source-layer': 'town',
    filter: isTownShown,
    paint: { 'circle-color': colors.border, 'circle-radius': ['case', isCity, 2, 1.5] },
  };
}

function createTownLabelLayer(colors: MapColors, language: string): LayerSpecification {
  return {
    id: 'town-label',
    type: 'symbol',
    source: 'basemap',
    'source-layer': 'town',
    filter: isTownShown,
    layout: {
      'text-field': ['coalesce', ['get', `name_${language}`], ['get', 'name']],
      'text-font': [
        'case',
        isCity,
        ['literal', ['Inter-SemiBold']],
        ['literal', ['Inter-Regular']],
      ],
      'text-size': ['interpolate', ['linear'], populationLog2, 12, 11, 21, 12.5],
      'text-max-width': 8,
      'text-padding': 3,
      // Reports cluster on towns, so the label keeps clear of the town's own position.
      'text-anchor': 'bottom',
      'text-offset': ['case', isCity, ['literal', [0, -0.6]], ['literal', [0, -0.3]]],
      'symbol-sort-key': ['-', 0, populationLog2],
    },
    paint: {
      'text-color': ['case', isCity, colors.label, colors.minorLabel],
      'text-halo-color': colors.labelHalo,
      'text-halo-width': 1.4,
    },
  };
}

/** The style reads nothing but the files of assets/map, which are at `directoryUrl`. */
export function createBasemapStyle(
  directoryUrl: string,
  colors: MapColors,
  language: string,
): StyleSpecification {
  return {
    version: 8,
    glyphs: `${directoryUrl}/{fontstack}-{range}.pbf`,
    sources: { basemap: { type: 'vector', url: `pmtiles://${directoryUrl}/basemap.pmtiles` } },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
      createSettlementLayer(colors),
      createLineLayer('state', colors.state, [0.5, 1.4], [3, 2]),
      createLineLayer('river', colors.shore, [0.4, 2]),
      {
        id: 'water',
        type: 'fill',
        source: 'basemap',
        'source-layer': 'water',
        paint: { 'fill-color': colors.water, 'fill-outline-color': colors.shore },
      },
      createLineLayer('border', colors.border, [0.7, 1.8]),
      createTownLayer(colors),
      createTownLabelLayer(colors, language),
    ],
  };
}

/** Reads the towns from the rendered features of the TOWN_LAYER_ID layer. */
export function parseTowns(features: Feature[], language: string): Town[] {
  return features.flatMap(({ geometry, properties }) => {
    const [longitude, latitude] = geometry.type === 'Point' ? geometry.coordinates : [];
    if (longitude === undefined || latitude === undefined || !properties) return [];
    const name = String(properties[`name_${language}`] ?? properties.name);
    return [{ name, position: { latitude, longitude } }];
  });
}
