import type { ReactElement, ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { Line } from '../drawing/Line';
import { palette } from '../drawing/palette';
import { AttachedTick, Skin } from './bite';
import { CurledFingers, PinchingHand } from './hands';
import { Drop, DropperBottle, GrippedTick, ProhibitionSign } from './tools';

function ProhibitedScene({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <G transform="translate(134 138) scale(0.82)">
        <Skin />
        {children}
      </G>
      <ProhibitionSign />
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
      <Path
        d="M-46 1C-30 -4 -30 -20 -28 -46C-26 -86 26 -86 28 -46C30 -20 30 -4 46 1Z"
        fill={palette.sun}
      />
      <AttachedTick />
      <DropperBottle transform="translate(22 -78) rotate(70) scale(0.85)" color={palette.amber} />
      <Drop transform="translate(71 -96)" color={palette.amber} />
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
