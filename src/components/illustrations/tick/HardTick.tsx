import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { formatPoint } from '../drawing/geometry';
import { Line } from '../drawing/Line';
import type { TickAppearance } from './appearance';
import { Legs } from './Legs';
import { Mouthparts } from './Mouthparts';
import { ORNAMENT_COLOR, Shield } from './Shield';

/** The length of an unfed body, without mouthparts, in drawing units. */
const BODY_LENGTH = 64;
/** The y coordinate of the front edge of the body. It does not move as the tick swells. */
const BODY_FRONT_Y = -27;
/** A square that holds an unfed tick with its legs. */
export const TICK_VIEW_BOX = '-64 -69 128 128';
export const FED_COLOR = '#8E8C7C';

const MALE_ORNAMENT =
  'M-7 -21Q-15 -8 -16 8Q-17 17 -13 22M7 -21Q15 -8 16 8Q17 17 13 22M-4 -15Q-8 -4 -4 3M4 -15Q8 -4 4 3M-9 5Q-11 13 -6 17L-5 25M9 5Q11 13 6 17L5 25M0 7V14';
const MALE_EDGE_MARKS = 'M-19 4V10M19 4V10M-15 22L-11 26M15 22L11 26M-4 29H-2M4 29H2';

/** `engorgement` runs from 0 (unfed) to 1 (fully fed). */
export function getBodyLength(engorgement: number): number {
  return BODY_LENGTH * (1 + 1.7 * engorgement);
}

function createBodyPath(halfWidth: number, length: number, engorgement: number): string {
  const rearY = BODY_FRONT_Y + length;
  const widestY = BODY_FRONT_Y + length * (0.6 - 0.1 * engorgement);
  const shoulderX = 14 + 28 * engorgement;
  const flankY = BODY_FRONT_Y + length * (0.33 - 0.12 * engorgement);
  const hipY = rearY - length * 0.15;
  return (
    `M-7 -27Q0 -23 7 -27C${shoulderX} -24 ${halfWidth} ${flankY} ${halfWidth} ${widestY}` +
    `C${halfWidth} ${hipY} ${halfWidth * 0.56} ${rearY} 0 ${rearY}` +
    `S${-halfWidth} ${hipY} ${-halfWidth} ${widestY}` +
    `C${-halfWidth} ${flankY} ${-shoulderX} -24 -7 -27Z`
  );
}

/** Returns the grooves that divide the rear edge into eleven festoons. */
function createFestoonPath(halfWidth: number): string {
  return Array.from({ length: 12 }, (_, index) => {
    const angle = (index - 5.5) * 0.2;
    const getPoint = (inset: number): string =>
      formatPoint({
        x: Math.sin(angle) * (halfWidth - inset),
        y: 12 + Math.cos(angle) * (25 - inset),
      });
    return `M${getPoint(4.4)}L${getPoint(0.2)}`;
  }).join('');
}

interface HardTickProps {
  appearance: TickAppearance;
  isMale?: boolean;
  legPairCount?: 3 | 4;
  engorgement?: number;
}

/** A hard tick from above, mouthparts upwards. */
export function HardTick({
  appearance,
  isMale = false,
  legPairCount,
  engorgement = 0,
}: HardTickProps): ReactElement {
  const { shieldColor, ornament, ornamentColor = ORNAMENT_COLOR } = appearance;
  const length = getBodyLength(engorgement);
  const halfWidth = appearance.halfWidth + (60 - appearance.halfWidth) * engorgement;
  const body = createBodyPath(halfWidth, length, engorgement);
  const isUnfed = engorgement === 0;
  // Surface details are drawn for a body 44 wide and 64 long, and stretched to the actual body.
  const stretch = `translate(0 -27) scale(${halfWidth / 22} ${length / BODY_LENGTH}) translate(0 27)`;
  return (
    <>
      <Legs appearance={appearance} pairCount={legPairCount} spread={24 * engorgement} />
      <Mouthparts shape={appearance.mouthparts} color={shieldColor} />
      <Path d={body} fill={appearance.bodyColor} />
      <G transform={stretch}>
        {isMale && <Path d={createBodyPath(19.5, 61, 0)} fill={shieldColor} />}
        <Path d="M19.4 -4C24 10 23 36.5 0 37C14 31 21 17 19.4 -4Z" fill="#000000" opacity={0.13} />
        <Line
          d="M-7.5 10Q-10 18 -8 26M7.5 10Q10 18 8 26M0 14V28"
          color="#000000"
          opacity={0.17}
          width={1.3 - 0.6 * engorgement}
        />
        <Line d="M-15 3Q-17 11 -14.5 19" color="#FFFFFF" opacity={0.2} width={2.2} />
        {isUnfed && (
          <Line
            d="M-15 -9C-21 8 -20 26 -8 31M15 -9C21 8 20 26 8 31"
            color="#000000"
            opacity={0.16}
            width={0.9}
          />
        )}
      </G>
      {isUnfed && appearance.hasFestoons && (
        <Line d={createFestoonPath(halfWidth)} color="#1E100A" opacity={0.5} width={0.9} />
      )}
      {isMale && ornament && (
        <Line
          d={ornament === 'spot' ? MALE_EDGE_MARKS : MALE_ORNAMENT}
          color={ornamentColor}
          width={ornament === 'marbled' ? 2.8 : 1.7}
        />
      )}
      {!isMale && <Shield appearance={appearance} />}
    </>
  );
}
