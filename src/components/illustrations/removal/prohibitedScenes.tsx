import type { ReactElement, ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { Line } from '../drawing/Line';
import { palette } from '../drawing/palette';
import { AttachedTick, Skin } from './bite';
import { CurledFingers, PinchingHand } from './hands';
import { Drop, DropperBottle, GrippedTick, ProhibitionSign } from './tools';

function ProhibitedScene({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <G transform="translate(150 142)">
        <Skin />
        {children}
      </G>
      <ProhibitionSign transform="translate(58 62) scale(0.48)" />
    </>
  );
}

export function BurnScene(): ReactElement {
  return (
    <ProhibitedScene>
      <AttachedTick />
      <Path
        d="M44 -112C50 -96 66 -86 64 -68C62 -48 32 -46 29 -66C28 -74 32 -80 35 -85Q37 -78 40 -78C38 -90 38 -102 44 -112Z"
        fill={palette.amber}
      />
      <Path
        d="M48 -86C52 -78 58 -74 57 -66C55 -54 38 -55 38 -66C38 -74 46 -76 48 -86Z"
        fill={palette.sun}
      />
      <Line d="M50 -62L134 -84" color="#C79B62" width={6} />
      <Line d="M47 -61L53 -62.6" color={palette.ink} width={9} />
    </ProhibitedScene>
  );
}

export function OilScene(): ReactElement {
  return (
    <ProhibitedScene>
      <AttachedTick />
      <Path
        d="M-46 1C-30 -4 -30 -20 -28 -46C-26 -86 26 -86 28 -46C30 -20 30 -4 46 1Z"
        fill={palette.sun}
        opacity={0.55}
      />
      <DropperBottle transform="translate(16 -106) rotate(84)" color={palette.amber} />
      <Drop transform="translate(10 -90)" color={palette.amber} />
      <Drop transform="translate(78 -112) scale(1.4)" color={palette.amber} />
    </ProhibitedScene>
  );
}

export function SqueezeScene(): ReactElement {
  return (
    <ProhibitedScene>
      <G transform="translate(6 -58) rotate(-32)">
        <CurledFingers />
      </G>
      <AttachedTick />
      <PinchingHand transform="translate(6 -58) rotate(-32)" />
      <Line d="M-30 -60L-41 -64M-24 -73L-32 -81" color={palette.ink} width={2.5} />
      <Circle cy={14} r={2} fill={palette.wood} />
    </ProhibitedScene>
  );
}

export function NoTweezersScene(): ReactElement {
  return (
    <ProhibitedScene>
      <GrippedTick />
    </ProhibitedScene>
  );
}
