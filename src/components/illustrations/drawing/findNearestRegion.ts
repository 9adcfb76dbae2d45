import { getVertex, interpolatePoint, type Point } from './geometry';

export interface Region<Value> {
  value: Value;
  polygon: Point[];
}

function isInsidePolygon({ x, y }: Point, polygon: Point[]): boolean {
  const crossedEdges = polygon.filter((start, index) => {
    const end = getVertex(polygon, index + 1);
    const spansRay = start.y > y !== end.y > y;
    return spansRay && x < interpolatePoint(start, end, (y - start.y) / (end.y - start.y)).x;
  });
  return crossedEdges.length % 2 === 1;
}

function getSegmentDistance(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection =
    ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / (deltaX ** 2 + deltaY ** 2);
  const nearest = interpolatePoint(start, end, Math.min(1, Math.max(0, projection)));
  return Math.hypot(point.x - nearest.x, point.y - nearest.y);
}

function getPolygonDistance(point: Point, polygon: Point[]): number {
  if (isInsidePolygon(point, polygon)) return 0;
  return Math.min(
    ...polygon.map((start, index) =>
      getSegmentDistance(point, start, getVertex(polygon, index + 1)),
    ),
  );
}

/** Returns the value of the region nearest to `point`. Where regions overlap, the first wins. */
export function findNearestRegion<Value>(regions: Region<Value>[], point: Point): Value {
  return regions
    .map(({ value, polygon }) => ({ value, distance: getPolygonDistance(point, polygon) }))
    .reduce((nearest, candidate) => (candidate.distance < nearest.distance ? candidate : nearest))
    .value;
}
