import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { Line } from '../drawing/Line';
import { palette } from '../drawing/palette';

interface ObjectProps {
  transform: string;
}

export function CheckBadge({ transform }: ObjectProps): ReactElement {
  return (
    <G transform={transform}>
      <Circle r={22} fill={palette.forest} stroke={palette.paper} strokeWidth={3} />
      <Line d="M-9 1L-3 7L10 -7" color={palette.paper} width={4.5} />
    </G>
  );
}

export function FoldedMap({ transform }: ObjectProps): ReactElement {
  return (
    <G transform={transform}>
      <Path d="M-60 -34L-20 -44L20 -34L60 -44V36L20 46L-20 36L-60 46Z" fill={palette.paper} />
      <Path
        d="M-60 6C-44 -4 -34 -20 -20 -20V-44L-60 -34ZM20 46L60 36V0C42 6 36 24 20 26Z"
        fill={palette.leaf}
      />
      <Line d="M-48 41C-36 18 -14 26 0 6S36 -12 48 -39" color={palette.water} width={4} />
      <Path d="M-20 -44L20 -34V46L-20 36Z" fill={palette.wood} opacity={0.22} />
    </G>
  );
}

export function Cloud({ transform }: ObjectProps): ReactElement {
  return (
    <Path
      d="M-34 22A20 20 0 0 1 -36 -18A30 30 0 0 1 20 -24A23 23 0 1 1 32 22Z"
      fill={palette.paper}
      transform={transform}
    />
  );
}

export function Sparkle({ transform }: ObjectProps): ReactElement {
  return (
    <Path
      d="M0 -10Q1 -1 10 0Q1 1 0 10Q-1 1 -10 0Q-1 -1 0 -10Z"
      fill={palette.sun}
      transform={transform}
    />
  );
}
