import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { Line } from '../drawing/Line';
import { palette } from '../drawing/palette';
import { AttachedTick } from './bite';
import { CurledFingers, PinchingHand } from './hands';

const TWEEZERS_TILT = 'translate(0 -5) rotate(-24)';

/** A hand whose tweezers close around a tick's mouthparts at the skin. */
export function GrippedTick({ isGloved }: { isGloved?: boolean }): ReactElement {
  return (
    <>
      <G transform={TWEEZERS_TILT}>
        <G transform="translate(92 0)">
          <CurledFingers isGloved={isGloved} />
        </G>
        <Path d="M-6 -5L48 -10Q100 -9 146 -4V1L48 -4L-6 -3.5Z" fill={palette.steelShade} />
      </G>
      <AttachedTick />
      <G transform={TWEEZERS_TILT}>
        <Path
          d="M-8 -1L48 1L146 -3V3Q100 9 48 8L-8 1.5Z"
          fill={palette.steel}
          stroke={palette.steelShade}
          strokeWidth={0.8}
        />
        <PinchingHand transform="translate(92 0)" isGloved={isGloved} />
      </G>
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
