import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import {
  createCapsulePath,
  getVertex,
  interpolatePoint,
  mirrorPoints,
  parsePoints,
  type Point,
} from '../drawing/geometry';
import type { TickAppearance } from './appearance';

/** The joints of the right legs, from the body to the claw, front leg first. */
const LEG_JOINTS = [
  '8,-19 20,-27 27,-37 28,-47 24,-56',
  '12,-13 27,-17 38,-23 44,-31 45,-40',
  '14,-5 30,-3 41,2 48,10 50,19',
  '14,2 29,12 37,23 39,35 36,46',
].map(parsePoints);
const SEGMENT_RADII = [2.3, 2, 1.6, 1.15];

function createLegPath(joints: Point[]): string {
  return SEGMENT_RADII.map((radius, index) => {
    const isClaw = index === SEGMENT_RADII.length - 1;
    const [start, end] = [getVertex(joints, index), getVertex(joints, index + 1)];
    return createCapsulePath(start, end, isClaw ? radius : radius * 0.75, isClaw ? 0.5 : radius);
  }).join('');
}

function createBandPath(joints: Point[]): string {
  return SEGMENT_RADII.slice(0, -1)
    .map((radius, index) => {
      const end = getVertex(joints, index + 1);
      const start = interpolatePoint(getVertex(joints, index), end, 0.8);
      return createCapsulePath(start, end, radius * 0.9, radius);
    })
    .join('');
}

function createPairsPath(legs: Point[][], createPath: (joints: Point[]) => string): string {
  return legs.map((joints) => createPath(joints) + createPath(mirrorPoints(joints))).join('');
}

interface LegsProps {
  appearance: Pick<TickAppearance, 'legColor' | 'middleLegColor' | 'legBandColor' | 'legScale'>;
  pairCount?: 3 | 4;
  /** How far a swollen body pushes the rearmost legs outwards. */
  spread?: number;
}

export function Legs({ appearance, pairCount = 4, spread = 0 }: LegsProps): ReactElement {
  const { legColor, middleLegColor = legColor, legBandColor, legScale } = appearance;
  const legs = LEG_JOINTS.map((joints, index) =>
    joints.map(({ x, y }) => ({ x: x + (spread * index) / 3, y })),
  ).filter((_, index) => pairCount === 4 || index !== 2);
  const middleLegs = legs.slice(1, -1);
  const outerLegs = legs.filter((leg) => !middleLegs.includes(leg));
  return (
    <G transform={`scale(${legScale})`}>
      <Path d={createPairsPath(outerLegs, createLegPath)} fill={legColor} />
      <Path d={createPairsPath(middleLegs, createLegPath)} fill={middleLegColor} />
      {legBandColor && <Path d={createPairsPath(legs, createBandPath)} fill={legBandColor} />}
    </G>
  );
}
