import {
  getLongitudeScale,
  getLongitudeSpan,
  wrapLongitude,
  type BoundingBox,
  type Coordinates,
} from '../contract/grid';

const METRES_PER_DEGREE = 111_320;
/** MapLibre draws the world 512 points wide at zoom 0. */
const WORLD_WIDTH_POINTS = 512;

export interface MapViewport {
  /** Its longitudes lie beyond ±180° after the map has been panned around the world. */
  bounds: BoundingBox;
  centre: Coordinates;
  zoom: number;
}

/** A camera position in the form that MapLibre takes. */
export type MapCamera =
  | { center: [longitude: number, latitude: number]; zoom: number }
  | { bounds: [west: number, south: number, east: number, north: number] };

export interface Town {
  name: string;
  position: Coordinates;
}

export function createCamera({ latitude, longitude }: Coordinates, zoom: number): MapCamera {
  return { center: [longitude, latitude], zoom };
}

/** Three decimals, which tell neighbouring cells apart. */
export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return `${latitude.toFixed(3)}°, ${longitude.toFixed(3)}°`;
}

export function getHeightMetres({ south, north }: BoundingBox): number {
  return (north - south) * METRES_PER_DEGREE;
}

export function getMetresPerPoint({ centre, zoom }: Pick<MapViewport, 'centre' | 'zoom'>): number {
  const parallelMetres = 360 * METRES_PER_DEGREE * getLongitudeScale(centre.latitude);
  return parallelMetres / (WORLD_WIDTH_POINTS * 2 ** zoom);
}

/** An equirectangular approximation, which is enough to compare points on one screen. */
export function getDistanceMetres(from: Coordinates, to: Coordinates): number {
  const eastward = wrapLongitude(to.longitude - from.longitude) * getLongitudeScale(from.latitude);
  return Math.hypot(eastward, to.latitude - from.latitude) * METRES_PER_DEGREE;
}

export function findNearest<Item extends { position: Coordinates }>(
  items: Item[],
  position: Coordinates,
  maxDistanceMetres = Infinity,
): Item | undefined {
  let nearestItem: Item | undefined;
  let nearestDistance = maxDistanceMetres;
  for (const item of items) {
    const distance = getDistanceMetres(position, item.position);
    if (distance <= nearestDistance) {
      nearestItem = item;
      nearestDistance = distance;
    }
  }
  return nearestItem;
}

export function containsPosition(bounds: BoundingBox, position: Coordinates): boolean {
  const { south, west, north } = bounds;
  const offset = wrapLongitude(position.longitude - west - 180) + 180;
  return (
    position.latitude >= south && position.latitude <= north && offset <= getLongitudeSpan(bounds)
  );
}
