export interface Point {
  x: number;
  y: number;
}

/** Parses SVG point-list syntax: "x,y x,y". */
export function parsePoints(pointList: string): Point[] {
  return pointList
    .trim()
    .split(/\s+/)
    .map((pair) => {
      const [x, y] = pair.split(',');
      return { x: Number(x), y: Number(y) };
    });
}

export function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Reflects `points` in the y axis. */
export function mirrorPoints(points: Point[]): Point[] {
  return points.map(({ x, y }) => ({ x: -x, y }));
}

export function movePoint(origin: Point, radians: number, distance: number): Point {
  return { x: origin.x + Math.cos(radians) * distance, y: origin.y + Math.sin(radians) * distance };
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Returns the vertex at `index` of a closed polygon, wrapping in both directions. */
export function getVertex(polygon: Point[], index: number): Point {
  const vertex = polygon[(index + polygon.length) % polygon.length];
  if (!vertex) throw new RangeError(`polygon has no vertex at index ${index}`);
  return vertex;
}

export function createPolygonPath(polygon: Point[]): string {
  return `M${polygon.map(formatPoint).join('L')}Z`;
}

/** Returns a closed Catmull-Rom spline through `points`. */
export function createSmoothPath(points: Point[]): string {
  const getControlPoint = (index: number, direction: 1 | -1): string => {
    const { x, y } = getVertex(points, index);
    const ahead = getVertex(points, index + direction);
    const behind = getVertex(points, index - direction);
    return formatPoint({ x: x + (ahead.x - behind.x) / 6, y: y + (ahead.y - behind.y) / 6 });
  };
  const curves = points.map((_, index) => {
    const end = formatPoint(getVertex(points, index + 1));
    return `C${getControlPoint(index, 1)} ${getControlPoint(index + 1, -1)} ${end}`;
  });
  return `M${formatPoint(getVertex(points, 0))}${curves.join('')}Z`;
}

/** Returns a round-ended segment whose radius changes linearly from `start` to `end`. */
export function createCapsulePath(
  start: Point,
  end: Point,
  startRadius: number,
  endRadius: number,
): string {
  const normal = Math.atan2(end.y - start.y, end.x - start.x) - Math.PI / 2;
  const getEdge = (center: Point, offset: number): string =>
    formatPoint(movePoint(center, normal, offset));
  return (
    `M${getEdge(start, startRadius)}L${getEdge(end, endRadius)}` +
    `A${endRadius} ${endRadius} 0 0 1 ${getEdge(end, -endRadius)}L${getEdge(start, -startRadius)}` +
    `A${startRadius} ${startRadius} 0 0 1 ${getEdge(start, startRadius)}Z`
  );
}

/** Returns a circle as path data, so that many circles can share one node. */
export function createCirclePath({ x, y }: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 1`;
  return `M${formatPoint({ x: x - radius, y })}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

export function createDotsPath(pointList: string, radius: number): string {
  return parsePoints(pointList)
    .map((center) => createCirclePath(center, radius))
    .join('');
}
