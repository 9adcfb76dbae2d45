import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { Line } from '../drawing/Line';
import { palette } from '../drawing/palette';
import { AttachedTick } from './bite';
import { CurledFingers, PinchingHand } from './hands';

const TWEEZERS_TILT = 'translate(0 -4) rotate(-17)';
const HAND_POSITION = 'translate(112 -2)';

/** A hand whose tweezers close around a tick's mouthparts at the skin. */
export function GrippedTick({ isGloved }: { isGloved?: boolean }): ReactElement {
  return (
    <>
      <G transform={TWEEZERS_TILT}>
        <G transform={HAND_POSITION}>
          <CurledFingers isGloved={isGloved} />
        </G>
        <Path d="M-9 -5L58 -16Q110 -15 168 -5V0Q110 -8 58 -9L-9 -3Z" fill={palette.steelDark} />
      </G>
      <AttachedTick />
      <G transform={TWEEZERS_TILT}>
        <Path
          d="M-11 -2L58 1Q110 1 168 -5V2Q110 10 58 9L-11 0.5Z"
          fill={palette.steel}
          stroke={palette.steelDark}
          strokeWidth={1.2}
          strokeLinejoin="round"
        />
        <PinchingHand transform={HAND_POSITION} isGloved={isGloved} />
      </G>
    </>
  );
}

/** The two tips of tweezers, closed on both sides of the mouthparts, level with the skin. */
export function TweezerTips(): ReactElement {
  return (
    <>
      {[1, -1].map((side) => (
        <Path
          key={side}
          d="M2.6 -1.5V-5.5Q20 -11 29 -28Q36 -44 36 -70H46Q46 -40 37 -22Q26 -3 2.6 -1.5Z"
          transform={`scale(${side} 1)`}
          fill={palette.steel}
          stroke={palette.steelDark}
          strokeWidth={1}
          strokeLinejoin="round"
        />
      ))}
    </>
  );
}

/** A bottle whose nozzle points down at the origin. */
export function DropperBottle({
  transform,
  color,
}: {
  transform: string;
  color: string;
}): ReactElement {
  return (
    <G transform={transform}>
      <Path d="M-2 0L-5 -16H5L2 0Z" fill={palette.paper} />
      <Rect x={-10} y={-27} width={20} height={12} rx={2} fill={palette.ink} />
      <Path
        d="M-9 -26Q-21 -30 -21 -42V-84Q-21 -92 -13 -92H13Q21 -92 21 -84V-42Q21 -30 9 -26Z"
        fill={color}
      />
      <Rect x={-21} y={-78} width={42} height={32} fill={palette.paper} />
    </G>
  );
}

export function Drop({ transform, color }: { transform: string; color: string }): ReactElement {
  return (
    <Path
      d="M0 -8C2 -4 5 -1 5 2A5 5 0 0 1 -5 2C-5 -1 -2 -4 0 -8Z"
      fill={color}
      transform={transform}
    />
  );
}

export function Snowflake({
  transform,
  color,
}: {
  transform: string;
  color: string;
}): ReactElement {
  return (
    <G transform={transform}>
      {[0, 60, 120].map((angle) => (
        <G key={angle} transform={`rotate(${angle})`}>
          <Line d="M0 -11V11M-3 -9L0 -6L3 -9M-3 9L0 6L3 9" color={color} width={1.6} />
        </G>
      ))}
    </G>
  );
}

export function Arrow({ d }: { d: string }): ReactElement {
  return <Line d={d} color={palette.forest} width={4.5} />;
}

/** The sign that marks a scene as something not to do. */
export function ProhibitionSign(): ReactElement {
  return (
    <G transform="translate(160 90)">
      <Circle r={78} fill="none" stroke={palette.ink} strokeWidth={7} />
      <Line d="M-55 -55L55 55" color={palette.ink} width={7} />
    </G>
  );
}
