import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { Calendar } from '../drawing/Calendar';
import { Frond } from '../drawing/Frond';
import { createDotsPath } from '../drawing/geometry';
import { Line } from '../drawing/Line';
import { palette } from '../drawing/palette';
import { Person } from '../drawing/Person';
import { PlainTick } from '../tick/PlainTick';
import { OpenHand } from './hands';
import { Drop } from './tools';

const PERSON_COLORS = {
  skin: '#D9A67E',
  hair: '#4A3022',
  clothes: palette.leaf,
  contour: '#AC724C',
};
const FOAM =
  createDotsPath('128,122 150,112 172,114 194,124 160,128', 15) +
  createDotsPath('110,128 210,130 140,136 180,138', 9);
const BUBBLES =
  createDotsPath('52,56 266,62', 10) + createDotsPath('70,30 250,32 40,124 282,126', 5);

export function GlovesScene(): ReactElement {
  return (
    <>
      <OpenHand transform="translate(212 146) rotate(10) scale(1.08)" isGloved />
      <OpenHand transform="translate(108 146) rotate(-10) scale(-1.08 1.08)" isGloved />
    </>
  );
}

export function ClinicScene(): ReactElement {
  return (
    <>
      <Circle cx={254} cy={46} r={18} fill={palette.sun} />
      <Rect x={74} y={84} width={172} height={72} rx={4} fill={palette.paperShade} />
      <Rect x={116} y={42} width={88} height={114} fill={palette.paper} />
      <Line d="M72 84H114M206 84H248M113 41H207" color={palette.forest} width={6} />
      <Line d="M160 60V88M146 74H174" color={palette.green} width={10} />
      <Path d="M85 100h20v24h-20ZM215 100h20v24h-20Z" fill={palette.water} />
      <Path d="M142 156V116Q142 110 148 110H172Q178 110 178 116V156Z" fill={palette.forest} />
      <Line d="M160 112V154" color={palette.mint} width={1.5} />
      <Frond x={62} y={160} length={66} lean={-12} color={palette.green} />
      <Frond x={260} y={160} length={56} lean={12} color={palette.green} />
      <Path d="M0 158Q160 146 320 158V180H0Z" fill={palette.leaf} />
    </>
  );
}

export function CleanScene(): ReactElement {
  return (
    <>
      <OpenHand transform="translate(210 156) rotate(1) scale(-1.05 1.05)" />
      <OpenHand transform="translate(110 156) rotate(-1) scale(1.05)" />
      <Path d={FOAM} fill={palette.paper} />
      <Path d={BUBBLES} fill={palette.ice} stroke={palette.water} strokeWidth={1.5} />
      <Drop transform="translate(160 24) scale(1.5)" color={palette.water} />
      <Drop transform="translate(160 52) scale(1.1)" color={palette.water} />
      <Line
        d="M143 112Q145 107 150 107M174 130Q179 130 181 125"
        color={palette.water}
        width={1.5}
      />
    </>
  );
}

export function DisposeScene(): ReactElement {
  return (
    <G transform="translate(160 90) rotate(-5)">
      <Path
        d="M-62 -68H62V56Q62 68 50 68H-50Q-62 68 -62 56Z"
        fill={palette.ice}
        stroke={palette.water}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <PlainTick transform="translate(0 16) rotate(22) scale(0.66)" />
      <Line d="M-61 -52H61M-61 -46H61" color={palette.green} width={3} />
      <Rect x={40} y={-59} width={18} height={20} rx={4} fill={palette.forest} />
      <Line d="M-50 -10L-28 -32M-50 6L-42 -2M34 56L50 40" color={palette.paper} width={4} />
    </G>
  );
}

export function NoteScene(): ReactElement {
  return (
    <>
      <Calendar transform="translate(112 92) scale(1.1)" dayColor={palette.paperShade} />
      <Circle cx={131.8} cy={108.5} r={5} fill={palette.forest} />
      <Circle cx={131.8} cy={108.5} r={11} fill="none" stroke={palette.forest} strokeWidth={2.5} />
      <G transform="translate(234 12) scale(0.39)">
        <Person view="front" colors={PERSON_COLORS} />
        <Circle cx={19} cy={290} r={10} fill={palette.forest} />
        <Circle cx={19} cy={290} r={26} fill="none" stroke={palette.forest} strokeWidth={6} />
      </G>
    </>
  );
}
