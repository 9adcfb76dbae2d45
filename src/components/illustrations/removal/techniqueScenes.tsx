import type { ReactElement } from 'react';
import { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { createDotsPath } from '../drawing/geometry';
import { Line } from '../drawing/Line';
import { palette } from '../drawing/palette';
import { useSvgId } from '../drawing/useSvgId';
import { AttachedTick, Skin } from './bite';
import { Arrow, Drop, DropperBottle, GrippedTick, Snowflake, TweezerTips } from './tools';

const FROZEN_COLOR = '#8FA3AC';

const LENS_RADIUS = 55;

/** The lens shows what the side view hides: a tip on each side of the mouthparts. */
export function GripScene(): ReactElement {
  const clipId = useSvgId();
  return (
    <>
      <G transform="translate(164 146) scale(0.86)">
        <Skin />
        <GrippedTick />
        <Circle cy={-4} r={13} fill="none" stroke={palette.forest} strokeWidth={2} />
      </G>
      <Line d="M154 137L111 104" color={palette.forest} width={2} />
      <G transform="translate(68 68)">
        <Defs>
          <ClipPath id={clipId}>
            <Circle r={LENS_RADIUS} />
          </ClipPath>
        </Defs>
        <Circle r={LENS_RADIUS} fill={palette.paper} />
        <G clipPath={`url(#${clipId})`}>
          <G transform="translate(0 24) scale(1.45)">
            <Skin />
            <AttachedTick />
            <TweezerTips />
          </G>
        </G>
        <Circle r={LENS_RADIUS} fill="none" stroke={palette.forest} strokeWidth={3} />
      </G>
    </>
  );
}

export function PullScene(): ReactElement {
  return (
    <G transform="translate(100 148)">
      <Skin lift={17} />
      <G transform="translate(0 -20)">
        <GrippedTick />
      </G>
      <Arrow d="M-56 -36V-112M-68 -99L-56 -112L-44 -99" />
    </G>
  );
}

export function HookScene(): ReactElement {
  return (
    <G transform="translate(126 142)">
      <Skin />
      <Path d="M-16 -9Q6 -13 28 -12L34 -4L-16 -7Z" fill={palette.forest} />
      <AttachedTick />
      <Path
        d="M-20 -3Q0 -8 26 -9C40 -10 44 -20 44 -34V-66H52V-32C52 -10 44 -1 26 -1H-20Z"
        fill={palette.green}
      />
      <Line d="M34 -106C4 -103 8 -88 44 -87" color={palette.forest} width={4.5} />
      <Rect x={41} y={-128} width={14} height={68} rx={7} fill={palette.green} />
      <Line d="M45 -118H51M45 -111H51M45 -104H51" color={palette.mint} width={1.6} />
      <Arrow d="M40 -87C62 -86 78 -90 82 -104M71 -100L83 -106L88 -94" />
      <Arrow d="M104 -18H68M77 -27L67 -18L77 -9" />
    </G>
  );
}

export function RockScene(): ReactElement {
  return (
    <G transform="translate(100 142)">
      <Skin />
      <G opacity={0.16}>
        <AttachedTick transform="rotate(-20)" />
      </G>
      <GrippedTick isGloved />
      <Arrow d="M-40 -86Q0 -108 40 -86M-35 -99L-41 -85L-26 -83M35 -99L41 -85L26 -83" />
    </G>
  );
}

export function DisinfectScene(): ReactElement {
  return (
    <G transform="translate(128 142)">
      <Skin />
      <Path d="M-44 0Q0 -9 50 0Q0 10 -44 0Z" fill={palette.water} opacity={0.7} />
      <AttachedTick />
      <DropperBottle transform="translate(42 -72) rotate(68)" color={palette.water} />
      <Line d="M92 -95H107M99.5 -102.5V-87.5" color={palette.green} width={5} />
      <Drop transform="translate(40 -54)" color={palette.water} />
      <Drop transform="translate(40 -22)" color={palette.water} />
    </G>
  );
}

export function FreezeScene(): ReactElement {
  return (
    <G transform="translate(112 144)">
      <Skin />
      <Path d="M78 -104L-34 -74C-58 -58 -50 -10 -26 -2H26Z" fill={palette.ice} />
      <AttachedTick bodyColor={FROZEN_COLOR} />
      <Line d="M66 -97L34 -82M64 -90L40 -64M54 -70L42 -48" color={palette.water} dashes="1 6" />
      <G transform="translate(92 -108) rotate(-22)">
        <Rect x={-8} y={-7} width={16} height={16} rx={3} fill={palette.ink} />
        <Rect x={-13} y={-4} width={7} height={5} rx={1} fill={palette.ink} />
        <Path d="M-20 26Q-18 8 0 7Q18 8 20 26Z" fill={palette.steel} />
        <Rect x={-21} y={24} width={42} height={72} rx={5} fill={palette.water} />
        <Snowflake transform="translate(0 58) scale(1.3)" color={palette.paper} />
      </G>
      <Snowflake transform="translate(-52 -88)" color={palette.water} />
      <Snowflake transform="translate(-66 -44) scale(0.7)" color={palette.water} />
      <Snowflake transform="translate(-8 -106) scale(0.7)" color={palette.water} />
    </G>
  );
}

export function CreamScene(): ReactElement {
  return (
    <G transform="translate(132 138)">
      <Skin />
      <Path
        d="M-22 0C-24 -20 -14 -34 0 -36Q10 -38 18 -50Q20 -36 18 -28C24 -20 24 -8 22 0Z"
        fill={palette.paper}
      />
      <Path d="M-82 1C-84 -20 -74 -32 -64 -33S-44 -20 -46 0Z" fill={palette.paper} />
      <AttachedTick transform="scale(0.4)" bodyColor="#AD8450" />
      <AttachedTick transform="translate(-64 0) scale(0.32)" bodyColor="#AD8450" />
      <G transform="translate(20 -52) rotate(58)">
        <Rect x={-6} y={-12} width={12} height={13} rx={2} fill={palette.steelShade} />
        <Path d="M-7 -10L-17 -19L-24 -104H24L17 -19L7 -10Z" fill={palette.paper} />
        <Path d="M-18.7 -40L-22 -80H22L18.7 -40Z" fill={palette.green} />
        <Rect x={-25} y={-110} width={50} height={8} rx={2} fill={palette.paperShade} />
        <Drop transform="translate(0 -59) scale(1.4)" color={palette.paper} />
      </G>
    </G>
  );
}

export function LetDropScene(): ReactElement {
  return (
    <G transform="translate(118 142)">
      <Skin />
      <Path d={createDotsPath('0,3', 2.5)} fill={palette.wood} />
      <Line d="M2 -10C10 -52 44 -62 66 -46" color={palette.forest} width={3} dashes="0.1 8" />
      <AttachedTick transform="translate(78 -32) rotate(98) scale(0.9)" bodyColor={FROZEN_COLOR} />
      <Circle
        cx={-52}
        cy={-82}
        r={28}
        fill={palette.paper}
        stroke={palette.forest}
        strokeWidth={4.5}
      />
      <Arrow d="M-52 -98V-82L-41 -75" />
    </G>
  );
}
