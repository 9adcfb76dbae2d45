import { createCapsulePath, formatPoint, movePoint, type Point } from './geometry';

interface FrondShape {
  /** The total bend of the stem in radians. A positive value bends to the right. */
  bend: number;
  pairCount: number;
  /** The number of lobes on each edge of the longest leaflet. At 1, leaflets are smooth. */
  lobeCount: number;
}

const STALK_LENGTH = 18;
const BLADE_LENGTH = 82;
const LONGEST_LEAFLET = 27;

function createLeafletPath(
  base: Point,
  angle: number,
  length: number,
  halfWidth: number,
  lobeCount: number,
  curl: number,
): string {
  const getEdgePoint = (fraction: number, offset: number): string => {
    const midrib = movePoint(base, angle + curl * fraction, length * fraction);
    return formatPoint(movePoint(midrib, angle + Math.PI / 2, offset));
  };
  if (lobeCount === 1) {
    const getControl = (side: number): string => getEdgePoint(0.4, side * halfWidth * 1.7);
    const start = formatPoint(base);
    return `M${start}Q${getControl(-1)} ${getEdgePoint(1, 0)}Q${getControl(1)} ${start}Z`;
  }
  const createEdge = (side: number): string[] =>
    Array.from({ length: lobeCount }, (_, index) => {
      const start = index / lobeCount;
      const step = 1 / lobeCount;
      const height = side * halfWidth * 1.55 * (1 - start) ** 0.6;
      return [
        getEdgePoint(start + step * 0.3, height),
        getEdgePoint(start + step * 1.5, height),
        getEdgePoint(start + step, height * 0.3),
      ];
    }).flat();
  const returnEdge = [formatPoint(base), ...createEdge(1)].reverse();
  const tip = `Q${getEdgePoint(1 + 2 / lobeCount, 0)} ${returnEdge[0]}`;
  return `M${formatPoint(base)}C${createEdge(-1).join(' ')}${tip}C${returnEdge.slice(1).join(' ')}Z`;
}

/** Returns a bracken frond, 100 units long, that grows upwards from the origin. */
export function createFrondPath({ bend, pairCount, lobeCount }: FrondShape): string {
  let node: Point = { x: 0, y: -STALK_LENGTH };
  const paths = [createCapsulePath({ x: 0, y: 0 }, node, 0.9, 0.8)];
  for (let index = 0; index < pairCount; index += 1) {
    const progress = index / pairCount;
    const heading = -Math.PI / 2 + bend * progress;
    const spacing = (BLADE_LENGTH / pairCount) * (1.45 - 0.95 * progress);
    const length = LONGEST_LEAFLET * (1 - progress) ** 1.1 + 1.5;
    const lobes = progress > 0.75 ? 1 : Math.ceil(lobeCount * (1 - progress * 0.8));
    for (const side of [-1, 1]) {
      const angle = heading + side * (1.08 - 0.2 * progress);
      paths.push(
        createLeafletPath(
          node,
          angle,
          length,
          spacing * (0.4 - 0.1 * progress),
          lobes,
          side * 0.16,
        ),
      );
    }
    const nextNode = movePoint(node, heading, spacing);
    paths.push(createCapsulePath(node, nextNode, 0.8 - 0.5 * progress, 0.75 - 0.5 * progress));
    if (index === pairCount - 1) {
      paths.push(createLeafletPath(node, heading, spacing * 1.8, spacing * 0.25, 1, 0));
    }
    node = nextNode;
  }
  return paths.join('');
}
