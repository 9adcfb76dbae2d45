import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { Calendar } from '../drawing/Calendar';
import { Dog, GOLDEN_COAT } from '../drawing/Dog';
import { Frond } from '../drawing/Frond';
import { Line } from '../drawing/Line';
import { Magnifier } from '../drawing/Magnifier';
import { palette } from '../drawing/palette';
import { PlainTick } from '../tick/PlainTick';
import { CheckBadge, Cloud, FoldedMap, Sparkle } from './objects';

// Scenes are drawn around the origin, in front of a backdrop whose ground is at y = 72.

export function NoBitesScene(): ReactElement {
  return (
    <G transform="translate(0 8) rotate(-6)">
      <Rect x={-40} y={-54} width={86} height={112} rx={8} fill={palette.paper} />
      <Path d="M10 50H22V72L16 66L10 72Z" fill={palette.amber} />
      <Rect x={-44} y={-58} width={86} height={110} rx={8} fill={palette.green} />
      <Path d="M-32 -58V52H-36Q-44 52 -44 44V-50Q-44 -58 -36 -58Z" fill={palette.forest} />
      <Circle cx={5} cy={-10} r={26} fill={palette.sun} />
      <Frond x={-9} y={22} length={56} lean={12} color={palette.forest} />
      <Line d="M-12 34H22" color={palette.mint} width={3} />
    </G>
  );
}

export function NoReportsScene(): ReactElement {
  return (
    <>
      <FoldedMap transform="translate(-2 14) rotate(-4)" />
      <Magnifier transform="translate(20 -14) scale(0.8)" lensColor={palette.mint}>
        <Line d="M-22 -6Q-18 -20 -5 -23" color={palette.paper} width={5} />
      </Magnifier>
    </>
  );
}

export function OfflineScene(): ReactElement {
  return (
    <>
      <Cloud transform="translate(0 4) scale(1.25)" />
      <Line d="M-24 -6Q-2 -26 20 -6M-15 4Q-2 -8 11 4M-2 15V15.1" color={palette.steel} width={6} />
      <Line d="M-22 -22L20 20" color={palette.paper} width={11} />
      <Line d="M-22 -22L20 20" color={palette.forest} width={5} />
    </>
  );
}

export function CameraScene(): ReactElement {
  return (
    <G transform="translate(0 14)">
      <Rect x={-48} y={-46} width={18} height={12} rx={3} fill={palette.amber} />
      <Path d="M-26 -36L-17 -52H17L26 -36Z" fill={palette.green} />
      <Rect x={-62} y={-39} width={124} height={86} rx={14} fill={palette.green} />
      <Rect x={-62} y={-16} width={124} height={42} fill={palette.forest} />
      <Circle cx={47} cy={-27} r={5} fill={palette.sun} />
      <Circle cy={4} r={33} fill={palette.paper} stroke={palette.ink} strokeWidth={6} />
      <PlainTick transform="translate(0 5) rotate(18) scale(0.42)" />
    </G>
  );
}

export function FailureScene(): ReactElement {
  return (
    <>
      <Line d="M0 -46V70" color={palette.wood} width={9} />
      <G transform="translate(0 -24) rotate(-6)">
        <Path d="M-38 -14H36L52 0L36 14H-38Z" fill={palette.paper} />
        <Line d="M-26 0H26" color={palette.paperShade} width={5} />
      </G>
      <G transform="translate(0 12) rotate(-32)">
        <Path d="M18 -13H-46L-61 0L-46 13H18Z" fill={palette.amber} />
        <Circle r={2.5} fill={palette.wood} />
      </G>
      <Cloud transform="translate(56 -54) scale(0.42)" />
    </>
  );
}

export function SuccessScene(): ReactElement {
  return (
    <>
      <CheckBadge transform="translate(0 4) scale(2.1)" />
      <Sparkle transform="translate(56 -46) scale(1.3)" />
      <Sparkle transform="translate(-52 -44) scale(0.8)" />
    </>
  );
}

export function PrivacyScene(): ReactElement {
  return (
    <G transform="translate(0 4)">
      <Rect x={-37} y={-64} width={74} height={130} rx={14} fill={palette.green} />
      <Rect x={-32} y={-59} width={64} height={120} rx={10} fill={palette.paper} />
      <Line d="M-7 -52H7" color={palette.green} width={4} />
      <Line d="M-12 -4V-14A12 12 0 0 1 12 -14V-4" color={palette.forest} width={5} />
      <Rect x={-21} y={-6} width={42} height={34} rx={7} fill={palette.sun} />
      <Path d="M-2 11A4.5 4.5 0 1 1 2 11L3 19H-3Z" fill={palette.forest} />
    </G>
  );
}

export function FurCheckScene(): ReactElement {
  return (
    <>
      <G transform="translate(-86 -50) scale(0.54)">
        <Dog colors={GOLDEN_COAT} />
      </G>
      <Magnifier transform="translate(16 -10) scale(0.68)" lensColor={GOLDEN_COAT.chest}>
        <PlainTick transform="rotate(18) scale(0.48)" />
      </Magnifier>
    </>
  );
}

export function WatchCompletedScene(): ReactElement {
  return (
    <>
      <Calendar transform="translate(0 6)" dayColor={palette.leaf} />
      <CheckBadge transform="translate(46 44)" />
    </>
  );
}

export function PhotosScene(): ReactElement {
  return (
    <>
      <G transform="translate(-18 4) rotate(-12)">
        <Rect x={-42} y={-50} width={84} height={100} rx={6} fill={palette.paperShade} />
        <Rect x={-35} y={-43} width={70} height={70} rx={3} fill={palette.skinShade} />
      </G>
      <G transform="translate(16 10) rotate(7)">
        <Rect x={-42} y={-50} width={84} height={100} rx={6} fill={palette.paper} />
        <Rect x={-35} y={-43} width={70} height={70} rx={3} fill={palette.skin} />
        <Circle cy={-8} r={14} fill={palette.irritation} opacity={0.45} />
        <Circle cy={-8} r={5} fill={palette.irritation} />
        <Line d="M-32 39H2" color={palette.paperShade} width={4} />
      </G>
    </>
  );
}
