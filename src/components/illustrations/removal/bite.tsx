import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { Line } from '../drawing/Line';
import { palette } from '../drawing/palette';

// Removal scenes are drawn around the bite: it is at the origin, and the skin's surface is y = 0.

const TICK_DARK = '#2E1F1A';
const RIGHT_LEGS =
  'M7 -21L15 -21L19 -16M9 -26L21 -28L26 -24M11 -31L23 -37L29 -35M12 -36L23 -46L28 -47';

/** Skin in cross-section. `lift` raises it to a peak under a pulled tick. */
export function Skin({ lift = 0 }: { lift?: number }): ReactElement {
  const surface = `M-240 12Q-130 0 -56 0C-24 0 -12 ${-lift * 0.3} 0 ${-lift}C12 ${-lift * 0.3} 24 0 56 0Q130 0 240 12`;
  return (
    <>
      <Path d={`${surface}V60H-240Z`} fill={palette.skin} />
      <Path d="M-240 38Q-110 22 0 27T240 36V60H-240Z" fill={palette.skinShade} opacity={0.4} />
      <Path
        d={`M-22 ${-lift * 0.15}L0 ${-lift}L22 ${-lift * 0.15}C18 22 -18 22 -22 ${-lift * 0.15}Z`}
        fill={palette.irritation}
        opacity={0.45}
      />
      <Line d={surface} color={palette.skinShade} width={2.5} />
    </>
  );
}

interface AttachedTickProps {
  transform?: string;
  bodyColor?: string;
}

/** A feeding tick, head down, with its mouthparts below the origin. */
export function AttachedTick({
  transform,
  bodyColor = '#B9522A',
}: AttachedTickProps): ReactElement {
  return (
    <G transform={transform}>
      <Line d={RIGHT_LEGS} color={TICK_DARK} width={2.3} />
      <G transform="scale(-1 1)">
        <Line d={RIGHT_LEGS} color={TICK_DARK} width={2.3} />
      </G>
      <Path d="M-4.5 -16V-8L-2.5 -5L-1.5 8Q0 12 1.5 8L2.5 -5L4.5 -8V-16Z" fill={TICK_DARK} />
      <Path
        d="M0 -13C11 -13 20 -32 20 -48C20 -62 11 -71 0 -71S-20 -62 -20 -48C-20 -32 -11 -13 0 -13Z"
        fill={bodyColor}
      />
      <Path
        d="M0 -13C7 -13 11 -21 11 -28C11 -35 6 -40 0 -40S-11 -35 -11 -28C-11 -21 -7 -13 0 -13Z"
        fill={TICK_DARK}
      />
      <Line d="M-13 -46Q-14 -56 -8 -62" color="#FFFFFF" opacity={0.3} width={2.5} />
      <Line d="M0 -47V-62M7 -45Q9 -52 7 -60" color="#000000" opacity={0.15} width={1.3} />
    </G>
  );
}
