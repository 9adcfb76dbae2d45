import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { VectorTile } from '@mapbox/vector-tile';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import Protobuf from 'pbf';
import { FileSource, PMTiles } from 'pmtiles';
import { createBasemapStyle } from '../../src/data/sightings/map/basemapStyle';
import { BASEMAP_VERSION } from '../../src/data/sightings/map/basemapVersion';
import { darkMapColors, lightMapColors } from '../../src/data/sightings/map/mapColors';
import { createOverlayLayers } from '../../src/data/sightings/map/overlay';

const readAsset = (fileName) => readFileSync(`assets/map/${fileName}`);
const assets = readdirSync('assets/map').sort().map(readAsset);
const archive = new PMTiles(new FileSource(new File([readAsset('basemap.pmtiles')], 'basemap')));
/** The map's lowest zoom level to the archive's highest. */
const ZOOM_LEVELS = [1, 2, 3, 4, 5, 6, 7, 8];

const towns = {
  Freiburg: [47.996, 7.852],
  Madrid: [40.417, -3.704],
  Birmingham: [52.48, -1.9],
  Uppsala: [59.859, 17.639],
  Warsaw: [52.23, 21.012],
  Hartford: [41.764, -72.69],
  Atlanta: [33.749, -84.388],
  Ottawa: [45.39, -75.69],
  Brasília: [-15.79, -47.93],
  Canberra: [-35.27, 149.13],
  Nagano: [36.65, 138.18],
  Daejeon: [36.35, 127.385],
  Nairobi: [-1.286, 36.817],
};

const waters = {
  'Lake Superior': [47.7, -87.5],
  'Lake Victoria': [-1, 33],
  'Lake Baikal': [53.5, 108.2],
  'Lake Ladoga': [60.8, 31.5],
  Vänern: [59.05, 13.55],
  'Lake Biwa': [35.35, 136.15],
  'the Caspian Sea': [42, 50.5],
  'the North Sea': [56, 3],
  'the Pacific at the antimeridian': [10, 179.9],
};

/** At zoom level 1 these are narrower than a pixel. */
const narrowLakes = { Vättern: [58.33, 14.5], 'Lake Constance': [47.61, 9.4] };

/** Returns the features of one layer in the tile at a position, and the position in that tile. */
async function readLayerAt([latitude, longitude], zoom, layerName) {
  const x = (longitude / 360 + 0.5) * 2 ** zoom;
  const y = (0.5 - Math.asinh(Math.tan((latitude * Math.PI) / 180)) / (2 * Math.PI)) * 2 ** zoom;
  const tile = await archive.getZxy(zoom, Math.floor(x), Math.floor(y));
  const layer = tile && new VectorTile(new Protobuf(tile.data)).layers[layerName];
  return {
    features: Array.from({ length: layer?.length ?? 0 }, (_, index) => layer.feature(index)),
    point: { x: (x % 1) * layer?.extent, y: (y % 1) * layer?.extent },
  };
}

/** Signed, because MapLibre tells an island from a lake by the direction of its ring. */
function getWindingNumber(ring, { x, y }) {
  return ring.slice(1).reduce((sum, end, index) => {
    const start = ring[index];
    if (start.y > y === end.y > y) return sum;
    const crossingX = start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
    return crossingX > x ? sum + Math.sign(end.y - start.y) : sum;
  }, 0);
}

async function listWaterZoomLevels(position) {
  const zoomLevels = [];
  for (const zoom of ZOOM_LEVELS) {
    const { features, point } = await readLayerAt(position, zoom, 'water');
    const rings = features.flatMap((feature) => feature.loadGeometry());
    const windingNumber = rings.reduce((sum, ring) => sum + getWindingNumber(ring, point), 0);
    if (windingNumber !== 0) zoomLevels.push(zoom);
  }
  return zoomLevels;
}

for (const [name, position] of Object.entries(towns)) {
  test(`${name} is on land at every zoom level`, async () => {
    assert.deepEqual(await listWaterZoomLevels(position), []);
  });
}

for (const [name, position] of Object.entries(waters)) {
  test(`${name} is water at every zoom level`, async () => {
    assert.deepEqual(await listWaterZoomLevels(position), ZOOM_LEVELS);
  });
}

for (const [name, position] of Object.entries(narrowLakes)) {
  test(`${name} is water from zoom level 2`, async () => {
    const zoomLevels = (await listWaterZoomLevels(position)).filter((zoom) => zoom >= 2);
    assert.deepEqual(zoomLevels, ZOOM_LEVELS.slice(1));
  });
}

test('towns carry their names in other languages', async () => {
  const { features } = await readLayerAt([48.137, 11.575], 5, 'town');
  const { properties } = features.find((feature) => feature.properties.name === 'Munich');
  assert.deepEqual([properties.name_de, properties.name_ja], ['München', 'ミュンヘン']);
});

test('the archive and its fonts take at most 25 MB', () => {
  assert.ok(Buffer.concat(assets).length <= 25_000_000);
});

test('BASEMAP_VERSION matches the files', () => {
  const digest = createHash('sha256').update(Buffer.concat(assets)).digest('hex');
  assert.equal(BASEMAP_VERSION, digest.slice(0, 12));
});

for (const [name, colors] of Object.entries({ light: lightMapColors, dark: darkMapColors })) {
  test(`the ${name} style is valid for the phone's version of the style specification`, () => {
    const style = createBasemapStyle('file:///map', colors, 'de');
    style.sources.overlay = { type: 'geojson', data: { type: 'FeatureCollection', features: [] } };
    style.layers.push(...createOverlayLayers(colors));
    assert.deepEqual(validateStyleMin(style), []);
  });
}
